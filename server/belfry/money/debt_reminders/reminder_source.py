from dataclasses import dataclass
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import any_, exists, select
from sqlalchemy.orm import Session

from belfry.core.errors import ConflictError
from belfry.money.debt_reminders.debts import load_debts
from belfry.money.expenses.money import format_money
from belfry.money.spaces.access import build_membership_filter, find_member
from belfry.money.spaces.models import Space, SpaceMember
from belfry.reminders.models import Reminder
from belfry.reminders.rows import AnyReminder
from belfry.reminders.sources import ReminderSource


@dataclass(frozen=True)
class DebtReminderSource(ReminderSource):
    """What the member `source_id` owes the reminder's owner. A debt has no date to lead from."""

    model = SpaceMember
    amount_text: str | None
    """`None` if nothing is owed, also because the space no longer exists."""

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self:
        debtor = session.get(SpaceMember, reminder.source_id)
        creditor = debtor and find_member(session, reminder.owner_id, debtor.space_id)
        # A member who has left may no longer read the space's balances.
        if debtor is None or creditor is None or not creditor.is_active:
            return cls(None)
        amount = load_debts(session, debtor.space_id)[str(debtor.id), str(creditor.id)]
        return cls(format_money(amount, session.get_one(Space, debtor.space_id).currency) if amount else None)

    @classmethod
    def find_replacement_id(cls, session: Session, reminder: AnyReminder) -> UUID | None:
        member_id = session.scalar(
            select(SpaceMember.id).where(
                build_membership_filter(SpaceMember.space_id, reminder.owner_id),
                any_(SpaceMember.merged_ids) == reminder.source_id,
            )
        )
        has_reminder = exists().where(
            Reminder.owner_id == reminder.owner_id,
            Reminder.source_id == member_id,
            Reminder.next_due_at.is_not(None),
        )
        if member_id and session.scalar(select(has_reminder)):
            detail = f"source_id={reminder.source_id} was merged into {member_id}, who has a reminder"
            raise ConflictError("duplicate_debt_reminder", detail, "source_id")
        return member_id

    def is_completed(self, day: date) -> bool:
        return self.amount_text is None

    def render_title(self, title: str) -> str:
        return f"{title} ({self.amount_text} owed)" if self.amount_text else title
