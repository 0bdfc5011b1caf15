from uuid import uuid4

import pytest

from belfry.core.protocols.channel_sender import Channel

REMINDER = {"title": "Tablets", "due_at": "2027-01-08T10:00:00Z", "time_zone": "UTC", "channels": ["push"]}


def post_reminder(account, **fields):
    return account.post("/reminders", {"id": str(uuid4()), **REMINDER, **fields})


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "   "),
        ("title", "x" * 121),
        ("due_at", "2027-01-08T10:00:00"),
        ("channels", []),
        ("channels", ["sms", "sms"]),
        ("escalation_minutes", 4),
        ("escalation_minutes", 61),
        ("retry_count", 4),
        ("times_of_day", [{"slot": 0, "time": "08:00"}, {"slot": 1, "time": "08:00"}]),
        ("times_of_day", [{"slot": 0, "time": "08:00"}, {"slot": 0, "time": "20:00"}]),
    ],
)
def test_invalid_field_is_refused(account, field, value):
    assert post_reminder(account, **{field: value}).json()["field"] == field


@pytest.mark.parametrize(
    ("rule", "expected_reason"),
    [
        ("FREQ=SECONDLY", "FREQ=SECONDLY is not one of"),
        ("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", "never occurs"),
        ("FREQ=DAILY;INTERVAL=0", "INTERVAL=0 is not supported"),
        ("FREQ=DAILY;INTERVAL=366", "exceeds 365"),
        ("FREQ=DAILY;UNTIL=20200101", "ends before its first occurrence"),
    ],
)
def test_invalid_repeat_rule_is_refused_with_the_reason(account, rule, expected_reason):
    assert expected_reason in post_reminder(account, repeat_rule=rule).json()["detail"]


@pytest.mark.parametrize("channel", ["sms", "whatsapp", "voice"])
def test_phone_channel_needs_a_verified_phone(create_account, channel):
    response = post_reminder(create_account("Ana", phone=None), channels=[channel])

    assert response.json()["code"] == "phone_not_verified"


def test_email_channel_needs_a_verified_email(create_account):
    response = post_reminder(create_account("Ana", email=None), channels=["email"])

    assert response.json()["code"] == "email_not_verified"


def test_channel_without_a_gateway_is_refused(account, senders):
    del senders[Channel.VOICE]

    assert post_reminder(account, channels=["voice"]).json()["code"] == "channel_unavailable"


def test_hourly_rule_with_times_of_day_is_refused(account):
    response = post_reminder(account, repeat_rule="FREQ=HOURLY", times_of_day=[{"slot": 0, "time": "10:00"}])

    assert response.json()["field"] == "times_of_day"


def test_reminder_needs_a_recipient(account):
    assert post_reminder(account, includes_owner=False).json()["code"] == "recipient_required"


def test_contact_of_another_account_is_not_found(account, other_account):
    contact_id = other_account.create_record(
        "/contacts", name="Sam", email="sam@example.com", time_zone="UTC"
    )

    assert post_reminder(account, channels=["email"], recipient_ids=[contact_id]).status_code == 404


def test_reminder_of_another_account_is_not_found(account, other_account):
    reminder_id = account.create_record("/reminders", **REMINDER)

    assert other_account.delete(f"/reminders/{reminder_id}").status_code == 404


def test_repeat_that_started_long_ago_is_next_due_in_the_future(account):
    post_reminder(account, due_at="2020-01-01T08:00:00Z", repeat_rule="FREQ=DAILY")

    assert account.list_records("reminders")[0]["next_due_at"] == "2027-01-09T08:00:00Z"
