"""Keeps scheduled debt reminders current. Their owner is the creditor and their `source_id` the debtor."""

import re
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.debts import load_balances, simplify_debts
from belfry.money.expenses.money import format_money
from belfry.money.spaces.models import Space, SpaceMember
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.models import Reminder
from belfry.reminders.service import delete_reminder

DEFAULT_TITLE = "Pay back {amount} for {space_name}"
AMOUNT_PATTERN = r"[^\d ]{0,4} ?\d+(\W\d+)* ?[^\d ]{0,4}"
"""The app writes the amount in the phone's locale, with the currency's symbol before or after it."""


def refresh_debt_reminders(
    transaction: Transaction, space_id: UUID, previous_space_name: str | None = None
) -> None:
    """Delete each reminder whose debt is cleared, and put the current debt in the others' default titles."""
    session = transaction.session
    creditor_ids = _lock_pending_reminders(session, space_id)
    if not creditor_ids:
        return
    space = session.get_one(Space, space_id)
    debts = simplify_debts(load_balances(session, space_id))
    name_pattern = re.escape(previous_space_name or space.name)
    default_title_pattern = DEFAULT_TITLE.format(amount=AMOUNT_PATTERN, space_name=name_pattern)
    for reminder, creditor_id in creditor_ids.items():
        amount = debts.get((str(reminder.source_id), str(creditor_id)))
        if amount is None:
            delete_reminder(transaction, reminder)
        elif re.fullmatch(default_title_pattern, reminder.title):
            amount_text = format_money(amount, space.currency)
            reminder.title = DEFAULT_TITLE.format(amount=amount_text, space_name=space.name)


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
