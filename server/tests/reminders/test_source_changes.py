from uuid import uuid4

import pytest

from tests.reminders.helpers import DAD_PHONE, apply_action, get_status

HALF_HOUR = {"minutes": 30}
MORNING = {"days": 0, "time": "09:00"}
EVENING_BEFORE = {"days": 1, "time": "20:00"}


@pytest.fixture
def sms_to_owner(account):
    return ("sms", account.user.phone)


@pytest.fixture
def event_id(create_source):
    return create_source("event", start_at="2027-01-09T18:00:00Z", end_at="2027-01-09T21:00:00Z")


def complete_task(account, task_id, next_due_date=None):
    next_task = next_due_date and {"id": str(uuid4()), "title": "Recycling", "due_date": next_due_date}
    body = {"done_at": "2027-01-08T09:00:00Z", "next_task": next_task}
    assert account.post(f"/tasks/{task_id}/complete", body).status_code == 204


@pytest.mark.parametrize(
    ("lead", "sent_at", "expected"),
    [(HALF_HOUR, "2027-01-09T17:30Z", "18:00"), ({"minutes": 1440}, "2027-01-08T18:00Z", "Sat 9 Jan, 18:00")],
)
def test_message_states_the_time_of_the_event(
    delivery_driver, create_linked_reminder, event_id, lead, sent_at, expected
):
    create_linked_reminder("event", event_id, lead)

    [message] = delivery_driver.run_at(sent_at)

    assert message.reminder.time_text == expected


def test_each_lead_of_an_event_is_sent(delivery_driver, create_linked_reminder, event_id, sms_to_owner):
    for lead in [EVENING_BEFORE, HALF_HOUR]:
        create_linked_reminder("event", event_id, lead)

    delivery_driver.expect_messages("20:00", sms_to_owner)
    delivery_driver.expect_messages("2027-01-09T17:30Z", sms_to_owner)


def test_event_that_moves_within_its_lead_is_announced_at_once(
    account, delivery_driver, create_linked_reminder, event_id, sms_to_owner
):
    reminder_id = create_linked_reminder("event", event_id, HALF_HOUR)
    delivery_driver.run_at("2027-01-09T16:40Z")

    account.patch(f"/events/{event_id}", {"start_at": "2027-01-09T17:00:00Z"})

    delivery_driver.expect_messages("16:40", sms_to_owner)
    assert account.get_record("reminders", reminder_id)["lead"] == HALF_HOUR


def test_unanswered_reminder_follows_its_event_to_a_later_time(
    account, delivery_driver, create_linked_reminder, event_id, sms_to_owner
):
    create_linked_reminder("event", event_id, HALF_HOUR, channels=["sms", "voice"])
    delivery_driver.run_at("2027-01-09T17:30Z")

    account.patch(f"/events/{event_id}", {"start_at": "2027-01-09T20:00:00Z"})

    delivery_driver.expect_messages("17:40")
    delivery_driver.expect_messages("19:30", sms_to_owner)


@pytest.mark.parametrize("is_one_enough", [False, True])
def test_contact_who_confirmed_is_reminded_of_a_later_start(
    account, delivery_driver, create_linked_reminder, event_id, dad_id, sms_to_owner, is_one_enough
):
    create_linked_reminder(
        "event", event_id, HALF_HOUR, recipient_ids=[dad_id], is_one_acknowledgement_enough=is_one_enough
    )
    delivery_driver.run_at("2027-01-09T17:30Z")
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    account.patch(f"/events/{event_id}", {"start_at": "2027-01-09T20:00:00Z"})

    delivery_driver.expect_messages("19:30", sms_to_owner, ("sms", DAD_PHONE))


@pytest.mark.parametrize(
    ("snooze_end", "silent_time", "send_time"), [("17:45", "17:45", "19:30"), ("19:45", "19:30", "19:45")]
)
def test_postponed_event_keeps_only_a_snooze_that_ends_after_its_lead(
    account,
    delivery_driver,
    create_linked_reminder,
    event_id,
    sms_to_owner,
    snooze_end,
    silent_time,
    send_time,
):
    reminder_id = create_linked_reminder("event", event_id, HALF_HOUR)
    delivery_driver.run_at("2027-01-09T17:30Z")
    apply_action(account, reminder_id, "snooze", local_date="2027-01-09", until=f"2027-01-09T{snooze_end}Z")

    account.patch(f"/events/{event_id}", {"start_at": "2027-01-09T20:00:00Z"})

    delivery_driver.expect_messages(silent_time)
    delivery_driver.expect_messages(send_time, sms_to_owner)


