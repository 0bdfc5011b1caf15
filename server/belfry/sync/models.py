from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, OwnedRecord


class SyncCounter(Base):
    """The last sequence number in a user's sync log."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)


class SyncChange(Base):
    """The latest change of one record in one user's sync log."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "user_id", "sequence"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("sync_counters.user_id", ondelete="CASCADE"), primary_key=True
    )
    entity: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    changed_at: Mapped[datetime]


class SyncEpoch(OwnedRecord):
    """The range of valid cursors of one device's cache."""

    __tablename__ = "sync_epochs"

    min_sequence: Mapped[int] = mapped_column(BigInteger)
    """A lower cursor would miss a pruned tombstone."""
    max_sequence: Mapped[int] = mapped_column(BigInteger)
    """A higher cursor was issued after the backup from which this database was restored."""
    used_on: Mapped[date]


class AppliedMutation(Base):
    __tablename__ = "applied_mutations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(index=True)


class StagedBatch(Base):
    """A request body that waits for the last part of its queue."""

    __tablename__ = "staged_batches"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    part_index: Mapped[int] = mapped_column(primary_key=True)
    queue_id: Mapped[UUID]
    body: Mapped[bytes]
    staged_at: Mapped[datetime]


class UndoLog(OwnedRecord):
    __tablename__ = "undo_logs"
    __table_args__ = (UniqueConstraint("owner_id", "mutation_id"),)

    mutation_id: Mapped[UUID]
    sync_changes: Mapped[list[list[str]]] = mapped_column(JSONB)
    """The `[user_id, entity, record_id]` entries that the mutation added to the sync logs."""
    created_at: Mapped[datetime] = mapped_column(index=True)


class UndoRow(Base):
    """A row before and after an undoable mutation. Null means that it did not exist."""

    __tablename__ = "undo_rows"

    log_id: Mapped[UUID] = mapped_column(ForeignKey("undo_logs.id", ondelete="CASCADE"), primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    row_key: Mapped[dict[str, Any]] = mapped_column(JSONB, primary_key=True)
    old_row: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    new_row: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
