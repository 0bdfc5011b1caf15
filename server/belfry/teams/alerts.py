"""Synchronizes each alert's reminder with the alert and its team."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.channels.previews import MessagePreview
from belfry.core.errors import ApiError, ConflictError
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.records import apply_update, get_owned_record, get_owned_records
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.content.previews import preview_messages
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.managed import IS_UNFINISHED, save_managed_reminder
from belfry.reminders.models import Reminder, SourceKind
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.service import delete_source_reminders, lock_source_reminders
from belfry.teams.models import Team, TeamAlert
from belfry.teams.reachability import validate_reachability
from belfry.teams.schemas import TeamAlertCreate, TeamAlertFields, TeamAlertUpdate

MIN_RESEND_INTERVAL = timedelta(minutes=1)


def create_alert(transaction: Transaction, owner: User, fields: TeamAlertCreate) -> TeamAlert:
    team = get_owned_record(transaction.session, Team, owner.id, fields.team_id, "team_id")
    alert = TeamAlert(owner_id=owner.id, **fields.model_dump())
    transaction.session.add(alert)
    _schedule_alert(transaction, owner, alert, team)
    return alert


def update_alert(transaction: Transaction, owner: User, alert_id: UUID, update: TeamAlertUpdate) -> None:
    team, alert = _lock_team_and_alert(transaction, owner, alert_id, update.team_id)
    if _was_sent(transaction, alert):
        raise ConflictError("alert_already_sent", f"id={alert_id} has been sent and is read-only", "id")
    apply_update(alert, update)
    _schedule_alert(transaction, owner, alert, team)


def delete_alert(transaction: Transaction, alert: TeamAlert) -> None:
    delete_source_reminders(transaction, alert.owner_id, alert.id)
    transaction.session.delete(alert)


def resend_alert(transaction: Transaction, owner: User, alert_id: UUID) -> None:
    """Restart the escalation of each recipient who has not confirmed and is still a member."""
    team, alert = _lock_team_and_alert(transaction, owner, alert_id)
    deliveries = [
        delivery
        for occurrence in lock_occurrences(transaction.session, Occurrence.reminder_id == alert.id)
        for delivery in states.list_unconfirmed_deliveries(occurrence)
        if delivery.contact_id in team.member_ids and not _has_recent_attempt(delivery, transaction.now)
    ]
    if not deliveries:
        detail = f"id={alert_id} has no unconfirmed member without an attempt in {MIN_RESEND_INTERVAL}"
        raise ConflictError("nobody_to_remind", detail, "id")
    contacts = [delivery.contact for delivery in deliveries if delivery.contact]
    validate_reachability(transaction, owner.id, contacts, alert.channels, is_urgent=alert.is_urgent)
    for delivery in deliveries:
        lifecycle.start_delivery(delivery, transaction.now)
    occurrence = deliveries[0].occurrence
    _cancel_former_member_deliveries(occurrence, team, transaction.now)
    lifecycle.refresh_occurrence(transaction, occurrence)


def preview_alert(transaction: Transaction, owner: User, fields: TeamAlertFields) -> list[MessagePreview]:
    [team] = get_owned_records(transaction.session, Team, owner.id, [fields.team_id], "team_id")
    alert = TeamAlert(id=uuid4(), **fields.model_dump() | {"send_at": fields.send_at or transaction.now})
    return preview_messages(transaction, owner, _build_reminder_fields(alert, team))


def update_unfinished_alerts(transaction: Transaction, owner: User, team: Team) -> None:
    """Apply the team's name and members. A scheduled alert of an empty team becomes a draft."""
    query = select(TeamAlert, Reminder).join(Reminder, Reminder.id == TeamAlert.id)
    rows = transaction.session.execute(query.where(TeamAlert.team_id == team.id, IS_UNFINISHED)).all()
    for alert, reminder in rows:
        fields = _build_reminder_fields(alert, team)
        if transaction.now - reminder.due_at > states.MAX_LATENESS:
            # A resend can reopen an old alert, which later members must not get.
            fields.recipient_ids = [
                member_id for member_id in team.member_ids if member_id in reminder.recipient_ids
            ]
        if team.member_ids or _was_sent(transaction, alert):
            save_managed_reminder(transaction, owner, fields)
        else:
            _cancel_alert_of_empty_team(transaction, alert, team)


def _cancel_former_member_deliveries(occurrence: Occurrence, team: Team, now: datetime) -> None:
    """Otherwise the result of a resend would count the members whom it omits."""
    for delivery in states.list_unconfirmed_deliveries(occurrence):
        if delivery.contact_id not in team.member_ids:
            lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, now)


def _cancel_alert_of_empty_team(transaction: Transaction, alert: TeamAlert, team: Team) -> None:
    alert.is_draft = True
    delete_source_reminders(transaction, alert.owner_id, alert.id)
    message = PushMessage(
        alert.owner_id,
        NotificationKind.DELIVERY_PROBLEM,
        title=f"An alert was cancelled because {team.name} has no members",
        body=alert.message,
        link=f"team-alerts/{alert.id}",
    )
    transaction.runtime.push_sender.send(transaction, [message])


def _build_reminder_fields(alert: TeamAlert, team: Team) -> ReminderCreate:
    assert alert.send_at is not None
    return ReminderCreate(
        id=alert.id,
        title=f"Message for {team.name}",
        body=alert.message,
        due_at=alert.send_at,
        time_zone="UTC",
        channels=alert.channels,
        escalation_minutes=alert.escalation_minutes,
        recipient_ids=team.member_ids,
        includes_owner=False,
        is_urgent=alert.is_urgent,
        source_kind=SourceKind.TEAM_ALERT,
        source_id=alert.id,
    )


def _lock_team_and_alert(
    transaction: Transaction, owner: User, alert_id: UUID, new_team_id: UUID | None = None
) -> tuple[Team, TeamAlert]:
    """Lock the team first, as a team's update does, to prevent a deadlock."""
    session = transaction.session
    [alert] = get_owned_records(session, TeamAlert, owner.id, [alert_id])
    team = get_owned_record(session, Team, owner.id, new_team_id or alert.team_id, "team_id")
    session.expire(alert)
    return team, get_owned_record(session, TeamAlert, owner.id, alert_id)


def _schedule_alert(transaction: Transaction, owner: User, alert: TeamAlert, team: Team) -> None:
    if alert.is_draft:
        delete_source_reminders(transaction, alert.owner_id, alert.id)
        return
    if not team.member_ids:
        raise ApiError("team_is_empty", f"team_id={team.id} has no members", "team_id")
    alert.send_at = alert.send_at or transaction.now.replace(microsecond=0)
    save_managed_reminder(transaction, owner, _build_reminder_fields(alert, team))


def _was_sent(transaction: Transaction, alert: TeamAlert) -> bool:
    reminders = lock_source_reminders(transaction, alert.owner_id, alert.id)
    return any(reminder.next_due_at is None for reminder in reminders)


def _has_recent_attempt(delivery: Delivery, now: datetime) -> bool:
    return delivery.lease_expires_at is not None or any(
        attempt.skip_reason is None and now - attempt.attempted_at < MIN_RESEND_INTERVAL
        for attempt in delivery.attempts
    )
