from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.money.bills.confirmation import confirm_bill, get_payment_space_id
from belfry.money.bills.due_dates import is_announced_date_paid
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillConfirmation
from belfry.money.spaces.models import Space, SpaceMember
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.sources import SourceKey


class BillReminderSource:
    def lock_records(self, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        lock_rows(session, Bill, tuple_(Bill.owner_id, Bill.id).in_(keys))
        bills = session.scalars(select(Bill).where(tuple_(Bill.owner_id, Bill.id).in_(keys))).all()
        space_ids = [get_payment_space_id(session, bill) for bill in bills]
        lock_rows(session, Space, Space.id.in_(space_ids))
        # A bill's expense also updates the debt reminders of its space, whose source is a member.
        return session.scalars(select(SpaceMember.id).where(SpaceMember.space_id.in_(space_ids))).all()

    def find_completed_reminder_ids(
        self, session: Session, due_times: Mapping[Reminder, datetime]
    ) -> set[UUID]:
        """Return the ids of the reminders whose due time announces a bill's paid or skipped due date."""
        reminder_dates = {
            reminder.id: due_at.astimezone(ZoneInfo(reminder.time_zone)).date()
            for reminder, due_at in due_times.items()
        }
        rows = session.execute(
            select(Reminder.id, Bill)
            .join(Bill, Bill.id == Reminder.source_id)
            .where(Reminder.id.in_(reminder_dates), Bill.owner_id == Reminder.owner_id)
        )
        return {
            reminder_id
            for reminder_id, bill in rows
            if is_announced_date_paid(bill, reminder_dates[reminder_id])
        }

    def complete_record(self, transaction: Transaction, occurrence: Occurrence) -> None:
        reminder = occurrence.reminder
        query = select(Bill).filter_by(id=reminder.source_id, owner_id=reminder.owner_id)
        if bill := transaction.session.scalar(query):
            confirmation = BillConfirmation(
                reminder_date=occurrence.scheduled_at.astimezone(ZoneInfo(reminder.time_zone)).date(),
                paid_on=transaction.now.astimezone(ZoneInfo(reminder.owner.time_zone)).date(),
            )
            confirm_bill(transaction, bill, confirmation)
