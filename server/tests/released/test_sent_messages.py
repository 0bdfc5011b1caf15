from tests.reminders.helpers import DAD_PHONE
from tests.reminders.replies.helpers import list_outcomes


def test_free_text_after_a_released_text_reaches_its_sender(released_account, delivery_driver):
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")

    assert list_outcomes(released_account) == [("I have fallen", "forwarded")]
