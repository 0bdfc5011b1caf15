from uuid import uuid4

import pytest

from belfry.accounts.auth.sessions import create_session_token
from belfry.accounts.service import find_user_by_address
from belfry.core.database import create_database_engine
from belfry.entrypoints.models import METADATA
from dev.databases import delete_instance_data
from dev.settings import DevSettings
from tests.account_client import AccountClient
from tests.released.upgrade import restore_released_database


@pytest.fixture(scope="session")
def upgraded_tables():
    """The rows of the released database after every migration, in the format of COPY, by table name."""
    settings = DevSettings(instance_name=f"belfry_test_{uuid4().hex[:8]}")
    engine = create_database_engine(settings.database_url)
    rows_by_table = {}
    try:
        restore_released_database(settings)
        with engine.begin() as connection:
            for table in METADATA.sorted_tables:
                with connection.connection.cursor().copy(f"COPY {table.name} TO STDOUT") as copy:
                    rows_by_table[table.name] = b"".join(copy)
    finally:
        engine.dispose()
        delete_instance_data(settings)
    return rows_by_table


@pytest.fixture
def released_account(client, runtime, upgraded_tables):
    """Maya, after the upgrade of the released database."""
    with runtime.engine.begin() as connection:
        for table_name, rows in upgraded_tables.items():
            with connection.connection.cursor().copy(f"COPY {table_name} FROM STDIN") as copy:
                copy.write(rows)
    with runtime.begin_transaction() as transaction:
        user = find_user_by_address(transaction, "maya@example.com")
        return AccountClient(client, user, create_session_token(transaction, user, "Test phone"))
