from uuid import uuid4


def post_channel_test(account, channel):
    return account.post("/account/channel-tests", {"reminder_id": str(uuid4()), "channel": channel})


def test_message_is_sent_at_once(account, delivery_driver):
    post_channel_test(account, "whatsapp")

    [message] = delivery_driver.expect_messages("09:00", ("whatsapp", account.user.phone))
    assert message.reminder.title == "Test reminder"


def test_call_is_placed_outside_calling_hours(account, delivery_driver, clock):
    clock.set_time("2027-01-08T23:00:00Z")

    post_channel_test(account, "voice")

    delivery_driver.expect_messages("23:00", ("voice", account.user.phone))


def test_channel_needs_a_verified_address(create_account):
    response = post_channel_test(create_account("Ana", phone=None), "sms")

    assert response.json()["code"] == "phone_not_verified"


def test_sixth_request_is_rate_limited(account):
    assert [post_channel_test(account, "sms").status_code for _ in range(6)] == [204] * 5 + [429]
