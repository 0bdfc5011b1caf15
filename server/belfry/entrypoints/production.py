from belfry.channels.factory import create_channel_senders
from belfry.core.clock import SystemClock
from belfry.core.database import create_database_engine
from belfry.core.file_storage import DirectoryFileStorage
from belfry.core.runtime import Runtime
from belfry.core.settings import Settings
from belfry.entrypoints.entities import ENTITIES
from belfry.entrypoints.hooks import HOOKS
from belfry.entrypoints.monitoring.logs import configure_logging
from belfry.entrypoints.startup import check_calling_codes, check_connections, load_settings
from belfry.money.exchange_rates.source import EcbRateSource
from belfry.notifications.sender import SyncPushSender
from belfry.sync.tracking import SyncLog


def create_runtime(settings: Settings) -> Runtime:
    return Runtime(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        clock=SystemClock(),
        channel_senders=create_channel_senders(),
        push_sender=SyncPushSender(),
        file_storage=DirectoryFileStorage(settings.storage_directory),
        rate_source=EcbRateSource(settings.exchange_rate_url),
        change_log=SyncLog(ENTITIES),
        hooks=HOOKS,
    )


def create_production_runtime() -> Runtime:
    configure_logging()
    settings = load_settings()
    check_connections(settings.database_url, settings.redis_url)
    runtime = create_runtime(settings)
    check_calling_codes(settings, runtime.channel_senders)
    return runtime
