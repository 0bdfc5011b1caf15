from uuid import uuid4

import pytest

from tests.sync.helpers import send_undoable_request
from tests.teams.helpers import ANA_PHONE, BEN_PHONE, SMS_TO_ANA, SMS_TO_BEN, create_contact


@pytest.fixture
def review_path(account, delivery_driver, ben_id, create_alert):
    """The path that reviews Ben's reply to an alert which both members confirmed before its call."""
    create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")
    for phone in (ANA_PHONE, BEN_PHONE):
        delivery_driver.send_reply(phone, "ok")
    [reply] = [reply for reply in account.list_records("replies") if reply["contact_id"] == ben_id]
    return f"/replies/{reply['id']}/review"


def test_repeated_member_is_stored_once(account, team_id, ana_id):
    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id, ana_id]})

    assert account.get_record("teams", team_id)["member_ids"] == [ana_id]


def test_removal_and_addition_from_two_devices_both_apply(account, team_id, ana_id, ben_id):
    cleo_id = create_contact(account, "Cleo", "+447400200003")

    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})
    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [cleo_id]}})

    assert account.get_record("teams", team_id)["member_ids"] == [ana_id, cleo_id]


def test_adding_a_current_member_changes_nothing(account, team_id, ana_id, ben_id):
    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [ana_id]}})

    assert account.get_record("teams", team_id)["member_ids"] == [ana_id, ben_id]


def test_addition_to_a_full_team_is_refused(account, team_id, monkeypatch):
    monkeypatch.setattr("belfry.teams.service.MAX_RECIPIENT_COUNT", 2)
    cleo_id = create_contact(account, "Cleo", "+447400200003")

    assert (
        account.patch(f"/teams/{team_id}", {"member_ids": {"add": [cleo_id]}}).json()["code"] == "team_full"
    )


def test_contact_of_another_account_cannot_be_a_member(other_account, ana_id):
    body = {"id": str(uuid4()), "name": "Squad", "kind": "project", "member_ids": [ana_id]}

    assert other_account.post("/teams", body).status_code == 404


def test_scheduled_alert_goes_to_the_current_members(account, delivery_driver, team_id, ana_id, create_alert):
    create_alert()

    account.patch(
        f"/teams/{team_id}", {"member_ids": [ana_id, create_contact(account, "Cleo", "+447400200003")]}
    )

    delivery_driver.expect_messages("09:00", SMS_TO_ANA, ("sms", "+447400200003"))


def test_removing_a_member_stops_their_escalation(account, delivery_driver, team_id, ana_id, create_alert):
    create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")

    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id]})

    delivery_driver.expect_messages("09:10", ("voice", ANA_PHONE))


def test_removing_all_members_stops_the_escalation(account, delivery_driver, team_id, create_alert):
    create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")

    account.patch(f"/teams/{team_id}", {"member_ids": []})

    delivery_driver.expect_messages("09:10")


def test_scheduled_alert_of_an_emptied_team_becomes_a_draft(account, team_id, create_alert):
    alert_id = create_alert()

    account.patch(f"/teams/{team_id}", {"member_ids": []})

    assert account.get_record("team_alerts", alert_id)["is_draft"]


def test_empty_team_cannot_be_alerted(account, team_id, alert_fields):
    account.patch(f"/teams/{team_id}", {"member_ids": []})

    response = account.post("/team-alerts", {"id": str(uuid4()), **alert_fields})

    assert response.json()["code"] == "team_is_empty"


def test_deleted_contact_leaves_the_team_and_its_alerts(
    account, delivery_driver, team_id, ana_id, ben_id, create_alert
):
    create_alert()

    account.delete(f"/contacts/{ben_id}")

    assert account.get_record("teams", team_id)["member_ids"] == [ana_id]
    delivery_driver.expect_messages("09:00", SMS_TO_ANA)


