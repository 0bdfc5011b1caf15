PIANO_LESSON_ID = "e34d7d12-9e78-4b72-b5b0-af4141ad59fd"


def test_confirmation_becomes_an_answer(released_account):
    rows = released_account.list_records("attendances")

    answers = [(row["series_id"], row["original_date"], row["answer"]) for row in rows if row["answer"]]

    assert answers == [(PIANO_LESSON_ID, "2027-01-09", "going")]


def test_client_who_was_reminded_is_told_of_a_cancellation(released_account, delivery_driver):
    released_account.delete(f"/events/{PIANO_LESSON_ID}")

    subjects = [message.subject for message in delivery_driver.run_at("09:00")]

    assert "Piano Studio: Cancelled: Piano lesson" in subjects
