"""An event or task moves after the first message of its reminder. The app runs the same cases."""

from datetime import datetime, timedelta

import pytest

from tests.reminders.helpers import SMS_TO_DAD, apply_action
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("source-moves")


def build_time_fields(kind, start_at):
    end_at = datetime.fromisoformat(start_at) + timedelta(hours=1)
    return {"start_at": start_at, "end_at": end_at.isoformat()} if kind == "event" else {"due_at": start_at}


def summarize_occurrence(occurrence):
    [delivery] = occurrence["deliveries"]
    next_step = {"due_at": delivery["due_at"], "next_channel": delivery["next_channel"]}
    return {
        "status": occurrence["status"],
        "scheduled_at": occurrence["scheduled_at"],
        "next_step": next_step if delivery["due_at"] else None,
    }


@pytest.mark.parametrize("kind", ["event", "task"])
@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_move_matches_the_test_vector(
    account, delivery_driver, create_source, create_linked_reminder, kind, case
):
    source_id = create_source(kind, **build_time_fields(kind, VECTORS["start_at"]))
    reminder_id = create_linked_reminder(kind, source_id, **VECTORS["reminder"])
    delivery_driver.run_at(VECTORS["sent_at"])
    delivery_driver.run_at(VECTORS["now"])
    if action := case.get("action"):
        apply_action(account, reminder_id, action, **case.get("action_fields", {})).raise_for_status()

    for start_at in case["start_times"]:
        account.patch(f"/{kind}s/{source_id}", build_time_fields(kind, start_at)).raise_for_status()

    assert list(map(summarize_occurrence, account.list_records("occurrences"))) == [case["expected"]]


@pytest.mark.parametrize("case", VECTORS["contact_cases"], ids=lambda case: case["name"])
def test_message_to_a_contact_matches_the_test_vector(
    account, delivery_driver, create_source, create_linked_reminder, dad_id, case
):
    event_id = create_source("event", **build_time_fields("event", VECTORS["start_at"]))
    reminder_id = create_linked_reminder("event", event_id, recipient_ids=[dad_id], **VECTORS["reminder"])
    delivery_driver.run_at(VECTORS["sent_at"])
    delivery_driver.run_at(VECTORS["now"])
    if action := case.get("action"):
        apply_action(account, reminder_id, action, **case.get("action_fields", {})).raise_for_status()

    for start_at in case["start_times"]:
        account.patch(f"/events/{event_id}", build_time_fields("event", start_at)).raise_for_status()

    expected_routes = [SMS_TO_DAD] if case["is_reminded"] else []
    delivery_driver.expect_messages(VECTORS["now"], *expected_routes)
