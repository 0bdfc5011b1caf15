PIANO_LESSON_ID = "e34d7d12-9e78-4b72-b5b0-af4141ad59fd"


def test_confirmation_becomes_an_answer(released_account):
    rows = released_account.list_records("attendances")

    answers = [(row["series_id"], row["original_date"], row["answer"]) for row in rows if row["answer"]]

    assert answers == [(PIANO_LESSON_ID, "2027-01-09", "going")]


def test_client_who_was_reminded_is_told_of_a_cancellation(released_account, delivery_driver):
    released_account.delete(f"/events/{PIANO_LESSON_ID}")

    subjects = [message.subject for message in delivery_driver.run_at("09:00")]

    assert "Piano Studio: Cancelled: Piano lesson" in subjects


def set_client_time_zone(account, time_zone=None):
    """Save the piano pupil with `time_zone`, by default their current one."""
    rows = account.list_records("attendances")
    contact_id = next(row["contact_id"] for row in rows if row["series_id"] == PIANO_LESSON_ID)
    [contact] = [contact for contact in account.list_records("contacts") if contact["id"] == contact_id]
    account.patch(f"/contacts/{contact_id}", {"time_zone": time_zone or contact["time_zone"]})


def test_unchanged_time_zone_sends_no_correction(released_account, delivery_driver):
    set_client_time_zone(released_account)

    assert not any("Corrected time" in message.text for message in delivery_driver.run_at("09:00"))


def test_client_who_was_reminded_is_told_of_a_corrected_time_zone(released_account, delivery_driver):
    set_client_time_zone(released_account, "Asia/Dubai")

    assert any("Corrected time" in message.text for message in delivery_driver.run_at("09:00"))
