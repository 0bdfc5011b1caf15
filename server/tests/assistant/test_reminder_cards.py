import pytest

from tests.assistant.conversation import DAD, ZOE


def test_one_sentence_fills_every_field(conversation):
    card = conversation.get_card("Remind Dad every day at 9 to take his tablets, text then call")

    assert card.model_dump(mode="json", exclude={"id"}) == {
        "kind": "reminder",
        "title": "Take his tablets",
        "due_at": "2027-01-09T09:00:00Z",
        "time_zone": "Europe/London",
        "repeat_rule": "FREQ=DAILY",
        "times_of_day": [],
        "channels": ["sms", "voice"],
        "escalation_minutes": 10,
        "recipient_ids": [str(DAD.id)],
        "includes_owner": False,
        "backups": [],
        "is_urgent": False,
    }


@pytest.mark.parametrize(
    ("message", "expected_title", "expected_channels"),
    [
        ("text me at 5 to leave", "Leave", ["sms"]),
        ("remind me at 5 to leave via WhatsApp, then e-mail", "Leave", ["whatsapp", "email"]),
        ("remind me at 5 to leave as early as I can by text", "Leave as early as I can", ["sms"]),
        ("tomorrow at 9, remind me to text Ana", "Text Ana", ["push"]),
        ("remind me to email and call the bank on monday", "Email and call the bank", ["push"]),
        ("remind me on monday to send the report by email", "Send the report by email", ["push"]),
    ],
)
def test_channels_are_told_apart_from_the_title(conversation, message, expected_title, expected_channels):
    card = conversation.get_card(message)

    assert (card.title, card.channels) == (expected_title, expected_channels)


def test_gap_between_channels(conversation):
    card = conversation.get_card(
        "remind dad at 8pm to lock up by sms, then call if he doesn’t answer after 15 minutes"
    )

    assert (card.title, card.escalation_minutes) == ("Lock up", 15)


def test_contact_gets_a_channel_other_than_push(conversation):
    assert conversation.get_card("remind my dad to lock up at 8pm").channels == ["sms"]


@pytest.mark.parametrize(
    ("message", "expected_ids"),
    [
        ("set a reminder for dad to lock up at 9pm", [DAD.id]),
        ("set a reminder for dad's birthday on 4 June", []),
    ],
)
def test_contact_is_told_apart_from_the_topic(conversation, message, expected_ids):
    assert conversation.get_card(message).recipient_ids == expected_ids


def test_owner_and_contact_together(conversation):
    card = conversation.get_card("remind me and Dad about the match on Saturday")

    assert (card.includes_owner, card.recipient_ids) == (True, [DAD.id])


def test_repeat_for_one_contact_uses_their_zone(conversation):
    card = conversation.get_card("remind zoe every monday at 9 to file her hours")

    assert (card.recipient_ids, card.time_zone, card.due_at.hour) == ([ZOE.id], "America/New_York", 14)


@pytest.mark.parametrize(
    ("message", "expected_times"),
    [
        ("remind me to take pills at 8 and 8 tomorrow", ["09 08:00", "09 20:00"]),
        ("remind me on monday and wednesday to take pills", ["11 09:00", "13 09:00"]),
        ("remind me 15 minutes before my meeting at 3pm", ["08 14:45"]),
        ("I have a meeting tomorrow at 3, remind me at 2", ["09 14:00"]),
        ("remind me on the last day of the month to invoice", ["31 09:00"]),
        ("remind me at 3pm EST to join the call", ["08 20:00"]),
    ],
)
def test_due_times(conversation, message, expected_times):
    assert [f"{card.due_at:%d %R}" for card in conversation.send_message(message).cards] == expected_times


def test_repeat_below_an_hour_is_refused_with_the_reason(conversation):
    reply = conversation.send_message("remind me every 30 minutes to stand up")

    assert (reply.cards, reply.text) == ([], "A reminder can repeat every hour at most.")


def test_markup_stays_text(conversation):
    assert conversation.get_card("remind me to <b>stretch</b> at 5pm").title == "<b>stretch</b>"


