"""Start-up checks. Each failure ends the process with one line that names the setting."""

from collections.abc import Collection

from pydantic import ValidationError
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from belfry.core.database import create_database_engine
from belfry.core.protocols.channel_sender import Channel
from belfry.core.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        raise SystemExit(Settings.describe_error(error)) from error


def check_connections(database_url: str, redis_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        with engine.connect(), Redis.from_url(redis_url, socket_timeout=5) as redis:
            redis.ping()
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {str(error.orig).splitlines()[0]}") from error
    except RedisError as error:
        raise SystemExit(f"Cannot connect to REDIS_URL: {error}") from error
    engine.dispose()


def check_calling_codes(settings: Settings, channels: Collection[Channel]) -> None:
    if not settings.allowed_calling_codes and (Channel.SMS in channels or Channel.VOICE in channels):
        raise SystemExit(
            "Invalid settings. ALLOWED_CALLING_CODES: Field required for SMS and voice, such as [44, 1]"
        )
