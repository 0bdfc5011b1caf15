import pytest

from tests.reminders.helpers import DAD_PHONE
from tests.vectors import load_test_vectors


@pytest.fixture
def send_reminder(delivery_driver, create_reminder):
    """Send a text about the source record to both the owner and Dad."""

    def _send_reminder(source_kind, source_id, lead=None):
        create_reminder(
            source_kind=source_kind, source_id=source_id, lead=lead, includes_owner=True, channels=["sms"]
        )
        delivery_driver.run_at("09:00")

    return _send_reminder


@pytest.mark.parametrize(
    "case", load_test_vectors("source-completion")["cases"], ids=lambda case: case["name"]
)
def test_reply_of_the_owner_matches_the_vector(account, delivery_driver, create_source, send_reminder, case):
    source_id = create_source(case["kind"], **case["source"])
    send_reminder(case["kind"], source_id, case["lead"])

    delivery_driver.send_reply(account.user.phone, "DONE")

    source = account.get_record(f"{case['kind']}s", source_id)
    assert {name: source[name] for name in case["expected"]} == case["expected"]


def test_reply_of_a_contact_leaves_the_task_open(account, delivery_driver, send_reminder):
    task_id = account.create_record("/tasks", title="Recycling")
    send_reminder("task", task_id)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert account.get_record("tasks", task_id)["done_at"] is None


def test_reminder_of_a_repeating_task_moves_to_its_successor(account, delivery_driver, send_reminder):
    task_id = account.create_record(
        "/tasks", title="Recycling", due_date="2027-01-08", repeat_rule="FREQ=WEEKLY"
    )
    send_reminder("task", task_id)

    delivery_driver.send_reply(account.user.phone, "DONE")

    [reminder] = account.list_records("reminders")
    assert account.get_record("tasks", reminder["source_id"])["due_date"] == "2027-01-15"
    assert reminder["next_due_at"] == "2027-01-15T09:00:00Z"


def test_task_of_another_account_stays_open(account, other_account, delivery_driver, send_reminder):
    task_id = other_account.create_record("/tasks", title="Recycling")
    send_reminder("task", task_id)

    delivery_driver.send_reply(account.user.phone, "DONE")

    assert other_account.get_record("tasks", task_id)["done_at"] is None
