import shutil
import socket
import ssl
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import pytest
import uvicorn

from belfry.entrypoints.app import create_app
from tests.channels.helpers import ReminderDriver, create_sample_senders
from tests.channels.smtp_server import run_smtp_server
from tests.gateways.processes import copy_sample_configuration, run_process, wait_until
from tests.gateways.sip_trunk import SIP_PASSWORD, SipTrunk
from tests.gateways.smpp_carrier import SmppCarrier


@pytest.fixture(scope="session", autouse=True)
def prepare_namespace():
    if len(subprocess.check_output(["ip", "-oneline", "link", "show", "up"]).splitlines()) != 1:
        pytest.exit("an interface other than loopback is up: use `npm run test:gateways`", returncode=1)
    with run_process("redis-server", "--bind", "127.0.0.1", "--save", "", port=6379):
        yield


@pytest.fixture
def reminders(runtime, account):
    return ReminderDriver(runtime, account)


@pytest.fixture
def api_server(runtime):
    server = uvicorn.Server(uvicorn.Config(create_app(runtime), host="127.0.0.1", port=8000, log_config=None))
    thread = Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield
    server.should_exit = True
    thread.join()


@pytest.fixture
def carrier(api_server, senders, monkeypatch, tmp_path):
    """The carrier behind a new Kannel instance."""
    paths = dict.fromkeys(["/etc/kannel", "/var/log/kannel", "/var/spool/kannel"], tmp_path)
    copy_sample_configuration("kannel", tmp_path, {**paths, "smpp.carrier.example": "127.0.0.1"})
    for name in ("messages", "reports"):
        (tmp_path / name).mkdir()
    senders["sms"] = create_sample_senders(monkeypatch, "kannel")["sms"]
    with SmppCarrier() as carrier:
        Thread(target=carrier.serve_forever, daemon=True).start()
        with (
            run_process("bearerbox", "-v", "2", tmp_path / "kannel.conf", port=13001),
            run_process("smsbox", "-v", "2", tmp_path / "kannel.conf", port=13013),
        ):
            wait_until(lambda: carrier.link)
            yield carrier
        carrier.shutdown()


@pytest.fixture
def trunk(senders, monkeypatch, tmp_path):
    overrides = {"SIP_HOST": "127.0.0.1", "SIP_LOCAL_ADDRESS": "127.0.0.1", "SIP_PASSWORD": SIP_PASSWORD}
    senders["voice"] = create_sample_senders(monkeypatch, "sip", **overrides)["voice"]
    with socket.socket(type=socket.SOCK_DGRAM) as audio_socket:
        audio_socket.bind(("127.0.0.1", 0))
        yield SipTrunk(tmp_path, audio_socket)


@pytest.fixture(scope="session")
def dovecot_directory():
    """The directory of a running Dovecot, which also holds a certificate for localhost."""
    with TemporaryDirectory() as name:
        directory = Path(name)
        directory.chmod(0o755)
        (directory / "mail").mkdir()
        shutil.chown(directory / "mail", "mail")
        copy_sample_configuration(
            "dovecot", directory, {"/etc/dovecot": name, "/var/mail": directory / "mail"}
        )
        openssl_options = (
            "req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out certificate.pem"
        )
        subprocess.run(["openssl", *openssl_options.split()], cwd=directory, check=True)
        with (directory / "dovecot.conf").open("a") as file:
            file.write(f"base_dir = {name}/run\nstate_dir = {name}/state\nlog_path = /dev/stderr\n")
        with run_process("dovecot", "-F", "-c", directory / "dovecot.conf", port=993):
            yield directory


@pytest.fixture
def smtp_server(dovecot_directory, senders, monkeypatch):
    certificate_path = dovecot_directory / "certificate.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path, dovecot_directory / "key.pem")
    with run_smtp_server(tls_context=tls_context, require_starttls=True, auth_required=True) as server:
        overrides = {"SMTP_HOST": "localhost", "SMTP_PORT": server.port, "IMAP_HOST": "localhost"}
        senders["email"] = create_sample_senders(monkeypatch, "dovecot", **overrides)["email"]
        yield server
