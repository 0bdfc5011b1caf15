from uuid import uuid4

import pytest

from belfry.ai.note_search import SearchableNote
from belfry.ai.search.note_embeddings import MAX_LINE_COUNT
from tests.vectors import load_test_vectors

NOTE_TEXTS = [
    "buy milk and eggs",
    "Odds and ends\nask Zoë about the photos\nthe brakes squeal and the tyres are worn",
    "Lisbon\nflight TP1337, hotel by the river",
    "Kitchen repairs\nThe tap is dripping again. The landlord pays for parts.",
]


def build_notes(ai, texts):
    return [SearchableNote(uuid4(), text, ai.embed_note(text)) for text in texts]


@pytest.fixture(scope="module")
def notes(ai):
    return build_notes(ai, NOTE_TEXTS)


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


@pytest.mark.parametrize("vector", load_test_vectors("search-folding"))
def test_folded_keyword_decides_the_match(ai, vector):
    matches = ai.search_notes(vector["query"], build_notes(ai, [vector["text"]]))

    assert [match.is_confident for match in matches] == ([True] if vector["is_match"] else [])


def test_english_query_does_not_match_other_scripts_by_meaning(ai):
    assert ai.search_notes("weird symbols", build_notes(ai, ["明天下午开会", "Позвонить врачу"])) == []


def test_code_does_not_match_other_codes_by_meaning(ai):
    notes = build_notes(ai, ["Bank\nsort code 20-45-11, account 83920017"])

    assert ai.search_notes("123xyz987", notes) == []


@pytest.mark.parametrize("query", ["07700900123", "07700 900123", "900123"])
@pytest.mark.parametrize("text", ["Tom 07700 900123", "Tom 07700900123", "Tom (07700) 900-123"])
def test_phone_number_matches_however_it_is_grouped(ai, query, text):
    assert [match.is_confident for match in ai.search_notes(query, build_notes(ai, [text]))] == [True]


def test_abbreviation_matches_by_meaning(ai):
    notes = build_notes(ai, ["watch the new series on channel 4"])

    assert len(ai.search_notes("tv", notes)) == 1


def test_other_script_matches_by_keyword_only(ai):
    notes = build_notes(ai, ["купить молоко", "продлить паспорт"])

    assert [match.line for match in ai.search_notes("молоко", notes)] == ["купить молоко"]


@pytest.mark.parametrize("query", ["okaofr", "okafr", "okaffor", "konstantyne"])
def test_misspelled_keyword_is_a_weak_match(ai, query):
    note = SearchableNote(uuid4(), "Keys\nKonstantina Okafor has the spare", None)

    (match,) = ai.search_notes(query, [note])

    assert (match.line, match.is_confident) == ("Konstantina Okafor has the spare", False)


def test_spelling_is_not_corrected_when_a_note_matches_confidently(ai):
    notes = build_notes(ai, ["take the tablets and pills with water", "sign the mediation papers in court"])

    assert [match.note_id for match in ai.search_notes("medication", notes)] == [notes[0].id]


def test_loosely_related_note_follows_as_a_weak_match(ai):
    notes = build_notes(ai, ["empty the cupboard under the sink", "buy milk and eggs"])

    assert [(match.line, match.is_confident) for match in ai.search_notes("groceries", notes)] == [
        ("buy milk and eggs", True),
        ("empty the cupboard under the sink", False),
    ]


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("empty the cupboard under the sink", 5), ("buy milk and eggs", 10), ("order groceries", 60)],
)
def test_result_limit_depends_on_the_strength_of_the_match(ai, text, expected_count):
    assert len(ai.search_notes("groceries", build_notes(ai, [text]) * 60)) == expected_count


def test_line_beyond_the_embedded_ones_matches_by_keyword(ai):
    notes = build_notes(ai, ["milk\n" * MAX_LINE_COUNT + "renew passport"])

    assert [match.line for match in ai.search_notes("passport", notes)] == ["renew passport"]


def test_note_without_an_embedding_matches_by_keyword(ai):
    note = SearchableNote(uuid4(), "Shopping\nbuy milk", None)

    assert [match.line for match in ai.search_notes("milk", [note])] == ["buy milk"]


def test_embedding_of_an_earlier_text_is_ignored(ai):
    note = SearchableNote(uuid4(), "renew passport", ai.embed_note("buy milk and eggs"))

    assert ai.search_notes("groceries", [note]) == []


def test_empty_note_never_matches(ai):
    assert ai.search_notes("milk", [SearchableNote(uuid4(), "", ai.embed_note(""))]) == []
