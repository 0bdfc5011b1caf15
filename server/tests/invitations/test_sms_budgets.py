import pytest

from belfry.core.protocols.channel_sender import Channel, OutboundMessage
from belfry.reminders.delivery.limits.quotas import consume_daily_quota
from tests.accounts.helpers import request_code

PHONE = "+447400123456"


@pytest.fixture(autouse=True)
def small_budgets(settings):
    settings.daily_system_sms_budget = 2
    settings.daily_sms_budget = 1


def request_codes(client, count, address=PHONE):
    return [client.post("/auth/request", json={"address": address}).status_code for _ in range(count)]


def is_code_within_budget(client):
    return not client.post("/auth/request", json={"address": PHONE}).json()["requires_account"]


def consume_reminder_budget(runtime, account):
    message = OutboundMessage(channel=Channel.SMS, address=PHONE, subject="Tablets", text="Tablets")
    with runtime.begin_transaction() as transaction:
        return consume_daily_quota(transaction, account.user.id, message, is_bulk=False)


def test_code_over_the_budget_is_not_sent_to_a_new_number(client, senders):
    request_codes(client, 3)

    assert len(senders[Channel.SMS].messages) == 2


def test_account_signs_in_after_the_budget_is_used_up(client, senders, account):
    request_codes(client, 3)

    response = client.post("/auth/verify", json=request_code(account, senders, account.user.phone))

    assert response.status_code == 200


def test_response_over_the_budget_does_not_reveal_an_account(client, account):
    request_codes(client, 2)

    responses = [account.post("/auth/request", {"address": phone}) for phone in (PHONE, account.user.phone)]

    assert [response.json()["requires_account"] for response in responses] == [True, True]


@pytest.mark.parametrize("has_account", [True, False])
def test_reserve_of_a_number_is_limited(client, settings, account, has_account):
    settings.code_requests_per_address = "10 per hour"
    request_codes(client, 2)

    assert request_codes(client, 6, account.user.phone if has_account else PHONE) == [200] * 5 + [503]


@pytest.mark.parametrize("has_account", [True, False])
def test_code_over_the_shared_reserve_is_refused(client, settings, account, has_account):
    settings.daily_system_sms_reserve = 1
    request_codes(client, 3, account.user.phone)

    assert request_codes(client, 1, account.user.phone if has_account else PHONE) == [503]


def test_new_numbers_leave_the_shared_reserve_for_accounts(client, settings, account):
    settings.daily_system_sms_reserve = 1
    request_codes(client, 4)

    assert request_codes(client, 1, account.user.phone) == [200]


def test_address_notice_is_sent_after_the_budget_is_used_up(settings, senders, account):
    settings.daily_system_sms_budget = 0
    change = request_code(account, senders, "new@example.com")

    account.post(
        "/account/addresses", change | {"confirmation": request_code(account, senders, account.user.email)}
    )

    assert [message.address for message in senders[Channel.SMS].messages] == [account.user.phone]


def test_invitation_over_the_budget_is_refused(invite):
    responses = [invite(address=PHONE) for _ in range(3)]

    assert responses[-1].json()["code"] == "sms_budget_reached"


def test_email_codes_are_not_counted(client):
    request_codes(client, 3, "ana@example.com")

    assert is_code_within_budget(client)


def test_budget_resets_the_next_day(client, clock):
    request_codes(client, 3)

    clock.advance_time(days=1)

    assert is_code_within_budget(client)


def test_invitations_and_reminders_leave_the_budget_for_codes(client, runtime, account, invite):
    for _ in range(3):
        invite(address=PHONE)
        consume_reminder_budget(runtime, account)

    assert is_code_within_budget(client)


def test_codes_leave_the_budget_for_reminders(client, runtime, account):
    request_codes(client, 3)

    assert consume_reminder_budget(runtime, account)
