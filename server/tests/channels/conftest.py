import pytest

from belfry.channels import sending
from tests.channels.helpers import ReminderDriver, create_sample_senders
from tests.channels.http_gateway import run_http_gateway
from tests.channels.smtp_server import run_smtp_server
from tests.channels.whatsapp_api import respond_like_cloud_api


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    monkeypatch.setattr(sending, "RETRY_DELAYS_SECONDS", [0] * len(sending.RETRY_DELAYS_SECONDS))


@pytest.fixture
def reminders(runtime, account):
    return ReminderDriver(runtime, account)


@pytest.fixture
def kannel(senders, monkeypatch):
    with run_http_gateway(lambda _request: (202, b"0: Accepted for delivery")) as gateway:
        senders["sms"] = create_sample_senders(monkeypatch, "kannel", KANNEL_SEND_URL=gateway.url)["sms"]
        yield gateway


@pytest.fixture
def whatsapp(senders, monkeypatch):
    with run_http_gateway(respond_like_cloud_api) as gateway:
        sample_senders = create_sample_senders(monkeypatch, "whatsapp", WHATSAPP_API_URL=gateway.url)
        senders["whatsapp"] = sample_senders["whatsapp"]
        yield gateway


@pytest.fixture
def smtp_server(senders, monkeypatch):
    with run_smtp_server(auth_require_tls=False) as server:
        overrides = {"SMTP_HOST": "127.0.0.1", "SMTP_PORT": server.port, "SMTP_SECURITY": "none"}
        senders["email"] = create_sample_senders(monkeypatch, "dovecot", **overrides)["email"]
        yield server
