from uuid import UUID, uuid4, uuid5

import pytest

from tests.reminders.helpers import (
    DUE_AT,
    DUE_DATE,
    EMAIL_TO_OWNER,
    apply_action,
    get_status,
    list_attempts,
    send_device_report,
)

REMINDER_ID = str(uuid4())
UNREPORTED_PUSH = ("push", "queued", None)
SHOWN_PUSH = ("push", "delivered", None)
UNCOVERED_PUSH = ("push", "skipped", "not_shown")


def build_trigger(time_text="09:00", is_shown=False, is_backup=False):
    return {
        "occurrence_id": str(uuid5(UUID(REMINDER_ID), f"{DUE_DATE}/0")),
        "is_backup": is_backup,
        "fire_at": f"{DUE_DATE}T{time_text}:00Z",
        "is_shown": is_shown,
    }


def create_own_reminder(account, **fields):
    """Notify the owner at 09:00, and e-mail them after 10 minutes."""
    defaults = {
        "id": REMINDER_ID,
        "title": "Tablets",
        "due_at": DUE_AT,
        "time_zone": "UTC",
        "channels": ["push", "email"],
        "escalation_minutes": 10,
    }
    account.create_record("/reminders", **defaults | fields)


def test_scheduled_push_waits_for_the_gap(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, build_trigger())

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("09:10", EMAIL_TO_OWNER)


@pytest.mark.parametrize(
    "report",
    [
        pytest.param({"allows_notifications": False, "triggers": [build_trigger()]}, id="permission denied"),
        pytest.param({"triggers": []}, id="reminder not pulled"),
        pytest.param({"triggers": [build_trigger("11:00")]}, id="new time not pulled"),
        pytest.param({"triggers": [build_trigger(is_backup=True)]}, id="trigger of another role"),
    ],
)
def test_uncovered_push_starts_the_next_channel_at_once(account, delivery_driver, report):
    create_own_reminder(account)
    send_device_report(account, **report)

    delivery_driver.expect_messages("09:00", EMAIL_TO_OWNER)

    assert list_attempts(account)[0] == UNCOVERED_PUSH


def test_new_session_covers_nothing_before_its_first_report(account, tablet, delivery_driver):
    create_own_reminder(tablet)
    account.delete("/auth/session")

    delivery_driver.expect_messages("09:00", EMAIL_TO_OWNER)


def test_one_of_two_phones_is_enough(account, tablet, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, allows_notifications=False)
    send_device_report(tablet, build_trigger())

    delivery_driver.expect_messages("09:00")


def test_unpulled_edit_of_the_title_is_still_covered(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, build_trigger())

    account.patch(f"/reminders/{REMINDER_ID}", {"title": "Drops"})

    delivery_driver.expect_messages("09:00")


def test_unpulled_snooze_is_not_covered(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, build_trigger())
    delivery_driver.run_at("09:00")

    apply_action(account, REMINDER_ID, "snooze", until="2027-01-08T09:30:00Z")

    delivery_driver.expect_messages("09:30", EMAIL_TO_OWNER)


def test_open_app_that_shows_the_push_restores_the_gap(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, is_app_open=True)
    delivery_driver.expect_messages("09:00")

    send_device_report(account, build_trigger(is_shown=True), is_app_open=True)

    delivery_driver.expect_messages("09:09")
    delivery_driver.expect_messages("09:10", EMAIL_TO_OWNER)


def test_open_app_that_stays_silent_delays_the_next_channel_by_15_seconds(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, is_app_open=True)

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("09:00:15", EMAIL_TO_OWNER)


def test_report_of_a_shown_push_keeps_a_later_snooze(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, is_app_open=True)
    delivery_driver.run_at("09:00")
    apply_action(account, REMINDER_ID, "snooze", until="2027-01-08T09:30:00Z")

    send_device_report(account, build_trigger(is_shown=True))

    delivery_driver.expect_messages("09:29")


@pytest.mark.parametrize(("is_shown", "expected_attempt"), [(False, UNREPORTED_PUSH), (True, SHOWN_PUSH)])
def test_push_is_logged_as_shown_only_after_a_report(account, delivery_driver, is_shown, expected_attempt):
    create_own_reminder(account)
    send_device_report(account, build_trigger(is_shown=is_shown))

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [expected_attempt]


def test_report_after_a_scheduled_push_logs_it_as_shown(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account, build_trigger())
    delivery_driver.run_at("09:00")

    send_device_report(account, build_trigger(is_shown=True))

    assert list_attempts(account) == [SHOWN_PUSH]


def test_late_report_corrects_the_log(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("12:00")

    send_device_report(account, build_trigger(is_shown=True))

    assert list_attempts(account)[0] == SHOWN_PUSH


def test_push_that_was_shown_late_stays_uncovered_in_the_log(account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account)
    delivery_driver.run_at("09:00")

    send_device_report(account, build_trigger("09:40", is_shown=True))

    assert list_attempts(account)[0] == UNCOVERED_PUSH


def test_report_cannot_correct_the_log_of_another_account(account, other_account, delivery_driver):
    create_own_reminder(account)
    send_device_report(account)
    delivery_driver.run_at("09:00")

    send_device_report(other_account, build_trigger(is_shown=True))

    assert list_attempts(account)[0] == UNCOVERED_PUSH


def test_reminder_that_fired_before_it_was_synced_is_not_missed(account, clock, delivery_driver, push_sender):
    clock.set_time("2027-01-08T15:00:00Z")
    send_device_report(account, build_trigger(is_shown=True))
    create_own_reminder(account)

    delivery_driver.run_at("15:00")

    assert (get_status(account), list_attempts(account), push_sender.messages) == (
        "exhausted",
        [SHOWN_PUSH],
        [],
    )


def test_superseded_occurrence_that_fired_is_not_missed(account, delivery_driver):
    create_own_reminder(account, repeat_rule="FREQ=DAILY")
    send_device_report(account, build_trigger())

    delivery_driver.run_at("2027-01-09T09:00:00Z")

    assert account.get_record("occurrences", build_trigger()["occurrence_id"])["status"] == "exhausted"


def test_late_report_corrects_a_missed_reminder(account, delivery_driver):
    create_own_reminder(account)
    delivery_driver.run_at("15:00")

    send_device_report(account, build_trigger(is_shown=True))

    assert get_status(account) == "exhausted"


def test_report_with_an_older_cursor_is_ignored(account, delivery_driver):
    old_cursor = account.get_sync_page()["cursor"]
    create_own_reminder(account)
    send_device_report(account, build_trigger(), cursor=account.get_sync_page(old_cursor)["cursor"])

    send_device_report(account, cursor=old_cursor)

    delivery_driver.expect_messages("09:00")


@pytest.mark.parametrize("allows_notifications", [True, False])
def test_response_says_whether_another_phone_notifies(account, tablet, allows_notifications):
    send_device_report(tablet, allows_notifications=allows_notifications)

    assert send_device_report(account) == {"has_other_notifying_device": allows_notifications}
