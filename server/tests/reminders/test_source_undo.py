import pytest

from tests.sync.helpers import send_undoable_request

HALF_HOUR = {"minutes": 30}
EVENING = {"days": 0, "time": "18:00"}


@pytest.fixture
def task_id(create_source):
    return create_source("task", due_at="2027-01-08T18:00:00Z")


def test_restored_reminder_follows_a_task_that_moved_after_its_deletion(
    account, delivery_driver, create_linked_reminder, task_id
):
    reminder_id = create_linked_reminder("task", task_id, HALF_HOUR)
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    account.patch(f"/tasks/{task_id}", {"due_at": "2027-01-08T12:00:00Z"})

    account.post(undo_path)

    delivery_driver.expect_messages("11:30", ("sms", account.user.phone))


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("post", "/complete", {"done_at": "2027-01-08T17:30:00Z"}), ("patch", "", {"due_at": None})],
)
def test_restored_reminder_stops_for_a_task_that_is_no_longer_due(
    account, delivery_driver, create_linked_reminder, task_id, method, suffix, body
):
    reminder_id = create_linked_reminder(
        "task", task_id, HALF_HOUR, channels=["sms", "voice"], escalation_minutes=5
    )
    delivery_driver.run_at("17:30")
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    getattr(account, method)(f"/tasks/{task_id}{suffix}", body)

    account.post(undo_path)

    delivery_driver.expect_messages("17:35")


def test_reminder_that_was_added_after_a_move_follows_its_undo(
    account, delivery_driver, create_linked_reminder, task_id
):
    undo_path = send_undoable_request(
        account, "patch", f"/tasks/{task_id}", {"due_at": "2027-01-09T18:00:00Z"}
    )
    create_linked_reminder("task", task_id, HALF_HOUR)

    account.post(undo_path)

    delivery_driver.expect_messages("17:30", ("sms", account.user.phone))


@pytest.mark.parametrize(
    ("kind", "fields", "change"),
    [
        ("habit", {}, {"weekdays": [0]}),
        ("bill", {"first_due_date": "2027-01-08"}, {"first_due_date": "2027-01-20"}),
    ],
)
def test_reminder_that_was_added_after_a_change_of_dates_follows_its_undo(
    account, delivery_driver, create_source, create_linked_reminder, kind, fields, change
):
    source_id = create_source(kind, **fields)
    undo_path = send_undoable_request(account, "patch", f"/{kind}s/{source_id}", change)
    create_linked_reminder(kind, source_id, EVENING)

    account.post(undo_path)

    delivery_driver.expect_messages("18:00", ("sms", account.user.phone))


def test_added_reminder_is_sent_at_once_if_an_undo_puts_its_lead_in_the_past(
    account, delivery_driver, create_linked_reminder, task_id
):
    undo_path = send_undoable_request(
        account, "patch", f"/tasks/{task_id}", {"due_at": "2027-01-08T12:00:00Z"}
    )
    delivery_driver.run_at("17:40")
    create_linked_reminder("task", task_id, HALF_HOUR)
    delivery_driver.run_at("17:41")

    account.post(undo_path)

    delivery_driver.expect_messages("17:41", ("sms", account.user.phone))
