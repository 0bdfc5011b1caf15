import logging
from datetime import timedelta
from functools import partial

from sqlalchemy import select, update

from belfry.core.database import begin_savepoint
from belfry.core.job import NOW, DueRows, Job, process_all_batches
from belfry.core.runtime import Runtime
from belfry.teams.attendance.models import AttendanceCheck
from belfry.teams.attendance.reconciliation import reconcile_series

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)
DUE_CHECKS = DueRows(AttendanceCheck.due_at, AttendanceCheck.due_at <= NOW, max_task_count=1)


def run_next_check(runtime: Runtime) -> int:
    """Return 0 if no check is due. A series that fails is postponed, so that it delays no other."""
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        check = session.execute(
            select(AttendanceCheck.id, AttendanceCheck.owner_id, AttendanceCheck.series_id)
            .where(AttendanceCheck.due_at <= transaction.now)
            .order_by(AttendanceCheck.due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if check is None:
            return 0
        try:
            with begin_savepoint(session):
                reconcile_series(transaction, check.owner_id, check.series_id)
        except Exception:
            logger.exception("attendance check failed", extra={"series_id": check.series_id})
            retry_at = transaction.now + RETRY_DELAY
            session.execute(update(AttendanceCheck).filter_by(id=check.id).values(due_at=retry_at))
        return 1


JOBS = [Job("check_attendance", partial(process_all_batches, run_next_check), DUE_CHECKS, queue="delivery")]
