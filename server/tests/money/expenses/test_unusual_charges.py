import pytest


def create_taxi_expense(space, amount, *, sample_count=5, sample_date="2027-01-02"):
    """Create it after `sample_count` earlier expenses of the same category, whose median is 10.00."""
    category_id = space.find_record("categories", name="Transport")["id"]
    for index in range(sample_count):
        space.create_expense(1000, note=f"Bus {index}", date=sample_date, category_id=category_id)
    return space.create_expense(amount, note="Airport taxi", category_id=category_id)


@pytest.mark.parametrize(
    ("amount", "options", "expected_reason"),
    [
        (3001, {}, "high_amount"),
        (3000, {}, None),
        (9000, {"sample_count": 4}, None),
        (9000, {"sample_date": "2026-10-10"}, "high_amount"),
        (9000, {"sample_date": "2026-10-09"}, None),
        (-9000, {}, None),
    ],
)
def test_amount_above_three_times_the_median_is_flagged(personal_space, amount, options, expected_reason):
    expense_id = create_taxi_expense(personal_space, amount, **options)

    assert personal_space.get_expense(expense_id)["unusual_reason"] == expected_reason


def test_notification_gives_the_reason(personal_space, push_sender):
    create_taxi_expense(personal_space, 6000)

    [message] = push_sender.messages
    assert message.title == "Unusual charge: Airport taxi, €60.00"
    assert message.body == "About 6 times the usual for Transport"


def test_corrected_amount_clears_the_flag(personal_space):
    expense_id = create_taxi_expense(personal_space, 12000)

    personal_space.update_amount(expense_id, 1200)

    assert personal_space.get_expense(expense_id)["unusual_reason"] is None


def test_dismissed_flag_stays_dismissed_after_an_edit(personal_space, account):
    expense_id = create_taxi_expense(personal_space, 6000)
    account.patch(f"/expenses/{expense_id}", {"is_unusual_dismissed": True})

    account.patch(f"/expenses/{expense_id}", {"note": "Taxi home"})

    assert personal_space.get_expense(expense_id)["is_unusual_dismissed"]


@pytest.mark.parametrize(("amount", "is_dismissed"), [(60000, False), (5000, True)])
def test_dismissal_covers_only_amounts_up_to_the_dismissed_one(personal_space, account, amount, is_dismissed):
    expense_id = create_taxi_expense(personal_space, 6000)
    account.patch(f"/expenses/{expense_id}", {"is_unusual_dismissed": True})

    personal_space.update_amount(expense_id, amount)

    assert personal_space.get_expense(expense_id)["is_unusual_dismissed"] is is_dismissed


@pytest.mark.parametrize(
    ("elapsed_hours", "fields", "expected_reason"),
    [
        (1, {"note": " LUNCH "}, "duplicate"),
        (23, {"date": "2027-01-09"}, "duplicate"),
        (25, {"date": "2027-01-09"}, None),
        (1, {"date": "2027-01-01"}, None),
        (1, {"note": "Dinner"}, None),
        (1, {"currency": "USD", "rate": "0.9"}, None),
    ],
)
def test_same_amount_and_note_within_24_hours_is_flagged(
    personal_space, clock, elapsed_hours, fields, expected_reason
):
    personal_space.create_expense(1250)
    clock.advance_time(hours=elapsed_hours)

    expense_id = personal_space.create_expense(1250, **fields)

    assert personal_space.get_expense(expense_id)["unusual_reason"] == expected_reason


def test_deleting_the_original_clears_the_duplicate_flag(personal_space, account):
    original_id, duplicate_id = personal_space.create_expense(1250), personal_space.create_expense(1250)

    account.delete(f"/expenses/{original_id}")

    assert personal_space.get_expense(duplicate_id)["unusual_reason"] is None


def test_editing_the_original_does_not_flag_the_pair_again(personal_space, account):
    original_id, duplicate_id = personal_space.create_expense(1250), personal_space.create_expense(1250)
    account.patch(f"/expenses/{duplicate_id}", {"is_unusual_dismissed": True})
    category_id = personal_space.find_record("categories", name="Dining")["id"]

    account.patch(f"/expenses/{original_id}", {"category_id": category_id})

    assert personal_space.get_expense(original_id)["unusual_reason"] is None


@pytest.mark.parametrize(("category_name", "expected_reason"), [("Dining", "duplicate"), ("Pets", None)])
def test_expenses_without_a_note_are_duplicates_within_a_category(
    personal_space, category_name, expected_reason
):
    category_ids = {
        category["name"]: category["id"] for category in personal_space.list_records("categories")
    }
    personal_space.create_expense(1000, note="", category_id=category_ids["Dining"])

    expense_id = personal_space.create_expense(1000, note="", category_id=category_ids[category_name])

    assert personal_space.get_expense(expense_id)["unusual_reason"] == expected_reason
