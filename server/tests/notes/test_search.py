from unittest.mock import patch

import pytest

from belfry.ai.service import AiService
from belfry.notes.jobs import EMBEDDING_JOB
from tests.jobs import run_due_jobs
from tests.notes.helpers import build_content, create_note, edit_body, list_bodies


@pytest.fixture
def embed_notes(runtime, clock):
    def _embed_notes():
        clock.advance_time(minutes=1)
        run_due_jobs(runtime, [EMBEDDING_JOB])

    return _embed_notes


def search_lines(account, query):
    return [result["line"] for result in account.post("/notes/search", {"query": query}).json()]


def test_search_returns_the_line_that_matches_by_meaning(account, embed_notes):
    create_note(account, "The boiler was serviced in May\nbuy milk and eggs", title="Saturday")
    create_note(account, "Passport renewal takes ten weeks")
    embed_notes()

    assert search_lines(account, "groceries") == ["buy milk and eggs"]


def test_note_whose_embedding_raises_is_found_by_its_words(account, embed_notes):
    create_note(account, "buy milk and eggs")

    with patch.object(AiService, "embed_note", side_effect=ValueError):
        embed_notes()

    assert search_lines(account, "milk") == ["buy milk and eggs"]


def test_unrelated_query_returns_nothing(account, embed_notes):
    create_note(account, "buy milk and eggs")
    embed_notes()

    assert search_lines(account, "quantum physics") == []


def test_note_matches_by_keyword_before_it_is_embedded(account, note_id):
    assert search_lines(account, "bread") == ["Bread"]


def test_search_follows_an_edit(account, embed_notes):
    note_id = create_note(account, "Passport renewal")
    embed_notes()
    search_lines(account, "groceries")

    edit_body(account, note_id, "Passport renewal", "buy milk and eggs")
    embed_notes()

    assert search_lines(account, "groceries") == ["buy milk and eggs"]


def test_search_omits_the_trash(account, note_id):
    account.put(f"/notes/{note_id}/trash")

    assert search_lines(account, "bread") == []


def test_search_omits_other_peoples_notes(other_account, note_id):
    assert search_lines(other_account, "bread") == []


def test_search_omits_a_note_after_revocation(account, other_account, shared_note_id):
    assert search_lines(other_account, "bread") == ["Bread"]

    account.delete(f"/notes/{shared_note_id}/collaborators/{other_account.user.id}")

    assert search_lines(other_account, "bread") == []


def test_reused_id_does_not_reveal_the_deleted_note(account, other_account, note_id, clock):
    search_lines(account, "bread")
    account.put(f"/notes/{note_id}/trash")
    account.delete(f"/notes/{note_id}")
    clock.advance_time(seconds=1)

    other_account.post("/notes", {"id": note_id, **build_content(body="Other")})

    assert search_lines(other_account, "bread") == []


def test_saving_works_without_the_encoder(account, settings, embed_notes):
    settings.embedding_model_directory = None

    create_note(account, "Bread")
    embed_notes()

    assert list_bodies(account) == ["Bread"]
