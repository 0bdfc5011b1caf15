import pytest

from belfry.account_data.retention import delete_old_messages
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.models import DirectMessage, Reply
from tests.reminders.helpers import DAD_PHONE
from tests.tables import count_rows


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(89, 1), (91, 0)])
def test_conversation_is_kept_for_90_days(
    runtime, clock, delivery_driver, account, age_days, expected_row_count
):
    contact_id = account.create_record("/contacts", name="Dad", phone=DAD_PHONE, time_zone="UTC")
    account.create_record("/direct-messages", contact_id=contact_id, channel="sms", text="Lunch?")
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "Where?")
    clock.advance_time(days=age_days)

    delete_old_messages(runtime)

    assert {count_rows(runtime, model) for model in (DirectMessage, SentMessage, Reply)} == {
        expected_row_count
    }


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(7, 1), (9, 0)])
def test_reply_without_an_account_is_kept_only_while_a_gateway_can_repeat_it(
    runtime, clock, delivery_driver, age_days, expected_row_count
):
    delivery_driver.send_reply(DAD_PHONE, "Who is this?")
    clock.advance_time(days=age_days)

    delete_old_messages(runtime)

    assert count_rows(runtime, Reply) == expected_row_count
