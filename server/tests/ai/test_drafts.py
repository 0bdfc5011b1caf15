import pytest

from belfry.core.errors import ApiError


def test_three_tones_say_the_same(ai):
    drafts = ai.draft_alert("remind everyone to bring boots tmrw", "Hikers")

    assert drafts.model_dump() == {
        "friendly": "Hi Hikers! Bring boots tmrw. Thanks!",
        "formal": "To all members of Hikers: Bring boots tmrw. Thank you.",
        "urgent": "URGENT, Hikers: Bring boots tmrw. Please confirm you have seen this.",
    }


@pytest.mark.parametrize(
    "prompt",
    [
        "Away thursday to monday",
        "Open monday to friday",
        "Good Friday",
        "WHO guidance has changed",
        "First friday of March",
        "If it rains, training is cancelled",
        "Update all passwords by friday",
        "Update the team calendar",
        "Give everyone a copy of the map",
        "To avoid queues, come early",
        "About 20 of us are going",
        "Tell Ana if you can't come",
        "Pls dont be late, mtg starts asap",
    ],
)
def test_draft_keeps_every_word_and_adds_no_date(ai, prompt):
    assert ai.draft_alert(prompt, "Hikers").friendly == f"Hi Hikers! {prompt}. Thanks!"


@pytest.mark.parametrize(
    ("prompt", "expected_body"),
    [
        ("let the hikers know that I'm late", "I'm late."),
        ("can you write a message saying the walk is off", "The walk is off."),
        ("tell them not to park outside", "Do not park outside."),
        ("tell them to not park outside", "Do not park outside."),
        ("ask them to please not park outside", "Please do not park outside."),
        ("tell them never to park outside", "Never park outside."),
        ("tell them not everyone has paid", "Not everyone has paid."),
        ("tell them: not to worry", "Not to worry."),
        ("ask the team who can drive on Saturday", "Who can drive on Saturday?"),
        ("tell the team: that pitch is closed", "That pitch is closed."),
        ("tell the team that was our last game", "That was our last game."),
        ("tell the team to check their email", "Check their email."),
        ("tell everyone if it rains we stay home", "If it rains we stay home."),
        ("tell the team when you arrive use the back door", "When you arrive use the back door."),
        ("ask the team what time is best?", "What time is best?"),
        ("ask the team to confirm by Friday", "Confirm by Friday."),
        ("text the team to bring boots", "Bring boots."),
        ("message the team to warn them not to use the lift", "Do not use the lift."),
    ],
)
def test_draft_leaves_out_the_instruction(ai, prompt, expected_body):
    assert ai.draft_alert(prompt, "Hikers").friendly == f"Hi Hikers! {expected_body} Thanks!"


def test_own_greeting_and_thanks_are_not_repeated(ai):
    assert ai.draft_alert("hi all, thanks for coming", "Hikers").friendly == "Hi all, thanks for coming."


def test_leading_code_keeps_its_case(ai):
    assert "ab12cd opens the gate" in ai.draft_alert("ab12cd opens the gate", "Hikers").friendly


def test_leading_decimal_point_is_kept(ai):
    assert " .5 mg only" in ai.draft_alert("tell the team: .5 mg only", "Hikers").friendly


def test_link_gets_no_full_stop(ai):
    assert "https://example.com/map Thanks!" in ai.draft_alert("see https://example.com/map", "A").friendly


def test_longest_prompt_fits_an_alert(ai):
    assert len(ai.draft_alert("tomorrow, " * 40, "T" * 60).urgent) <= 600


@pytest.mark.parametrize(
    "prompt",
    [
        "tell the team",
        "write something about the match being moved",
        "ask everyone if they can drive",
        "remind everyone about the AGM",
        "ask the team when they can come",
        "can you ask the team who they are bringing?",
        "tell the team what time the match starts",
        "warn the team against parking on the grass",
    ],
)
def test_prompt_without_a_message_is_refused(ai, prompt):
    with pytest.raises(ApiError, match="nothing to tell"):
        ai.draft_alert(prompt, "Hikers")


@pytest.mark.parametrize(
    "purpose",
    [
        "apologise for being late",
        "cancel training",
        "confirm that training is on",
        "see if anyone can drive",
        "move dinner to 8",
        "decline the invitation",
    ],
)
def test_purpose_of_the_sender_is_not_drafted_as_an_order(ai, purpose):
    with pytest.raises(ApiError, match="nothing to tell"):
        ai.draft_alert(f"text the team to {purpose}", "Hikers")
