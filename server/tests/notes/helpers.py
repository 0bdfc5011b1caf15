from uuid import UUID, uuid4

from belfry.notes.models import Note
from belfry.notes.service import add_collaborator


def build_content(**fields):
    return {"title": "", "body": "", "checklist": [], "image_ids": [], **fields}


def build_item(text, is_done=False):
    return {"id": str(uuid4()), "text": text, "is_done": is_done}


def build_edit(base_body, body):
    return {"base": build_content(body=base_body), "content": build_content(body=body)}


def create_note(account, body="", **fields):
    return account.create_record("/notes", **build_content(body=body, **fields))


def edit_body(account, note_id, base_body, body, **options):
    response = account.post(f"/notes/{note_id}/edits", build_edit(base_body, body), **options)
    assert response.status_code == 204, response.text


def list_bodies(account):
    return [note["body"] for note in account.list_records("notes")]


def share_note(runtime, note_id, account):
    with runtime.begin_transaction() as transaction:
        note = transaction.session.get_one(Note, UUID(note_id))
        add_collaborator(transaction.session, note, account.user.id)
