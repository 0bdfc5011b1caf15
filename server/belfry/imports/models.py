from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, OwnedRecord
from belfry.imports.rows import RowKind


class ImportKind(StrEnum):
    STATEMENT = "statement"
    SPLITWISE = "splitwise"
    TODOIST = "todoist"


class Import(OwnedRecord):
    """One imported file. The file itself is not stored."""

    __tablename__ = "imports"

    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    target_id: Mapped[UUID] = mapped_column(index=True)
    """The space or the task list. It may have been deleted since."""
    target_name: Mapped[str]
    created_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    """The target and the members, if the import created them."""
    member_ids_by_name: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    matched_row_dates: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    """By record id: the ISO date of the row that was left out as its likely match."""
    row_count: Mapped[int]
    created_at: Mapped[datetime]
    undone_at: Mapped[datetime | None]
    kept_count: Mapped[int] = mapped_column(default=0)
    """How many rows Undo has kept, because they were changed after the import."""


class ImportedRow(Base):
    """Outlives its record, so that a later import does not bring back what the user has deleted."""

    __tablename__ = "imported_rows"

    import_id: Mapped[UUID] = mapped_column(ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[RowKind]
    fingerprint: Mapped[str]
    record_digest: Mapped[str]
    """Of the record as it was imported."""


class SavedLayout(Base):
    __tablename__ = "saved_layouts"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    choices: Mapped[dict[str, Any]] = mapped_column(JSONB)
