from collections.abc import Sequence
from datetime import datetime
from functools import cache, cached_property
from pathlib import Path
from uuid import uuid4

from belfry.ai import action_items, note_search, title_times
from belfry.ai.action_items import ActionItem, TextVersion
from belfry.ai.categories import CategoryProposer
from belfry.ai.context import NamedRecord, PastExpense
from belfry.ai.dates.context import DateContext, create_date_context
from belfry.ai.dates.recognizer import load_recognizer
from belfry.ai.drafts.composer import compose_drafts
from belfry.ai.drafts.prompts import read_prompt
from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.locales import DEFAULT_LOCALE
from belfry.ai.note_search import NoteMatch, SearchableNote
from belfry.ai.schemas import AlertDrafts, CategoryProposal, TitleTime
from belfry.ai.search import note_embeddings
from belfry.core.errors import UnavailableError
from belfry.core.settings import Settings


class AiService:
    """The language features. Every method returns a proposal and has no access to the database.

    A method that needs the sentence encoder raises `UnavailableError` unless `is_available`.
    """

    def __init__(self, model_directory: Path | None) -> None:
        self._model_directory = model_directory

    @property
    def is_available(self) -> bool:
        return self._model_directory is not None and (self._model_directory / "model.json").is_file()

    @cached_property
    def encoder(self) -> SentenceEncoder:
        if self._model_directory is None or not self.is_available:
            raise UnavailableError(
                "ai_unavailable", "EMBEDDING_MODEL_DIRECTORY is unset or has no model.json"
            )
        return SentenceEncoder(self._model_directory)

    @cached_property
    def category_proposer(self) -> CategoryProposer:
        return CategoryProposer(self.encoder)

    def load_models(self) -> None:
        load_recognizer().parse("tomorrow at 6")
        if self.is_available:
            self.search_notes("groceries", [SearchableNote(uuid4(), "milk", None)])

    def embed_note(self, text: str) -> bytes:
        """Return the value to store for `SearchableNote.embedding`: 512 bytes per line of `text`."""
        return note_embeddings.embed_note(self.encoder, text)

    def search_notes(self, query: str, notes: Sequence[SearchableNote]) -> list[NoteMatch]:
        return note_search.search_notes(self.encoder, query, notes)

    def find_action_items(
        self,
        text: str,
        now: datetime,
        time_zone: str,
        locale: str = DEFAULT_LOCALE,
        history: Sequence[TextVersion] = (),
    ) -> list[ActionItem]:
        """Works without the encoder."""
        return action_items.find_action_items(text, create_date_context(now, time_zone, locale), history)

    def parse_title_time(self, title: str, dates: DateContext) -> TitleTime | None:
        """Works without the encoder."""
        return title_times.parse_title_time(title, dates)

    def draft_alert(self, prompt: str, team_name: str) -> AlertDrafts:
        """Works without the encoder."""
        return compose_drafts(read_prompt(prompt, team_name), team_name)

    def propose_category(
        self, note: str, categories: Sequence[NamedRecord], history: Sequence[PastExpense]
    ) -> CategoryProposal | None:
        return self.category_proposer.propose_category(note, categories, history)

    def propose_categories(
        self, notes: list[str], categories: Sequence[NamedRecord]
    ) -> list[CategoryProposal | None]:
        return self.category_proposer.propose_categories(notes, categories)


def get_ai_service(settings: Settings) -> AiService:
    """Return the process's service for `settings`, so that the weights are loaded once."""
    return _create_ai_service(settings.embedding_model_directory)


_create_ai_service = cache(AiService)