def test_renamed_event_continues_its_escalation_with_the_new_title(
    account, delivery_driver, create_linked_reminder, event_id
):
    create_linked_reminder("event", event_id, HALF_HOUR, title="Dentist", channels=["sms", "voice"])
    delivery_driver.run_at("2027-01-09T17:30Z")
    delivery_driver.run_at("17:35")

    account.patch(f"/events/{event_id}", {"title": "Optician"})

    [call] = delivery_driver.expect_messages("17:40", ("voice", account.user.phone))
    assert call.reminder.title == "Optician"


def test_moving_an_overdue_task_and_back_sends_nothing(
    account, delivery_driver, create_source, create_linked_reminder
):
    task_id = create_source("task", due_at="2027-01-08T09:00:00Z", repeat_rule="FREQ=WEEKLY")
    create_linked_reminder("task", task_id, {"minutes": 0})
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("15:37")

    for due_at in ["2027-01-09T09:00:00Z", "2027-01-08T09:00:00Z"]:
        account.patch(f"/tasks/{task_id}", {"due_at": due_at})

    delivery_driver.expect_messages("15:37")
    delivery_driver.expect_messages("2027-01-09T09:00Z")


def test_postponing_a_task_closes_its_unanswered_occurrence(
    account, delivery_driver, create_source, create_linked_reminder
):
    task_id = create_source("task", due_date="2027-01-08")
    create_linked_reminder("task", task_id, MORNING)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("10:00")

    account.patch(f"/tasks/{task_id}", {"due_date": "2027-01-09"})

    assert get_status(account) == "cancelled"


def test_successor_whose_lead_has_passed_is_announced_at_once(
    account, delivery_driver, create_source, create_linked_reminder
):
    task_id = create_source("task", due_date="2027-01-08", repeat_rule="FREQ=DAILY")
    create_linked_reminder("task", task_id, EVENING_BEFORE)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("21:00")

    complete_task(account, task_id, "2027-01-09")

    assert [message.reminder.time_text for message in delivery_driver.run_at("21:00")] == ["Sat 9 Jan"]


def test_late_reply_for_a_completed_task_leaves_its_successor_open(
    account, delivery_driver, create_source, create_linked_reminder
):
    task_id = create_source("task", due_date="2027-01-08", repeat_rule="FREQ=WEEKLY")
    create_linked_reminder("task", task_id, MORNING)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("10:00")
    complete_task(account, task_id, "2027-01-15")

    delivery_driver.send_reply(account.user.phone, "DONE")

    assert [task["due_date"] for task in account.list_records("tasks") if not task["done_at"]] == [
        "2027-01-15"
    ]


@pytest.mark.parametrize(
    ("kind", "fields", "action", "body"),
    [
        ("task", {"due_date": "2027-01-08"}, "complete", {"done_at": "2027-01-08T10:00:00Z"}),
        ("habit", {}, "check-ins", {"date": "2027-01-08", "status": "done"}),
        ("bill", {"first_due_date": "2027-01-08"}, "payments", {"due_date": "2027-01-08", "expense": None}),
    ],
)
def test_completion_closes_an_unanswered_occurrence(
    account, delivery_driver, create_source, create_linked_reminder, kind, fields, action, body
):
    source_id = create_source(kind, **fields)
    create_linked_reminder(kind, source_id, MORNING)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("10:00")

    account.post(f"/{kind}s/{source_id}/{action}", body)

    assert get_status(account) == "acknowledged"


def test_undone_check_in_resumes_the_escalation(
    account, delivery_driver, create_source, create_linked_reminder
):
    habit_id = create_source("habit")
    create_linked_reminder("habit", habit_id, MORNING, channels=["sms", "voice"], escalation_minutes=5)
    delivery_driver.run_at("09:00")

    for status in ["done", None]:
        account.post(f"/habits/{habit_id}/check-ins", {"date": "2027-01-08", "status": status})

    delivery_driver.expect_messages("09:05", ("voice", account.user.phone))


