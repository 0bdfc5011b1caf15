from datetime import datetime, timedelta

import pytest

from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.opening import open_due_occurrences
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.step_plan import plan_delivery_steps
from tests.reminders.helpers import apply_action, get_latest_occurrence, send_device_report
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("step-plans")


@pytest.fixture(params=VECTORS["cases"], ids=lambda case: case["name"])
def expected_steps(request, account, delivery_driver, runtime, senders):
    """Open the first occurrence of a test vector's reminder, and return the vector's steps."""
    case = request.param
    fields = VECTORS["reminder"] | case["reminder"]
    if not case.get("is_owner"):
        contact_id = account.create_record(
            "/contacts", name="Dad", **VECTORS["recipient"] | case["recipient"]
        )
        fields |= {"recipient_ids": [contact_id], "includes_owner": False}
    runtime.clock.set_time(fields["due_at"])
    reminder_id = account.create_record("/reminders", title="Tablets", **fields)
    open_due_occurrences(runtime)
    if case.get("is_phone_opted_out"):
        delivery_driver.send_reply(VECTORS["recipient"]["phone"], "STOP")
    if case.get("is_push_blocked"):
        send_device_report(account, allows_notifications=False)
    if "unavailable_channel" in case:
        del senders[Channel(case["unavailable_channel"])]
    if "snoozed_until" in case:
        slot = get_latest_occurrence(account)["slot"]
        apply_action(account, reminder_id, "snooze", slot=slot, until=case["snoozed_until"])
    return case["expected"]


def test_plan_matches_the_test_vector(runtime, expected_steps):
    with runtime.begin_transaction() as transaction:
        [delivery] = lock_occurrences(transaction.session)[0].deliveries

        steps = plan_delivery_steps(transaction, delivery, delivery.due_at)

    actual = [
        {"channel": step.channel, "time": f"{step.due_at:%H:%M}", "skip_reason": step.skip_reason}
        for step in steps
    ]
    assert actual == expected_steps


def test_engine_runs_the_steps_of_the_test_vector(account, delivery_driver, expected_steps):
    for step in expected_steps:
        delivery_driver.run_at(step["time"])
    delivery_driver.run_at(f"{int(expected_steps[-1]['time'][:2]) + 1}:00")

    occurrence = min(account.list_records("occurrences"), key=lambda record: record["scheduled_at"])
    actual = [
        {
            "channel": attempt["channel"],
            "time": f"{datetime.fromisoformat(attempt['attempted_at']):%H:%M}",
            "skip_reason": attempt["skip_reason"],
        }
        for attempt in occurrence["deliveries"][0]["attempts"]
    ]
    assert actual == [step for step in expected_steps if step["skip_reason"] != "superseded"]


@pytest.mark.parametrize("case", VECTORS["backup_cases"], ids=lambda case: case["name"])
def test_engine_runs_the_backup_steps_of_the_test_vector(
    account, delivery_driver, create_reminder, tom_id, case
):
    fields = VECTORS["reminder"] | case["reminder"]
    contact_ids = {"owner": None, "Tom": tom_id}
    backups = [
        {"contact_id": contact_ids[item["person"]], "channels": item["channels"]} for item in case["backups"]
    ]
    create_reminder(backups=backups, **fields)

    for minutes in range(0, 70, 10):
        delivery_driver.run_at(
            (datetime.fromisoformat(fields["due_at"]) + timedelta(minutes=minutes)).isoformat()
        )

    occurrence = min(account.list_records("occurrences"), key=lambda record: record["scheduled_at"])
    deliveries = {delivery["contact_id"]: delivery for delivery in occurrence["backup_deliveries"]}
    actual = [
        {
            "person": backup["person"],
            "channel": attempt["channel"],
            "time": f"{datetime.fromisoformat(attempt['attempted_at']):%H:%M}",
            "skip_reason": attempt["skip_reason"],
        }
        for backup in case["backups"]
        for attempt in deliveries[contact_ids[backup["person"]]]["attempts"]
    ]
    assert actual == [step for step in case["expected"] if step["skip_reason"] != "superseded"]
