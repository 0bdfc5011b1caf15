import pytest


@pytest.fixture
def habit_id(account):
    return account.create_record("/habits", name="Read", start_date="2027-01-01")


def set_check_in(account, habit_id, date, status):
    return account.post(f"/habits/{habit_id}/check-ins", {"date": date, "status": status})


def test_check_ins_accumulate_without_duplicates(account, habit_id):
    for date in ["2027-01-08", "2027-01-07", "2027-01-08"]:
        set_check_in(account, habit_id, date, "done")

    assert account.get_record("habits", habit_id)["done_dates"] == ["2027-01-07", "2027-01-08"]


@pytest.mark.parametrize(("status", "expected_skipped_dates"), [("skipped", ["2027-01-08"]), (None, [])])
def test_new_status_replaces_a_check_in(account, habit_id, status, expected_skipped_dates):
    set_check_in(account, habit_id, "2027-01-08", "done")

    set_check_in(account, habit_id, "2027-01-08", status)

    habit = account.get_record("habits", habit_id)
    assert (habit["done_dates"], habit["skipped_dates"]) == ([], expected_skipped_dates)


def test_habit_needs_a_weekday(account, habit_id):
    assert account.patch(f"/habits/{habit_id}", {"weekdays": []}).json()["field"] == "weekdays"


def test_habit_of_another_account_cannot_be_checked_off(other_account, habit_id):
    assert set_check_in(other_account, habit_id, "2027-01-08", "done").status_code == 404


@pytest.mark.parametrize("status", ["done", "skipped"])
def test_reminder_is_sent_only_on_a_day_without_a_check_in(delivery_driver, account, habit_id, status):
    account.create_record(
        "/reminders",
        title="Read",
        due_at="2027-01-08T20:00:00Z",
        time_zone="Europe/London",
        repeat_rule="FREQ=DAILY",
        channels=["sms"],
        source_kind="habit",
        source_id=habit_id,
    )

    set_check_in(account, habit_id, "2027-01-08", status)

    delivery_driver.expect_messages("20:00")
    delivery_driver.expect_messages("2027-01-09T20:00:00Z", ("sms", account.user.phone))


def test_past_days_keep_the_schedule_that_they_had(account, habit_id):
    for times_per_week in [3, 4]:
        account.patch(f"/habits/{habit_id}", {"times_per_week": times_per_week})

    assert account.get_record("habits", habit_id)["past_schedules"] == [
        {"weekdays": [0, 1, 2, 3, 4, 5, 6], "times_per_week": None, "last_date": "2027-01-07"}
    ]


def test_schedule_that_was_saved_offline_applies_from_that_day(account, habit_id):
    account.patch(f"/habits/{habit_id}", {"weekdays": [0], "saved_at": "2027-01-05T10:00:00Z"})

    [past_schedule] = account.get_record("habits", habit_id)["past_schedules"]
    assert past_schedule["last_date"] == "2027-01-04"
