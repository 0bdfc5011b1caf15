from uuid import UUID, uuid5

from belfry.core.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.notes.access import (
    find_readable_note,
    list_member_ids,
    load_note_record,
    remove_unreadable_images,
)
from belfry.notes.events import publish_note_event
from belfry.notes.merge import merge_content
from belfry.notes.models import Note
from belfry.notes.schemas import NoteContent, NoteCreate, NoteEdit, NoteRecord
from belfry.notes.service import create_note
from belfry.notes.versions import is_version_due, save_version


def edit_note(transaction: Transaction, user_id: UUID, note_id: UUID, edit: NoteEdit) -> NoteRecord:
    """Merge `edit` into the note, or into a private copy if the user can no longer read `note_id`."""
    session = transaction.session
    copy_id = uuid5(note_id, str(user_id))
    note = find_readable_note(session, user_id, note_id) or find_readable_note(session, user_id, copy_id)
    if note:
        _merge_edit(transaction, user_id, note, edit)
    else:
        note = _create_private_copy(transaction, user_id, copy_id, edit.content)
    record = load_note_record(session, note.id)
    event = {"type": "edit", "note": record.model_dump(mode="json")}
    publish_note_event(transaction, note.id, list_member_ids(session, note), event)
    return record


def _merge_edit(transaction: Transaction, user_id: UUID, note: Note, edit: NoteEdit) -> None:
    stored_content = NoteContent.model_validate(note)
    incoming_content = remove_unreadable_images(transaction, user_id, edit.content)
    merge = merge_content(edit.base, stored_content, incoming_content)
    edited_at = max(edit.get_edit_time(transaction.now), note.updated_at)
    if merge.conflicting_content:
        save_version(transaction, note, merge.conflicting_content, is_open_conflict=True)
    elif edit.saves_version or is_version_due(transaction, note, user_id, merge.content, edited_at):
        save_version(transaction, note, stored_content)

    for name, value in merge.content.dump_columns().items():
        setattr(note, name, value)
    note.version += 1
    note.editor_id = user_id
    note.updated_at = edited_at
    note.deleted_at = None


def _create_private_copy(
    transaction: Transaction, user_id: UUID, copy_id: UUID, content: NoteContent
) -> Note:
    message = PushMessage(
        user_id,
        NotificationKind.SHARING,
        "Your changes were saved as a copy",
        f"“{content.display_title}” was deleted or is no longer shared with you.",
        link=f"notes/{copy_id}",
    )
    transaction.runtime.push_sender.send(transaction, [message])
    return create_note(transaction, user_id, NoteCreate(id=copy_id, **content.model_dump()))
