from threading import Lock
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, undefer

from belfry.ai.note_search import NoteMatch, SearchableNote
from belfry.notes.models import Note, build_note_read_filter
from belfry.notes.schemas import NoteContent
from belfry.runtime import Transaction

MAX_CACHE_BYTES = 128 * 1024 * 1024
# Clients choose ids, so `created_at` tells a new note from a deleted one with the same id.
KEY_COLUMNS = (Note.id, Note.created_at, Note.version, Note.embedded_version)

# Reading 2,000 embeddings from PostgreSQL takes longer than ranking them. Each search reads the keys
# together with the access check, so no entry is ever stale.
_cache: LRUCache[tuple[object, ...], SearchableNote] = LRUCache(
    MAX_CACHE_BYTES, getsizeof=lambda note: len(note.text) + len(note.embedding or b"")
)
_cache_lock = Lock()


def search_notes(transaction: Transaction, user_id: UUID, query: str) -> list[NoteMatch]:
    return transaction.runtime.ai.search_notes(query, _list_searchable_notes(transaction.session, user_id))


def _list_searchable_notes(session: Session, user_id: UUID) -> list[SearchableNote]:
    rows = session.execute(
        select(*KEY_COLUMNS).where(build_note_read_filter(user_id), Note.deleted_at.is_(None))
    ).all()
    with _cache_lock:
        cached_notes = [_cache.get(tuple(row)) for row in rows]
    missing_ids = [row.id for row, note in zip(rows, cached_notes, strict=True) if note is None]
    return [*filter(None, cached_notes), *_load_searchable_notes(session, missing_ids)]


def _load_searchable_notes(session: Session, note_ids: list[UUID]) -> list[SearchableNote]:
    notes = session.scalars(
        select(Note).where(Note.id == any_(literal(note_ids, ARRAY(Uuid)))).options(undefer(Note.embedding))
    )
    entries = {
        tuple(getattr(note, column.key) for column in KEY_COLUMNS): SearchableNote(
            note.id, NoteContent.model_validate(note).join_text(), note.embedding
        )
        for note in notes
    }
    with _cache_lock:
        _cache.update(entries)
    return list(entries.values())
