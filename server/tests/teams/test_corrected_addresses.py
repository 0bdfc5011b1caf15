import pytest

from tests.teams.helpers import ANA_PHONE, BEN_PHONE, get_delivery

NEW_PHONE = "+447400200009"


@pytest.fixture
def alert_id(delivery_driver, create_alert):
    """An alert by text and then by call, confirmed from both members' numbers."""
    alert_id = create_alert(channels=["sms", "voice"])
    delivery_driver.run_at("09:00")
    for phone in (ANA_PHONE, BEN_PHONE):
        delivery_driver.send_reply(phone, "ok")
    return alert_id


def test_escalation_continues_at_the_corrected_number(account, delivery_driver, alert_id, ana_id):
    account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE})

    delivery_driver.expect_messages("09:10", ("voice", NEW_PHONE))


def test_resend_reaches_the_corrected_number(account, delivery_driver, alert_id, ana_id):
    delivery_driver.run_at("15:00")
    account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE})
    delivery_driver.expect_messages("15:01")

    account.post(f"/team-alerts/{alert_id}/resend")

    delivery_driver.expect_messages("15:01", ("sms", NEW_PHONE))


def test_only_the_reply_from_the_previous_number_is_marked_undone(account, alert_id, ana_id, ben_id):
    account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE})

    decisions = {reply["contact_id"]: reply["decision"] for reply in account.list_records("replies")}
    assert decisions == {ana_id: "not_done", ben_id: None}


def test_change_of_another_address_keeps_the_confirmation(account, alert_id, ana_id):
    account.patch(f"/contacts/{ana_id}", {"email": "ana@example.com"})

    assert get_delivery(account, "Ana")["status"] == "acknowledged"


def test_new_number_keeps_an_old_confirmation(account, delivery_driver, alert_id, ana_id):
    delivery_driver.run_at("2027-01-16T09:00:00Z")

    account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE})

    assert get_delivery(account, "Ana")["status"] == "acknowledged"


def test_corrected_number_of_a_removed_member_gets_nothing(
    account, delivery_driver, alert_id, team_id, ana_id
):
    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ana_id]}})

    account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE})

    delivery_driver.expect_messages("09:10")


def test_new_number_of_the_same_person_keeps_the_confirmation(account, alert_id, ana_id):
    response = account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE, "keeps_answers": True})

    assert response.status_code == 204
    assert get_delivery(account, "Ana")["status"] == "acknowledged"
