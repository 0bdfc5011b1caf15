"""Two members act on one weekly bill, from devices that can be out of date. Weeks are indexes from 0."""

import os
from copy import deepcopy
from dataclasses import dataclass, field
from datetime import date, timedelta
from itertools import count
from uuid import UUID, uuid5

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from belfry.money.bills.jobs import JOBS
from belfry.money.bills.models import Bill
from belfry.money.expenses.models import Expense
from tests.delivery_driver import DeliveryDriver
from tests.jobs import run_due_jobs
from tests.space_client import SpaceClient
from tests.sync.helpers import build_mutation, build_request, send_mutations

EXAMPLE_COUNT = int(os.environ.get("BILL_EXAMPLE_COUNT", "4"))
START_TIME = "2027-01-08T08:00:00Z"
BILL_AMOUNT = 1500
member_indexes = strategies.sampled_from([0, 1])


def get_due_date(week):
    return str(date(2027, 1, 10) + timedelta(weeks=week))


@dataclass
class BillModel:
    next_week: int = 0
    amounts_by_week: dict = field(default_factory=dict)
    is_automatic: bool = False
    has_second_member: bool = True

    def pay_week(self, week, amount):
        """Return the expected status. Of two amounts the adjusted one wins; two adjusted ones conflict."""
        if week > self.next_week:
            return 409
        if amount:
            amounts = {amount, self.amounts_by_week.get(week, amount)} - {BILL_AMOUNT}
            if len(amounts) > 1:
                return 409
            self.amounts_by_week[week] = amounts.pop() if amounts else BILL_AMOUNT
        self.next_week = max(self.next_week, week + 1)
        return 204

    def confirm_week(self, week):
        if week == self.next_week and self.has_second_member:
            self.pay_week(week, BILL_AMOUNT)
        return 204

    def reverse_week(self, week):
        if week < self.next_week - 1:
            return 409
        if week == self.next_week - 1:
            self.next_week = week
            self.amounts_by_week.pop(week, None)
        return 204


