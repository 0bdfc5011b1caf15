import pytest

from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD, get_latest_occurrence
from tests.reminders.replies.helpers import SMS_TO_MAYA, list_outcomes, list_replies, review_reply


@pytest.fixture
def appointment_message(delivery_driver, account, dad_id):
    """A reminder at 10:00, by SMS and then by voice, for an appointment at 12:00."""
    account.create_record(
        "/events",
        title="Physio",
        start_at="2027-01-08T12:00:00Z",
        end_at="2027-01-08T13:00:00Z",
        time_zone="Europe/London",
        contact_id=dad_id,
        reminder_lead_minutes=[120],
        reminder_channels=["sms", "voice"],
    )
    return delivery_driver.expect_messages("10:00", SMS_TO_DAD)[0]


def get_delivery_status(account):
    return get_latest_occurrence(account)["deliveries"][0]["status"]


@pytest.mark.parametrize("text", ["no", "Sorry, can't make it"])
def test_refusal_tells_the_owner_and_ends_the_escalation(delivery_driver, account, appointment_message, text):
    delivery_driver.send_reply(DAD_PHONE, text)

    [notice] = delivery_driver.expect_messages("11:00", SMS_TO_MAYA)
    assert notice.text == f'Belfry: Dad can\'t come to Physio (12:00): "{text}"'
    delivery_driver.expect_messages("11:59")
    assert get_delivery_status(account) == "declined"


def test_refusal_replaces_a_confirmation(delivery_driver, account, appointment_message):
    delivery_driver.send_reply(DAD_PHONE, "yes")

    delivery_driver.send_reply(DAD_PHONE, "can't make it")

    assert get_delivery_status(account) == "declined"


def test_ok_after_a_refusal_does_not_confirm(delivery_driver, account, appointment_message):
    delivery_driver.send_reply(DAD_PHONE, "can't make it")

    delivery_driver.send_reply(DAD_PHONE, "ok")

    assert get_delivery_status(account) == "declined"


@pytest.mark.parametrize(
    ("text", "expected_outcome"),
    [
        ("See you Friday", "confirmed"),
        ("See you Monday", "forwarded"),
        ("See you next week", "forwarded"),
        ("Can't do tomorrow", "forwarded"),
    ],
)
def test_named_day_must_be_the_events(delivery_driver, account, appointment_message, text, expected_outcome):
    delivery_driver.send_reply(DAD_PHONE, text)

    assert list_outcomes(account) == [(text, expected_outcome)]


def test_cancel_declines_and_opts_out(delivery_driver, account, appointment_message):
    delivery_driver.send_reply(DAD_PHONE, "CANCEL")

    assert (get_delivery_status(account), list_outcomes(account)) == ("declined", [("CANCEL", "opted_out")])


def test_choices_between_two_alerts_quote_their_texts(delivery_driver, account, dad_id):
    team_id = account.create_record("/teams", name="Squad", kind="project", member_ids=[dad_id])
    for minute, message in enumerate(["Pitch 2 today", "Bring a ball"]):
        send_at = f"2027-01-08T09:0{minute}:00Z"
        account.create_record(
            "/team-alerts", team_id=team_id, message=message, channels=["sms"], send_at=send_at
        )
        delivery_driver.run_at(send_at)

    assert delivery_driver.send_reply(DAD_PHONE, "DONE").splitlines()[1:] == [
        'DONE 1 for "Pitch 2 today" (Sent 09:00)',
        'DONE 2 for "Bring a ball" (Sent 09:01)',
    ]


def test_queued_review_does_not_replace_a_later_refusal(delivery_driver, account, appointment_message):
    delivery_driver.send_reply(DAD_PHONE, "I hope so, if the bus runs")
    delivery_driver.send_reply(DAD_PHONE, "can't make it")

    review_reply(account, list_replies(account)[0], "done")

    assert get_delivery_status(account) == "declined"


def test_review_after_the_start_is_not_recorded(delivery_driver, account, appointment_message):
    delivery_driver.send_reply(DAD_PHONE, "I hope so, if the bus runs")
    delivery_driver.run_at("12:30")

    review_reply(account, list_replies(account)[0], "done")

    assert list_replies(account)[0]["decision"] == "not_done"
