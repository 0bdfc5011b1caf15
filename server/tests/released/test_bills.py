from sqlalchemy import select

from belfry.accounts.models import User
from belfry.money.bills.models import Bill
from belfry.money.spaces.models import Space, SpaceMember
from tests.released.upgrade import dump_upgraded_tables
from tests.tables import load_tables


def test_each_bill_stays_private_with_the_space_and_payer_of_its_payments(runtime):
    load_tables(runtime.engine, dump_upgraded_tables("shared_bills.sql"))

    with runtime.begin_transaction() as transaction:
        rows = transaction.session.execute(
            select(Bill.name, Space.name, SpaceMember.name, User.name)
            .join_from(Bill, Space)
            .join(User, User.id == Bill.owner_id)
            .outerjoin(SpaceMember, SpaceMember.id == Bill.payer_member_id)
            .order_by(Bill.name)
        ).all()

    assert rows == [
        ("Electricity", "Personal", None, "Maya"),
        ("Rent", "Flat 4B", "Maya", "Maya"),
        ("Storage", "Personal", None, "Maya"),
    ]
