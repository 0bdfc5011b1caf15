import pytest

from tests.planner.events.helpers import build_times
from tests.sync.helpers import send_undoable_request
from tests.teams.attendance.helpers import DAY_BEFORE, change_attendance, list_answers
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA


@pytest.fixture
def set_time_zone(account, ana_id):
    return lambda time_zone: account.patch(f"/contacts/{ana_id}", {"time_zone": time_zone})


@pytest.fixture
def event_id(delivery_driver, book_appointment):
    """An appointment whose client was told 18:00 in London."""
    event_id = book_appointment()
    delivery_driver.expect_messages("09:00", SMS_TO_ANA)
    return event_id


def test_notice_states_the_corrected_time_and_the_told_one(delivery_driver, event_id, set_time_zone):
    set_time_zone("America/New_York")

    [notice] = delivery_driver.expect_messages("09:01", SMS_TO_ANA)
    assert "Corrected time: Training (Fri 15 Jan, 13:00)" in notice.text
    assert notice.reminder.body == "Previously Fri 15 Jan, 18:00 (London time)"


def test_notice_is_sent_once(delivery_driver, event_id, set_time_zone):
    set_time_zone("America/New_York")
    delivery_driver.run_at("09:01")

    set_time_zone("America/New_York")

    delivery_driver.expect_messages("09:02")


def test_zone_with_the_same_offset_sends_nothing(delivery_driver, event_id, set_time_zone):
    set_time_zone("Europe/Lisbon")

    delivery_driver.expect_messages("09:01")


def test_simultaneous_move_quotes_the_told_time(account, delivery_driver, event_id, set_time_zone):
    set_time_zone("America/New_York")
    account.patch(f"/events/{event_id}", build_times("2027-01-16"))

    [notice] = delivery_driver.expect_messages("09:01", SMS_TO_ANA)
    assert "New time: Training (Sat 16 Jan, 13:00)" in notice.text
    assert notice.reminder.body == "Previously Fri 15 Jan, 18:00 (London time)"


def test_only_the_corrected_member_is_told(delivery_driver, schedule_training, set_time_zone):
    schedule_training(repeat_rule="FREQ=WEEKLY")
    delivery_driver.run_at("09:00")

    set_time_zone("America/New_York")

    delivery_driver.expect_messages("09:01", SMS_TO_ANA)


def test_answer_to_the_wrong_time_is_cleared(account, delivery_driver, event_id, set_time_zone):
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")

    set_time_zone("America/New_York")
    delivery_driver.run_at("18:01")

    assert list_answers(account) == []


def test_answer_set_by_the_owner_stays(account, delivery_driver, event_id, ana_id, set_time_zone):
    change_attendance(account, event_id, ana_id, answer="going")

    set_time_zone("America/New_York")
    delivery_driver.run_at("09:01")

    assert list_answers(account) == [("2027-01-15", "going")]


def test_undo_after_the_notice_sends_another_correction(account, delivery_driver, event_id, ana_id):
    changes = {"time_zone": "America/New_York"}
    undo_path = send_undoable_request(account, "patch", f"/contacts/{ana_id}", changes)
    delivery_driver.run_at("09:01")

    account.post(undo_path)

    [notice] = delivery_driver.expect_messages("09:02", SMS_TO_ANA)
    assert notice.reminder.body == "Previously Fri 15 Jan, 13:00 (New York time)"


def test_client_who_has_moved_keeps_the_answer(account, delivery_driver, event_id, ana_id):
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")

    account.patch(f"/contacts/{ana_id}", {"time_zone": "America/New_York", "keeps_answers": True})

    delivery_driver.expect_messages("18:01", SMS_TO_ANA)
    assert list_answers(account) == [("2027-01-15", "going")]


def test_reply_to_the_wrong_time_is_marked_undone(account, delivery_driver, event_id, set_time_zone):
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")

    set_time_zone("America/New_York")

    assert [reply["decision"] for reply in account.list_records("replies")] == ["not_done"]
