import pytest

from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD
from tests.reminders.replies.helpers import list_replies, review_reply


def is_dad_opted_out(account):
    return account.list_records("contacts")[0]["is_phone_opted_out"]


@pytest.fixture
def deleted_link(account, link):
    account.delete(f"/reminders/{account.list_records('reminders')[0]['id']}")
    return link


@pytest.mark.parametrize("suffix", ["", "/snooze", "/stop", "/start", "/message"])
def test_post_redirects_to_the_page(client, link, suffix):
    response = client.post(link + suffix, data={"text": "Hello"})

    assert ([item.status_code for item in response.history], response.url.path) == ([303], link)


def test_one_click_unsubscribe_is_not_redirected(client, account, link):
    response = client.post(f"{link}/stop", data={"List-Unsubscribe": "One-Click"}, follow_redirects=False)

    assert (response.status_code, is_dad_opted_out(account)) == (200, True)


@pytest.mark.parametrize("suffix", ["", "/snooze"])
def test_reload_after_a_snooze_does_not_extend_it(client, delivery_driver, link, suffix):
    client.post(f"{link}/snooze")
    delivery_driver.expect_messages("09:10")

    assert "Snoozed until 09:15" in client.get(link + suffix).text
    delivery_driver.expect_messages("09:15", SMS_TO_DAD)


def test_snooze_after_stop_by_sms_shows_the_opt_out(client, delivery_driver, settings, link):
    settings.kannel_from_number = "+447700900000"
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    page = client.post(f"{link}/snooze").text

    assert "You've opted out" in page
    assert "+447700900000" in page
    assert "remind you again" not in page


def test_snooze_is_not_offered_if_no_step_would_run(client, delivery_driver, create_reminder):
    create_reminder(channels=["voice"], due_at="2027-01-08T21:50:00Z")
    link = f"/ack/{delivery_driver.run_at('21:50')[0].reminder.token}"

    assert "Remind me in" not in client.get(link).text
    assert "We can't remind you" in client.post(f"{link}/snooze").text


def test_reminder_that_the_owner_confirmed_is_already_done(client, account, delivery_driver, link):
    delivery_driver.send_reply(DAD_PHONE, "ok but dizzy")

    review_reply(account, list_replies(account)[0], "done")

    assert "This is already done." in client.get(link).text


def test_link_of_a_deleted_reminder_asks_whether_to_opt_out(client, deleted_link):
    assert "Stop reminders from Maya?" in client.get(f"{deleted_link}/stop").text


@pytest.mark.parametrize(("suffixes", "is_opted_out"), [(["/stop"], True), (["/stop", "/start"], False)])
def test_link_of_a_deleted_reminder_changes_the_opt_out(
    client, account, deleted_link, suffixes, is_opted_out
):
    for suffix in suffixes:
        client.post(deleted_link + suffix)

    assert is_dad_opted_out(account) is is_opted_out
