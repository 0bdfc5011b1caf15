"""Exports an account's rows. The tables come from the schema, so a new table is included by default."""

from collections.abc import Iterator, Mapping
from tempfile import TemporaryFile
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, and_, or_, select

from belfry.accounts.models import User
from belfry.channels.models import OptOut
from belfry.core.database import Base
from belfry.core.file_storage import FileStorage
from belfry.core.runtime import Transaction
from belfry.exports.models import Export
from belfry.images import usage
from belfry.money.spaces.access import build_membership_filter
from belfry.money.spaces.models import Space
from belfry.notes.models import Note, NoteCollaborator, build_note_read_filter
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.models import Reply

DATA_EXPORTS_PER_ACCOUNT = "5 per 15 minutes"
CHUNK_SIZE = 1024 * 1024
EXCLUDED_TABLES = {
    "applied_mutations",
    "daily_rates",
    "one_time_codes",
    "staged_batches",
    "sync_changes",
    "sync_counters",
    "sync_epochs",
    "undo_logs",
    "undo_rows",
}
"""Public data, credentials and sync metadata."""
EXCLUDED_COLUMNS = {
    "attempts.token",
    "direct_messages.token",
    "exports.token",
    "invitations.code",
    "invitations.url",
    "notes.document",
    "notes.embedding",
    "sent_messages.token",
}
"""Values that grant access to whoever has the archive, and those derived from a note's text."""
README_TEXT = """Your Belfry data

Each JSON file lists one kind of record, including those of the spaces and notes that are shared with you.
Your photos are in images/. Times are in UTC. Amounts are in the currency's smallest unit: 1250 is EUR 12.50.
"""

RowsByTable = dict[str, list[dict[str, Any]]]


def export_account_data(transaction: Transaction, user: User) -> Iterator[bytes]:
    """Read the rows now, and return the archive's chunks, which need no transaction."""
    runtime = transaction.runtime
    runtime.rate_limiter.enforce_limit("data_exports", DATA_EXPORTS_PER_ACCOUNT, str(user.id))
    return _generate_archive(_load_rows(transaction, user), runtime.file_storage)


def _load_rows(transaction: Transaction, user: User) -> RowsByTable:
    explicit_filters = {
        "users": User.id == user.id,
        "spaces": build_membership_filter(Space.id, user.id),
        "notes": build_note_read_filter(user.id),
        "note_collaborators": NoteCollaborator.note_id.in_(
            select(Note.id).where(build_note_read_filter(user.id))
        ),
        "images": usage.build_read_filter(transaction.runtime, user.id),
        "exports": Export.owner_id == user.id,
        "replies": or_(
            Reply.owner_id == user.id, and_(Reply.owner_id.is_(None), Reply.address.in_(user.addresses))
        ),
        "sent_messages": SentMessage.owner_id == user.id,
        "opt_outs": or_(
            OptOut.owner_id == user.id, and_(OptOut.owner_id.is_(None), OptOut.address.in_(user.addresses))
        ),
    }
    rows_by_table = {}
    for name, table in Base.metadata.tables.items():
        if name not in EXCLUDED_TABLES:
            columns = [column for column in table.columns if str(column) not in EXCLUDED_COLUMNS]
            query = select(*columns).where(_build_row_filter(table, explicit_filters))
            rows_by_table[name] = [dict(row) for row in transaction.session.execute(query).mappings()]
    return rows_by_table


def _build_row_filter(
    table: Table, explicit_filters: Mapping[str, ColumnElement[bool]]
) -> ColumnElement[bool]:
    """A row is exported with the parent whose deletion cascades to it: its owner, if it has one."""
    if table.name in explicit_filters:
        return explicit_filters[table.name]
    keys = [key for column in table.columns for key in column.foreign_keys if key.ondelete == "CASCADE"]
    if not keys:
        raise LookupError(f"table={table.name} needs a cascading foreign key, a filter or an exclusion")
    key = next((key for key in keys if key.column.table.name == "users"), keys[0])
    parent_ids = select(key.column).where(_build_row_filter(key.column.table, explicit_filters))
    return key.parent.in_(parent_ids)


def _generate_archive(rows_by_table: RowsByTable, file_storage: FileStorage) -> Iterator[bytes]:
    with TemporaryFile() as file:
        with ZipFile(file, "w", ZIP_DEFLATED) as archive:
            archive.writestr("README.txt", README_TEXT)
            for name, rows in rows_by_table.items():
                archive.writestr(f"{name}.json", to_json(rows, indent=2))
            _write_images(archive, [image["id"] for image in rows_by_table["images"]], file_storage)
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE):
            yield chunk


def _write_images(archive: ZipFile, image_ids: list[UUID], file_storage: FileStorage) -> None:
    missing_names = []
    for image_id in image_ids:
        name = f"images/{image_id}.jpg"
        try:
            archive.writestr(name, file_storage.read_file(image_id), ZIP_STORED)
        except FileNotFoundError:
            missing_names.append(name)
    if missing_names:
        archive.writestr("MISSING.txt", "\n".join(["These photos could not be found:", *missing_names]))
