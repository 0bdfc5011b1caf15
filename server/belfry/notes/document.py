"""A note's content as a Yjs document. `src/domain/notes/NoteDocument.ts` has the same structure."""

import json
from typing import Any, Self
from uuid import UUID, uuid4

from pycrdt import Array, Doc, Map, Text, get_update
from pydantic import ValidationError
from rapidfuzz.distance import Indel

from belfry.notes.schemas import ChecklistItem, NoteContent
from belfry.notes.text_changes import find_character_splices

EMPTY_UPDATE = b"\0\0"
NO_INSERTIONS_PREFIX = b"\0"
"""An update starts with the number of clients whose insertions it has."""


class NoteDocument:
    def __init__(self, state: bytes) -> None:
        self._doc: Doc[Any] = Doc()
        self._metadata = self._doc.get("metadata", type=Map)
        self._title = self._doc.get("title", type=Text)
        self._body = self._doc.get("body", type=Text)
        self._items = self._doc.get("items", type=Map)
        self._item_ids = self._doc.get("item_ids", type=Array)
        self._image_ids = self._doc.get("image_ids", type=Array)
        self._doc.apply_update(state)
        self._initial_state_vector = self._doc.get_state()

    @classmethod
    def from_content(cls, content: NoteContent) -> Self:
        document = cls(EMPTY_UPDATE)
        document._metadata["id"] = str(uuid4())
        document.write_content(content)
        return document

    @property
    def id(self) -> str:
        """Operations apply only to the document in which they were made."""
        return str(self._metadata.get("id"))

    def encode_state(self) -> bytes:
        return self._doc.get_update()

    def encode_changes(self) -> bytes:
        """Return the update from the state that was passed to the constructor."""
        return self._doc.get_update(self._initial_state_vector)

    def has_insertions_of(self, update: bytes) -> bool:
        return get_update(update, self._doc.get_state()).startswith(NO_INSERTIONS_PREFIX)

    def apply_update(self, update: bytes) -> NoteContent | None:
        """Return the new content, or None if it is invalid or `update` depends on unknown operations."""
        document_id = self.id
        self._doc.apply_update(update)
        if not self.has_insertions_of(update) or self.id != document_id or not self._has_valid_structure():
            return None
        try:
            content, reloaded_content = self.read_content(), NoteDocument(self.encode_state()).read_content()
        except ValidationError:
            return None
        # A corrupt update can decode and apply, and yet give another content once the state is loaded again.
        return content if content == reloaded_content else None

    def read_content(self) -> NoteContent:
        """Concurrent moves repeat an id, and a move that races a deletion leaves an id without an item."""
        items = json.loads(str(self._items))
        fields = {
            "title": str(self._title),
            "body": str(self._body),
            "checklist": [{**items[key], "id": key} for key in _read_ids(self._item_ids) if key in items],
            "image_ids": _read_ids(self._image_ids),
        }
        return NoteContent.model_validate(fields)

    def write_content(self, content: NoteContent) -> None:
        """Change only what differs from `content`, which keeps concurrent operations in position."""
        item_ids = [item.id for item in content.checklist]
        with self._doc.transaction():
            _write_text(self._title, content.title)
            _write_text(self._body, content.body)
            for key in set(self._items) - set(map(str, item_ids)):
                del self._items[key]
            for item in content.checklist:
                self._write_item(item)
            _write_ids(self._item_ids, item_ids)
            _write_ids(self._image_ids, content.image_ids)

    def _has_valid_structure(self) -> bool:
        has_plain_texts = _is_plain_text(self._title) and _is_plain_text(self._body)
        return has_plain_texts and all(map(_is_item, self._items.values()))

    def _write_item(self, item: ChecklistItem) -> None:
        shared_item = self._items.get(str(item.id))
        if shared_item is None:
            self._items[str(item.id)] = Map({"text": Text(item.text), "is_done": item.is_done})
            return
        _write_text(shared_item["text"], item.text)
        if shared_item.get("is_done") != item.is_done:
            shared_item["is_done"] = item.is_done


def _is_plain_text(value: object) -> bool:
    """An embedded object takes an index but has no character, which would shift every later splice."""
    return isinstance(value, Text) and len(value) == len(str(value).encode())


def _is_item(value: object) -> bool:
    return (
        isinstance(value, Map)
        and set(value.keys()) == {"text", "is_done"}
        and _is_plain_text(value["text"])
        and isinstance(value["is_done"], bool)
    )


def _read_ids(shared_ids: Array[str]) -> list[str]:
    return list(dict.fromkeys(map(str, shared_ids)))


def _write_ids(shared_ids: Array[str], ids: list[UUID]) -> None:
    keys = list(map(str, ids))
    for opcode in reversed(Indel.opcodes(list(map(str, shared_ids)), keys)):
        if opcode.tag == "delete":
            del shared_ids[opcode.src_start : opcode.src_end]
        elif opcode.tag == "insert":
            shared_ids[opcode.src_start : opcode.src_start] = keys[opcode.dest_start : opcode.dest_end]


def _write_text(shared_text: Text, new_text: str) -> None:
    text = str(shared_text)
    for splice in reversed(find_character_splices(text, new_text)):
        # pycrdt indexes a text by its UTF-8 bytes.
        start, end = (len(text[:index].encode()) for index in (splice.start, splice.end))
        shared_text[start:end] = splice.text
