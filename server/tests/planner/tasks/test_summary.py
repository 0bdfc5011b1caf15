import pytest

from belfry.channels.email.rendering import render_body
from tests.query_log import record_queries
from tests.reminders.helpers import DUE_AT, EMAIL_TO_OWNER


def create_reminder(account, **fields):
    defaults = {
        "title": "Plan the day",
        "due_at": DUE_AT,
        "time_zone": "Europe/London",
        "channels": ["email"],
        "includes_task_summary": True,
    }
    account.create_record("/reminders", **defaults | fields)


@pytest.fixture
def send_summary(delivery_driver, account):
    def _send_summary():
        create_reminder(account)
        [message] = delivery_driver.expect_messages("09:00", EMAIL_TO_OWNER)
        return render_body(message, accepts_replies=False)

    return _send_summary


def test_tasks_are_listed_by_due_date_then_priority(account, send_summary):
    account.create_record("/tasks", title="Photos", priority="high")
    account.create_record("/tasks", title="Car", due_date="2027-01-08")
    account.create_record("/tasks", title="Invoices", due_at="2027-01-08T12:00:00Z", priority="high")
    account.create_record("/tasks", title="Books", due_date="2027-01-07", priority="low")

    assert [line for line in send_summary().text.splitlines() if line.startswith("- ")] == [
        "- Books (Low priority, was due Thu 7 Jan)",
        "- Invoices (High priority, due today at 12:00)",
        "- Car (Medium priority, due today)",
        "- Photos (High priority)",
    ]


def test_done_tasks_and_tasks_of_other_accounts_are_not_listed(account, other_account, send_summary):
    other_account.create_record("/tasks", title="Photos")
    account.post(f"/tasks/{account.create_record('/tasks', title='Car')}/complete", {"done_at": DUE_AT})

    assert "Everything is done." in send_summary().text


def test_tasks_beyond_the_tenth_are_counted(account, send_summary):
    for index in range(12):
        account.create_record("/tasks", title=f"Task {index}")

    assert "And 2 more in Belfry." in send_summary().html


def test_title_is_escaped(account, send_summary):
    account.create_record("/tasks", title="<b>Car</b>")

    assert "&lt;b&gt;Car&lt;/b&gt;" in send_summary().html


def test_copy_for_a_contact_has_no_summary(delivery_driver, account):
    dad_id = account.create_record("/contacts", name="Dad", email="dad@example.com", time_zone="UTC")
    create_reminder(account, recipient_ids=[dad_id])

    messages = delivery_driver.expect_messages("09:00", EMAIL_TO_OWNER, ("email", "dad@example.com"))

    assert [message.reminder.task_summary is not None for message in messages] == [True, False]


def test_ordinary_reminder_queries_neither_tasks_nor_habits(delivery_driver, runtime, account):
    create_reminder(account, includes_task_summary=False)

    with record_queries(runtime) as statements:
        delivery_driver.expect_messages("09:00", EMAIL_TO_OWNER)

    sql = " ".join(statements)
    assert [table for table in ("reminders", "tasks", "habits") if f"FROM {table}" in sql] == ["reminders"]
