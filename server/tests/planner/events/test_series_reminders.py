from uuid import uuid4

import pytest

from tests.planner.events.helpers import build_times, create_series, edit_series
from tests.sync.helpers import build_mutation, build_request, send_mutations, send_undoable_request

RENAME = {"original_date": "2027-01-15", "changes": {"title": "Pilates"}}
POSTPONEMENT = {"original_date": "2027-01-15", "changes": build_times("2027-01-15", hour=20)}
SCOPES = ["one", "following"]


@pytest.fixture
def series_id(account, clock):
    clock.set_time("2027-01-15T09:00Z")
    series_id = create_series(account)
    account.create_record(
        "/reminders",
        title="Yoga",
        due_at="2027-01-15T09:00:00Z",
        time_zone="Europe/London",
        lead={"minutes": 30},
        channels=["sms", "voice"],
        source_kind="event",
        source_id=series_id,
    )
    return series_id


@pytest.mark.parametrize("scope", SCOPES)
def test_changed_date_is_reminded_once_at_its_new_time(account, delivery_driver, series_id, scope):
    changes = {"title": "Pilates", **build_times("2027-01-15", hour=20)}
    edit_series(account, series_id, original_date="2027-01-15", scope=scope, changes=changes)

    delivery_driver.expect_messages("17:30")
    [message] = delivery_driver.run_at("19:30")
    assert message.reminder.title == "Pilates"


@pytest.mark.parametrize("scope", SCOPES)
def test_confirmed_reminder_is_not_sent_again_after_an_edit(account, delivery_driver, series_id, scope):
    delivery_driver.run_at("17:30")
    delivery_driver.send_reply(account.user.phone, "done")

    edit_series(account, series_id, scope=scope, **RENAME).raise_for_status()

    delivery_driver.expect_messages("17:45")


@pytest.mark.parametrize("scope", [*SCOPES, "all"])
def test_confirmed_reminder_is_sent_again_for_a_later_start(account, delivery_driver, series_id, scope):
    delivery_driver.run_at("17:30")
    delivery_driver.send_reply(account.user.phone, "done")

    edit_series(account, series_id, scope=scope, **POSTPONEMENT).raise_for_status()

    delivery_driver.expect_messages("19:29")
    delivery_driver.expect_messages("19:30", ("sms", account.user.phone))


def test_reminder_stays_confirmed_after_an_undone_postponement(account, delivery_driver, series_id):
    delivery_driver.run_at("17:30")
    delivery_driver.send_reply(account.user.phone, "done")
    body = {**POSTPONEMENT, "scope": "all", "new_event_id": str(uuid4())}
    undo_path = send_undoable_request(account, "post", f"/events/{series_id}/change-occurrences", body)

    account.post(undo_path).raise_for_status()

    delivery_driver.expect_messages("17:45")
    delivery_driver.expect_messages("19:30")


@pytest.mark.parametrize("scope", SCOPES)
def test_escalation_continues_after_an_edit(account, delivery_driver, series_id, scope):
    delivery_driver.run_at("17:30")

    edit_series(account, series_id, scope=scope, **RENAME).raise_for_status()

    delivery_driver.expect_messages("17:31")
    delivery_driver.expect_messages("17:40", ("voice", account.user.phone))


def test_reply_to_a_message_from_before_an_edit_confirms(account, delivery_driver, series_id):
    delivery_driver.run_at("17:30")
    edit_series(account, series_id, scope="one", **RENAME).raise_for_status()

    delivery_driver.send_reply(account.user.phone, "done")

    delivery_driver.expect_messages("17:40")


def test_deleting_all_events_deletes_the_reminders_of_every_part(account, series_id):
    edit_series(account, series_id, scope="following", **RENAME).raise_for_status()

    edit_series(account, series_id, original_date="2027-01-08", scope="all")

    assert account.list_records("reminders") == []


def test_each_date_is_reminded_once_after_a_batch_of_offline_edits(account, delivery_driver, series_id):
    def build_edit(day, scope, hour):
        body = {
            "original_date": day,
            "scope": scope,
            "changes": build_times(day, hour),
            "new_event_id": str(uuid4()),
        }
        return build_mutation(build_request("post", f"/events/{series_id}/change-occurrences", body))

    send_mutations(
        account,
        build_edit("2027-01-22", "one", 20),
        build_edit("2027-01-15", "all", 19),
        build_edit("2027-01-29", "following", 21),
    )

    for time_text in ["2027-01-15T18:30Z", "2027-01-22T19:30Z", "2027-01-29T20:30Z"]:
        delivery_driver.expect_messages(time_text, ("sms", account.user.phone))


def test_escalation_continues_after_an_undone_edit(account, delivery_driver, series_id):
    delivery_driver.run_at("17:30")
    body = {**RENAME, "scope": "one", "new_event_id": str(uuid4())}
    undo_path = send_undoable_request(account, "post", f"/events/{series_id}/change-occurrences", body)

    account.post(undo_path).raise_for_status()

    delivery_driver.expect_messages("17:40", ("voice", account.user.phone))


def test_deleted_date_is_not_reminded_and_the_next_one_is(account, delivery_driver, series_id):
    edit_series(account, series_id, original_date="2027-01-15", scope="one")

    delivery_driver.expect_messages("17:30")
    delivery_driver.expect_messages("2027-01-22T17:30Z", ("sms", account.user.phone))
