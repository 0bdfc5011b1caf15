import pytest

from belfry.channels.factory import create_channel_senders
from tests.channels.helpers import DEPLOY_DIRECTORY, create_sample_senders


@pytest.fixture(autouse=True)
def env_file(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    return tmp_path / ".env"


def test_unrelated_settings_create_no_sender(env_file):
    env_file.write_text("DATABASE_URL=postgresql:///belfry\nHOST=0.0.0.0\nPORT=8000\nSMTP_HOST=\n")

    assert create_channel_senders() == {}


def test_gateway_is_read_from_the_env_file(env_file):
    env_file.write_text((DEPLOY_DIRECTORY / "kannel" / "belfry.env").read_text())

    assert list(create_channel_senders()) == ["sms"]


@pytest.mark.parametrize(
    ("gateway_name", "name", "value"),
    [
        ("kannel", "KANNEL_SEND_URL", ""),
        ("kannel", "KANNEL_FROM_NUMBER", "Belfry"),
        ("kannel", "KANNEL_WEBHOOK_SECRET", "short"),
        ("whatsapp", "WHATSAPP_APP_SECRET", ""),
        ("dovecot", "SMTP_FROM_ADDRESS", ""),
        ("dovecot", "SMTP_PASSWORD", ""),
        ("dovecot", "IMAP_REPLY_ADDRESS", "belfry"),
        ("sip", "SIP_PASSWORD", 'pass"word'),
        ("sip", "SIP_BARESIP_PATH", "/nonexistent/baresip"),
    ],
)
def test_invalid_setting_stops_the_process_with_one_line(monkeypatch, gateway_name, name, value):
    with pytest.raises(SystemExit, match=rf"\AInvalid settings\..* {name}: .*\Z"):
        create_sample_senders(monkeypatch, gateway_name, **{name: value})


def test_imap_without_smtp_stops_the_process(monkeypatch):
    smtp_names = ["SMTP_HOST", "SMTP_USERNAME", "SMTP_PASSWORD", "SMTP_FROM_ADDRESS"]

    with pytest.raises(SystemExit, match="SMTP_HOST"):
        create_sample_senders(monkeypatch, "dovecot", **dict.fromkeys(smtp_names, ""))
