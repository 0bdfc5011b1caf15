import pytest

from tests.notes.helpers import create_note, share_note


@pytest.fixture
def note_id(account):
    return create_note(account, "Bread")


@pytest.fixture
def shared_note_id(runtime, note_id, other_account):
    share_note(runtime, note_id, other_account)
    return note_id
