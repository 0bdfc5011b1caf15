import pytest

UNKNOWN_WORD = "zorbic"
COMMANDS = [
    "tomorrow at 9 remind Dad by text to lock up",
    "add a task to oil the gate by Friday",
    "book Maria on Monday at 4pm",
    "I spent 12.50 on lunch yesterday",
    "add a bill for water, 30 monthly from 1 Feb",
    "set the groceries budget to 250",
    "I want to swim twice a week",
    "send a message to the team that we won",
    "move the dentist to Friday",
    "Jonas paid me back 30",
    "what's on tomorrow",
    "am I free on Friday",
    "how much did I spend on groceries this month",
    "how is my dining budget",
    "what does Jonas owe me",
]


def list_insertions(message):
    words = message.split()
    return [" ".join([*words[:index], UNKNOWN_WORD, *words[index:]]) for index in range(len(words) + 1)]


def drops_unknown_word(reply):
    results = [*reply.cards, *reply.queries]
    return any(UNKNOWN_WORD not in result.model_dump_json().lower() for result in results)


@pytest.mark.parametrize("message", [message for command in COMMANDS for message in list_insertions(command)])
def test_unknown_word_of_a_command_is_never_dropped(account_conversation, message):
    assert not drops_unknown_word(account_conversation.send_message(message))


@pytest.mark.parametrize(
    ("command", "message"),
    [
        (command, message)
        for command, follow_up in [
            ("remind me at 5pm to stretch", "make it 6pm"),
            ("lunch 12.50", "it was 14"),
            ("what's on tomorrow", "and on Friday"),
        ]
        for message in list_insertions(follow_up)
    ],
)
def test_unknown_word_of_a_follow_up_is_never_dropped(account_conversation, command, message):
    assert not drops_unknown_word(account_conversation.send_messages(command, message))


@pytest.mark.parametrize(
    "messages",
    [
        ["on alternate days from tomorrow remind Mum at 11 to take her iron"],
        ["remind Anna as well as me about the solicitor on the 19th at noon"],
        ["knock 50 off the groceries budget"],
        ["electricity 96.20 by the 26th"],
        ["is the dentist cancelled"],
        ["have I got a note about tyre pressure"],
        ["leave out Dad's tablets on Thursday"],
        ["move it to Friday"],
        ["spent 2 grand on a sofa"],
        ["cancel training, I mean yoga"],
        ["move the project meeting to the day after"],
        ["vet Thursday at 3pm", "an hour later"],
        ["remind Grandma to take her coat at 3", "ring her instead of texting"],
    ],
)
def test_uncertain_reading_gives_no_card(account_conversation, messages):
    assert account_conversation.send_messages(*messages).cards == []


def test_title_keeps_its_last_words(account_conversation):
    assert account_conversation.get_card("remind me at 5 that rent is due").title == "Rent is due"
