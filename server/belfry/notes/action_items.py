from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.ai.action_items import ActionItem, TextVersion
from belfry.ai.service import get_ai_service
from belfry.core.runtime import Runtime
from belfry.notes.models import Note, NoteContentColumns, build_note_read_filter
from belfry.notes.schemas import ActionItemRequest, NoteContent
from belfry.notes.versions import VERSION_INTERVAL, list_versions


def find_action_items(runtime: Runtime, user_id: UUID, request: ActionItemRequest) -> list[ActionItem]:
    with runtime.begin_transaction() as transaction:
        history = _load_history(transaction.session, user_id, request.note_id)
    return get_ai_service(runtime.settings).find_action_items(
        _join_open_text(request.content), transaction.now, request.time_zone, request.locale, history
    )


def _load_history(session: Session, user_id: UUID, note_id: UUID) -> list[TextVersion]:
    """Return the stored texts, newest first. A note that has not synced yet has none."""
    note = session.scalar(select(Note).where(Note.id == note_id, build_note_read_filter(user_id)))
    if note is None:
        return []
    history = [TextVersion(_join_open_text(note), note.updated_at)]
    for version in list_versions(session, note):
        # Blank content is not saved as a version, so a longer gap means that the note was cleared.
        if history[-1].edited_at - version.replaced_at > VERSION_INTERVAL:
            break
        history.append(TextVersion(_join_open_text(version), version.edited_at))
    return history


def _join_open_text(source: NoteContent | NoteContentColumns) -> str:
    """Return the text without the checked items."""
    content = NoteContent.model_validate(source)
    open_items = [item for item in content.checklist if not item.is_done]
    return content.model_copy(update={"checklist": open_items}).join_text()
