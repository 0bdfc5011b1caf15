from uuid import uuid4

import pytest
from sqlalchemy import select

from belfry.core.database import Record
from tests.query_log import record_queries

LOCALIZATION = {"locale": "en-GB", "time_zone": "Europe/Berlin"}
MESSAGES_BY_KIND = {
    "reminder": "Remind Dad every day at 9 to take his tablets, text then call",
    "task": "add a task to water the plants every sunday",
    "event": "holiday 3-7 march",
    "note": "packing list: boots, map",
    "expense": "Paid 60 for pizza yesterday, split 60/40 with the flat",
    "team_alert": "tell the family that dinner is at 7",
}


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


def confirm_card(account, card):
    fields = omit_fields(card, "kind", "prompt", "tone")
    if card["kind"] == "expense":
        fields |= {"rate": "1", "base_currency": card["currency"]}
    return account.post(f"/{card['kind'].replace('_', '-')}s", fields)


def propose_category(account, space_id, note):
    return account.post("/ai/expense-category", {"space_id": space_id, "note": note})


@pytest.fixture
def flat_id(account):
    """Gives the account a contact, a team and a shared space, and returns the space's id."""
    contact_id = create_contact(account, "Dad", "+447400123456")
    account.create_record("/teams", name="Family", kind="family", member_ids=[contact_id])
    space_id = account.create_record("/spaces", name="Flat 4B", currency="EUR", member_id=str(uuid4()))
    account.create_record("/space-members", space_id=space_id, name="Priya")
    return space_id


def test_no_endpoint_changes_a_row(account, runtime, flat_id):
    rows_before = read_all_rows(runtime)

    for message in MESSAGES_BY_KIND.values():
        send_message(account, "yes, save it", open_card=send_message(account, message)["cards"][0])
    responses = [
        propose_category(account, flat_id, "pizza"),
        account.post("/ai/title-time", {"title": "dentist tomorrow 3pm", **LOCALIZATION}),
        account.post("/ai/alert-drafts", {"team_name": "Family", "prompt": "dinner at 7"}),
    ]

    assert {response.status_code for response in responses} == {200}
    assert read_all_rows(runtime) == rows_before


@pytest.mark.usefixtures("flat_id")
@pytest.mark.parametrize(("kind", "message"), MESSAGES_BY_KIND.items())
def test_card_is_a_valid_create_request(account, kind, message):
    (card,) = send_message(account, message)["cards"]

    response = confirm_card(account, card)

    assert (card["kind"], response.status_code) == (kind, 204), response.text


def test_corrected_category_is_proposed_next_time(account, flat_id):
    groceries_id = propose_category(account, flat_id, "groceries").json()["proposal"]["category_id"]
    (card,) = send_message(account, MESSAGES_BY_KIND["expense"])["cards"]
    confirm_card(account, card | {"category_id": groceries_id})

    proposal = propose_category(account, flat_id, "pizza").json()["proposal"]

    assert proposal == {"category_id": groceries_id, "confidence": 1, "source": "history"}


def test_space_of_another_account_gets_no_proposal(other_account, flat_id):
    assert propose_category(other_account, flat_id, "pizza").json() == {"proposal": None}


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


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/tasks", {"title": "Piano"}),
        ("/habits", {"name": "Piano", "start_date": "2027-01-01"}),
        (
            "/reminders",
            {"title": "Piano", "due_at": "2027-01-20T09:00:00Z", "time_zone": "UTC", "channels": ["push"]},
        ),
        (
            "/events",
            {
                "title": "Piano",
                "start_at": "2027-01-20T09:00:00Z",
                "end_at": "2027-01-20T10:00:00Z",
                "time_zone": "UTC",
            },
        ),
    ],
)
def test_change_card_names_the_saved_record_and_writes_nothing(account, runtime, path, fields):
    record_id = account.create_record(path, **fields)
    rows_before = read_all_rows(runtime)

    [card] = send_message(account, "delete piano")["cards"]

    assert card["target_id"] == record_id
    assert read_all_rows(runtime) == rows_before


def test_new_reminder_loads_no_saved_task(runtime, account):
    with record_queries(runtime) as statements:
        send_message(account, "Remind me to pay the rent every Monday at 9")

    assert [statement for statement in statements if "FROM tasks" in statement] == []


def test_alert_drafts_need_only_a_team_and_a_prompt(account):
    assert (
        account.post("/ai/alert-drafts", {"team_name": "Choir", "prompt": "no rehearsal"}).status_code == 200
    )


@pytest.mark.parametrize(
    ("message", "expected_weights"),
    [("pizza 60 for the flat", [1, 2]), ("pizza 60 for the flat, split equally", [1, 1])],
)
def test_expense_takes_the_default_split_unless_it_states_one(account, flat_id, message, expected_weights):
    equal_shares = send_message(account, "pizza 60 for the flat")["cards"][0]["shares"]
    shares = [share | {"weight": weight} for weight, share in enumerate(equal_shares, 1)]
    account.patch(f"/spaces/{flat_id}", {"default_split_mode": "shares", "default_shares": shares})

    (card,) = send_message(account, message)["cards"]

    assert [share["weight"] for share in card["shares"]] == expected_weights
