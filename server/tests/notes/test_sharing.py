from uuid import uuid4

from tests.notes.helpers import edit_body, list_bodies, share_note


def remove_collaborator(caller, note_id, collaborator):
    return caller.delete(f"/notes/{note_id}/collaborators/{collaborator.user.id}")


def test_stranger_cannot_read_the_history(other_account, note_id):
    assert other_account.get(f"/notes/{note_id}/versions").status_code == 404


def test_stranger_cannot_pin(other_account, note_id):
    assert other_account.post("/note-pins", {"id": str(uuid4()), "note_id": note_id}).status_code == 404


def test_strangers_edit_neither_changes_nor_reveals_the_note(account, other_account, note_id):
    edit_body(other_account, note_id, "", "Mine")

    assert (list_bodies(account), list_bodies(other_account)) == (["Bread"], ["Mine"])


def test_collaborator_cannot_trash_the_note(other_account, shared_note_id):
    assert other_account.put(f"/notes/{shared_note_id}/trash").status_code == 404


def test_pin_is_personal(account, other_account, shared_note_id):
    other_account.create_record("/note-pins", note_id=shared_note_id)

    assert account.list_records("note_pins") == []


def test_revocation_removes_the_note_from_the_device(account, other_account, shared_note_id):
    cursor = other_account.get_sync_page()["cursor"]

    remove_collaborator(account, shared_note_id, other_account)

    assert other_account.get_sync_page(cursor)["changes"]["notes"]["deleted_ids"] == [shared_note_id]


def test_edits_after_revocation_go_to_one_private_copy(account, other_account, shared_note_id):
    remove_collaborator(account, shared_note_id, other_account)

    edit_body(other_account, shared_note_id, "Bread", "Bread\nmilk")
    edit_body(other_account, shared_note_id, "Bread\nmilk", "Bread\nmilk\neggs")

    assert (list_bodies(account), list_bodies(other_account)) == (["Bread"], ["Bread\nmilk\neggs"])


def test_edit_after_a_second_revocation_gets_its_own_copy(account, other_account, shared_note_id):
    remove_collaborator(account, shared_note_id, other_account)
    edit_body(other_account, shared_note_id, "Bread", "Bread\nmilk")

    edit_body(other_account, shared_note_id, "Hotel, room 12", "Hotel, room 14")

    assert sorted(list_bodies(other_account)) == ["Bread\nmilk", "Hotel, room 14"]


def test_new_name_reaches_the_other_members(account, other_account, shared_note_id):
    cursor = other_account.get_sync_page()["cursor"]

    account.patch("/account", {"name": "Maya Lind"})

    [note] = other_account.get_sync_page(cursor)["changes"]["notes"]["records"]
    assert note["owner"]["name"] == "Maya Lind"


def test_collaborator_can_leave(account, other_account, shared_note_id):
    remove_collaborator(other_account, shared_note_id, other_account)

    assert account.get_record("notes", shared_note_id)["collaborators"] == []


def test_collaborator_cannot_remove_another(runtime, create_account, other_account, shared_note_id):
    third_account = create_account("Priya")
    share_note(runtime, shared_note_id, third_account)

    assert remove_collaborator(other_account, shared_note_id, third_account).status_code == 403


def post_invitation(account, note_id):
    return account.post("/invitations", {"target_kind": "note", "target_id": note_id})


def test_accepted_invitation_brings_the_note(account, other_account, note_id):
    url = post_invitation(account, note_id).json()["url"]

    other_account.post(f"{url}/accept", {}).raise_for_status()

    assert list_bodies(other_account) == ["Bread"]


def test_only_the_owner_invites(other_account, shared_note_id):
    assert post_invitation(other_account, shared_note_id).status_code == 404
