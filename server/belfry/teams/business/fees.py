"""What a client owes, as the source of a payment reminder."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.money.expenses.money import format_money
from belfry.reminders.models import SourceKind
from belfry.reminders.rows import AnyReminder
from belfry.reminders.service import cancel_reminder, lock_source_reminders
from belfry.reminders.source_changes import close_completed_occurrences
from belfry.reminders.sources import ReminderSource
from belfry.teams.attendance.models import Attendance, PaymentStatus


@dataclass(frozen=True)
class FeeReminderSource(ReminderSource):
    """The unpaid fees of the contact `source_id`."""

    model = Contact
    amounts_by_currency: Mapping[str, int]

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self:
        return cls(_sum_unpaid_fees(session, reminder.owner_id, reminder.source_id))

    def is_completed(self, day: date) -> bool:
        return not self.amounts_by_currency

    def render_title(self, title: str) -> str:
        amounts = [
            format_money(amount, currency) for currency, amount in sorted(self.amounts_by_currency.items())
        ]
        return f"{title} ({' and '.join(amounts)} owed)" if amounts else title


def end_paid_reminders(transaction: Transaction, owner_id: UUID, contact_id: UUID) -> None:
    """End the client's payment reminders if nothing is owed, so that a later fee does not restart them."""
    if _sum_unpaid_fees(transaction.session, owner_id, contact_id):
        return
    for reminder in lock_source_reminders(transaction, owner_id, contact_id):
        if reminder.source_kind is SourceKind.FEE:
            close_completed_occurrences(transaction, reminder)
            cancel_reminder(transaction, reminder)


def _sum_unpaid_fees(session: Session, owner_id: UUID, contact_id: UUID | None) -> Counter[str]:
    query = select(Attendance.fee).filter_by(
        owner_id=owner_id, contact_id=contact_id, payment_status=PaymentStatus.UNPAID, is_cancelled=False
    )
    amounts_by_currency: Counter[str] = Counter()
    for fee in filter(None, session.scalars(query)):
        amounts_by_currency[fee["currency"]] += fee["amount"]
    return amounts_by_currency
