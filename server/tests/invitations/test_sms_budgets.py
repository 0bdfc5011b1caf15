import pytest

from belfry.core.protocols.channel_sender import Channel, OutboundMessage
from belfry.reminders.delivery.limits.quotas import consume_daily_quota

PHONE = "+447400123456"


@pytest.fixture(autouse=True)
def small_budgets(settings):
    settings.daily_system_sms_budget = 2
    settings.daily_sms_budget = 1


def request_codes(client, count, address=PHONE):
    return [client.post("/auth/request", json={"address": address}).status_code for _ in range(count)]


def consume_reminder_budget(runtime, account):
    message = OutboundMessage(channel=Channel.SMS, address=PHONE, subject="Tablets", text="Tablets")
    with runtime.begin_transaction() as transaction:
        return consume_daily_quota(transaction, account.user.id, message, is_bulk=False)


def test_code_over_the_budget_is_not_sent(client, senders):
    assert request_codes(client, 3) == [200, 200, 503]
    assert len(senders[Channel.SMS].messages) == 2


def test_invitation_over_the_budget_is_refused(invite):
    responses = [invite(address=PHONE) for _ in range(3)]

    assert responses[-1].json()["code"] == "sms_budget_reached"


def test_email_codes_are_not_counted(client):
    assert request_codes(client, 3, "ana@example.com") == [200, 200, 200]


def test_budget_resets_the_next_day(client, clock):
    request_codes(client, 3)

    clock.advance_time(days=1)

    assert request_codes(client, 1) == [200]


def test_invitations_and_reminders_leave_the_budget_for_codes(client, runtime, account, invite):
    for _ in range(3):
        invite(address=PHONE)
        consume_reminder_budget(runtime, account)

    assert request_codes(client, 1) == [200]


def test_codes_leave_the_budget_for_reminders(client, runtime, account):
    request_codes(client, 3)

    assert consume_reminder_budget(runtime, account)
