from dataclasses import dataclass
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import any_, select
from sqlalchemy.orm import Session

from belfry.money.debt_reminders.debts import load_debts
from belfry.money.expenses.money import format_money
from belfry.money.spaces.access import build_membership_filter, find_member
from belfry.money.spaces.models import Space, SpaceMember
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
        return session.scalar(
            select(SpaceMember.id).where(
                build_membership_filter(SpaceMember.space_id, reminder.owner_id),
                any_(SpaceMember.merged_ids) == reminder.source_id,
            )
        )

    def is_completed(self, day: date) -> bool:
        return self.amount_text is None

    def render_title(self, title: str) -> str:
        return f"{title} ({self.amount_text} owed)" if self.amount_text else title
