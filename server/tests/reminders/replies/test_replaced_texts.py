import pytest


@pytest.mark.parametrize(
    ("fields", "expected_titles"),
    [
        ({"title": "Half a tablet"}, ["Tablets"]),
        ({"body": "With food"}, ["Tablets"]),
        ({"escalation_minutes": 10}, []),
    ],
)
def test_edit_keeps_the_text_that_was_sent(
    delivery_driver, account, create_reminder, fields, expected_titles
):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")

    account.patch(f"/reminders/{reminder_id}", fields)

    assert [record["title"] for record in account.list_records("replaced_texts")] == expected_titles
