"""Keeps scheduled debt reminders current. Their owner is the creditor and their `source_id` the debtor."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.debts import load_balances, simplify_debts
from belfry.money.expenses.models import Settlement
from belfry.money.spaces.models import Space, SpaceMember
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.delivery.reminder_changes import cancel_open_occurrences
from belfry.reminders.models import Reminder
from belfry.reminders.service import delete_reminder

DEFAULT_TITLE = "Settle up in {}"


def refresh_debt_reminders(
    transaction: Transaction, space_id: UUID, repayment: Settlement | None = None
) -> None:
    """Stop escalating cleared debts. Only `repayment` deletes a reminder, as an expense can be a mistake."""
    creditor_ids = _lock_pending_reminders(transaction.session, space_id)
    if not creditor_ids:
        return
    debts = simplify_debts(load_balances(transaction.session, space_id))
    for reminder, creditor_id in creditor_ids.items():
        if (str(reminder.source_id), str(creditor_id)) in debts:
            continue
        if repayment and repayment.from_member_id == reminder.source_id:
            _notify_of_deletion(transaction, reminder)
            delete_reminder(transaction, reminder)
        else:
            cancel_open_occurrences(transaction, reminder)


def rename_debt_reminders(transaction: Transaction, space: Space, space_name: str) -> None:
    for reminder in _lock_pending_reminders(transaction.session, space.id):
        if reminder.title == DEFAULT_TITLE.format(space.name):
            reminder.title = DEFAULT_TITLE.format(space_name)


def _notify_of_deletion(transaction: Transaction, reminder: Reminder) -> None:
    """Correcting the repayment does not restore the reminder, so its owner must know that it is gone."""
    debtor = transaction.session.get_one(SpaceMember, reminder.source_id)
    space = transaction.session.get_one(Space, debtor.space_id)
    message = PushMessage(
        reminder.owner_id,
        NotificationKind.SHARING,
        title=f"Your reminder to {debtor.name} has stopped",
        body=f"After a repayment in {space.name}, they owe you nothing.",
        link=f"spaces/{space.id}",
    )
    transaction.runtime.push_sender.send(transaction, [message])


def _lock_pending_reminders(session: Session, space_id: UUID) -> dict[Reminder, UUID]:
    """Return the space's scheduled or escalating reminders, each with its creditor's member id."""
    member_ids = select(SpaceMember.id).filter_by(space_id=space_id).correlate(None)
    is_escalating = exists().where(Occurrence.reminder_id == Reminder.id, IS_OPEN)
    rows = session.execute(
        select(Reminder, SpaceMember.id)
        .join(SpaceMember, SpaceMember.user_id == Reminder.owner_id)
        .where(
            SpaceMember.space_id == space_id,
            Reminder.source_id.in_(member_ids),
            or_(Reminder.next_due_at.is_not(None), is_escalating),
        )
        .order_by(Reminder.id)
        .with_for_update(key_share=True, of=Reminder)
    )
    return dict(rows.all())
