from uuid import uuid4

import pytest

from belfry.account_data.retention import delete_old_occurrences
from tests.reminders.replies.helpers import SMS_TO_MAYA
from tests.teams.helpers import (
    ANA_PHONE,
    BEN_PHONE,
    MESSAGE,
    SMS_TO_ANA,
    SMS_TO_BEN,
    create_contact,
    get_delivery,
)


def test_alert_without_a_time_is_sent_at_once(delivery_driver, clock, create_alert):
    create_alert(send_at=None)

    delivery_driver.expect_messages(clock.now().isoformat(), SMS_TO_ANA, SMS_TO_BEN)


def test_message_names_the_sender_and_offers_an_opt_out(delivery_driver, create_alert):
    create_alert()

    message, _ = delivery_driver.run_at("09:00")

    assert message.text.startswith(f"Maya: Message for Squad (Sent 09:00)\n{MESSAGE}\n")
    assert message.text.endswith("STOP to opt out.")


def test_each_member_escalates_separately(delivery_driver, create_alert):
    create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(ANA_PHONE, "DONE")

    delivery_driver.expect_messages("09:10", ("voice", BEN_PHONE))


def test_opted_out_member_is_skipped_and_logged(account, delivery_driver, create_alert):
    create_alert()
    delivery_driver.send_reply(BEN_PHONE, "STOP")

    delivery_driver.expect_messages("09:00", SMS_TO_ANA, SMS_TO_MAYA)

    assert get_delivery(account, "Ben")["attempts"][0]["skip_reason"] == "opted_out"


def test_member_sees_nothing_of_another_member(client, delivery_driver, create_alert):
    create_alert()
    message, _ = delivery_driver.expect_messages("09:00", SMS_TO_ANA, SMS_TO_BEN)

    visible_text = message.text + client.get(f"/ack/{message.reminder.token}").text

    assert "Ben" not in visible_text
    assert BEN_PHONE not in visible_text


def test_draft_is_not_sent(delivery_driver, create_alert):
    create_alert(is_draft=True)

    delivery_driver.expect_messages("09:00")


def test_draft_can_be_scheduled(account, delivery_driver, create_alert):
    account.patch(f"/team-alerts/{create_alert(is_draft=True)}", {"is_draft": False})

    delivery_driver.expect_messages("09:00", SMS_TO_ANA, SMS_TO_BEN)


def test_cancelled_alert_is_not_sent(account, delivery_driver, create_alert):
    account.patch(f"/team-alerts/{create_alert()}", {"is_draft": True})

    delivery_driver.expect_messages("09:00")


def test_rescheduled_alert_is_sent_only_at_the_new_time(account, delivery_driver, create_alert):
    account.patch(f"/team-alerts/{create_alert()}", {"send_at": "2027-01-08T10:00:00Z"})

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("10:00", SMS_TO_ANA, SMS_TO_BEN)


def test_sent_alert_cannot_be_edited(account, delivery_driver, create_alert):
    alert_id = create_alert()
    delivery_driver.run_at("09:00")

    response = account.patch(f"/team-alerts/{alert_id}", {"message": "Pitch 3"})

    assert response.json()["code"] == "alert_already_sent"


def test_deleting_an_alert_stops_its_escalation(account, delivery_driver, create_alert):
    alert_id = create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")

    account.delete(f"/team-alerts/{alert_id}")

    delivery_driver.expect_messages("09:10")


def test_resend_reaches_only_unconfirmed_members(account, delivery_driver, create_alert):
    alert_id = create_alert()
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(ANA_PHONE, "DONE")
    delivery_driver.run_at("09:10")
    delivery_driver.run_at("15:00")

    account.post(f"/team-alerts/{alert_id}/resend")

    delivery_driver.expect_messages("15:00", SMS_TO_BEN)


def test_resend_omits_a_removed_member(account, delivery_driver, team_id, ana_id, create_alert):
    alert_id = create_alert()
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:10")
    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id]})

    account.post(f"/team-alerts/{alert_id}/resend")

    delivery_driver.expect_messages("09:10", SMS_TO_ANA)


