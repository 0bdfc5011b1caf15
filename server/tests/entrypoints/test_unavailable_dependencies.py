from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import event, text

from belfry.core.database import create_database_engine
from belfry.planner.tasks.models import Task
from tests.images.helpers import encode_image


def assert_unavailable(response, setting_name):
    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    assert setting_name in response.json()["detail"]


@pytest.fixture
def unreachable_redis(client, runtime, account, tmp_path):
    settings = runtime.settings.model_copy(update={"redis_url": f"unix://{tmp_path}/redis.sock"})
    client.app.state.runtime = replace(runtime, settings=settings)


@pytest.fixture
def disconnect_on_task_insert():
    def disconnect(_mapper, connection, _task):
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    event.listen(Task, "before_insert", disconnect)
    yield
    event.remove(Task, "before_insert", disconnect)


def test_unreachable_database_gives_a_retry_time(client, runtime, account, tmp_path):
    engine = create_database_engine(f"postgresql:///belfry?host={tmp_path}")
    client.app.state.runtime = replace(runtime, engine=engine)

    assert_unavailable(account.get("/sync"), "DATABASE_URL")


def test_connection_lost_during_a_batch_gives_a_retry_time(account, disconnect_on_task_insert):
    requests = [{"method": "post", "url": "/tasks", "body": {"id": str(uuid4()), "title": "Bins"}}]
    mutations = [{"id": str(uuid4()), "requests": requests} for _ in range(2)]

    assert_unavailable(account.post("/sync/mutations", {"mutations": mutations}), "DATABASE_URL")


def test_unreachable_redis_gives_a_retry_time(account, unreachable_redis):
    assert_unavailable(account.get("/account/data"), "REDIS_URL")


def test_write_succeeds_without_redis(account, unreachable_redis):
    assert account.post("/tasks", {"id": str(uuid4()), "title": "Bins"}).status_code == 204


def test_unwritable_storage_gives_a_retry_time(account, tmp_path):
    (tmp_path / "storage").touch()

    assert_unavailable(account.put(f"/images/{uuid4()}", files={"file": encode_image()}), "STORAGE_DIRECTORY")
