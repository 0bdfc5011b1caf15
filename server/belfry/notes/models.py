from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, Uuid, and_, any_, func, or_, select, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belfry.accounts.models import User
from belfry.core.database import Base, OwnedRecord, Record
from belfry.notes.text_merge import rebase_text
from belfry.notes.word_merge import rebase_words


class NoteContentColumns:
    title: Mapped[str]
    body: Mapped[str]
    checklist: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    image_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class NoteVersion(NoteContentColumns, Record):
    """An earlier content of a note."""

    __tablename__ = "note_versions"

    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)
    version: Mapped[int]
    editor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    edited_at: Mapped[datetime]
    replaced_at: Mapped[datetime]
    is_open_conflict: Mapped[bool]
    merged_texts: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    """For a conflict, the `title` and `body` that the note got instead."""

    editor: Mapped[User | None] = relationship(lazy="joined")

    def rebase_texts(self, note_texts: dict[str, str]) -> dict[str, str]:
        """Return a conflict's `title` and `body` with the edits from `merged_texts` to `note_texts`."""
        base = self.merged_texts or note_texts
        return {
            "title": rebase_words(base["title"], self.title, note_texts["title"]),
            "body": rebase_text(base["body"], self.body, note_texts["body"]),
        }


class NoteCollaborator(Base):
    __tablename__ = "note_collaborators"

    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class NoteColor(StrEnum):
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"


class Note(NoteContentColumns, OwnedRecord):
    __tablename__ = "notes"
    __table_args__ = (
        Index(None, "updated_at", postgresql_where=text("embedded_version <> version")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    version: Mapped[int] = mapped_column(default=1)
    editor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    """When the note was moved to the trash."""
    color: Mapped[NoteColor | None]
    sorts_done_items_last: Mapped[bool] = mapped_column(default=False)
    document: Mapped[bytes | None] = mapped_column(deferred=True)
    """The content as a Yjs update. It is made from the content columns when the note is first opened."""
    embedding: Mapped[bytes | None] = mapped_column(deferred=True)
    embedded_version: Mapped[int] = mapped_column(default=0)

    owner: Mapped[User] = relationship(foreign_keys="Note.owner_id", lazy="raise")
    collaborators: Mapped[list[User]] = relationship(
        secondary=NoteCollaborator.__table__, order_by=User.name, lazy="raise", viewonly=True
    )
    conflicts: Mapped[list[NoteVersion]] = relationship(
        primaryjoin=lambda: and_(NoteVersion.note_id == Note.id, NoteVersion.is_open_conflict),
        order_by=NoteVersion.version,
        lazy="raise",
        viewonly=True,
    )


class NotePin(OwnedRecord):
    """Each reader pins for themselves. Two offline devices can each add a pin for the same note."""

    __tablename__ = "note_pins"

    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)


class ActionItemState(StrEnum):
    CONVERTED = "converted"
    DISMISSED = "dismissed"


class ActionItemDecision(OwnedRecord):
    """What one reader did with an action item. An item without a decision is offered."""

    __tablename__ = "action_item_decisions"

    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    sentence: Mapped[str | None]
    state: Mapped[ActionItemState]
    reminder_id: Mapped[UUID | None]


def build_note_read_filter(user_id: UUID) -> ColumnElement[bool]:
    """A note in the trash is readable by its owner only."""
    shared_note_ids = select(NoteCollaborator.note_id).where(NoteCollaborator.user_id == user_id)
    # Unlike IN, ANY(ARRAY(...)) lets PostgreSQL use an index for each side of the OR.
    is_shared = Note.id == any_(func.array(shared_note_ids.scalar_subquery()))
    return or_(Note.owner_id == user_id, and_(is_shared, Note.deleted_at.is_(None)))
