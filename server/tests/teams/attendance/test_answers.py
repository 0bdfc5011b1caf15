import pytest

from belfry.core.protocols.channel_sender import FailureReason, RecipientAction, SendError, SendResult
from tests.planner.events.helpers import build_times
from tests.teams.attendance.helpers import (
    DAY_BEFORE,
    SMS_TO_OWNER,
    change_attendance,
    list_answers,
    request_answers,
)
from tests.teams.helpers import ANA_PHONE, BEN_PHONE, SMS_TO_ANA, SMS_TO_BEN, create_contact

CALL_TO_ANA = ("voice", ANA_PHONE)


@pytest.fixture
def event_id(delivery_driver, book_appointment):
    """Ana has just been asked by text, and is called in an hour unless she answers."""
    event_id = book_appointment(reminder_lead_minutes=[1440, 120, 60], reminder_channels=["sms", "voice"])
    delivery_driver.run_at("09:00")
    delivery_driver.expect_messages(DAY_BEFORE, SMS_TO_ANA)
    return event_id


def test_reminder_asks_for_yes_or_no(delivery_driver, schedule_training):
    schedule_training()

    assert "Reply YES or NO, or tap" in delivery_driver.run_at(DAY_BEFORE)[0].text


@pytest.mark.parametrize(
    ("text", "expected"),
    [("YES", "going"), ("DONE", "going"), ("NO", "not_going"), ("YES 1", "going"), ("NO 1", "not_going")],
)
def test_reply_is_the_answer(account, delivery_driver, event_id, text, expected):
    delivery_driver.send_reply(ANA_PHONE, text)

    assert list_answers(account) == [("2027-01-15", expected)]


def test_yes_replaces_a_refusal(account, delivery_driver, event_id):
    delivery_driver.send_reply(ANA_PHONE, "NO")

    delivery_driver.send_reply(ANA_PHONE, "YES")

    assert list_answers(account) == [("2027-01-15", "going")]


def test_answer_cannot_change_after_the_start(account, delivery_driver, clock, event_id):
    delivery_driver.send_reply(ANA_PHONE, "YES")
    clock.set_time("2027-01-15T18:00:00Z")

    delivery_driver.send_reply(ANA_PHONE, "NO")

    assert list_answers(account) == [("2027-01-15", "going")]


@pytest.mark.parametrize("text", ["Sorry, can't make it", "Can we do Thursday?"])
def test_words_of_a_reply_become_the_comment(account, delivery_driver, event_id, text):
    delivery_driver.send_reply(ANA_PHONE, text)

    assert account.list_records("attendances")[0]["comment"] == text


def test_undoing_a_reply_clears_its_answer(account, delivery_driver, event_id):
    delivery_driver.send_reply(ANA_PHONE, "ok")

    account.post(f"/replies/{account.list_records('replies')[0]['id']}/review", {"decision": "not_done"})

    assert list_answers(account) == []
    delivery_driver.expect_messages("19:00", CALL_TO_ANA)


def test_refusal_by_keypad_is_reported_at_once(delivery_driver, senders, event_id):
    senders["voice"].next_outcomes.append(SendResult("call", True, RecipientAction.DECLINE))

    _call, notice = delivery_driver.expect_messages("19:00", CALL_TO_ANA, SMS_TO_OWNER)

    assert notice.text == "Belfry: Ana can't come: Training (Fri 15 Jan, 18:00)"


def test_confirmed_client_gets_one_courtesy_message_per_lead_time(delivery_driver, event_id):
    delivery_driver.send_reply(ANA_PHONE, "YES")

    times = ["2027-01-15T16:00:00Z", "16:45", "17:00", "17:30", "17:59"]
    messages = [message for time in times for message in delivery_driver.run_at(time)]

    assert [(message.channel, "Reply" in message.text) for message in messages] == [("sms", False)] * 2


def test_answer_survives_the_removal_of_its_lead_time(account, delivery_driver, event_id):
    delivery_driver.send_reply(ANA_PHONE, "YES")

    account.patch(f"/events/{event_id}", {"reminder_lead_minutes": []})

    delivery_driver.expect_messages("18:01")
    assert list_answers(account) == [("2027-01-15", "going")]


