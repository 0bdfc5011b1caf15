import pytest

from belfry.accounts.auth.sessions import create_session_token
from belfry.accounts.service import find_user_by_address
from tests.account_client import AccountClient
from tests.released.upgrade import dump_upgraded_tables
from tests.tables import load_tables


@pytest.fixture(scope="session")
def upgraded_tables():
    """The rows of the released database after every migration."""
    return dump_upgraded_tables()


@pytest.fixture
def released_account(client, runtime, upgraded_tables):
    """Maya, after the upgrade of the released database."""
    load_tables(runtime.engine, upgraded_tables)
    with runtime.begin_transaction() as transaction:
        user = find_user_by_address(transaction, "maya@example.com")
        return AccountClient(client, user, create_session_token(transaction, user, "Test phone"))
