"""Exports an account's rows. The tables come from the schema, so a new table is included by default."""

from collections.abc import Iterable, Iterator, Mapping
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, RowMapping, Table, and_, or_, select

from belfry.accounts.models import User
from belfry.channels.models import OptOut
from belfry.core.database import Base
from belfry.core.errors import DependencyUnavailableError
from belfry.core.file_storage import FileStorage
from belfry.core.runtime import Runtime, Transaction
from belfry.exports.models import Export
from belfry.images import usage
from belfry.money.bills.access import build_bill_read_filter
from belfry.money.spaces.access import build_membership_filter
from belfry.money.spaces.models import Space
from belfry.notes.models import Note, NoteCollaborator, build_note_read_filter
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.models import Reply

DATA_EXPORTS_PER_ACCOUNT = "5 per 15 minutes"
CHUNK_SIZE = 1024 * 1024
ROWS_PER_FETCH = 500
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


def export_account_data(runtime: Runtime, user: User) -> Iterator[bytes]:
    """Write the archive now, so that a failure precedes the response's status, and return its chunks."""
    runtime.rate_limiter.enforce_limit("data_exports", DATA_EXPORTS_PER_ACCOUNT, str(user.id))
    try:
        with TemporaryDirectory() as directory_name:
            directory = Path(directory_name)
            with runtime.begin_transaction() as transaction:
                table_paths = _write_tables(transaction, user, directory)
            return _read_chunks(_write_archive(directory, table_paths, runtime.file_storage).open("rb"))
    except OSError as error:
        raise DependencyUnavailableError("TMPDIR") from error


def _write_tables(transaction: Transaction, user: User, directory: Path) -> list[Path]:
    explicit_filters = {
        "users": User.id == user.id,
        "spaces": build_membership_filter(Space.id, user.id),
        "bills": build_bill_read_filter(user.id),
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
    paths = []
    for name, table in Base.metadata.tables.items():
        if name not in EXCLUDED_TABLES:
            columns = [column for column in table.columns if str(column) not in EXCLUDED_COLUMNS]
            query = (
                select(*columns)
                .where(_build_row_filter(table, explicit_filters))
                .order_by(*table.primary_key)
            )
            paths.append(directory / f"{name}.json")
            _write_rows(
                paths[-1],
                transaction.session.execute(query.execution_options(yield_per=ROWS_PER_FETCH)).mappings(),
            )
    return paths


def _write_rows(path: Path, rows: Iterable[RowMapping]) -> None:
    with path.open("wb") as file:
        file.write(b"[\n")
        for index, row in enumerate(rows):
            file.write((b",\n" if index else b"") + to_json(dict(row), indent=2))
        file.write(b"\n]")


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


def _write_archive(directory: Path, table_paths: list[Path], file_storage: FileStorage) -> Path:
    archive_path = directory / "archive.zip"
    image_ids = [UUID(image["id"]) for image in from_json((directory / "images.json").read_bytes())]
    with ZipFile(archive_path, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", README_TEXT)
        for path in table_paths:
            archive.write(path, path.name)
        _write_images(archive, image_ids, file_storage)
    return archive_path


def _read_chunks(file: BinaryIO) -> Iterator[bytes]:
    """The open `file` outlives its deleted directory."""
    with file:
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
