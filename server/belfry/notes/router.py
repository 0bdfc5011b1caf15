from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser, LanguageWorkUser, MutatingUser
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from belfry.core.errors import ErrorResponse
from belfry.core.records import get_owned_record
from belfry.notes import action_items, editing, live, search, service, versions
from belfry.notes.access import get_readable_note, lock_note_as_member
from belfry.notes.models import ActionItemDecision, Note, NotePin
from belfry.notes.schemas import (
    ActionItemDecisionCreate,
    ActionItemRequest,
    ActionItemSuggestion,
    NoteCreate,
    NoteEdit,
    NotePinCreate,
    NoteSearchRequest,
    NoteSearchResult,
    NoteUpdate,
    NoteVersionRecord,
)

router = APIRouter(tags=["notes"])
router.include_router(live.router)


@router.post("/notes", status_code=204)
def create_note(transaction: RequestTransaction, user: MutatingUser, body: NoteCreate) -> None:
    service.create_note(transaction, user.id, body)


@router.patch("/notes/{note_id}", status_code=204)
def update_note(transaction: RequestTransaction, user: MutatingUser, note_id: UUID, body: NoteUpdate) -> None:
    note = get_readable_note(transaction.session, user.id, note_id)
    for name, value in body.model_dump(exclude_unset=True).items():
        setattr(note, name, value)


@router.post("/notes/{note_id}/edits", status_code=204)
def edit_note(transaction: RequestTransaction, user: MutatingUser, note_id: UUID, body: NoteEdit) -> None:
    editing.edit_note(transaction, user.id, note_id, body)


@router.put("/notes/{note_id}/trash", status_code=204)
def move_note_to_trash(transaction: RequestTransaction, user: MutatingUser, note_id: UUID) -> None:
    get_owned_record(transaction.session, Note, user.id, note_id).deleted_at = transaction.now


@router.delete("/notes/{note_id}/trash", status_code=204)
def restore_note(transaction: RequestTransaction, user: MutatingUser, note_id: UUID) -> None:
    get_owned_record(transaction.session, Note, user.id, note_id).deleted_at = None


@router.delete("/notes/{note_id}", status_code=204)
def delete_note(transaction: RequestTransaction, user: MutatingUser, note_id: UUID) -> None:
    """Delete a note that is in the trash. One that an edit has restored in the meantime is kept."""
    note = get_owned_record(transaction.session, Note, user.id, note_id)
    if note.deleted_at:
        service.delete_notes(transaction.session, [note])


@router.get("/notes/{note_id}/versions")
def list_note_versions(
    transaction: RequestTransaction, user: CurrentUser, note_id: UUID
) -> list[NoteVersionRecord]:
    note = get_readable_note(transaction.session, user.id, note_id, locks=False)
    return list(map(NoteVersionRecord.model_validate, versions.list_versions(transaction.session, note)))


@router.delete("/notes/{note_id}/conflicts/{conflict_id}", status_code=204)
def close_note_conflict(
    transaction: RequestTransaction, user: MutatingUser, note_id: UUID, conflict_id: UUID
) -> None:
    note = get_readable_note(transaction.session, user.id, note_id)
    versions.close_conflict(transaction.session, note, conflict_id)


@router.delete("/notes/{note_id}/collaborators/{user_id}", status_code=204)
def remove_note_collaborator(
    transaction: RequestTransaction, user: MutatingUser, note_id: UUID, user_id: UUID
) -> None:
    note = lock_note_as_member(transaction.session, user.id, note_id)
    service.remove_collaborator(transaction, user.id, note, user_id)


@router.post("/notes/search", responses={503: {"model": ErrorResponse}})
def search_notes(
    runtime: CurrentRuntime, user: LanguageWorkUser, body: NoteSearchRequest
) -> list[NoteSearchResult]:
    """The query is in the body, which keeps it out of access logs."""
    return list(map(NoteSearchResult.model_validate, search.search_notes(runtime, user.id, body.query)))


@router.post("/notes/action-items")
def find_action_items(
    runtime: CurrentRuntime, user: LanguageWorkUser, body: ActionItemRequest
) -> list[ActionItemSuggestion]:
    items = action_items.find_action_items(runtime, user.id, body)
    return list(map(ActionItemSuggestion.model_validate, items))


@router.post("/action-item-decisions", status_code=204)
def create_action_item_decision(
    transaction: RequestTransaction, user: MutatingUser, body: ActionItemDecisionCreate
) -> None:
    get_readable_note(transaction.session, user.id, body.note_id)
    transaction.session.add(ActionItemDecision(owner_id=user.id, **body.model_dump()))


@router.delete("/action-item-decisions/{decision_id}", status_code=204)
def delete_action_item_decision(
    transaction: RequestTransaction, user: MutatingUser, decision_id: UUID
) -> None:
    transaction.session.delete(
        get_owned_record(transaction.session, ActionItemDecision, user.id, decision_id)
    )


@router.post("/note-pins", status_code=204)
def create_note_pin(transaction: RequestTransaction, user: MutatingUser, body: NotePinCreate) -> None:
    get_readable_note(transaction.session, user.id, body.note_id)
    transaction.session.add(NotePin(owner_id=user.id, **body.model_dump()))


@router.delete("/note-pins/{pin_id}", status_code=204)
def delete_note_pin(transaction: RequestTransaction, user: MutatingUser, pin_id: UUID) -> None:
    transaction.session.delete(get_owned_record(transaction.session, NotePin, user.id, pin_id))
