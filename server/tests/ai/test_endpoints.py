import pytest
from sqlalchemy import select

from belfry.database import Record

LOCALIZATION = {"locale": "en-GB", "time_zone": "Europe/Berlin"}


def send_message(account, message, **fields):
    response = account.post("/ai/assistant", {"message": message, **LOCALIZATION, **fields})
    assert response.status_code == 200, response.text
    return response.json()


def create_contact(account, name, phone):
    return account.create_record("/contacts", name=name, phone=phone, time_zone="Europe/Berlin")


def omit_fields(card, *names):
    return {name: value for name, value in card.items() if name not in names}


def read_all_rows(runtime):
    with runtime.engine.connect() as connection:
        return {
            table.name: connection.execute(select(table)).all() for table in Record.metadata.tables.values()
        }


def test_no_endpoint_changes_a_row(account, runtime):
    create_contact(account, "Dad", "+447400123456")
    rows_before = read_all_rows(runtime)

    reply = send_message(account, "Remind Dad to rest at 5pm. Add a task to shop. Note: call back")
    send_message(account, "yes, save it", open_card=reply["cards"][0])
    responses = [
        account.post("/ai/title-time", {"title": "dentist tomorrow 3pm", **LOCALIZATION}),
        account.post("/ai/alert-drafts", {"team_name": "Family", "prompt": "dinner at 7", **LOCALIZATION}),
    ]

    assert len(reply["cards"]) == 3
    assert {response.status_code for response in responses} == {200}
    assert read_all_rows(runtime) == rows_before


def test_reminder_card_is_a_valid_create_request(account):
    contact_id = create_contact(account, "Dad", "+447400123456")
    (card,) = send_message(account, "Remind Dad every day at 9 to take his tablets, text then call")["cards"]

    account.post("/reminders", omit_fields(card, "kind"))

    assert account.get_record("reminders", card["id"])["recipient_ids"] == [contact_id]


def test_contacts_of_another_account_are_unknown(account, other_account):
    create_contact(other_account, "Dad", "+447400123456")

    assert send_message(account, "remind Dad to rest at 5pm")["question"]["answers"] == ["Me"]


def test_contacts_with_one_name_can_be_told_apart(account):
    create_contact(account, "Sam", "+447400123456")
    expected_id = create_contact(account, "Sam", "+447400123457")
    question = send_message(account, "remind Sam to rest at 5pm")["question"]

    reply = send_message(account, "Sam (+447400123457)", open_question=question)

    assert reply["cards"][0]["recipient_ids"] == [expected_id]


def test_title_time_is_in_the_phones_zone(account):
    response = account.post("/ai/title-time", {"title": "dentist tomorrow 3pm", **LOCALIZATION})

    assert response.json()["proposal"] == {
        "title": "Dentist",
        "due_at": "2027-01-09T15:00:00+01:00",
        "end_at": None,
        "has_time": True,
        "repeat_rule": None,
    }


def test_title_without_a_time_gets_no_proposal(account):
    assert account.post("/ai/title-time", {"title": "room 204", **LOCALIZATION}).json() == {"proposal": None}


@pytest.mark.parametrize("length", [0, 501])
def test_empty_or_oversized_message_is_refused(account, length):
    response = account.post("/ai/assistant", {"message": "a" * length, **LOCALIZATION})

    assert (response.status_code, response.json()["field"]) == (422, "message")


def test_server_without_the_encoder_reports_it(account, settings):
    settings.embedding_model_directory = None

    response = account.post("/ai/assistant", {"message": "what's on today", **LOCALIZATION})

    assert (response.status_code, response.json()["code"]) == (503, "ai_unavailable")
