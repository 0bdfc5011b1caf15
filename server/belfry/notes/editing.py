from base64 import b64encode
from datetime import datetime, timedelta
from itertools import count
from uuid import UUID, uuid5

from sqlalchemy import update
from sqlalchemy.orm import Session

from belfry.core.errors import ConflictError
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.publisher import CLOSE_EVENT
from belfry.core.runtime import Transaction
from belfry.notes.access import find_readable_note, list_member_ids, remove_unreadable_images
from belfry.notes.document import NoteDocument
from belfry.notes.events import publish_note_event
from belfry.notes.merge import ContentMerge, merge_content
from belfry.notes.models import Note
from belfry.notes.operations import merge_operations
from belfry.notes.schemas import NoteContent, NoteCreate, NoteEdit, NoteOperations
from belfry.notes.service import create_note
from belfry.notes.versions import close_resolved_conflicts, is_version_due, save_version

MAX_DOCUMENT_SIZE = 2 * 1024 * 1024
"""A document grows with every deletion. Above this size in bytes, it is rebuilt from the plain text."""
MAX_IDLE_DOCUMENT_OVERHEAD = 32 * 1024
"""The bytes that about 1,000 corrections add to the content. Each one slows opening and typing."""
DOCUMENT_IDLE_INTERVAL = timedelta(hours=1)
"""A rebuild sends unacknowledged keystrokes to the version merge, so it waits this long after an edit."""


def open_document(transaction: Transaction, note: Note) -> bytes:
    """Return the state for a `join`, after rebuilding an idle document that has had many corrections."""
    if note.document and transaction.now - note.updated_at >= DOCUMENT_IDLE_INTERVAL:
        content_size = len(NoteContent.model_validate(note).model_dump_json().encode())
        if len(note.document) - content_size > MAX_IDLE_DOCUMENT_OVERHEAD:
            _discard_document(transaction, note)
    return _load_document_state(transaction.session, note)


def _load_document_state(session: Session, note: Note) -> bytes:
    """Create the document from the plain text if `note`, which must be locked, has none."""
    if note.document:
        return note.document
    state = NoteDocument.from_content(NoteContent.model_validate(note)).encode_state()
    # Unlike an assignment, a statement does not make every member's devices pull the note.
    session.execute(update(Note).where(Note.id == note.id).values(document=state))
    return state


def apply_live_operations(
    transaction: Transaction, user_id: UUID, note: Note, operations: NoteOperations
) -> None:
    """Raise `ConflictError` for operations that the client must send to `edit_note` instead."""
    document = NoteDocument(_load_document_state(transaction.session, note))
    content = document.apply_update(operations.update) if operations.document_id == document.id else None
    if content is None or not set(content.image_ids) <= set(note.image_ids):
        detail = f"update does not apply to document_id={document.id}"
        raise ConflictError("inapplicable_update", detail, "update")
    _save_content(transaction, user_id, note, ContentMerge(content, None), transaction.now)
    _save_document(transaction, user_id, note, document, operations.update)


def edit_note(transaction: Transaction, user_id: UUID, note_id: UUID, edit: NoteEdit) -> None:
    """Merge `edit` into the note, or into a private copy if the note is unreadable or too full."""
    if note := find_readable_note(transaction.session, user_id, note_id):
        _merge_edit(transaction, user_id, note, edit)
    else:
        _edit_private_copy(transaction, user_id, note_id, edit, "was deleted or is no longer shared with you")


def _edit_private_copy(
    transaction: Transaction, user_id: UUID, note_id: UUID, edit: NoteEdit, reason: str
) -> None:
    """Continue the copy that the previous edit made. Any other copy would gain only the changed words."""
    for index in count():
        copy_id = uuid5(note_id, f"{user_id}/{index}")
        copy = find_readable_note(transaction.session, user_id, copy_id)
        if copy is None:
            _create_private_copy(transaction, user_id, copy_id, edit.content, reason)
            return
        if NoteContent.model_validate(copy).join_text() == edit.base.join_text():
            _merge_edit(transaction, user_id, copy, edit)
            return


def _merge_edit(transaction: Transaction, user_id: UUID, note: Note, edit: NoteEdit) -> None:
    stored_content = NoteContent.model_validate(note)
    document = NoteDocument(note.document) if note.document else None
    document_merge = merge_operations(document, stored_content, edit) if document else None
    merge = document_merge or merge_content(edit.base, stored_content, edit.content)
    if merge.has_conflicting_lists:
        _edit_private_copy(transaction, user_id, note.id, edit, "is too full to hold them as well")
        _discard_document(transaction, note)
        return
    content = remove_unreadable_images(transaction, user_id, merge.content)
    _save_content(
        transaction,
        user_id,
        note,
        ContentMerge(content, merge.conflicting_content),
        edit.get_edit_time(transaction.now),
        saves_version=edit.saves_version,
        keeps_in_trash=edit.keeps_in_trash,
    )
    if document and document_merge:
        document.write_content(content)
        _save_document(transaction, user_id, note, document, document.encode_changes())
    elif document:
        _discard_document(transaction, note)


def _save_content(
    transaction: Transaction,
    user_id: UUID,
    note: Note,
    merge: ContentMerge,
    edited_at: datetime,
    *,
    saves_version: bool = False,
    keeps_in_trash: bool = False,
) -> None:
    stored_content = NoteContent.model_validate(note)
    # The socket and the write queue can both deliver an edit.
    if merge == ContentMerge(stored_content, None):
        return
    edited_at = max(edited_at, note.updated_at)
    is_due = saves_version or is_version_due(transaction, note, user_id, merge.content, edited_at)
    # The other side of a conflict lacks whatever this edit deletes elsewhere in the note.
    if is_due and stored_content != merge.conflicting_content:
        save_version(transaction, note, stored_content)
    if merge.conflicting_content:
        save_version(transaction, note, merge.conflicting_content, merged_content=merge.content)

    for name, value in merge.content.dump_columns().items():
        setattr(note, name, value)
    note.version += 1
    note.editor_id = user_id
    note.updated_at = edited_at
    if not keeps_in_trash:
        note.deleted_at = None
    close_resolved_conflicts(transaction.session, note)


def _save_document(
    transaction: Transaction, user_id: UUID, note: Note, document: NoteDocument, changes: bytes
) -> None:
    note.document = document.encode_state()
    if len(note.document) > MAX_DOCUMENT_SIZE:
        _discard_document(transaction, note)
        return
    event = {
        "type": "edit",
        "update": b64encode(changes).decode(),
        "version": note.version,
        "editor_id": str(user_id),
    }
    publish_note_event(transaction, note.id, list_member_ids(transaction.session, note), event)


def _discard_document(transaction: Transaction, note: Note) -> None:
    """The clients reconnect, and the first `join` creates a new document."""
    note.document = None
    publish_note_event(transaction, note.id, list_member_ids(transaction.session, note), CLOSE_EVENT)


def _create_private_copy(
    transaction: Transaction, user_id: UUID, copy_id: UUID, content: NoteContent, reason: str
) -> None:
    message = PushMessage(
        user_id,
        NotificationKind.SHARING,
        "Your changes were saved as a copy",
        f"“{content.display_title}” {reason}.",
        link=f"notes/{copy_id}",
    )
    transaction.runtime.push_sender.send(transaction, [message])
    create_note(transaction, user_id, NoteCreate(id=copy_id, **content.model_dump()))