def test_cancellation_is_sent_after_the_removal_of_every_lead_time(account, delivery_driver, event_id):
    account.patch(f"/events/{event_id}", {"reminder_lead_minutes": [], "reminder_channels": []})

    account.delete(f"/events/{event_id}")

    assert delivery_driver.expect_messages("18:01", SMS_TO_ANA)[0].reminder.title == "Cancelled: Training"


def test_answer_set_by_the_owner_stops_the_escalation(account, delivery_driver, event_id, ana_id):
    change_attendance(account, event_id, ana_id, answer="going")

    delivery_driver.expect_messages("19:00")


def test_answer_set_right_after_a_move_is_kept(account, delivery_driver, event_id, ana_id):
    account.patch(f"/events/{event_id}", build_times("2027-01-20"))
    change_attendance(account, event_id, ana_id, "2027-01-20", answer="going")

    [notice] = delivery_driver.expect_messages("18:01", SMS_TO_ANA)

    assert (notice.reminder.title, list_answers(account)) == ("New time: Training", [("2027-01-20", "going")])


def test_asking_again_skips_those_who_answered(account, delivery_driver, schedule_training):
    event_id = schedule_training()
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")
    delivery_driver.run_at("18:05")

    request_answers(account, event_id)

    delivery_driver.expect_messages("18:05", SMS_TO_BEN)


def test_asking_again_within_a_minute_is_refused(account, event_id):
    assert request_answers(account, event_id).json()["code"] == "nobody_to_remind"


def test_asking_only_opted_out_attendees_is_refused(account, delivery_driver, event_id):
    delivery_driver.send_reply(ANA_PHONE, "STOP")
    delivery_driver.run_at("18:05")

    assert request_answers(account, event_id).json()["code"] == "nobody_reachable"


def test_failed_move_notice_can_be_sent_again(account, delivery_driver, senders, event_id, ana_id):
    senders["sms"].next_outcomes.append(SendError(FailureReason.REJECTED, "refused"))
    account.patch(f"/events/{event_id}", {**build_times("2027-01-15", 19), "reminder_channels": ["sms"]})
    delivery_driver.run_at("18:01")
    delivery_driver.run_at("18:05")

    request_answers(account, event_id, contact_id=ana_id)

    assert delivery_driver.expect_messages("18:05", SMS_TO_ANA)[0].reminder.title == "New time: Training"


def test_notice_to_the_owner_has_the_start_and_names_those_not_reached(
    account, delivery_driver, push_sender, team_id, schedule_training
):
    cleo_id = create_contact(account, "Cleo", None, email="cleo@example.com")
    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [cleo_id]}})
    schedule_training()
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(BEN_PHONE, "YES")

    delivery_driver.run_at("19:00")

    notice = push_sender.messages[-1]
    assert notice.title == "Ana didn't confirm; Cleo couldn't be reached"
    assert notice.body == "Training (Fri 15 Jan, 18:00)"


def set_going(account, event_id, contact_id, answered_at=None):
    """Send the answer as a device that shows the original time, and a reply at `answered_at`."""
    body = {"original_date": "2027-01-15", "contact_id": contact_id, "changes": {"answer": "going"}}
    known_answer = {"start_at": "2027-01-15T18:00:00Z", "answered_at": answered_at}
    assert account.post(f"/events/{event_id}/attendance", {**body, "known_answer": known_answer}).is_success


def test_answer_set_offline_does_not_replace_a_later_reply(account, delivery_driver, event_id, ana_id):
    delivery_driver.send_reply(ANA_PHONE, "NO")

    set_going(account, event_id, ana_id)

    assert list_answers(account) == [("2027-01-15", "not_going")]


def test_answer_set_offline_does_not_apply_to_a_new_time(account, event_id, ana_id):
    account.patch(f"/events/{event_id}", build_times("2027-01-15", 19))

    set_going(account, event_id, ana_id)

    assert list_answers(account) == []


def test_owner_replaces_a_reply_that_they_have_seen(account, delivery_driver, event_id, ana_id):
    delivery_driver.run_at("2027-01-14T18:01:00.123456Z")
    delivery_driver.send_reply(ANA_PHONE, "NO")
    [row] = account.list_records("attendances")

    set_going(account, event_id, ana_id, row["answered_at"])

    assert list_answers(account) == [("2027-01-15", "going")]
