from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base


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


class AppliedMutation(Base):
    __tablename__ = "applied_mutations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(index=True)
