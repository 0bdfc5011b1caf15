from uuid import uuid4

import pytest

from tests.planner.events.helpers import build_times, edit_series
from tests.sync.helpers import send_undoable_request
from tests.teams.attendance.helpers import DAY_BEFORE, change_attendance, list_answers
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA, SMS_TO_BEN

FOLLOWING = {"original_date": "2027-01-22", "scope": "following"}


@pytest.fixture
def series_id(delivery_driver, book_appointment):
    """Ten Fridays from 15 January, whose booking Ana has been sent."""
    series_id = book_appointment(repeat_rule="FREQ=WEEKLY;COUNT=10")
    delivery_driver.run_at("09:00")
    return series_id


def get_only_notice(delivery_driver):
    [message] = delivery_driver.expect_messages("09:01", SMS_TO_ANA)
    return (message.reminder.title, message.reminder.time_text, message.reminder.body)


def test_ten_dates_are_booked_with_one_message(delivery_driver, book_appointment):
    book_appointment(repeat_rule="FREQ=WEEKLY;COUNT=10")

    expected = ("Booked: Training", "Fri 15 Jan, 18:00", "Then every week until Fri 19 Mar")
    assert get_only_notice(delivery_driver) == expected


def test_endless_series_is_announced_to_the_team(delivery_driver, schedule_training):
    schedule_training(repeat_rule="FREQ=WEEKLY")

    message, _ = delivery_driver.expect_messages("09:00", SMS_TO_ANA, SMS_TO_BEN)

    assert message.reminder.body == "Then every week, at least until Fri 2 Apr"


def test_each_date_has_its_own_answer(account, delivery_driver, series_id):
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")
    delivery_driver.run_at("2027-01-21T18:00:00Z")

    delivery_driver.send_reply(ANA_PHONE, "NO")

    assert list_answers(account) == [("2027-01-15", "going"), ("2027-01-22", "not_going")]


def test_cancelled_date_is_named(account, delivery_driver, series_id):
    edit_series(account, series_id, original_date="2027-01-22", scope="one")

    assert get_only_notice(delivery_driver) == ("Cancelled: Training", "Fri 22 Jan, 18:00", None)


def test_cancelling_the_following_dates_sends_one_notice(account, delivery_driver, series_id):
    edit_series(account, series_id, **FOLLOWING)

    assert get_only_notice(delivery_driver)[1:] == ("Fri 22 Jan, 18:00", "All later dates are cancelled too.")


def test_move_to_another_weekday_sends_one_notice(account, delivery_driver, series_id):
    edit_series(account, series_id, **FOLLOWING, changes=build_times("2027-01-23"), is_date_changed=True)

    assert get_only_notice(delivery_driver) == (
        "New time: Training",
        "Sat 23 Jan, 18:00",
        "Previously Fri 22 Jan, 18:00\nThen every week until Sat 20 Mar",
    )


def test_move_resets_only_the_answers_of_the_moved_dates(account, delivery_driver, series_id, ana_id):
    for original_date in ("2027-01-15", "2027-01-29"):
        change_attendance(account, series_id, ana_id, original_date, answer="going")

    edit_series(account, series_id, **FOLLOWING, changes=build_times("2027-01-22", 19))

    delivery_driver.run_at("09:01")
    assert list_answers(account) == [("2027-01-15", "going")]


def test_split_without_a_new_time_keeps_the_answer_and_sends_nothing(
    account, delivery_driver, series_id, ana_id
):
    change_attendance(account, series_id, ana_id, "2027-01-29", answer="going")

    edit_series(account, series_id, **FOLLOWING, changes={"reminder_lead_minutes": [60]})

    delivery_driver.expect_messages("09:01")
    assert list_answers(account) == [("2027-01-29", "going")]