def test_reply_after_midnight_keeps_the_reminder_of_the_new_day(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner
):
    task_id = create_source("task", due_at="2027-01-08T23:30:00Z", repeat_rule="FREQ=DAILY")
    create_linked_reminder("task", task_id, {"minutes": 0})
    delivery_driver.run_at("23:30")
    delivery_driver.run_at("2027-01-09T00:10:00Z")

    delivery_driver.send_reply(account.user.phone, "DONE")

    delivery_driver.expect_messages("2027-01-09T23:30:00Z", sms_to_owner)


def test_reminder_of_an_overdue_task_moves_to_the_due_date_of_its_successor(
    account, create_source, create_linked_reminder
):
    task_id = create_source("task", due_date="2027-01-04", repeat_rule="FREQ=WEEKLY")
    reminder_id = create_linked_reminder("task", task_id, None, due_at="2027-01-08T10:00:00Z")

    complete_task(account, task_id)

    assert account.get_record("reminders", reminder_id)["next_due_at"] == "2027-01-11T10:00:00Z"


def test_own_time_of_a_postponed_task_moves_to_the_due_date_of_its_successor(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner
):
    task_id = create_source("task", due_date="2027-01-07", repeat_rule="FREQ=DAILY")
    create_linked_reminder("task", task_id, None, due_at="2027-01-08T10:00:00Z")
    delivery_driver.run_at("10:00")
    account.patch(f"/tasks/{task_id}", {"due_date": "2027-01-09"})
    delivery_driver.run_at("2027-01-09T12:00:00Z")

    account.post(f"/tasks/{task_id}/complete", {"done_at": "2027-01-09T12:00:00Z"})

    delivery_driver.expect_messages("2027-01-10T10:00:00Z", sms_to_owner)


def test_message_states_the_current_amount_and_due_date_of_a_bill(
    account, delivery_driver, create_source, create_linked_reminder
):
    bill_id = create_source("bill", first_due_date="2027-01-09")
    create_linked_reminder("bill", bill_id, EVENING_BEFORE, title="Pay Electricity")

    account.patch(f"/bills/{bill_id}", {"name": "Gas", "amount": 7000})

    [message] = delivery_driver.run_at("20:00")
    assert "Pay Gas (€70.00) (Sat 9 Jan)" in message.text


def test_moved_reminder_still_pays_its_bill(account, delivery_driver, create_source, create_linked_reminder):
    bill_id = create_source("bill", first_due_date="2027-01-18")
    reminder_id = create_linked_reminder("bill", bill_id, EVENING_BEFORE)
    account.patch(f"/reminders/{reminder_id}", {"lead": {"days": 10, "time": "12:00"}})
    delivery_driver.run_at("12:00")

    delivery_driver.send_reply(account.user.phone, "DONE")

    assert account.get_record("bills", bill_id)["paid_through"] == "2027-01-18"


@pytest.mark.parametrize(
    ("task_due_at", "expected"), [("2027-01-08T05:30:00Z", "missed"), ("2027-01-08T10:00:00Z", "sending")]
)
def test_lead_that_passed_offline_is_missed_only_if_its_source_has_too(
    account, delivery_driver, create_source, create_linked_reminder, task_due_at, expected
):
    task_id = create_source("task", due_at=task_due_at)
    create_linked_reminder("task", task_id, {"days": 0, "time": "05:00"}, due_at="2027-01-08T04:00:00Z")

    delivery_driver.run_at("09:00")

    assert get_status(account) == expected


def test_lead_needs_a_source_of_the_same_account(other_account, event_id):
    body = {
        "id": str(uuid4()),
        "title": "Dentist",
        "due_at": "2027-01-08T09:00:00Z",
        "time_zone": "UTC",
        "channels": ["push"],
        "lead": HALF_HOUR,
        "source_kind": "event",
        "source_id": event_id,
    }

    assert other_account.post("/reminders", body).status_code == 404


def test_lead_excludes_a_repeat_rule(account, create_linked_reminder, event_id):
    reminder_id = create_linked_reminder("event", event_id, HALF_HOUR)

    response = account.patch(f"/reminders/{reminder_id}", {"repeat_rule": "FREQ=DAILY"})

    assert response.json()["code"] == "conflicting_schedule"