def test_notice_after_a_resend_omits_a_removed_member(
    account, delivery_driver, push_sender, team_id, ana_id, create_alert
):
    alert_id = create_alert()
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:10")
    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id]})

    account.post(f"/team-alerts/{alert_id}/resend")
    delivery_driver.run_at("09:10")
    delivery_driver.run_at("09:20")

    assert push_sender.messages[-1].title == "Ana didn't confirm"


def test_resend_within_a_minute_is_refused(account, delivery_driver, create_alert):
    alert_id = create_alert()
    delivery_driver.run_at("09:00")

    assert account.post(f"/team-alerts/{alert_id}/resend").json()["code"] == "nobody_to_remind"


def test_resend_by_call_at_night_is_refused(account, delivery_driver, create_alert):
    alert_id = create_alert(channels=["voice"], send_at="2027-01-08T21:45:00Z")
    delivery_driver.run_at("21:45")
    delivery_driver.run_at("22:10")

    assert account.post(f"/team-alerts/{alert_id}/resend").json()["code"] == "nobody_reachable"


def test_urgent_alert_is_resent_by_call_at_night(account, delivery_driver, create_alert):
    alert_id = create_alert(channels=["voice"], send_at="2027-01-08T21:45:00Z", is_urgent=True)
    delivery_driver.run_at("21:45")
    delivery_driver.run_at("22:10")

    account.post(f"/team-alerts/{alert_id}/resend")

    assert [message.channel for message in delivery_driver.run_at("22:10")] == ["voice", "voice"]


def test_resend_past_the_daily_limit_is_refused(account, delivery_driver, settings, create_alert):
    settings.daily_sms_quota = 2
    alert_id = create_alert()
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:05")

    assert account.post(f"/team-alerts/{alert_id}/resend").json()["code"] == "nobody_reachable"


def test_large_team_causes_one_confirmation_notification(
    account, delivery_driver, push_sender, team_id, create_alert
):
    phones = [f"+4474003000{index:02}" for index in range(12)]
    account.patch(
        f"/teams/{team_id}", {"member_ids": [create_contact(account, "Player", phone) for phone in phones]}
    )
    alert_id = create_alert()
    delivery_driver.run_at("09:00")

    for phone in phones:
        delivery_driver.send_reply(phone, "DONE")

    assert [(message.title, message.link) for message in push_sender.messages] == [
        ("All 12 confirmed", f"team-alerts/{alert_id}")
    ]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"message": "x" * 601}, "string_too_long"),
        ({"message": "  "}, "string_too_short"),
        ({"channels": ["push", "sms"]}, "push_only_for_contacts"),
    ],
)
def test_invalid_alert_is_refused(account, alert_fields, fields, expected_code):
    response = account.post("/team-alerts", {"id": str(uuid4()), **alert_fields, **fields})

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_reminder_of_an_alert_cannot_be_changed_directly(account, create_alert, method):
    response = account.request(method, f"/reminders/{create_alert()}", {"title": "Other"})

    assert response.json()["code"] == "managed_reminder"


def test_team_of_another_account_cannot_be_alerted(other_account, alert_fields):
    assert other_account.post("/team-alerts", {"id": str(uuid4()), **alert_fields}).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/resend")])
def test_alert_of_another_account_is_not_found(other_account, create_alert, method, suffix):
    assert other_account.request(method, f"/team-alerts/{create_alert()}{suffix}", {}).status_code == 404


def test_old_alert_still_shows_that_an_unconfirmed_member_was_reached(
    account, delivery_driver, runtime, create_alert
):
    create_alert()
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:10")
    runtime.clock.set_time("2027-04-20T00:00:00Z")

    delete_old_occurrences(runtime)

    runtime.clock.set_time("2027-01-08T09:10:00Z")
    assert [attempt["result"] for attempt in get_delivery(account, "Ben")["attempts"]] == ["queued"]