@pytest.mark.parametrize(
    "message",
    [
        "Set a daily reminder for Dad to take his pills at 8am",
        "I want Dad to be reminded to take his pills every day at 8am",
        "Dad needs a reminder to take his pills at 8am every day",
        "Dad has to take his pills daily at 8am, please remind him",
    ],
)
def test_recipient_is_found_in_any_position(conversation, message):
    card = conversation.get_card(message)

    assert (card.title, card.recipient_ids, card.includes_owner) == ("Take his pills", [DAD.id], False)


@pytest.mark.parametrize(
    ("message", "expected_rule"),
    [
        ("Set a daily reminder for Dad to stretch at 8am", "FREQ=DAILY"),
        ("Remind Dad on the 1st and 15th to stretch", "FREQ=MONTHLY;BYMONTHDAY=1,15"),
        ("Remind Dad mon, wed and fri at 9 to stretch every week", "FREQ=WEEKLY;BYDAY=MO,WE,FR"),
        ("Every Monday and Thursday at 6pm remind Dad about training", "FREQ=WEEKLY;BYDAY=MO,TH"),
        ("Remind Dad to stretch at 8am for 5 days", "FREQ=DAILY;UNTIL=20270113"),
    ],
)
def test_repeat_has_every_stated_day(conversation, message, expected_rule):
    card = conversation.get_card(message)

    assert (card.kind, card.repeat_rule) == ("reminder", expected_rule)


@pytest.mark.parametrize(
    ("words", "expected_times"),
    [("every morning and evening", ["09:00", "18:00"]), ("at 8 and 8 every day", ["08:00", "20:00"])],
)
def test_several_times_a_day_are_one_card(conversation, words, expected_times):
    card = conversation.get_card(f"Remind Dad {words} to take his pills")

    assert [entry.time for entry in card.times_of_day] == expected_times


@pytest.mark.parametrize(
    ("words", "expected_backups", "expected_channels"),
    [
        ("if he doesn't answer call me", [(None, ["voice"])], ["sms"]),
        ("tell Zoe if he doesn't reply", [(ZOE.id, ["sms"])], ["sms"]),
        ("if he doesn't answer call him", [], ["sms", "voice"]),
    ],
)
def test_fallback_is_a_backup_or_a_later_channel(conversation, words, expected_backups, expected_channels):
    card = conversation.get_card(f"Remind Dad to lock up at 8pm, {words}")

    assert [(backup.contact_id, backup.channels) for backup in card.backups] == expected_backups
    assert (card.title, card.channels) == ("Lock up", expected_channels)


@pytest.mark.parametrize(
    ("purpose", "words"),
    [
        ("apologise for being late", "Sorry I was late"),
        ("thank him for the gift", "Thank you for the gift"),
        ("cancel lunch", "Lunch is off tomorrow"),
        ("accept the invitation", "We would love to come"),
        ("move lunch to Sunday", "Can we have lunch on Sunday?"),
    ],
)
def test_purpose_of_the_sender_is_replaced_by_their_words(conversation, purpose, words):
    assert conversation.get_card(f"text Dad at 6 to {purpose}", words).title == words


def test_reminder_can_tell_its_recipient_to_apologise(conversation):
    assert conversation.get_card("remind Dad at 6 to apologise").title == "Apologise"


def test_date_within_the_purpose_is_not_the_send_time(conversation):
    card = conversation.get_card("text Dad at 6 to cancel lunch on Sunday", "Lunch is off")

    assert f"{card.due_at:%F %R}" == "2027-01-08 18:00"


@pytest.mark.parametrize("answer", ["tell him that lunch is off", "say lunch is off", "lunch is off"])
def test_instruction_in_an_answer_is_not_part_of_the_title(conversation, answer):
    assert conversation.get_card("text Dad at 6 to cancel lunch", answer).title == "Lunch is off"


@pytest.mark.parametrize("timing", ["on Monday and Wednesday at 6", "again at 6", "later"])
def test_purpose_after_any_timing_gets_a_question(conversation, timing):
    reply = conversation.send_message(f"text Dad {timing} to thank him")

    assert reply.question.text == "What should the message say?"


