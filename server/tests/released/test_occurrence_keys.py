def find_reminder(account, title):
    return next(reminder for reminder in account.list_records("reminders") if reminder["title"] == title)


def list_occurrences(account, title):
    reminder_id = find_reminder(account, title)["id"]
    occurrences = [
        record for record in account.list_records("occurrences") if record["reminder_id"] == reminder_id
    ]
    return sorted(occurrences, key=lambda occurrence: occurrence["scheduled_at"])


def test_occurrences_every_eight_hours_get_their_slots(released_account):
    occurrences = list_occurrences(released_account, "Eye drops")

    assert [(occurrence["local_date"], occurrence["slot"]) for occurrence in occurrences] == [
        ("2027-01-07", 2),
        ("2027-01-08", 0),
        ("2027-01-09", 1),
    ]


def test_sent_occurrences_expire_at_the_next_due_time(released_account):
    occurrences = list_occurrences(released_account, "Tablets")

    assert [occurrence["expires_at"] for occurrence in occurrences[:2]] == [
        "2027-01-08T08:55:00Z",
        "2027-01-09T08:55:00Z",
    ]


def test_released_skip_survives_a_change_of_time(released_account, delivery_driver):
    reminder_id = find_reminder(released_account, "Tablets")["id"]

    released_account.patch(f"/reminders/{reminder_id}", {"due_at": "2027-01-07T08:00:00Z"})

    def is_sent_at(time_text):
        return any(
            "Tablets" in message.subject for message in delivery_driver.run_at(time_text) if message.reminder
        )

    assert [is_sent_at("2027-01-09T08:00:00Z"), is_sent_at("2027-01-10T08:00:00Z")] == [True, False]
