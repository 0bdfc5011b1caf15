"""A preview and its import read the file alike, outside any transaction. The import then writes in one."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.ai.dates.context import create_date_context
from belfry.ai.service import get_ai_service
from belfry.core.database import acquire_advisory_lock
from belfry.core.errors import ApiError, ConflictError
from belfry.core.records import get_owned_record
from belfry.core.runtime import Runtime, Transaction
from belfry.imports.models import Import, ImportKind
from belfry.imports.money.categories import load_category_history, propose_categories
from belfry.imports.money.context import MoneyContext, MoneyFile, find_target_space, load_money_context
from belfry.imports.money.plan import plan_money_import, read_money_file
from belfry.imports.money.writer import undo_money_import, write_money_import
from belfry.imports.reading.dates import get_locale_order
from belfry.imports.reading.table import Table, read_table
from belfry.imports.records import delete_rows_without_records, find_new_fingerprints
from belfry.imports.schemas import ImportCreate, ImportPreview, ImportRequest
from belfry.imports.statements.layout import ReadingDefaults
from belfry.imports.statements.reader import Statement
from belfry.imports.statements.saved_layouts import load_saved_choices, save_layout
from belfry.imports.tasks.todoist import TodoistExport, find_todoist_header, read_todoist
from belfry.imports.tasks.writer import plan_task_import, undo_task_import, write_task_import
from belfry.money.expenses.categories import DEFAULT_CATEGORIES
from belfry.money.spaces.access import lock_space


def preview_import(runtime: Runtime, user: User, request: ImportRequest) -> ImportPreview:
    table = read_table(request.content)
    file = _read_file(runtime, user, request, table)
    if isinstance(file, TodoistExport):
        with runtime.begin_transaction() as transaction:
            return plan_task_import(transaction.session, user.id, file, request.options)
    context = _prepare_money_file(runtime, user, request, file)
    return plan_money_import(file, request, context).model_copy(update={"sheet_name": table.sheet_name})


def create_import(runtime: Runtime, user: User, request: ImportCreate) -> Import:
    """A repeated request returns the import that has its id, and writes nothing."""
    file = _read_file(runtime, user, request, read_table(request.content))
    if not isinstance(file, TodoistExport):
        _prepare_money_file(runtime, user, request, file)
    with runtime.begin_transaction() as transaction:
        _lock_imports(transaction.session, user.id)
        if record := transaction.session.scalar(select(Import).filter_by(id=request.id, owner_id=user.id)):
            return record
        if isinstance(file, TodoistExport):
            return _import_tasks(transaction, user, request, file)
        return _import_money(transaction, user, request, file)


def undo_import(transaction: Transaction, user_id: UUID, import_id: UUID) -> Import:
    """Delete the imported records that nobody has changed. A repeated request has no effect."""
    _lock_imports(transaction.session, user_id)
    record = get_owned_record(transaction.session, Import, user_id, import_id)
    if record.undone_at is None:
        undo = undo_task_import if record.kind is ImportKind.TODOIST else undo_money_import
        undo(transaction, record)
        record.kept_count = delete_rows_without_records(transaction.session, record.id)
        record.undone_at = transaction.now
    return record


def _read_file(
    runtime: Runtime, user: User, request: ImportRequest, table: Table
) -> MoneyFile | TodoistExport:
    dates = create_date_context(runtime.clock.now(), user.time_zone, request.locale)
    if header := find_todoist_header(table.rows):
        return read_todoist(table.rows, header, request.file_name, dates)
    with runtime.begin_transaction() as transaction:
        saved_choices = load_saved_choices(transaction.session, user.id)
    defaults = ReadingDefaults(user.base_currency, get_locale_order(dates.locale), saved_choices)
    return read_money_file(table.rows, request.options.layout, defaults)


def _prepare_money_file(
    runtime: Runtime, user: User, request: ImportRequest, file: MoneyFile
) -> MoneyContext:
    """Propose categories for the rows that can be added, and return the context as read without a lock."""
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        context = load_money_context(session, user, file, find_target_space(session, user, file, request))
        history = load_category_history(session, user.id)
    new_fingerprints = find_new_fingerprints(file.rows, context.earlier_rows)
    selections = request.options.selections | request.options.duplicate_selections
    rows = [row for row in file.rows if row.fingerprint in new_fingerprints or selections.get(row.number)]
    names = list(context.category_ids if context.space else DEFAULT_CATEGORIES)
    propose_categories(get_ai_service(runtime.settings), rows, names, history)
    return context


def _import_tasks(transaction: Transaction, user: User, request: ImportCreate, file: TodoistExport) -> Import:
    preview = plan_task_import(transaction.session, user.id, file, request.options)
    record = _add_import(transaction, user, request, preview)
    write_task_import(transaction, record, file, is_new_list=preview.target_id is None)
    return record


def _import_money(transaction: Transaction, user: User, request: ImportCreate, file: MoneyFile) -> Import:
    session = transaction.session
    space = find_target_space(session, user, file, request)
    context = load_money_context(session, user, file, lock_space(session, space.id) if space else None)
    preview = plan_money_import(file, request, context)
    record = _add_import(transaction, user, request, preview)
    write_money_import(transaction, record, file, preview, context)
    if isinstance(file, Statement):
        save_layout(session, record, file.layout, user.base_currency)
    return record


def _add_import(
    transaction: Transaction, user: User, request: ImportCreate, preview: ImportPreview
) -> Import:
    if request.preview_digest not in (None, preview.digest):
        detail = f"preview_digest={request.preview_digest} differs from the current digest={preview.digest}"
        raise ConflictError("import_outdated", detail, "preview_digest")
    if preview.questions:
        raise ApiError(
            "import_needs_input", f"questions={', '.join(preview.questions)} are unanswered", "options"
        )
    row_count = sum(row.is_selected for row in preview.rows)
    if row_count == 0:
        raise ConflictError("import_needs_input", "options select no rows", "options")
    record = Import(
        id=request.id,
        owner_id=user.id,
        kind=preview.kind,
        file_name=request.file_name,
        target_id=preview.target_id or uuid4(),
        target_name=preview.target_name,
        row_count=row_count,
        created_at=transaction.now,
    )
    transaction.session.add(record)
    transaction.session.flush()
    return record


def _lock_imports(session: Session, user_id: UUID) -> None:
    """Serialize an account's imports across API processes. A new space or list has no row to lock."""
    acquire_advisory_lock(session, f"imports:{user_id}")
