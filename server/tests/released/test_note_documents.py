from tests.notes.live_client import ClientDocument, connect_socket, receive_event, send_operations


def test_first_live_edit_keeps_the_content_and_the_history(released_account, client):
    [note] = released_account.list_records("notes")
    history_url = f"/notes/{note['id']}/versions"
    versions = released_account.get(history_url).json()

    with connect_socket(client, released_account, note["id"]) as socket:
        send_operations(socket, ClientDocument(socket).append_text("!"))
        receive_event(socket, "ack")

    expected_fields = {name: note[name] for name in ("title", "checklist", "image_ids")}
    edited_note = released_account.get_record("notes", note["id"])
    assert (expected_fields | {"body": note["body"] + "!"}).items() <= edited_note.items()
    assert released_account.get(history_url).json()[-len(versions) :] == versions
