import json

from tests.released.upgrade import DIRECTORY, assert_messages_match

DAD_PHONE = "+447400123456"
ESCALATING_LINK = "/ack/c59de29e11e9e7164d"
"""From the 08:55 text to Dad, whose call is due at 09:05."""
APPOINTMENT_LINK = "/ack/e5e7f2b58c6e30e270"
REPLACED_REMINDER_IDS = {"8a2bf96b-eee0-5828-bc91-e1b63f46779e", "be2d599f-f2db-56ad-9789-04432163be8a"}
"""The unsent reminders of a team event, whose messages the attendance job sends instead."""
INVITATION_LINK = "/invite/zzyha24zrz62"


def test_every_record_keeps_its_fields(released_account):
    expected_records = json.loads((DIRECTORY / "records.json").read_text())
    changes = released_account.get_sync_page()["changes"]

    missing_records = [
        (entity, expected)
        for entity, records in expected_records.items()
        for expected in records
        if expected.get("id") not in REPLACED_REMINDER_IDS
        and not any(expected.items() <= record.items() for record in changes[entity]["records"])
    ]

    assert missing_records == []


def test_each_reminder_is_sent_once_at_the_same_time_as_before(released_account, delivery_driver):
    assert_messages_match(delivery_driver, "messages.csv")


def test_a_sent_link_stops_the_escalation(released_account, client, delivery_driver):
    client.post(ESCALATING_LINK)

    delivery_driver.expect_messages("09:05")


def test_a_reply_to_a_sent_text_stops_the_escalation(released_account, delivery_driver):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("09:05")


def test_the_link_of_a_confirmed_appointment_shows_it(released_account, client):
    assert "Piano lesson" in client.get(APPOINTMENT_LINK).text


def test_a_sent_invitation_is_accepted(released_account, create_account):
    invitee = create_account("Priya", phone="+447400100099")

    invitee.post(f"{INVITATION_LINK}/accept", {})

    assert "Flat 4B" in [space["name"] for space in invitee.list_records("spaces")]


def test_a_shared_note_keeps_its_history(released_account):
    [note] = released_account.list_records("notes")

    versions = released_account.get(f"/notes/{note['id']}/versions").json()

    assert [(version["editor"]["name"], version["body"]) for version in versions] == [
        ("Jonas", "Book the plumber\nReturn the drill"),
        ("Maya", "Book the plumber"),
    ]
