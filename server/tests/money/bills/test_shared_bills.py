from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid5

import pytest

from belfry.money.bills.jobs import JOBS, record_next_bill
from tests.jobs import run_due_jobs
from tests.space_client import SpaceClient

CONFIRMATION = {"reminder_date": "2027-01-10", "paid_on": "2027-01-10"}
DAY_BEFORE = {"days": 1, "time": "09:00"}
ON_THE_DAY = {"days": 0, "time": "09:00"}


@pytest.fixture
def bill_id(shared_space, jonas):
    """Rent that Maya pays, of which she owes 900 and Jonas 600."""
    return shared_space.create_bill(
        name="Rent",
        amount=150000,
        payer_member_id=shared_space.member_id,
        split_mode="custom",
        shares=[
            {"member_id": shared_space.member_id, "weight": 90000},
            {"member_id": jonas.member_id, "weight": 60000},
        ],
    )


@pytest.fixture
def run_job_at(account, bill_id, runtime, clock):
    account.patch(f"/bills/{bill_id}", {"is_automatic": True})

    def run_job(instant):
        clock.set_time(instant)
        run_due_jobs(runtime, JOBS)

    return run_job


def list_dates(account):
    return sorted(expense["date"] for expense in account.list_records("expenses"))


def test_any_member_confirms_with_the_bills_payer_and_split(other_account, shared_space, bill_id):
    other_account.post(f"/bills/{bill_id}/confirmations", CONFIRMATION)

    [expense] = shared_space.list_records("expenses")
    assert [payment["member_id"] for payment in expense["payments"]] == [shared_space.member_id]
    assert [share["amount"] for share in expense["shares"]] == [90000, 60000]


def test_concurrent_members_and_job_record_one_expense(account, other_account, runtime, clock, bill_id):
    account.patch(f"/bills/{bill_id}", {"is_automatic": True})
    clock.set_time("2027-01-10T00:00:00Z")

    with ThreadPoolExecutor() as executor:
        job = executor.submit(record_next_bill, runtime)
        requests = [
            executor.submit(member.post, f"/bills/{bill_id}/confirmations", CONFIRMATION)
            for member in (account, other_account)
        ]

    job.result()
    assert [request.result().status_code for request in requests] == [204, 204]
    assert list_dates(account) == ["2027-01-10"]


def test_payment_stops_another_members_reminder(
    other_account, delivery_driver, create_linked_reminder, bill_id
):
    create_linked_reminder("bill", bill_id, DAY_BEFORE)

    other_account.post(f"/bills/{bill_id}/confirmations", CONFIRMATION)

    delivery_driver.expect_messages("2027-01-09T09:00:00Z")


def test_member_who_leaves_loses_the_bill_and_its_reminder(
    account, shared_space, create_linked_reminder, bill_id
):
    create_linked_reminder("bill", bill_id, DAY_BEFORE)

    shared_space.deactivate_member(shared_space.member_id)

    assert (account.list_records("bills"), account.list_records("reminders")) == ([], [])


def test_move_to_a_personal_space_takes_the_bill_from_the_others(
    account, other_account, create_linked_reminder, bill_id
):
    create_linked_reminder("bill", bill_id, DAY_BEFORE)
    cursor = account.get_sync_page()["cursor"]

    other_account.patch(f"/bills/{bill_id}", {"space_id": SpaceClient.open_personal_space(other_account).id})

    assert account.get_sync_page(cursor)["changes"]["bills"]["deleted_ids"] == [bill_id]
    assert account.list_records("reminders") == []


def test_payment_of_a_bill_that_moved_away_keeps_its_expense(account, other_account, shared_space, bill_id):
    expense = {"id": str(uuid5(UUID(bill_id), "2027-01-10")), **shared_space.build_expense(150000)}
    other_account.patch(f"/bills/{bill_id}", {"space_id": SpaceClient.open_personal_space(other_account).id})

    account.post(f"/bills/{bill_id}/payments", {"due_date": "2027-01-10", "expense": expense})

    assert shared_space.get_expense(expense["id"])["amount"] == 150000


def test_bill_cannot_move_to_another_accounts_space(other_account, personal_space, bill_id):
    assert other_account.patch(f"/bills/{bill_id}", {"space_id": personal_space.id}).status_code == 404


def test_percentages_must_total_100(account, bill_id):
    assert account.patch(f"/bills/{bill_id}", {"split_mode": "percent"}).json()["code"] == "invalid_split"


@pytest.mark.parametrize(
    ("instant", "expected_dates"),
    [
        ("2027-01-09T23:59:00Z", []),
        ("2027-01-10T00:00:00Z", ["2027-01-10"]),
        ("2027-02-12T00:00:00Z", ["2027-01-10", "2027-02-10"]),
    ],
)
def test_job_records_each_due_date_that_has_begun(account, run_job_at, instant, expected_dates):
    run_job_at(instant)

    assert list_dates(account) == expected_dates


def test_job_asks_the_remaining_members_after_a_participant_left(account, jonas, run_job_at, push_sender):
    jonas.deactivate_member(jonas.member_id)

    run_job_at("2027-01-10T00:00:00Z")

    assert list_dates(account) == []
    assert [(message.owner_id, message.title) for message in push_sender.messages] == [
        (account.user.id, "Rent isn't marked paid yet")
    ]


def test_automatic_bill_sends_its_reminder_on_the_day(
    account, bill_id, run_job_at, create_linked_reminder, delivery_driver
):
    create_linked_reminder("bill", bill_id, ON_THE_DAY)

    run_job_at("2027-01-10T00:00:00Z")

    delivery_driver.expect_messages("09:00", ("sms", account.user.phone))


def test_bill_with_a_reminder_on_the_day_is_recorded_that_night(
    account, bill_id, run_job_at, create_linked_reminder
):
    create_linked_reminder("bill", bill_id, ON_THE_DAY)
    run_job_at("2027-01-10T00:00:00Z")

    run_job_at("2027-01-10T23:59:00Z")

    assert list_dates(account) == ["2027-01-10"]


def test_recording_waits_for_the_day_of_a_member_in_a_western_time_zone(
    account, bill_id, run_job_at, create_linked_reminder
):
    create_linked_reminder("bill", bill_id, {"days": 0, "time": "18:00"}, time_zone="America/Los_Angeles")
    run_job_at("2027-01-10T00:00:00Z")

    run_job_at("2027-01-10T23:59:00Z")
    assert list_dates(account) == []

    run_job_at("2027-01-11T07:59:00Z")
    assert list_dates(account) == ["2027-01-10"]


def test_reminder_of_a_later_date_delays_no_recording(account, bill_id, run_job_at, create_linked_reminder):
    create_linked_reminder("bill", bill_id, None, due_at="2027-01-11T09:00:00Z")

    run_job_at("2027-01-10T00:00:00Z")

    assert list_dates(account) == ["2027-01-10"]
