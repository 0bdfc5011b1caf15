from belfry.channels.factory import create_channel_senders
from belfry.clock import SystemClock
from belfry.entrypoints.startup import check_connections, load_settings
from belfry.exchange_rates.source import EcbRateSource
from belfry.file_storage import DirectoryFileStorage
from belfry.monitoring.logs import configure_logging
from belfry.notifications.push import SyncPushSender
from belfry.runtime import Runtime
from belfry.settings import Settings


def create_runtime(settings: Settings) -> Runtime:
    return Runtime(
        settings=settings,
        clock=SystemClock(),
        channel_senders=create_channel_senders(),
        push_sender=SyncPushSender(),
        file_storage=DirectoryFileStorage(settings.storage_directory),
        rate_source=EcbRateSource(settings.exchange_rate_url),
    )


def create_production_runtime() -> Runtime:
    configure_logging()
    settings = load_settings()
    check_connections(settings.database_url, settings.redis_url)
    return create_runtime(settings)
