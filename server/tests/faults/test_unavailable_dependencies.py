import errno
import socket
from dataclasses import replace
from io import BytesIO
from threading import Event
from unittest.mock import Mock
from uuid import UUID, uuid4
from zipfile import ZipFile

import pytest
from redis import Redis
from sqlalchemy import event, text

from belfry.core.database import create_database_engine
from belfry.planner.tasks.models import Task
from tests.images.helpers import encode_image, upload_image
from tests.notes.helpers import create_note
from tests.notes.live_client import connect_socket, receive_close_code


def assert_unavailable(response, setting_name):
    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    assert setting_name in response.json()["detail"]


@pytest.fixture
def unreachable_redis(client, runtime, account, tmp_path):
    settings = runtime.settings.model_copy(update={"redis_url": f"unix://{tmp_path}/redis.sock"})
    client.app.state.runtime = replace(runtime, settings=settings)


@pytest.fixture
def disconnect_on_task_insert():
    def terminate_connection(_mapper, connection, _task):
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    event.listen(Task, "before_insert", terminate_connection)
    yield
    event.remove(Task, "before_insert", terminate_connection)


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


def test_note_socket_is_told_to_try_again_without_redis(client, account, unreachable_redis):
    with connect_socket(client, account, create_note(account)) as note_socket:
        note_socket.send_json({"type": "join"})

        assert receive_close_code(note_socket) == 1013


def test_write_succeeds_without_redis(account, unreachable_redis):
    assert account.post("/tasks", {"id": str(uuid4()), "title": "Bins"}).status_code == 204


def test_unwritable_storage_gives_a_retry_time(account, tmp_path):
    (tmp_path / "storage").touch()

    assert_unavailable(account.put(f"/images/{uuid4()}", files={"file": encode_image()}), "STORAGE_DIRECTORY")


def test_only_the_first_write_waits_for_a_hanging_redis(monkeypatch, client, runtime, account):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        redis_url = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        client.app.state.runtime = replace(
            runtime, settings=runtime.settings.model_copy(update={"redis_url": redis_url})
        )
        account.create_record("/tasks", title="Bins")
    release, has_returned = Event(), Event()

    def publish_after_release(*_arguments):
        release.wait(timeout=60)
        has_returned.set()

    monkeypatch.setattr(Redis, "publish", publish_after_release)

    account.create_record("/tasks", title="Laundry")

    assert not has_returned.is_set()
    release.set()


def test_full_disk_refuses_the_data_download_before_it_starts(monkeypatch, account):
    monkeypatch.setattr(ZipFile, "write", Mock(side_effect=OSError(errno.ENOSPC, "No space left on device")))

    assert_unavailable(account.get("/account/data"), "TMPDIR")


def test_data_download_lists_an_image_whose_file_is_missing(runtime, account):
    image_id = upload_image(account)
    runtime.file_storage.delete_file(UUID(image_id))

    archive = ZipFile(BytesIO(account.get("/account/data").content))

    assert image_id in archive.read("MISSING.txt").decode()
