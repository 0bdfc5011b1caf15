from sqlalchemy import select

from belfry.money.bills.models import Bill
from belfry.money.spaces.models import Space, SpaceMember
from tests.released.upgrade import dump_upgraded_tables
from tests.table_dumps import load_tables


def test_each_bill_keeps_the_space_and_payer_of_its_payments(runtime):
    load_tables(runtime.engine, dump_upgraded_tables("shared_bills.sql"))

    with runtime.begin_transaction() as transaction:
        rows = transaction.session.execute(
            select(Bill.name, Space.name, SpaceMember.name)
            .join_from(Bill, Space)
            .outerjoin(SpaceMember, SpaceMember.id == Bill.payer_member_id)
            .order_by(Bill.name)
        ).all()

    assert rows == [
        ("Electricity", "Personal", None),
        ("Rent", "Flat 4B", "Maya"),
        ("Storage", "Personal", None),
    ]
