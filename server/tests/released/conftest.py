from uuid import uuid4

import pytest

from belfry.accounts.auth.sessions import create_session_token
from belfry.accounts.service import find_user_by_address
from belfry.core.database import create_database_engine
from dev.databases import delete_instance_data
from dev.settings import DevSettings
from tests.account_client import AccountClient
from tests.released.upgrade import restore_released_database
from tests.table_dumps import dump_tables, load_tables


@pytest.fixture(scope="session")
def upgraded_tables():
    """The rows of the released database after every migration."""
    settings = DevSettings(instance_name=f"belfry_test_{uuid4().hex[:8]}")
    engine = create_database_engine(settings.database_url)
    try:
        restore_released_database(settings)
        return dump_tables(engine)
    finally:
        engine.dispose()
        delete_instance_data(settings)


@pytest.fixture
def released_account(client, runtime, upgraded_tables):
    """Maya, after the upgrade of the released database."""
    load_tables(runtime.engine, upgraded_tables)
    with runtime.begin_transaction() as transaction:
        user = find_user_by_address(transaction, "maya@example.com")
        return AccountClient(client, user, create_session_token(transaction, user, "Test phone"))
