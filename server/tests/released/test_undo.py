import pytest

from tests.sync.helpers import send_undoable_request


def load_records(account):
    return {
        (entity, record["id"]): record
        for entity, changes in account.get_sync_page()["changes"].items()
        for record in changes["records"]
    }


@pytest.mark.parametrize(
    ("entity", "field", "value"),
    [
        ("reminders", "title", "Tablets"),
        ("reminders", "title", "Pharmacy"),
        ("tasks", "title", "Tax return"),
        ("habits", "name", "Stretch"),
        ("events", "start_at", "2027-01-07T14:00:00Z"),
        ("bills", "name", "Electricity"),
        ("contacts", "name", "Bass"),
        ("teams", "name", "Choir"),
        ("team_alerts", "message", "The hall is closed"),
        ("business_profiles", "name", "Piano Studio"),
        ("categories", "name", "Groceries"),
        ("expenses", "note", "Groceries"),
        ("settlements", "amount", 1000),
    ],
)
def test_undo_of_a_deletion_restores_every_record(released_account, entity, field, value):
    records = load_records(released_account)
    record_ids = [record["id"] for record in released_account.list_records(entity) if record[field] == value]
    assert record_ids

    for record_id in record_ids:
        undo_path = send_undoable_request(
            released_account, "delete", f"/{entity.replace('_', '-')}/{record_id}"
        )
        released_account.post(undo_path).raise_for_status()

    assert load_records(released_account) == records
