from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pycrdt import get_state
from pydantic import (
    AfterValidator,
    Base64Bytes,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic_core import PydanticCustomError

from belfry.ai.action_items import MAX_SENTENCE_LENGTH
from belfry.ai.schemas import LocalizedRequest
from belfry.core.schemas import Instant, Line, PartialSchema, RequestSchema, ResponseSchema, Text, Title
from belfry.notes.models import ActionItemState, NoteColor, NoteVersion

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 50_000
MAX_ITEM_LENGTH = 300
MAX_ITEM_COUNT = 200
MAX_IMAGE_COUNT = 20
MAX_QUERY_LENGTH = 200


class ChecklistItem(RequestSchema):
    id: UUID
    text: Annotated[Text, StringConstraints(max_length=MAX_ITEM_LENGTH)]
    is_done: bool


def _validate_unique_ids(items: list[ChecklistItem]) -> list[ChecklistItem]:
    if len({item.id for item in items}) < len(items):
        raise PydanticCustomError("duplicate_item_id", "expected a different id for each item")
    return items


class NoteContent(RequestSchema):
    """Whitespace is kept as typed, because a note is saved in the middle of a sentence."""

    model_config = ConfigDict(from_attributes=True)

    title: Annotated[Text, StringConstraints(max_length=MAX_TITLE_LENGTH)]
    body: Annotated[Text, StringConstraints(max_length=MAX_BODY_LENGTH)]
    checklist: Annotated[
        list[ChecklistItem], Field(max_length=MAX_ITEM_COUNT), AfterValidator(_validate_unique_ids)
    ]
    image_ids: list[UUID] = Field(max_length=MAX_IMAGE_COUNT)

    @property
    def display_title(self) -> str:
        return " ".join(self.title.split()) or "Untitled note"

    def join_text(self) -> str:
        return "\n".join([self.title, self.body, *(item.text for item in self.checklist)])

    def dump_columns(self) -> dict[str, Any]:
        checklist = [item.model_dump(mode="json") for item in self.checklist]
        return {"title": self.title, "body": self.body, "checklist": checklist, "image_ids": self.image_ids}


class NoteWrite(RequestSchema):
    edited_at: Instant | None = Field(
        default=None, description="When the user typed it, which is before its arrival if they were offline."
    )

    def get_edit_time(self, now: datetime) -> datetime:
        return min(self.edited_at or now, now)


class NoteCreate(NoteContent, NoteWrite):
    id: UUID


class NoteUpdate(PartialSchema):
    color: NoteColor | None
    sorts_done_items_last: bool


def _validate_update(update: bytes) -> bytes:
    """Decoding raises `ValueError` for a malformed update."""
    get_state(update)
    return update


class NoteOperations(RequestSchema):
    document_id: str = Field(max_length=36)
    update: Annotated[Base64Bytes, AfterValidator(_validate_update)] = Field(description="A Yjs update.")


class NoteEdit(NoteWrite):
    base: NoteContent = Field(description="The content that the user saw before this edit.")
    content: NoteContent
    operations: NoteOperations | None = Field(
        default=None, description="The same edit in the note's document, if the client has it."
    )
    is_live: bool = Field(
        default=False, description="Applies `operations` as the WebSocket does, without a conflict check."
    )
    saves_version: bool = Field(default=False, description="Keeps the replaced content in the history.")
    keeps_in_trash: bool = Field(default=False, description="Does not restore a note that is in the trash.")


class NotePerson(ResponseSchema):
    id: UUID
    name: str | None


class NoteContentRecord(ResponseSchema):
    id: UUID
    title: str
    body: str
    checklist: list[ChecklistItem]
    image_ids: list[UUID]
    version: int


class NoteVersionRecord(NoteContentRecord):
    editor: NotePerson | None
    edited_at: datetime


class NoteRecord(NoteContentRecord):
    owner: NotePerson
    collaborators: list[NotePerson]
    conflicts: list[NoteVersionRecord]
    color: NoteColor | None
    sorts_done_items_last: bool
    editor_id: UUID | None
    updated_at: datetime
    deleted_at: datetime | None

    @field_validator("conflicts", mode="before")
    @classmethod
    def apply_later_edits(cls, conflicts: list[NoteVersion], info: ValidationInfo) -> list[NoteVersionRecord]:
        """Choosing a conflict's other side must keep what has been written since."""
        return [
            NoteVersionRecord.model_validate(conflict).model_copy(update=conflict.rebase_texts(info.data))
            for conflict in conflicts
        ]


class NoteSearchRequest(RequestSchema):
    query: Annotated[Line, StringConstraints(min_length=1, max_length=MAX_QUERY_LENGTH)]


class NoteSearchResult(ResponseSchema):
    note_id: UUID
    line: str
    is_confident: bool = Field(description="False for a weak match, which may be unrelated.")


class ActionItemRequest(LocalizedRequest):
    note_id: UUID = Field(description="Its history gives the time at which each sentence was written.")
    content: NoteContent


class ActionItemSuggestion(ResponseSchema):
    text: str = Field(description="The sentence as it is written in the note.")
    title: str
    due_at: datetime | None
    repeat_rule: str | None
    has_time: bool = Field(description="False if the sentence names no time of day.")


class NotePinCreate(RequestSchema):
    id: UUID
    note_id: UUID


class NotePinRecord(ResponseSchema):
    id: UUID
    note_id: UUID


class ActionItemDecisionCreate(RequestSchema):
    id: UUID
    note_id: UUID
    title: Title
    sentence: Annotated[Text, StringConstraints(max_length=MAX_SENTENCE_LENGTH)] | None = Field(
        default=None, description="The suggestion's `text`, by which a later change of its date is noticed."
    )
    state: ActionItemState
    reminder_id: UUID | None


class ActionItemDecisionRecord(ResponseSchema):
    id: UUID
    note_id: UUID
    title: str
    sentence: str | None
    state: ActionItemState
    reminder_id: UUID | None
