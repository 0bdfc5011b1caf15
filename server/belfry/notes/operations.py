"""Decides whether a queued edit applies by its character operations or by the version merge."""

from belfry.notes.document import NoteDocument
from belfry.notes.merge import ContentMerge, merge_content
from belfry.notes.schemas import NoteContent, NoteEdit


def merge_operations(document: NoteDocument, stored: NoteContent, edit: NoteEdit) -> ContentMerge | None:
    """Apply the operations of `edit`, and return the content that `document` must then have.

    Return None if they leave `document` unusable.
    """
    operations = edit.operations
    if operations is None or operations.document_id != document.id:
        return merge_content(edit.base, stored, edit.content)

    had_insertions = document.has_insertions_of(operations.update)
    content = document.apply_update(operations.update)
    if content is None:
        return None
    is_replay = had_insertions and content == stored
    if is_replay or (edit.is_live and not _changes_deleted_item(edit, stored)):
        return ContentMerge(content, None)

    sides = [edit.base, stored, edit.content]
    if not _has_mixed_line(content.body, stored.body, edit.content.body):
        # Operations know where each line belongs, whereas a comparison of similar lines has to guess.
        sides = [side.model_copy(update={"body": content.body}) for side in sides]
    return merge_content(*sides)


def _changes_deleted_item(edit: NoteEdit, stored: NoteContent) -> bool:
    """Operations inside a deleted item are dropped, whereas the version merge restores the item."""
    deleted_ids = {item.id for item in edit.base.checklist} - {item.id for item in stored.checklist}
    return any(item.id in deleted_ids and item not in edit.base.checklist for item in edit.content.checklist)


def _has_mixed_line(merged: str, stored: str, incoming: str) -> bool:
    return not set(merged.split("\n")) <= {*stored.split("\n"), *incoming.split("\n")}