class BillMachine(RuleBasedStateMachine):
    def __init__(self, runtime, accounts):
        super().__init__()
        self.runtime, self.accounts, self.driver = runtime, accounts, DeliveryDriver(runtime)
        self.space = SpaceClient.create_shared_space(accounts[0])
        self.second_member_id = self.space.add_account(runtime, accounts[1]).member_id
        shares = self.space.build_cost(BILL_AMOUNT, [self.second_member_id])["shares"]
        self.bill_id = self.space.create_bill(
            amount=BILL_AMOUNT, repeat_rule="FREQ=WEEKLY", payer_member_id=self.space.member_id, shares=shares
        )
        accounts[0].create_record(
            "/reminders",
            title="Pay Electricity",
            due_at=START_TIME,
            time_zone="UTC",
            lead={"days": 0, "time": "09:00"},
            channels=["sms"],
            source_kind="bill",
            source_id=self.bill_id,
        )
        self.model = BillModel()
        self.current_week = -1
        self.synced_weeks = [0, 0]
        self.is_reminder_open = False

    def teardown(self):
        self.accounts[0].delete(f"/bills/{self.bill_id}")

    def get_expense_id(self, week):
        return str(uuid5(UUID(self.bill_id), get_due_date(week)))

    def send_action(self, index, action, body, apply_to_model, is_undone):
        previous_model = deepcopy(self.model)
        expected_status = apply_to_model() if index == 0 or self.model.has_second_member else 404
        mutation = build_mutation(
            build_request("post", f"/bills/{self.bill_id}/{action}", body), is_undoable=True
        )
        assert send_mutations(self.accounts[index], mutation) == [expected_status]
        if is_undone and expected_status == 204:
            assert self.accounts[index].post(f"/sync/mutations/{mutation['id']}/undo").status_code == 204
            self.model = previous_model

    @rule(index=member_indexes)
    def sync_device(self, index):
        self.synced_weeks[index] = self.model.next_week

    @rule(
        index=member_indexes,
        amount=strategies.sampled_from([BILL_AMOUNT, 3100, 31000, None]),
        is_undone=strategies.booleans(),
    )
    def pay_or_skip_date(self, index, amount, is_undone):
        week = self.synced_weeks[index]
        expense = amount and self.space.build_expense(
            amount, id=self.get_expense_id(week), shared_with=[self.second_member_id]
        )
        body = {"due_date": get_due_date(week), "expense": expense}
        self.send_action(index, "payments", body, lambda: self.model.pay_week(week, amount), is_undone)

    @rule(index=member_indexes, is_undone=strategies.booleans())
    def confirm_date(self, index, is_undone):
        week = self.synced_weeks[index]
        body = {"reminder_date": get_due_date(week), "paid_on": get_due_date(week)}
        self.send_action(index, "confirmations", body, lambda: self.model.confirm_week(week), is_undone)

    @rule(index=member_indexes, is_undone=strategies.booleans())
    def mark_date_unpaid(self, index, is_undone):
        week = max(self.synced_weeks[index] - 1, 0)
        body = {"due_date": get_due_date(week), "known_versions": [self.get_expense_id(week)]}
        self.send_action(index, "reversals", body, lambda: self.model.reverse_week(week), is_undone)

    @rule()
    def toggle_automatic_recording(self):
        self.model.is_automatic = not self.model.is_automatic
        self.accounts[0].patch(f"/bills/{self.bill_id}", {"is_automatic": self.model.is_automatic})
        self.run_recording_job()

    @rule()
    def toggle_second_membership(self):
        if self.model.has_second_member:
            self.space.deactivate_member(self.second_member_id)
        else:
            self.space.add_account(self.runtime, self.accounts[1])
        self.model.has_second_member = not self.model.has_second_member

    @precondition(lambda self: self.current_week < 3)
    @rule()
    def advance_to_next_due_date(self):
        self.current_week += 1
        instant = f"{get_due_date(self.current_week)}T09:00:00Z"
        self.runtime.clock.set_time(instant)
        self.run_recording_job()
        self.is_reminder_open = bool(self.driver.run_at(instant))
        assert self.is_reminder_open == (self.current_week >= self.model.next_week)

    @precondition(lambda self: self.is_reminder_open)
    @rule()
    def reply_done(self):
        self.driver.send_reply(self.accounts[0].user.phone, "DONE")
        self.model.confirm_week(self.current_week)
        self.is_reminder_open = False

    def run_recording_job(self):
        run_due_jobs(self.runtime, JOBS)
        if self.model.is_automatic:
            self.model.confirm_week(self.current_week)

    @invariant()
    def check_records(self):
        run_due_jobs(self.runtime, JOBS)
        model = self.model
        self.is_reminder_open &= self.current_week >= model.next_week
        with self.runtime.begin_transaction() as transaction:
            expenses = transaction.session.scalars(select(Expense).filter_by(space_id=self.space.id))
            amounts = {str(expense.id): expense.amount for expense in expenses}
            paid_through = transaction.session.get_one(Bill, UUID(self.bill_id)).paid_through
        assert amounts == {
            self.get_expense_id(week): amount for week, amount in model.amounts_by_week.items()
        }
        expected_date = get_due_date(model.next_week - 1) if model.next_week else None
        assert (paid_through and str(paid_through)) == expected_date


def test_payments_match_the_reference_model(runtime, create_account):
    account_indexes = count()

    def create_machine():
        runtime.clock.set_time(START_TIME)
        indexes = next(account_indexes), next(account_indexes)
        return BillMachine(
            runtime, [create_account(f"Member{index}", phone=f"+44740020{index:04}") for index in indexes]
        )

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis.settings(
            derandomize=True,
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=20,
            deadline=None,
            database=None,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=[hypothesis.HealthCheck.too_slow],
        ),
    )
