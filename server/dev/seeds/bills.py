from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillCreate
from belfry.money.bills.service import create_bill
from belfry.money.expenses.models import Category
from belfry.money.expenses.money import format_money
from belfry.money.spaces.access import get_personal_space
from belfry.reminders.models import SourceKind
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
            reminder_lead_days=0,
        )
        return create_bill(transaction, user.id, fields)

    add_bill("Electricity", 6420, "Utilities", days_until_due=0)
    add_bill("Home insurance", 18600, "Housing", days_until_due=40, interval=";INTERVAL=12")
    gym = add_bill("Gym", 2900, "Health", days_until_due=5)
    reminder = ReminderCreate(
        id=uuid4(),
        title=f"Pay {gym.name} ({format_money(gym.amount, gym.currency)})",
        due_at=datetime.combine(gym.first_due_date, time(9), ZoneInfo(user.time_zone)),
        time_zone=user.time_zone,
        repeat_rule=gym.repeat_rule,
        channels=user.default_channels,
        source_kind=SourceKind.BILL,
        source_id=gym.id,
    )
    create_reminder(transaction, user, reminder)
