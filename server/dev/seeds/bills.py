from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillCreate
from belfry.money.bills.service import create_bill
from belfry.money.expenses.models import Category
from belfry.money.spaces.access import get_personal_space
from belfry.reminders.models import SourceKind
from belfry.reminders.schedules.lead_schedule import DayLead
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.service import create_reminder


def seed_records(transaction: Transaction, user: User) -> None:
    space = get_personal_space(transaction.session, user.id)

    def add_bill(name: str, amount: int, category_name: str, days_until_due: int, interval: str = "") -> Bill:
        category_query = select(Category.id).filter_by(space_id=space.id, name=category_name)
        fields = BillCreate(
            id=uuid4(),
            name=name,
            amount=amount,
            currency=space.currency,
            space_id=space.id,
            category_id=transaction.session.scalar(category_query),
            first_due_date=user.get_local_date(transaction.now) + timedelta(days=days_until_due),
            repeat_rule=f"FREQ=MONTHLY{interval}",
            paid_through=None,
        )
        return create_bill(transaction, user, fields)

    add_bill("Electricity", 6420, "Utilities", days_until_due=0)
    add_bill("Home insurance", 18600, "Housing", days_until_due=40, interval=";INTERVAL=12")
    gym = add_bill("Gym", 2900, "Health", days_until_due=5)
    reminder = ReminderCreate(
        id=uuid4(),
        title=gym.reminder_title,
        due_at=transaction.now,
        time_zone=user.time_zone,
        lead=DayLead(days=0, time="09:00"),
        channels=user.default_channels,
        source_kind=SourceKind.BILL,
        source_id=gym.id,
    )
    create_reminder(transaction, user, reminder)
