import json
from pathlib import Path

import pytest

from belfry.reminders.replies.interpretation.interpreter import (
    Interpretation,
    ReplyContext,
    ReplyIntent,
    interpret_reply,
)
from benchmarks.evaluation.replies import evaluate_replies

CASES_PATH = Path(__file__).parents[3] / "benchmarks/evaluation/cases/replies-development.json"
DEVELOPMENT_CASES = json.loads(CASES_PATH.read_bytes())


def test_development_cases_have_their_expected_intent():
    results = evaluate_replies(DEVELOPMENT_CASES).results

    assert [(result.text, result.actual) for result in results if not result.score] == []


@pytest.mark.parametrize(
    "template", ["not {}", "{} ?", "{} but I feel dizzy", "I fell. {}", "{} 😢", "if {}", "{}\nChest Pain"]
)
def test_further_content_prevents_every_confirmation_and_opt_out(template):
    cases = [
        case | {"text": template.format(case["text"]), "expected": "message", "numbers": []}
        for case in DEVELOPMENT_CASES
        if case["expected"] in ("confirm", "opt_out") and "\n" not in case["text"]
    ]

    results = evaluate_replies(cases).results

    assert [result.text for result in results if result.actual in ("confirm", "opt_out")] == []


def test_evaluation_counts_missed_and_false_confirmations():
    cases = [
        {"text": "done", "expected": "confirm"},
        {"text": "dizzy", "expected": "confirm"},
        {"text": "ok", "expected": "message"},
    ]

    metrics = evaluate_replies(cases).metrics

    assert (metrics["confirmation_recall"], metrics["false_confirmation_count"]) == (0.5, 1)


@pytest.mark.parametrize(("names", "expected_intent"), [(["Zoltán Nagy"], "confirm"), ([], "message")])
def test_uncommon_name_is_ignored_only_if_it_is_known(names, expected_intent):
    assert interpret_reply("done thanks zoltan", ReplyContext(names)).intent == expected_intent


@pytest.mark.parametrize(
    ("text", "context"),
    [
        ("ok pain", ReplyContext(names=["No Pain Physio"])),
        ("done tomorrow", ReplyContext(title="Tablets for tomorrow")),
        ("not done", ReplyContext(title="Do not forget the tablets")),
    ],
)
def test_significant_word_is_not_ignored_as_part_of_a_name_or_title(text, context):
    assert interpret_reply(text, context).intent is ReplyIntent.MESSAGE


@pytest.mark.parametrize(
    "signature",
    [
        "Dad\nMigraine",
        "Dad Wheezy",
        "Peter Wheezy",
        "Dr Visiting",
        "Thanks,\nHeart Fluttering",
        "Regards\nPeter Hall\nVertigo",
        "Peter Hall, Breathlessness",
        "Peter. Nosebleed",
        "Diarrhoea\n07400 123456",
    ],
)
def test_unknown_word_in_a_signature_makes_it_a_message(signature):
    assert interpret_reply(f"Done\n{signature}", ReplyContext(["Dad"])).intent is ReplyIntent.MESSAGE


@pytest.mark.parametrize(
    "signature", ["Love,\nDad\nxx", "Regards\nMrs. J. Hall", "Peter Hall\n12 High Street, Leeds LS1 4AB"]
)
def test_recognised_signature_is_ignored(signature):
    assert interpret_reply(f"Done\n{signature}", ReplyContext(["Dad"])).intent is ReplyIntent.CONFIRM


@pytest.mark.parametrize(
    ("title", "text", "expected_intent"),
    [
        ("Tablets and eye drops", "drops done", "message"),
        ("Tablets and eye drops", "both done", "confirm"),
        ("Aspirin, statin", "aspirin done", "message"),
        ("Feed the cat & lock the door", "fed the cat", "message"),
        ("Insulin before dinner", "dinner is done", "message"),
        ("Insulin before dinner", "had my insulin", "confirm"),
        ("Eat lunch", "had my lunch", "confirm"),
    ],
)
def test_part_of_a_title_does_not_confirm_all_of_it(title, text, expected_intent):
    assert interpret_reply(text, ReplyContext(title=title)).intent == expected_intent


def test_snooze_with_two_durations_is_a_message():
    assert interpret_reply("2 hours 30 minutes").intent is ReplyIntent.MESSAGE


def test_surname_of_the_contact_is_a_signature():
    assert interpret_reply("Done\nPeter Hall", ReplyContext(["Peter Hall"])).intent is ReplyIntent.CONFIRM


def test_reaction_returns_its_quotation():
    assert interpret_reply("Liked “Maya: Tablets”") == Interpretation(
        ReplyIntent.CONFIRM, quotation="Maya: Tablets", is_acknowledgement=True
    )


@pytest.mark.parametrize(("text", "is_cancellation"), [("Cancel.", True), ("STOP", False)])
def test_only_cancel_is_a_cancellation(text, is_cancellation):
    assert interpret_reply(text) == Interpretation(ReplyIntent.OPT_OUT, is_cancellation=is_cancellation)


def test_bare_number_is_a_message_with_that_number():
    assert interpret_reply(" 2. ") == Interpretation(ReplyIntent.MESSAGE, numbers=(2,))


def test_clock_time_is_not_a_reply_number():
    assert interpret_reply("done at 8") == Interpretation(ReplyIntent.CONFIRM)


@pytest.mark.parametrize("text", ["", " \n", "\0", "done " * 1000, "ok, " * 30])
def test_empty_or_oversized_text_is_a_message(text):
    assert interpret_reply(text).intent is ReplyIntent.MESSAGE