def test_deleting_a_team_deletes_its_alerts(account, delivery_driver, team_id, create_alert):
    create_alert()

    account.delete(f"/teams/{team_id}")

    assert account.list_records("team_alerts") == []
    delivery_driver.expect_messages("09:00")


def test_team_edit_does_not_stop_a_resend(account, delivery_driver, team_id, ben_id, create_alert):
    alert_id = create_alert(channels=["whatsapp", "sms"])
    for time in ("09:00", "09:10", "09:20", "09:30"):
        delivery_driver.run_at(time)
    account.post(f"/team-alerts/{alert_id}/resend")
    delivery_driver.run_at("09:30")

    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})

    delivery_driver.expect_messages("09:40", SMS_TO_ANA)


def test_new_member_does_not_get_an_old_alert_that_is_being_resent(
    account, delivery_driver, team_id, create_alert
):
    alert_id = create_alert()
    for time in ("09:00", "09:10", "09:20", "2027-01-11T09:00:00Z"):
        delivery_driver.run_at(time)
    account.post(f"/team-alerts/{alert_id}/resend")
    delivery_driver.run_at("09:00")

    cleo_id = create_contact(account, "Cleo", "+447400200003")
    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [cleo_id]}})

    delivery_driver.expect_messages("09:01")


def test_owner_is_told_when_an_emptied_team_cancels_an_alert(account, push_sender, team_id, create_alert):
    alert_id = create_alert()

    account.patch(f"/teams/{team_id}", {"member_ids": []})

    [message] = push_sender.messages
    assert message.title == "An alert was cancelled because Squad has no members"
    assert message.link == f"team-alerts/{alert_id}"


def test_last_unconfirmed_member_continues_after_rejoining(
    account, delivery_driver, team_id, ben_id, create_alert
):
    create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(ANA_PHONE, "DONE")
    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})

    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [ben_id]}})

    delivery_driver.expect_messages("09:10", ("voice", BEN_PHONE))


def test_member_continues_the_resend_of_an_old_alert_after_rejoining(
    account, delivery_driver, team_id, ben_id, create_alert
):
    alert_id = create_alert(channels=["whatsapp", "sms"])
    for time in ("09:00", "09:10", "09:20", "15:00"):
        delivery_driver.run_at(time)
    account.post(f"/team-alerts/{alert_id}/resend")
    delivery_driver.run_at("15:00")
    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})

    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [ben_id]}})

    delivery_driver.expect_messages("15:10", SMS_TO_ANA, SMS_TO_BEN)


def test_restored_alert_omits_a_member_who_was_removed_meanwhile(
    account, delivery_driver, team_id, ben_id, create_alert
):
    undo_path = send_undoable_request(account, "delete", f"/team-alerts/{create_alert()}")
    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})

    account.post(undo_path)

    delivery_driver.expect_messages("09:00", SMS_TO_ANA)


def test_restored_member_gets_an_alert_that_was_scheduled_meanwhile(
    account, delivery_driver, team_id, ben_id, create_alert
):
    removal = {"member_ids": {"remove": [ben_id]}}
    undo_path = send_undoable_request(account, "patch", f"/teams/{team_id}", removal)
    create_alert()

    account.post(undo_path)

    delivery_driver.expect_messages("09:00", SMS_TO_ANA, SMS_TO_BEN)


def test_undone_confirmation_does_not_call_a_removed_member(
    account, delivery_driver, team_id, ben_id, review_path
):
    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})

    assert account.post(review_path, {"decision": "not_done"}).status_code == 204

    delivery_driver.expect_messages("09:10")


def test_undone_confirmation_calls_a_member_who_rejoined(
    account, delivery_driver, team_id, ben_id, review_path
):
    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})
    account.patch(f"/teams/{team_id}", {"member_ids": {"add": [ben_id]}})

    account.post(review_path, {"decision": "not_done"})

    delivery_driver.expect_messages("09:10", ("voice", BEN_PHONE))
