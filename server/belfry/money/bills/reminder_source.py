from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.money.bills.confirmation import confirm_bill
from belfry.money.bills.due_dates import is_announced_date_paid, iterate_due_dates
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillConfirmation
from belfry.money.expenses.money import format_money
from belfry.money.spaces.access import find_member
from belfry.money.spaces.models import Space, SpaceMember
from belfry.reminders.rows import AnyReminder
from belfry.reminders.schedules.lead_schedule import SourceOccurrence
from belfry.reminders.sources import ReminderSource, SourceKey


@dataclass(frozen=True)
class BillReminderSource(ReminderSource):
    model = Bill
    bill: Bill
    member: SpaceMember
    """The owner of the reminder."""

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self | None:
        bill = session.get(Bill, reminder.source_id)
        if bill is None or not bill.is_visible_to(reminder.owner_id):
            return None
        member = find_member(session, reminder.owner_id, bill.space_id)
        return cls(bill, member) if member and member.is_active else None

    @classmethod
    def lock_records(cls, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        has_key = Bill.id.in_([source_id for _owner_id, source_id in keys])
        lock_rows(session, Bill, has_key)
        bills = session.scalars(select(Bill).where(has_key)).all()
        space_ids = [bill.space_id for bill in bills]
        lock_rows(session, Space, Space.id.in_(space_ids))
        # A payment updates the other members' reminders of the bill, and the debt reminders of its space.
        member_ids = session.scalars(select(SpaceMember.id).where(SpaceMember.space_id.in_(space_ids)))
        return [*(bill.id for bill in bills), *member_ids]

    def iterate_occurrences(self, first_date: date) -> Iterator[SourceOccurrence]:
        return map(SourceOccurrence, iterate_due_dates(self.bill, first_date))

    def is_completed(self, day: date) -> bool:
        return is_announced_date_paid(self.bill, day)

    def complete_record(self, transaction: Transaction, day: date) -> None:
        today = transaction.session.get_one(User, self.member.user_id).get_local_date(transaction.now)
        confirm_bill(transaction, self.bill, self.member, BillConfirmation(reminder_date=day, paid_on=today))

    def render_title(self, title: str) -> str:
        return f"{title} ({format_money(self.bill.amount, self.bill.currency)})"
