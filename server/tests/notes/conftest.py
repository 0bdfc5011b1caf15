import pytest

from tests.notes.helpers import create_note, share_note
from tests.notes.live_client import connect_socket


@pytest.fixture
def note_id(account):
    return create_note(account, "Bread")


@pytest.fixture
def shared_note_id(runtime, note_id, other_account):
    share_note(runtime, note_id, other_account)
    return note_id


@pytest.fixture
def socket(client, account, shared_note_id):
    with connect_socket(client, account, shared_note_id) as socket:
        yield socket


@pytest.fixture
def other_socket(client, other_account, shared_note_id):
    with connect_socket(client, other_account, shared_note_id) as socket:
        yield socket
