from collections.abc import Sequence
from datetime import datetime
from functools import cache, cached_property
from pathlib import Path
from zoneinfo import ZoneInfo

from belfry.ai import action_items, note_search
from belfry.ai.action_items import ActionItem
from belfry.ai.dates.context import DateContext
from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.locales import DEFAULT_LOCALE, parse_locale
from belfry.ai.note_search import NoteMatch, SearchableNote
from belfry.errors import UnavailableError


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
    def _encoder(self) -> SentenceEncoder:
        if self._model_directory is None or not self.is_available:
            raise UnavailableError(
                "ai_unavailable", "EMBEDDING_MODEL_DIRECTORY is unset or has no model.json"
            )
        return SentenceEncoder(self._model_directory)

    def embed_note(self, text: str) -> bytes:
        """Return the value to store for `SearchableNote.embedding`: 512 bytes per line of `text`."""
        return note_search.embed_note(self._encoder, text)

    def search_notes(self, query: str, notes: Sequence[SearchableNote]) -> list[NoteMatch]:
        return note_search.search_notes(self._encoder, query, notes)

    def find_action_items(
        self, text: str, now: datetime, time_zone: str, locale: str = DEFAULT_LOCALE
    ) -> list[ActionItem]:
        """Works without the encoder."""
        context = DateContext(now.astimezone(ZoneInfo(time_zone)), parse_locale(locale))
        return action_items.find_action_items(text, context)


@cache
def get_ai_service(model_directory: Path | None) -> AiService:
    """Return the process's service for `model_directory`, so that the weights are loaded once."""
    return AiService(model_directory)
