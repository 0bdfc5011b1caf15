from dataclasses import replace

import pytest

from belfry.ai.locales import parse_locale
from tests.assistant.conversation import FLAT, JONAS, OWN_MEMBER_ID, PERSONAL, PRIYA, get_category_id


def get_weights(card):
    return {share.member_id: share.weight for share in card.shares}


def test_one_sentence_fills_every_field(conversation):
    card = conversation.get_card("Paid 60 for pizza yesterday, split with the flat")

    assert (card.amount, card.currency, str(card.date), card.note) == (6000, "EUR", "2027-01-07", "Pizza")
    assert (card.space_id, card.category_id) == (FLAT.id, get_category_id(FLAT, "Dining"))
    assert (card.payments[0].member_id, card.payments[0].amount) == (OWN_MEMBER_ID, 6000)
    assert get_weights(card) == {OWN_MEMBER_ID: 1, JONAS.id: 1, PRIYA.id: 1}


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("lunch was 12 pounds 50", (1250, "GBP")),
        ("2 tickets for £15 each", (3000, "GBP")),
        ("coffee 2,55", (255, "EUR")),
        ("$1,659.84 laptop", (165984, "USD")),
        ("paid 1.659,84 for a laptop", (165984, "EUR")),
        ("€ 12 sandwich", (1200, "EUR")),
        ("1500 yen ramen", (1500, "JPY")),
        ("spent 1.250 KWD on a taxi", (1250, "KWD")),
        ("2 coffees and a cake for 9.40", (940, "EUR")),
        ("bought 3 books for 27 quid on 3 jan", (2700, "GBP")),
    ],
)
def test_amount_in_minor_units(conversation, message, expected):
    card = conversation.get_card(message)

    assert (card.amount, card.currency) == expected


def test_locale_decides_an_ambiguous_separator(conversation, date_context):
    conversation.context = replace(
        conversation.context, dates=replace(date_context, locale=parse_locale("de-DE"))
    )

    assert conversation.get_card("paid 1.234 for the sofa").amount == 123400


def test_several_items_become_several_cards(conversation):
    cards = conversation.send_message("spent 12 on lunch and 30 on petrol yesterday").cards

    assert [(card.note, card.amount, card.date.day) for card in cards] == [
        ("Lunch", 1200, 7),
        ("Petrol", 3000, 7),
    ]


def test_percentage_split_with_a_member(conversation):
    card = conversation.get_card("dinner 100 split 60/40 with Priya")

    assert (card.split_mode, get_weights(card)) == ("percent", {OWN_MEMBER_ID: 6000, PRIYA.id: 4000})


def test_percentages_must_total_100(conversation):
    reply = conversation.send_message("dinner 100 split 60/30 with Priya")

    assert reply.cards == []
    assert "must total 100%" in reply.text


def test_debt_is_paid_by_one_member_and_shared_by_the_other(conversation):
    card = conversation.get_card("I owe Priya 15 for lunch")

    assert (card.payments[0].member_id, get_weights(card)) == (PRIYA.id, {OWN_MEMBER_ID: 1})


@pytest.mark.parametrize("message", ["paid 4 for a flat white", "dinner with Priya 80"])
def test_expense_is_personal_unless_it_is_split(conversation, message):
    assert conversation.get_card(message).space_id == PERSONAL.id


@pytest.mark.parametrize(
    "message", ["Priya and I split a 40 pound taxi", "taxi 40 split with the flat but not Jonas"]
)
def test_only_the_stated_members_share(conversation, message):
    assert get_weights(conversation.get_card(message)) == {OWN_MEMBER_ID: 1, PRIYA.id: 1}


def test_debt_of_a_client_is_not_an_expense(account_conversation):
    assert account_conversation.send_message("Maria owes me 45").cards == []


def test_budget(conversation):
    card = conversation.get_card("cap dining at 200 a month")

    assert (card.category_id, card.monthly_budget) == (get_category_id(PERSONAL, "Dining"), 20000)


def test_weekly_amount_is_not_taken_as_a_monthly_budget(conversation):
    assert conversation.send_message("groceries budget 70 a week").question.detail == "amount"


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        (
            "add a bill for council tax, 140 a month, due on the 5th",
            "Council tax, 14000, 02-05, FREQ=MONTHLY",
        ),
        ("car insurance 420 due 3 March every year", "Car insurance, 42000, 03-03, FREQ=MONTHLY;INTERVAL=12"),
        ("water bill 86.20 due 28 jan", "Water bill, 8620, 01-28, None"),
    ],
)
def test_bill(conversation, message, expected):
    card = conversation.get_card(message)

    assert f"{card.name}, {card.amount}, {card.first_due_date:%m-%d}, {card.repeat_rule}" == expected
