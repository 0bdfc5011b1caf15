import pytest


@pytest.mark.parametrize(
    ("opening", "text"),
    [
        ("Tell the team", "the pitch is flooded. Call me if you have questions"),
        ("Tell the team", "the meeting is by phone"),
        ("Tell the team", "the rota has changed, it's not urgent"),
        ("Tell the team", "training is cancelled on Friday"),
        ("Tell the team", "Friday to Sunday is off"),
        ("Ask the family to", "feed the cats, they are hungry"),
    ],
)
def test_no_word_of_the_text_is_an_option(account_conversation, opening, text):
    card = account_conversation.get_card(f"{opening} {text}")

    assert text.lower() in card.message.lower()
    assert (card.prompt, card.channels, card.send_at, card.is_urgent) == (text, ["sms"], None, False)


@pytest.mark.parametrize(
    "message",
    [
        "tomorrow at 8 WhatsApp the family that dinner is at 7",
        "tell the family by WhatsApp tomorrow at 8 that dinner is at 7",
        "tell the family “dinner is at 7” by WhatsApp tomorrow at 8",
    ],
)
def test_options_are_read_outside_the_text(account_conversation, message):
    card = account_conversation.get_card(message)

    assert (card.prompt, card.channels, f"{card.send_at:%d %R}") == (
        "dinner is at 7",
        ["whatsapp"],
        "13 08:00",
    )


def test_instruction_to_write_something_asks_for_the_words(account_conversation):
    reply = account_conversation.send_message(
        "Can you write something to the team about the match being moved"
    )

    assert reply.question.text == "What should I tell Football team?"
    assert account_conversation.get_card("the match is now on Sunday").prompt == "the match is now on Sunday"


def test_instruction_in_an_answer_is_not_part_of_the_text(account_conversation):
    assert account_conversation.get_card("alert the family", "tell them not to come").prompt == "do not come"


@pytest.mark.parametrize(
    "addressees",
    ["the family except Dad", "the family, not Dad,", "the family without Dad", "the team and the family"],
)
def test_qualified_addressee_gets_a_question(account_conversation, addressees):
    reply = account_conversation.send_message(f"tell {addressees} that dinner is at 7")

    assert (reply.cards, reply.question.detail) == ([], "team")


def test_reminder_that_may_be_part_of_the_text_is_kept_on_request(account_conversation):
    text = "kick-off is at 6 and remind Sam to bring the balls"

    assert account_conversation.get_card(f"tell the team {text}", "Keep it in the message").prompt == text


def test_alert_to_another_team_does_not_answer_the_open_question(account_conversation):
    card = account_conversation.get_card("alert the family", "tell the football team that training is off")

    assert card.message == "Hi Football team! Training is off. Thanks!"


def test_retyped_alert_does_not_replace_the_unused_words(account_conversation):
    account_conversation.send_message("tell the family except Dad that the party is on Friday")

    reply = account_conversation.send_message("tell the family about the party")

    assert reply.question.text == "What should I tell Family?"


@pytest.mark.parametrize("answer", ["not Dad", "everyone but Dad", "both"])
def test_reworded_addressee_is_not_put_into_the_text(account_conversation, answer):
    reply = account_conversation.send_messages("tell the family except Dad that dinner is at 7", answer)

    assert (reply.cards, reply.question.answers) == ([], ["Leave it out"])


def test_alert_goes_to_the_whole_team_once_the_exception_is_omitted(account_conversation):
    card = account_conversation.get_card("tell the family (not Dad) that dinner is at 7", "Leave it out")

    assert card.prompt == "dinner is at 7"


def test_possible_order_is_offered_as_an_answer(account_conversation):
    [answer] = account_conversation.send_message("text the team to park behind the school").question.answers

    assert answer == "Tell them to park behind the school"
    assert account_conversation.get_card(answer).prompt == "park behind the school"


@pytest.mark.parametrize(
    ("opening", "order"),
    [
        ("text the family to", "call me"),
        ("text the team to", "let us know by Friday"),
        ("text the team to", "meet at the clubhouse"),
    ],
)
def test_unambiguous_order_gets_no_question(account_conversation, opening, order):
    assert account_conversation.get_card(f"{opening} {order}").prompt == order
