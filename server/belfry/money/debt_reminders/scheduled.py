"""Keeps scheduled debt reminders current. Their owner is the creditor and their `source_id` the debtor."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, or_, select
from sqlalchemy.orm import Session

from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.debts import DebtKey, Debts, load_debts
from belfry.money.expenses.models import Settlement
from belfry.money.spaces.models import Space, SpaceMember
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.delivery.reminder_changes import cancel_open_occurrences
from belfry.reminders.models import Reminder
from belfry.reminders.service import cancel_reminder

DEFAULT_TITLE = "Settle up in {}"
IS_PENDING = or_(
    Reminder.next_due_at.is_not(None), exists().where(Occurrence.reminder_id == Reminder.id, IS_OPEN)
)


@contextmanager
def report_cleared_debts(
    transaction: Transaction, space_id: UUID, repayment_id: UUID | None = None
) -> Iterator[None]:
    """Wrap a change of balances. It stops escalating each debt that this clears, and tells the creditor.

    Only the settlement `repayment_id` ends a reminder, so that no later debt restarts it.
    """
    session = transaction.session
    owed_reminder_ids = _list_owed_reminder_ids(session, space_id)
    yield
    debt_keys = _lock_reminders(session, space_id, IS_PENDING)
    if not debt_keys:
        return
    debts = load_debts(session, space_id)
    repayment = session.scalar(select(Settlement).filter_by(id=repayment_id))
    for reminder, key in debt_keys.items():
        if key in debts:
            continue
        if repayment and _is_repaid(key, repayment, debts):
            cancel_reminder(transaction, reminder)
            repayment.ended_reminder_ids = [*repayment.ended_reminder_ids, reminder.id]
            _notify_owner(transaction, reminder, "has stopped", "After a repayment, they owe you nothing")
            continue
        cancel_open_occurrences(transaction, reminder)
        if reminder.id in owed_reminder_ids:
            status_text = "is on hold" if reminder.next_due_at else "has stopped"
            debt_text = "someone else" if _has_debt(str(reminder.source_id), debts) else "you nothing"
            reason = f"After a change to the balances, they owe {debt_text}"
            _notify_owner(transaction, reminder, status_text, reason)


@contextmanager
def resume_ended_reminders(transaction: Transaction, repayment: Settlement) -> Iterator[None]:
    """Wrap a change of `repayment`. It resumes each reminder that it helped to end and whose debt grows."""
    session, space_id = transaction.session, repayment.space_id
    ended_ids = select(func.unnest(Settlement.ended_reminder_ids)).where(
        Settlement.space_id == space_id, Settlement.created_at >= repayment.created_at
    )
    # The contact of an ended reminder can be deleted.
    debt_keys = _lock_reminders(
        session, space_id, Reminder.id.in_(ended_ids) & (Reminder.recipient_count > 0)
    )
    previous_debts = load_debts(session, space_id)
    yield
    debts = load_debts(session, space_id)
    for reminder in sorted(debt_keys, key=lambda reminder: reminder.due_at, reverse=True):
        key = debt_keys[reminder]
        is_replaced = key in _lock_reminders(session, space_id, IS_PENDING).values()
        next_due_at = reminder.own_schedule.find_due_time_from(transaction.now)
        if debts[key] > previous_debts[key] and next_due_at and not is_replaced:
            reminder.next_due_at = next_due_at
            _notify_owner(transaction, reminder, "is on again", "After a correction, they still owe you")


def merge_debt_reminders(transaction: Transaction, source: SpaceMember, target: SpaceMember) -> None:
    """Move the reminders of `source` to `target`. An owner keeps one scheduled, preferably repeating."""
    is_own_debt = (Reminder.source_id == source.id) & (Reminder.owner_id == target.user_id)
    for reminder in _lock_reminders(transaction.session, target.space_id, is_own_debt & IS_PENDING):
        cancel_reminder(transaction, reminder)
        _notify_owner(transaction, reminder, "has stopped", "Their entry was merged with yours")
    is_affected = Reminder.source_id.in_([source.id, target.id])
    reminders = _lock_reminders(transaction.session, target.space_id, is_affected)
    for reminder in reminders:
        reminder.source_id = target.id
    scheduled_reminders = [reminder for reminder in reminders if reminder.next_due_at]
    scheduled_reminders.sort(key=lambda reminder: (reminder.repeat_rule is None, reminder.next_due_at))
    owner_ids: set[UUID] = set()
    for reminder in scheduled_reminders:
        if reminder.owner_id in owner_ids:
            cancel_reminder(transaction, reminder)
            _notify_owner(transaction, reminder, "replaces a second one", "Their two entries were merged")
        owner_ids.add(reminder.owner_id)


def rename_debt_reminders(transaction: Transaction, space: Space, space_name: str) -> None:
    has_default_title = Reminder.title == DEFAULT_TITLE.format(space.name)
    for reminder in _lock_reminders(transaction.session, space.id, has_default_title):
        reminder.title = DEFAULT_TITLE.format(space_name)


def _has_debt(member_id: str, debts: Debts) -> bool:
    return any(debtor_id == member_id for debtor_id, _creditor_id in debts)


def _is_repaid(key: DebtKey, repayment: Settlement, debts: Debts) -> bool:
    """`key` is not in `debts`. What its debtor still owes others can return to it with the next expense."""
    debtor_id, creditor_id = key
    return str(repayment.from_member_id) == debtor_id and (
        str(repayment.to_member_id) == creditor_id or not _has_debt(debtor_id, debts)
    )


def _notify_owner(transaction: Transaction, reminder: Reminder, status_text: str, reason: str) -> None:
    debtor = transaction.session.get_one(SpaceMember, reminder.source_id)
    space = transaction.session.get_one(Space, debtor.space_id)
    message = PushMessage(
        reminder.owner_id,
        NotificationKind.SHARING,
        title=f"Your reminder to {debtor.name} {status_text}",
        body=f"{reason} in {space.name}.",
        link=f"spaces/{space.id}",
    )
    transaction.runtime.push_sender.send(transaction, [message])


def _list_owed_reminder_ids(session: Session, space_id: UUID) -> set[UUID]:
    """Return the ids of the space's pending debt reminders whose debtor owes their owner."""
    debt_keys = _load_debt_keys(session, _build_reminder_query(space_id).where(IS_PENDING))
    debts = load_debts(session, space_id) if debt_keys else Debts()
    return {reminder.id for reminder, key in debt_keys.items() if key in debts}


def _lock_reminders(
    session: Session, space_id: UUID, condition: ColumnElement[bool]
) -> dict[Reminder, DebtKey]:
    """Return the space's debt reminders that match `condition`, each with the key of its debt."""
    query = _build_reminder_query(space_id).where(condition)
    return _load_debt_keys(session, query.with_for_update(key_share=True, of=Reminder))


def _build_reminder_query(space_id: UUID) -> Select[Reminder, UUID]:
    """Select each debt reminder of the space with its owner's member id."""
    member_ids = select(SpaceMember.id).filter_by(space_id=space_id).correlate(None)
    return (
        select(Reminder, SpaceMember.id)
        .join(SpaceMember, SpaceMember.user_id == Reminder.owner_id)
        .where(SpaceMember.space_id == space_id, Reminder.source_id.in_(member_ids))
        .order_by(Reminder.id)
    )


def _load_debt_keys(session: Session, query: Select[Reminder, UUID]) -> dict[Reminder, DebtKey]:
    rows = session.execute(query)
    return {reminder: (str(reminder.source_id), str(creditor_id)) for reminder, creditor_id in rows}
