from threading import Lock
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import Text, and_, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from belfry.ai.note_search import NoteMatch, SearchableNote
from belfry.ai.service import get_ai_service
from belfry.core.runtime import Runtime
from belfry.notes.models import Note, build_note_read_filter
from belfry.notes.schemas import NoteContent

MAX_CACHE_BYTES = 128 * 1024 * 1024
# Clients choose ids, so `created_at` tells a new note from a deleted one with the same id.
CACHE_KEY = func.concat_ws("/", Note.id, Note.created_at, Note.version, Note.embedded_version, type_=Text)
CONTENT_COLUMNS = (Note.title, Note.body, Note.checklist, Note.image_ids)

# Reading 2,000 embeddings from PostgreSQL takes longer than ranking them. Each search reads the keys
# together with the access check, so no entry is ever stale.
_cache: LRUCache[str, SearchableNote] = LRUCache(
    MAX_CACHE_BYTES, getsizeof=lambda note: len(note.text) + len(note.embedding or b"")
)
_cache_lock = Lock()


def search_notes(runtime: Runtime, user_id: UUID, query: str) -> list[NoteMatch]:
    with runtime.begin_transaction() as transaction:
        notes = _list_searchable_notes(transaction.session, user_id)
    return get_ai_service(runtime.settings).search_notes(query, notes)


def _list_searchable_notes(session: Session, user_id: UUID) -> list[SearchableNote]:
    is_searchable = and_(build_note_read_filter(user_id), Note.deleted_at.is_(None))
    keys = session.scalar(select(func.array_agg(CACHE_KEY)).where(is_searchable)) or []
    with _cache_lock:
        notes = [_cache[key] for key in keys if key in _cache]
        missing_keys = [key for key in keys if key not in _cache]
    if not missing_keys:
        return notes

    rows = session.execute(
        select(CACHE_KEY.label("cache_key"), Note.id, Note.embedding, *CONTENT_COLUMNS).where(
            is_searchable, any_(literal(missing_keys, ARRAY(Text))) == CACHE_KEY
        )
    )
    loaded_notes = {
        row.cache_key: SearchableNote(row.id, NoteContent.model_validate(row).join_text(), row.embedding)
        for row in rows
    }
    with _cache_lock:
        _cache.update(loaded_notes)
    return [*notes, *loaded_notes.values()]
