import pytest

from belfry.reminders.delivery import summaries
from tests.teams.helpers import ANA_PHONE, BEN_PHONE, create_contact


@pytest.fixture
def occurrence_id(account, delivery_driver, monkeypatch):
    """Ana confirmed, Ben did not answer, and Cleo has no phone number."""
    monkeypatch.setattr(summaries, "MAX_DETAILED_RECIPIENT_COUNT", 2)
    recipient_ids = [
        create_contact(account, "Ana", ANA_PHONE),
        create_contact(account, "Ben", BEN_PHONE),
        create_contact(account, "Cleo", None, email="cleo@example.com"),
    ]
    account.create_record(
        "/reminders",
        title="Training",
        due_at="2027-01-08T09:00:00Z",
        time_zone="Europe/London",
        channels=["sms"],
        recipient_ids=recipient_ids,
        includes_owner=False,
    )
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(ANA_PHONE, "DONE")
    delivery_driver.run_at("09:10")
    return account.list_records("occurrences")[0]["id"]


def test_recent_occurrence_syncs_with_its_deliveries(account, occurrence_id):
    assert len(account.get_record("occurrences", occurrence_id)["deliveries"]) == 3


def test_old_occurrence_syncs_as_counts(account, clock, occurrence_id):
    clock.advance_time(days=2)

    occurrence = account.get_record("occurrences", occurrence_id)

    assert occurrence["deliveries"] == []
    assert occurrence["delivery_summary"] == {
        "recipient_count": 3,
        "confirmed_count": 1,
        "unreached_count": 1,
    }


def test_old_occurrence_with_few_recipients_keeps_its_deliveries(account, clock, occurrence_id, monkeypatch):
    monkeypatch.setattr(summaries, "MAX_DETAILED_RECIPIENT_COUNT", 3)
    clock.advance_time(days=2)

    assert len(account.get_record("occurrences", occurrence_id)["deliveries"]) == 3


def test_deliveries_of_an_old_occurrence_load_on_demand(account, clock, occurrence_id):
    synced_occurrence = account.get_record("occurrences", occurrence_id)
    clock.advance_time(days=2)

    assert account.get(f"/occurrences/{occurrence_id}").json() == synced_occurrence


def test_device_replaces_cached_deliveries_after_a_day(account, clock, runtime, occurrence_id):
    cursor = account.get_sync_page()["cursor"]
    clock.advance_time(days=1)

    summaries.resync_summarized_occurrences(runtime)

    [occurrence] = account.get_sync_page(cursor)["changes"]["occurrences"]["records"]
    assert (occurrence["id"], occurrence["deliveries"]) == (occurrence_id, [])
