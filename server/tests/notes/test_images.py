import pytest

from tests.images.helpers import upload_image
from tests.notes.helpers import build_content, create_note, share_note


@pytest.fixture
def image_id(account):
    return upload_image(account)


@pytest.fixture
def note_id(account, image_id):
    return create_note(account, image_ids=[image_id])


def test_image_is_readable_once_the_note_is_shared(runtime, other_account, note_id, image_id):
    assert other_account.get(f"/images/{image_id}").status_code == 404

    share_note(runtime, note_id, other_account)

    assert other_account.get(f"/images/{image_id}").status_code == 200


def test_removed_image_stays_readable_in_the_history(account, other_account, shared_note_id, image_id):
    edit = {"base": build_content(image_ids=[image_id]), "content": build_content()}

    account.post(f"/notes/{shared_note_id}/edits", edit)

    assert other_account.get(f"/images/{image_id}").status_code == 200


def test_unreadable_image_is_dropped_and_the_text_is_saved(other_account, image_id):
    note_id = create_note(other_account, "Bread", image_ids=[image_id])

    note = other_account.get_record("notes", note_id)
    assert (note["body"], note["image_ids"]) == ("Bread", [])


def test_late_image_leaves_its_note_in_the_trash(account, image_id):
    note_id = create_note(account, "Bread")
    account.put(f"/notes/{note_id}/trash")
    edit = {"base": build_content(), "content": build_content(image_ids=[image_id]), "keeps_in_trash": True}

    account.post(f"/notes/{note_id}/edits", edit)

    note = account.get_record("notes", note_id)
    assert (note["image_ids"], note["deleted_at"] is not None) == ([image_id], True)
