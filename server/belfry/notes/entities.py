from typing import Any

from belfry.notes.access import RECORD_LOAD_OPTIONS, list_note_readers
from belfry.notes.models import ActionItemDecision, Note, NotePin, build_note_read_filter
from belfry.notes.schemas import ActionItemDecisionRecord, NotePinRecord, NoteRecord
from belfry.sync.registry import SyncEntity, create_owned_entity

ENTITIES: list[SyncEntity[Any]] = [
    SyncEntity(Note, NoteRecord, build_note_read_filter, list_note_readers, RECORD_LOAD_OPTIONS),
    create_owned_entity(NotePin, NotePinRecord),
    create_owned_entity(ActionItemDecision, ActionItemDecisionRecord),
]
