from uuid import UUID, uuid5

import pytest


@pytest.fixture
def bill_id(personal_space):
    return personal_space.create_bill()


@pytest.fixture
def pay_bill(account, personal_space, bill_id):
    def post_payment(due_date, payer=account, amount=6420, version=None, **expense_fields):
        expense = {
            "id": str(uuid5(UUID(bill_id), due_date)),
            **personal_space.build_expense(amount),
            **expense_fields,
        }
        body = {"due_date": due_date, "expense": expense, "version": version}
        return payer.post(f"/bills/{bill_id}/payments", body)

    return post_payment
