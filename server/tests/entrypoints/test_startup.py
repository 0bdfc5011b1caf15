import pytest

from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.startup import check_calling_codes, check_connections, load_settings


def test_short_secret_key_stops_the_process(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()


def test_unreachable_database_is_reported_by_its_setting(settings, tmp_path):
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        check_connections(f"postgresql:///belfry?host={tmp_path}", settings.redis_url)


def test_unreachable_redis_is_reported_by_its_setting(settings, tmp_path):
    with pytest.raises(SystemExit, match="REDIS_URL"):
        check_connections(settings.database_url, f"unix://{tmp_path}/redis.sock")


@pytest.mark.parametrize("channel", [Channel.SMS, Channel.VOICE])
def test_phone_gateway_needs_calling_codes(settings, channel):
    with pytest.raises(SystemExit, match="ALLOWED_CALLING_CODES"):
        check_calling_codes(settings, [Channel.EMAIL, channel])
