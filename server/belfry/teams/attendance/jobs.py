from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from belfry.core.job import NOW, DueRows, Job, process_all_batches
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.teams.attendance.models import AttendanceCheck
from belfry.teams.attendance.problem_reports import report_failed_check
from belfry.teams.attendance.reconciliation import reconcile_series

BATCH_SIZE = 1
RETRY_DELAY = timedelta(minutes=1)
DUE_CHECKS = DueRows(AttendanceCheck.due_at, AttendanceCheck.due_at <= NOW, max_task_count=1)


def run_next_check(runtime: Runtime) -> int:
    """Return 0 if no check was run. A series that fails is postponed, so that it delays no other."""
    return sum(process_due_rows(runtime, DUE_CHECKS, BATCH_SIZE, _run_checks, _postpone_check))


def _run_checks(transaction: Transaction, row_filter: RowFilter) -> int:
    checks = transaction.session.execute(
        select(AttendanceCheck.owner_id, AttendanceCheck.series_id)
        .where(AttendanceCheck.due_at <= transaction.now, row_filter)
        .order_by(AttendanceCheck.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for check in checks:
        reconcile_series(transaction, check.owner_id, check.series_id)
    return len(checks)


def _postpone_check(transaction: Transaction, check_id: UUID) -> None:
    retry_at = transaction.now + RETRY_DELAY
    postponement = update(AttendanceCheck).filter_by(id=check_id).values(due_at=retry_at)
    if check := transaction.session.scalar(postponement.returning(AttendanceCheck)):
        report_failed_check(transaction, check.owner_id, check.series_id)


JOBS = [Job("check_attendance", partial(process_all_batches, run_next_check), DUE_CHECKS, queue="delivery")]
