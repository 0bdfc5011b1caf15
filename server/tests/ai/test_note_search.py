from uuid import uuid4

import pytest

from belfry.ai.note_search import SearchableNote

NOTE_TEXTS = [
    "buy milk and eggs",
    "Odds and ends\nask Zoë about the photos\nthe brakes squeal and the tyres are worn",
    "Lisbon\nflight TP1337, hotel by the river",
    "Kitchen repairs\nThe tap is dripping again. The landlord pays for parts.",
]


@pytest.fixture(scope="module")
def notes(ai):
    return [SearchableNote(uuid4(), text, ai.embed_note(text)) for text in NOTE_TEXTS]


def test_query_matches_by_meaning(ai, notes):
    assert ai.search_notes("groceries", notes)[0].note_id == notes[0].id


def test_match_shows_the_relevant_line(ai, notes):
    assert ai.search_notes("car trouble", notes)[0].line == "the brakes squeal and the tyres are worn"


@pytest.mark.parametrize(("query", "expected_index"), [("tp1337", 2), ("ZOE", 1), ("landl", 3)])
def test_keywords_match_whatever_their_case_accents_or_completeness(ai, notes, query, expected_index):
    assert ai.search_notes(query, notes)[0].note_id == notes[expected_index].id


@pytest.mark.parametrize("query", ["quantum physics", "giraffe", "asdfgh", "", "(*"])
def test_unrelated_query_matches_nothing(ai, notes, query):
    assert ai.search_notes(query, notes) == []


def test_note_without_an_embedding_matches_by_keyword(ai):
    note = SearchableNote(uuid4(), "Shopping\nbuy milk", None)

    assert [match.line for match in ai.search_notes("milk", [note])] == ["buy milk"]


def test_embedding_of_an_earlier_text_is_ignored(ai):
    note = SearchableNote(uuid4(), "renew passport", ai.embed_note("buy milk and eggs"))

    assert ai.search_notes("groceries", [note]) == []


def test_empty_note_never_matches(ai):
    assert ai.search_notes("milk", [SearchableNote(uuid4(), "", ai.embed_note(""))]) == []
