import pytest

from belfry.ai.context import PastExpense
from tests.assistant.conversation import CATEGORY_NAMES, create_records


def propose_name(ai, note, names=CATEGORY_NAMES, history=()):
    categories = create_records(*names)
    proposal = ai.propose_category(note, categories, [PastExpense(*expense) for expense in history])
    return proposal and next(category.name for category in categories if category.id == proposal.category_id)


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("carrots and leeks", "Groceries"),
        ("LIDL 0442", "Groceries"),
        ("uber", "Transport"),
        ("Uber Eats", "Dining"),
    ],
)
def test_meaning_and_merchants(ai, note, expected):
    assert propose_name(ai, note) == expected


def test_history_comes_before_meaning(ai):
    assert propose_name(ai, "the frozen pizzas", history=[("Frozen pizza", "Groceries")]) == "Groceries"


def test_latest_correction_wins(ai):
    history = [("Boots", "Shopping"), ("Boots", "Health"), ("Boots", "Health")]

    assert propose_name(ai, "boots", history=history) == "Shopping"


def test_history_that_only_shares_a_word_is_ignored(ai):
    assert propose_name(ai, "taxi with Priya", history=[("lunch with Priya", "Dining")]) == "Transport"


def test_own_category_is_found_by_name(ai):
    assert propose_name(ai, "wedding flowers", [*CATEGORY_NAMES, "Wedding"]) == "Wedding"


def test_renamed_category_is_found_by_meaning(ai):
    assert propose_name(ai, "sushi", ["Eating out", "Transport"]) == "Eating out"


def test_note_without_words_gets_no_proposal(ai):
    assert propose_name(ai, "12.50 ...") is None
