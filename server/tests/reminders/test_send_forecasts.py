import pytest

from tests.reminders.helpers import DAD_PHONE, DUE_AT


@pytest.fixture
def forecast_sends(account, dad_id, mum_id, tom_id):
    defaults = {
        "contact_ids": [dad_id, mum_id, tom_id],
        "channels": ["sms"],
        "text": "Tablets",
        "send_times": [DUE_AT],
    }
    return lambda **fields: account.post("/send-forecasts", defaults | fields).json()


def test_ordinary_reminder_has_no_warning(forecast_sends):
    assert forecast_sends() == {"blocked_ids": [], "shortfalls": []}


@pytest.mark.parametrize("title", ["Tablets", "💊"])
@pytest.mark.parametrize("setting_name", ["daily_sms_quota", "daily_sms_budget"])
def test_allowed_count_is_what_the_engine_sends(
    forecast_sends, settings, delivery_driver, create_reminder, dad_id, mum_id, tom_id, setting_name, title
):
    setattr(settings, setting_name, 2)
    [shortfall] = forecast_sends(text=title)["shortfalls"]

    create_reminder(title=title, channels=["sms"], recipient_ids=[dad_id, mum_id, tom_id])

    assert len(delivery_driver.run_at("09:00")) == shortfall["allowed_count"]


def test_earlier_sends_of_the_day_count(forecast_sends, settings, delivery_driver, create_reminder):
    settings.daily_sms_quota = 3
    create_reminder()
    delivery_driver.run_at("09:00")

    assert forecast_sends()["shortfalls"] == [{"channel": "sms", "message_count": 3, "allowed_count": 2}]


def test_each_day_has_its_own_quota(forecast_sends, settings):
    settings.daily_sms_quota = 3

    assert forecast_sends(send_times=[DUE_AT, "2027-01-09T09:00:00Z"])["shortfalls"] == []


@pytest.mark.parametrize(("is_urgent", "shortfall_count"), [(False, 0), (True, 1)])
def test_night_calls_count_only_if_they_are_urgent(forecast_sends, settings, is_urgent, shortfall_count):
    settings.daily_voice_quota = 1

    forecast = forecast_sends(channels=["voice"], send_times=["2027-01-09T02:00:00Z"], is_urgent=is_urgent)

    assert len(forecast["shortfalls"]) == shortfall_count


def test_recipient_who_opted_out_does_not_count(forecast_sends, settings, delivery_driver):
    settings.daily_sms_quota = 2
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    assert forecast_sends()["shortfalls"] == []


def test_alert_cannot_use_the_reserve(forecast_sends, settings):
    settings.daily_sms_quota = 6
    send_times = [DUE_AT, "2027-01-08T10:00:00Z"]

    [shortfall] = forecast_sends(send_times=send_times, source_kind="team_alert")["shortfalls"]

    assert (shortfall["message_count"], shortfall["allowed_count"]) == (6, 5)


def test_number_outside_the_allowed_countries_is_blocked(forecast_sends, settings, dad_id):
    settings.allowed_calling_codes = {49}

    assert forecast_sends(contact_ids=[dad_id])["blocked_ids"] == [dad_id]


def test_contact_of_another_account_is_ignored(forecast_sends, settings, other_account):
    settings.allowed_calling_codes = {49}
    contact_id = other_account.create_record("/contacts", name="Ana", phone="+447400123456", time_zone="UTC")

    assert forecast_sends(contact_ids=[contact_id])["blocked_ids"] == []
