from dataclasses import replace
from datetime import datetime
from itertools import count
from zoneinfo import ZoneInfo

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.auth.sessions import create_session_token
from belfry.ai.dates.context import DateContext
from belfry.ai.locales import parse_locale
from belfry.ai.service import get_ai_service
from belfry.core.file_storage import DirectoryFileStorage
from belfry.core.limits.usage_limits import UsageLimiter
from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.app import create_app
from belfry.entrypoints.garbage_collection import tune_garbage_collector
from belfry.entrypoints.production import create_runtime
from dev.accounts import AccountProfile, create_verified_user
from dev.databases import create_temporary_instance, delete_all_rows, delete_redis_keys
from dev.fake_push_sender import FakePushSender
from dev.fake_rate_source import FakeRateSource
from dev.settings import DevSettings
from tests.account_client import AccountClient
from tests.delivery_driver import DeliveryDriver
from tests.fakes.channel_sender import FakeChannelSender
from tests.fakes.clock import FakeClock
from tests.space_client import SpaceClient


def pytest_configure():
    tune_garbage_collector()


@pytest.fixture(scope="session")
def instance_settings():
    with create_temporary_instance("belfry_test") as settings:
        yield settings


@pytest.fixture(scope="session")
def base_runtime(instance_settings):
    """All tests share its engine, which keeps its connections and compiled statements."""
    runtime = create_runtime(instance_settings)
    yield runtime
    runtime.engine.dispose()


@pytest.fixture(scope="session")
def session_client(base_runtime):
    with TestClient(create_app(base_runtime)) as client:
        yield client


@pytest.fixture
def settings(instance_settings):
    """A copy that a test may modify."""
    return instance_settings.model_copy(deep=True)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def senders():
    return {channel: FakeChannelSender() for channel in Channel if channel is not Channel.PUSH}


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def runtime(base_runtime, settings, clock, senders, push_sender, tmp_path):
    runtime = replace(
        base_runtime,
        settings=settings,
        clock=clock,
        channel_senders=senders,
        push_sender=push_sender,
        rate_source=FakeRateSource(clock),
        file_storage=DirectoryFileStorage(tmp_path / "storage"),
    )
    yield runtime
    delete_all_rows(runtime.engine)
    delete_redis_keys(settings)


@pytest.fixture
def client(session_client, runtime):
    session_client.app.state.runtime = runtime
    return session_client


@pytest.fixture
def create_account(client, runtime):
    account_indexes = count()

    def _create_account(name, **profile_fields):
        addresses = {
            "email": f"{name.lower()}@example.com",
            "phone": f"+4474001000{next(account_indexes):02}",
        }
        with runtime.begin_transaction() as transaction:
            user = create_verified_user(transaction, AccountProfile(name=name, **addresses | profile_fields))
            token = create_session_token(transaction, user, "Test phone")
            # The phone shows every notification, until a test sends a device report.
            transaction.session.execute(
                update(DeviceSession).filter_by(owner_id=user.id).values(allows_notifications=None)
            )
            return AccountClient(client, user, token)

    return _create_account


@pytest.fixture
def account(create_account):
    return create_account("Maya")


@pytest.fixture
def tablet(client, runtime, account):
    """A second device of `account`."""
    with runtime.begin_transaction() as transaction:
        return AccountClient(client, account.user, create_session_token(transaction, account.user, "Tablet"))


@pytest.fixture
def other_account(create_account):
    return create_account("Jonas")


@pytest.fixture
def set_maximum(runtime, monkeypatch):
    """Lower a usage limit."""
    limits = runtime.get_hooks(UsageLimiter).limits
    return lambda name, maximum: monkeypatch.setitem(limits, name, replace(limits[name], maximum=maximum))


@pytest.fixture
def delivery_driver(runtime):
    return DeliveryDriver(runtime)


@pytest.fixture
def create_linked_reminder(account, clock):
    """Attach a text to the owner, with `lead`, to the record `source_id`."""

    def _create_linked_reminder(source_kind, source_id, lead, **fields):
        defaults = {
            "title": "Reminder",
            "due_at": clock.now().isoformat(),
            "time_zone": "Europe/London",
            "channels": ["sms"],
        }
        return account.create_record(
            "/reminders", source_kind=source_kind, source_id=source_id, lead=lead, **defaults | fields
        )

    return _create_linked_reminder


@pytest.fixture
def personal_space(account):
    return SpaceClient.open_personal_space(account)


@pytest.fixture
def shared_space(account):
    return SpaceClient.create_shared_space(account)


@pytest.fixture(scope="session")
def ai():
    return get_ai_service(DevSettings())


@pytest.fixture
def date_context():
    """Friday 8 January 2027, 10:20 in London."""
    return DateContext(datetime(2027, 1, 8, 10, 20, tzinfo=ZoneInfo("Europe/London")), parse_locale("en-GB"))
