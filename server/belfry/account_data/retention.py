"""Hourly clean-up, which bounds the database and the devices' caches."""

from datetime import timedelta

from sqlalchemy import and_, case, exists, select
from sqlalchemy.orm import aliased

from belfry.accounts.auth.models import DeviceSession, OneTimeCode
from belfry.accounts.auth.sessions import IDLE_TIMEOUT
from belfry.core.job import create_periodic_job
from belfry.core.runtime import Runtime
from belfry.notifications.models import Notification
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.delivery.sending.leases import fail_abandoned_attempts
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.delivery.summaries import resync_summarized_occurrences
from belfry.reminders.history.archive import OUTCOME_RETENTION, archive_outcomes_before
from belfry.reminders.history.models import Outcome
from belfry.reminders.models import Reminder, SourceKind
from belfry.reminders.replies.models import DirectMessage, ReplacedText, Reply
from belfry.sync.cursors import prune_tombstones
from belfry.sync.deletion import delete_rows
from belfry.sync.models import AppliedMutation, StagedBatch, SyncEpoch, UndoLog
from belfry.teams.attendance.retention import delete_attendance_history

EXPIRED_CODE_RETENTION = timedelta(hours=1)
"""Until it is deleted, an expired code is reported as expired instead of incorrect."""
HISTORY_RETENTION = timedelta(days=90)
TOMBSTONE_RETENTION = timedelta(days=90)
STAGED_BATCH_RETENTION = timedelta(hours=1)
UNDO_RETENTION = timedelta(days=7)
"""A phone can lose its connection between a deletion and its Undo."""
OWNERLESS_MESSAGE_RETENTION = timedelta(days=8)
"""WhatsApp repeats a webhook for up to 7 days, and a reply is matched against the messages of 7 days."""


def delete_expired_codes(runtime: Runtime) -> None:
    delete_rows(runtime, OneTimeCode, OneTimeCode.expires_at < runtime.clock.now() - EXPIRED_CODE_RETENTION)


def delete_idle_sessions(runtime: Runtime) -> None:
    delete_rows(runtime, DeviceSession, DeviceSession.last_used_at < runtime.clock.now() - IDLE_TIMEOUT)


def delete_old_mutations(runtime: Runtime) -> None:
    """A device can replay a write for as long as its session is valid."""
    delete_rows(runtime, AppliedMutation, AppliedMutation.applied_at < runtime.clock.now() - IDLE_TIMEOUT)


def delete_old_undo_logs(runtime: Runtime) -> None:
    delete_rows(runtime, UndoLog, UndoLog.created_at < runtime.clock.now() - UNDO_RETENTION)


def delete_abandoned_batches(runtime: Runtime) -> None:
    delete_rows(runtime, StagedBatch, StagedBatch.staged_at < runtime.clock.now() - STAGED_BATCH_RETENTION)


def delete_idle_epochs(runtime: Runtime) -> None:
    delete_rows(runtime, SyncEpoch, SyncEpoch.used_on < (runtime.clock.now() - IDLE_TIMEOUT).date())


def delete_old_tombstones(runtime: Runtime) -> None:
    prune_tombstones(runtime, runtime.clock.now() - TOMBSTONE_RETENTION)


def delete_old_notifications(runtime: Runtime) -> None:
    delete_rows(runtime, Notification, Notification.created_at < runtime.clock.now() - HISTORY_RETENTION)


def delete_old_attendance(runtime: Runtime) -> None:
    delete_attendance_history(runtime, runtime.clock.now() - HISTORY_RETENTION)


def delete_old_messages(runtime: Runtime) -> None:
    now = runtime.clock.now()
    delete_rows(runtime, DirectMessage, DirectMessage.created_at < now - HISTORY_RETENTION)
    for model, owner_id, created_at in (
        (Reply, Reply.owner_id, Reply.received_at),
        (SentMessage, SentMessage.owner_id, SentMessage.sent_at),
    ):
        cutoff = case((owner_id.is_(None), now - OWNERLESS_MESSAGE_RETENTION), else_=now - HISTORY_RETENTION)
        delete_rows(runtime, model, created_at < cutoff)


def delete_old_occurrences(runtime: Runtime) -> None:
    """Keep each reminder's latest due occurrence, which gives the reminder its status, without attempts."""
    now, later = runtime.clock.now(), aliased(Occurrence)
    is_superseded = exists().where(
        later.reminder_id == Occurrence.reminder_id,
        later.scheduled_at > Occurrence.scheduled_at,
        later.scheduled_at <= now,
    )
    cutoff = now - HISTORY_RETENTION
    unarchived_ids = archive_outcomes_before(runtime, cutoff)
    # After a shutdown has interrupted the archiving, `delete_rows` deletes nothing either.
    is_archived = ~Occurrence.deliveries.any(Delivery.id.in_(unarchived_ids))
    is_old = and_(Occurrence.scheduled_at < cutoff, ~IS_OPEN, is_archived)
    delete_rows(runtime, Occurrence, and_(is_old, is_superseded))
    delete_rows(runtime, ReplacedText, ReplacedText.replaced_at < cutoff)
    # An alert's status depends on whether its unconfirmed members were reached.
    is_alert = Occurrence.reminder.has(Reminder.source_kind == SourceKind.TEAM_ALERT)
    needs_attempts = and_(is_alert, Delivery.status == DeliveryStatus.EXHAUSTED)
    old_delivery_ids = select(Delivery.id).join(Occurrence).where(is_old, ~needs_attempts)
    delete_rows(
        runtime, Attempt, and_(Attempt.attempted_at < cutoff, Attempt.delivery_id.in_(old_delivery_ids))
    )


def delete_old_outcomes(runtime: Runtime) -> None:
    delete_rows(runtime, Outcome, Outcome.scheduled_at < runtime.clock.now() - OUTCOME_RETENTION)


JOBS = [
    create_periodic_job(run, timedelta(hours=1))
    for run in (
        delete_expired_codes,
        delete_idle_sessions,
        delete_old_attendance,
        delete_old_messages,
        delete_old_mutations,
        delete_old_undo_logs,
        delete_abandoned_batches,
        delete_idle_epochs,
        delete_old_tombstones,
        delete_old_notifications,
        delete_old_occurrences,
        delete_old_outcomes,
        fail_abandoned_attempts,
        resync_summarized_occurrences,
    )
]
