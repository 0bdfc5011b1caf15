from belfry.notes.jobs import delete_expired_trash
from tests.notes.helpers import edit_body, list_bodies


def test_trash_keeps_a_note_for_30_days(account, note_id, runtime, clock):
    account.put(f"/notes/{note_id}/trash")
    clock.advance_time(days=29)

    delete_expired_trash(runtime)

    assert list_bodies(account) == ["Bread"]


def test_expired_note_and_its_pin_leave_the_devices(account, note_id, runtime, clock):
    pin_id = account.create_record("/note-pins", note_id=note_id)
    account.put(f"/notes/{note_id}/trash")
    cursor = account.get_sync_page()["cursor"]
    clock.advance_time(days=30, minutes=1)

    delete_expired_trash(runtime)

    changes = account.get_sync_page(cursor)["changes"]
    assert (changes["notes"]["deleted_ids"], changes["note_pins"]["deleted_ids"]) == ([note_id], [pin_id])


def test_edit_from_another_device_restores_a_trashed_note(account, note_id):
    account.put(f"/notes/{note_id}/trash")

    edit_body(account, note_id, "Bread", "Bread\nmilk")

    note = account.get_record("notes", note_id)
    assert (note["body"], note["deleted_at"]) == ("Bread\nmilk", None)


def test_permanent_deletion_keeps_a_note_that_an_edit_restored(account, note_id):
    account.put(f"/notes/{note_id}/trash")
    edit_body(account, note_id, "Bread", "Bread\nmilk")

    account.delete(f"/notes/{note_id}")

    assert list_bodies(account) == ["Bread\nmilk"]


def test_edit_of_a_permanently_deleted_note_creates_a_copy(account, note_id):
    account.put(f"/notes/{note_id}/trash")
    account.delete(f"/notes/{note_id}")

    edit_body(account, note_id, "Bread", "Bread\nmilk")

    assert list_bodies(account) == ["Bread\nmilk"]


def test_collaborator_cannot_read_a_trashed_note(account, other_account, shared_note_id):
    account.put(f"/notes/{shared_note_id}/trash")

    assert list_bodies(other_account) == []


def test_restored_note_returns_to_its_collaborators(account, other_account, shared_note_id):
    account.put(f"/notes/{shared_note_id}/trash")

    account.delete(f"/notes/{shared_note_id}/trash")

    assert list_bodies(other_account) == ["Bread"]


def test_collaborator_can_leave_a_trashed_note(account, other_account, shared_note_id):
    account.put(f"/notes/{shared_note_id}/trash")

    other_account.delete(f"/notes/{shared_note_id}/collaborators/{other_account.user.id}")

    assert account.get_record("notes", shared_note_id)["collaborators"] == []