@pytest.mark.parametrize(
    ("message", "expected_title"),
    [
        ("text Dad at 6 that I have to cancel lunch", "I have to cancel lunch"),
        ("text Dad at 6 I need to see a doctor", "I need to see a doctor"),
        ("I need to see a doctor, let Dad know at 6", "I need to see a doctor"),
        ("I want to sell the car, tell Dad at 6", "I want to sell the car"),
        ("I need to remind Dad at 6 to see a doctor", "See a doctor"),
        ("remind me at 6 that I have to cancel lunch", "Cancel lunch"),
    ],
)
def test_obligation_of_the_sender_is_an_order_only_to_the_sender(conversation, message, expected_title):
    assert conversation.get_card(message).title == expected_title


def test_offered_order_keeps_the_schedule(conversation):
    question = conversation.send_message("text Dad to move the car tomorrow at 8am").question

    card = conversation.get_card(question.answers[0])

    assert (card.title, f"{card.due_at:%F %R}") == ("Move the car", "2027-01-09 08:00")


@pytest.mark.parametrize(
    "message", ["text Dad every day at 8 to take his pills", "text Dad to take his pills every day at 8"]
)
def test_infinitive_of_a_repeating_message_is_an_order(conversation, message):
    card = conversation.get_card(message)

    assert (card.title, card.repeat_rule) == ("Take his pills", "FREQ=DAILY")


@pytest.mark.parametrize("purpose", ["wish him good night", "see how he is", "check on him", "ask for news"])
def test_repeating_message_that_acts_on_its_recipient_gets_a_question(conversation, purpose):
    reply = conversation.send_message(f"text Dad every day at 9pm to {purpose}")

    assert reply.question.text == "What should the message say?"


@pytest.mark.parametrize("purpose", ["offer a lift", "borrow his car", "apologise", "take him to lunch"])
def test_repeating_message_that_the_sender_could_act_on_gets_a_question(conversation, purpose):
    reply = conversation.send_message(f"text Dad every Friday at 6 to {purpose}")

    assert reply.question.text == "What should the message say?"


@pytest.mark.parametrize(
    "words",
    [
        "I can't come, I'm ill",
        "I'm sorry I can't come",
        "I'm late and you can start without me",
        "Dinner is on Friday, not Saturday",
        "I'll send it by email",
        "I won't pay by phone",
        "The tickets came by email",
        "The leak isn't urgent",
    ],
)
def test_statement_to_a_contact_is_kept_as_typed(conversation, words):
    assert conversation.get_card(f"text Dad at 6 that {words}").title == words


@pytest.mark.parametrize(
    ("ending", "expected_title", "expected_channels"),
    [
        ("I won't pay by phone", "I won't pay by phone", ["sms"]),
        ("I'll be late via WhatsApp", "I'll be late", ["whatsapp"]),
        ("I can't come, by WhatsApp", "I can't come", ["whatsapp"]),
        ("I can't come by text then call", "I can't come", ["sms", "voice"]),
    ],
)
def test_channels_are_told_apart_from_a_statement(conversation, ending, expected_title, expected_channels):
    card = conversation.get_card(f"tell Dad at 6 that {ending}")

    assert (card.title, card.channels) == (expected_title, expected_channels)


def test_statement_without_a_send_time_is_kept_as_typed(conversation):
    card = conversation.get_card("text Dad tomorrow that I can't come, I'm ill")

    assert card.title == "I can't come, I'm ill"


def test_denied_urgency_does_not_make_a_reminder_urgent(conversation):
    assert not conversation.get_card("text Dad at 6 that the leak isn't urgent").is_urgent


def test_quoted_statement_loses_its_quotation_marks(conversation):
    assert conversation.get_card('text Dad at 6 saying "see you at 7"').title == "See you at 7"


def test_length_after_the_title_ends_the_repeat(conversation):
    card = conversation.get_card("remind me to take pills every day at 8pm for a week starting yesterday")

    assert (card.title, card.repeat_rule) == ("Take pills", "FREQ=DAILY;UNTIL=20270113")
