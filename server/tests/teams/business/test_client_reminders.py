from tests.teams.attendance.helpers import create_event, request_answers
from tests.teams.helpers import BEN_PHONE, create_contact


def create_reminder(account, *recipient_ids):
    account.create_record(
        "/reminders",
        title="Prints are ready",
        due_at="2027-01-08T15:00:00Z",
        time_zone="Europe/London",
        channels=["sms"],
        recipient_ids=recipient_ids,
        includes_owner=False,
    )


def list_sender_names(delivery_driver):
    return [message.reminder.sender_name for message in delivery_driver.run_at("15:00")]


def test_message_has_the_business_name_and_the_local_time_of_the_client(account, delivery_driver, client_id):
    create_reminder(account, client_id)

    [message] = delivery_driver.run_at("15:00")

    assert message.text.startswith("Fern Studio: Prints are ready (10:00)")


def test_reminder_with_a_personal_contact_has_the_name_of_the_owner(account, delivery_driver, client_id):
    create_reminder(account, client_id, create_contact(account, "Ben", BEN_PHONE))

    assert list_sender_names(delivery_driver) == ["Maya", "Maya"]


def test_renaming_the_business_updates_upcoming_reminders(account, delivery_driver, profile_id, client_id):
    create_reminder(account, client_id)

    account.patch(f"/business-profiles/{profile_id}", {"name": "Moss Studio"})

    assert list_sender_names(delivery_driver) == ["Moss Studio"]


def test_deleting_the_business_restores_the_name_of_the_owner(
    account, delivery_driver, profile_id, client_id
):
    create_reminder(account, client_id)

    account.delete(f"/business-profiles/{profile_id}")

    assert list_sender_names(delivery_driver) == ["Maya"]


def test_contact_who_becomes_a_client_gets_the_business_name(account, delivery_driver):
    contact_id = create_contact(account, "Ben", BEN_PHONE)
    create_reminder(account, contact_id)

    account.patch(f"/contacts/{contact_id}", {"is_client": True})

    assert list_sender_names(delivery_driver) == ["Fern Studio"]


def test_setting_up_the_business_again_updates_its_one_profile(account, profile_id):
    account.create_record("/business-profiles", name="Moss", category="Yoga")

    assert account.list_records("business_profiles") == [
        {"id": profile_id, "name": "Moss", "category": "Yoga"}
    ]


def test_team_member_who_is_a_client_is_asked_in_the_name_of_the_owner(
    account, delivery_driver, client_id, ben_id
):
    team_id = account.create_record("/teams", name="Family", kind="family", member_ids=[client_id, ben_id])
    event_id = create_event(account, team_id=team_id)

    request_answers(account, event_id, contact_id=client_id)
    [question] = delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")
    [cancellation] = delivery_driver.run_at("09:01")

    assert (question.reminder.sender_name, cancellation.reminder.sender_name) == ("Maya", "Maya")