def test_ending_the_repeat_keeps_the_answer_of_its_last_date(account, delivery_driver, series_id, ana_id):
    change_attendance(account, series_id, ana_id, "2027-01-22", answer="going")

    edit_series(account, series_id, **FOLLOWING, changes={"repeat_rule": None})

    assert get_only_notice(delivery_driver)[:2] == ("Cancelled: Training", "Fri 29 Jan, 18:00")
    assert list_answers(account) == [("2027-01-22", "going")]


def test_undone_move_to_another_weekday_is_announced(account, delivery_driver, series_id):
    edit = {**FOLLOWING, "changes": build_times("2027-01-23"), "is_date_changed": True}
    undo_path = send_undoable_request(
        account, "post", f"/events/{series_id}/change-occurrences", {**edit, "new_event_id": str(uuid4())}
    )
    delivery_driver.run_at("09:00")

    account.post(undo_path)

    assert get_only_notice(delivery_driver)[:2] == ("New time: Training", "Fri 22 Jan, 18:00")


@pytest.fixture
def past_series_id(delivery_driver, book_appointment):
    """Fridays since 18 December."""
    series_id = book_appointment(repeat_rule="FREQ=WEEKLY;COUNT=6", **build_times("2026-12-18"))
    delivery_driver.run_at("09:00")
    return series_id


def test_new_time_for_all_dates_keeps_past_answers(account, delivery_driver, past_series_id, ana_id):
    change_attendance(account, past_series_id, ana_id, "2026-12-25", answer="not_going")

    edit_series(
        account,
        past_series_id,
        original_date="2027-01-15",
        scope="all",
        changes=build_times("2027-01-15", 19),
    )

    delivery_driver.run_at("09:01")
    starts = [row["start_at"] for row in account.list_records("attendances") if row["answer"]]
    assert starts == ["2026-12-25T19:00:00Z"]


def test_new_weekday_for_all_dates_keeps_past_notes(account, delivery_driver, past_series_id, ana_id):
    change_attendance(account, past_series_id, ana_id, "2026-12-25", note="Left knee")
    selection = {"original_date": "2026-12-18", "scope": "all"}

    edit_series(account, past_series_id, **selection, changes=build_times("2026-12-19"), is_date_changed=True)

    delivery_driver.run_at("09:01")
    dates = [row["original_date"] for row in account.list_records("attendances") if row["note"]]
    assert dates == ["2026-12-26"]


def test_ending_a_series_at_its_last_announced_date_says_so(account, delivery_driver, book_appointment):
    series_id = book_appointment(repeat_rule="FREQ=WEEKLY")
    delivery_driver.run_at("09:00")

    edit_series(account, series_id, original_date="2027-04-02", scope="following")

    [cancellation] = delivery_driver.run_at("09:01")
    assert cancellation.reminder.body == "There are no later dates."


def test_dates_added_between_booked_ones_are_not_called_a_repeat(account, delivery_driver, book_appointment):
    series_id = book_appointment(repeat_rule="FREQ=WEEKLY;INTERVAL=2;COUNT=3")
    delivery_driver.run_at("09:00")

    changes = {"repeat_rule": "FREQ=WEEKLY;COUNT=6"}
    edit_series(account, series_id, original_date="2027-01-15", scope="all", changes=changes)

    [notice] = delivery_driver.run_at("09:01")
    assert notice.reminder.body == "Also Fri 5 Feb, 18:00; Fri 19 Feb, 18:00"


def test_notice_that_opens_with_a_new_date_cancels_the_moved_times(
    account, delivery_driver, book_appointment
):
    series_id = book_appointment(repeat_rule="FREQ=WEEKLY;COUNT=2", **build_times("2027-01-07"))
    delivery_driver.run_at("09:00")

    changes = {"repeat_rule": "FREQ=WEEKLY;BYDAY=MO,TH;COUNT=3", **build_times("2027-01-07", hour=19)}
    edit_series(account, series_id, original_date="2027-01-07", scope="all", changes=changes)

    [notice] = delivery_driver.run_at("09:01")
    assert notice.reminder.body == "Also Thu 14 Jan, 19:00\nCancelled: Thu 14 Jan, 18:00"
