from collections.abc import Callable, Iterator
from contextlib import contextmanager
from copy import copy
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    create_engine,
    func,
    make_url,
    select,
)
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

MAX_CONNECTIONS_PER_PROCESS = 15
OUTAGE_SQLSTATE_PREFIXES = ("08", "53", "57P")
"""Connection exceptions, insufficient resources, and the server's shutdown or start."""


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        StrEnum: create_enum_type(StrEnum),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class OwnedRecord(Record):
    """A record that belongs to one account and is deleted with it."""

    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


def create_database_engine(database_url: str, *, pool_pre_ping: bool = True) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        # With stale statistics during a burst, JIT compilation takes far longer than the queries themselves.
        connect_args={"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
        # An overflow connection is closed on its return, so a busy API would keep opening new ones.
        pool_size=MAX_CONNECTIONS_PER_PROCESS,
        max_overflow=0,
        pool_pre_ping=pool_pre_ping,
        hide_parameters=True,
    )


def is_database_outage(error: Exception) -> bool:
    if not isinstance(error, OperationalError):
        return False
    # A refused or lost connection has no SQLSTATE.
    sqlstate: str | None = getattr(error.orig, "sqlstate", None)
    return sqlstate is None or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Hold the lock `name` until the transaction ends, for work that has no row to lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction of `session` commits; a rollback discards it."""
    session.info.setdefault("commit_callbacks", []).append(callback)


def run_commit_callbacks(session: Session) -> None:
    for callback in session.info.pop("commit_callbacks", []):
        callback()


def run_after_rollback(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` if the whole transaction of `session` fails, to revert a change outside PostgreSQL."""
    session.info.setdefault("rollback_callbacks", []).append(callback)


def run_rollback_callbacks(session: Session) -> None:
    for callback in session.info.pop("rollback_callbacks", []):
        callback()


@contextmanager
def begin_savepoint(session: Session) -> Iterator[None]:
    """A rollback also reverts `session.info`, which holds the commit callbacks and the tracked changes."""
    session.flush()
    previous_info = {key: copy(value) for key, value in session.info.items()}
    try:
        with session.begin_nested():
            yield
    except Exception:
        session.info.clear()
        session.info.update(previous_info)
        raise
