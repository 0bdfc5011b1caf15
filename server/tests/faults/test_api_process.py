import json
import re

import httpx2
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from benchmarks.harness.processes import find_free_port
from benchmarks.harness.services import POSTGRES_IMMEDIATE_SHUTDOWN

MAX_FRAME_BYTES = 1024


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
def api_process(deployment, api_port):
    return deployment.start_module(
        "uvicorn", "belfry.entrypoints.api:app", f"--port={api_port}", f"--ws-max-size={MAX_FRAME_BYTES}"
    )


@pytest.fixture
def api(api_process, api_port):
    api_process.wait_for_port(api_port)
    with httpx2.Client(base_url=f"http://127.0.0.1:{api_port}", timeout=60, trust_env=False) as client:
        yield client


def test_readiness_follows_postgres_while_health_stays_ok(deployment, api):
    deployment.services.postgres.stop(POSTGRES_IMMEDIATE_SHUTDOWN)
    assert (api.get("/health").status_code, api.get("/ready").status_code) == (200, 503)

    deployment.services.postgres.start()
    deployment.services.wait_until_ready()
    assert api.get("/ready").status_code == 200


def test_log_holds_route_templates_and_no_secret(deployment, api_process, api):
    api.post("/auth/request", json={"address": "+447400123456"})
    [code] = re.findall(r"\d{6}", deployment.gateway.messages[0].text)
    token = api.post(
        "/auth/verify", json={"address": "+447400123456", "code": code, "device_name": "Phone"}
    ).json()["token"]
    api.get("/ack/linktoken", params={"text": "querytext"}, headers={"Authorization": f"Bearer {token}"})
    api_process.stop()

    log = api_process.log_path.read_text()
    routes = [json.loads(line)["route"] for line in log.splitlines()]
    assert routes == ["/auth/request", "/auth/verify", "/ack/{token}"]
    assert [secret for secret in (code, token, "linktoken", "querytext") if secret in log] == []


def test_oversized_first_socket_message_logs_no_error(api_process, api_port):
    api_process.wait_for_port(api_port)

    with connect(f"ws://127.0.0.1:{api_port}/sync/events", proxy=None, open_timeout=60) as socket:
        socket.send("x" * (MAX_FRAME_BYTES + 1))
        with pytest.raises(ConnectionClosedError, match="1009"):
            socket.recv()
    api_process.stop()

    assert "ERROR" not in api_process.log_path.read_text()
