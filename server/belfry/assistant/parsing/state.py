"""Records which words of a command its fields have used."""

import re
from collections.abc import Iterable

from belfry.ai.text import MASK, Span, mask_spans
from belfry.assistant.commands import Command
from belfry.assistant.context import UserContext


class ParseState:
    """An extractor searches `remainder`, and claims a span only if its value goes into the result."""

    def __init__(self, command: Command, context: UserContext) -> None:
        self.command = command
        self.context = context
        self.remainder = command.text
        """The command's text with the claimed spans masked. Offsets are preserved."""
        self.title_text = ""
        """The command's text with everything but the title masked."""

    def claim_spans(self, spans: Iterable[Span]) -> None:
        self.remainder = mask_spans(self.remainder, spans)

    def claim_match(self, pattern: re.Pattern[str]) -> re.Match[str] | None:
        match = pattern.search(self.remainder)
        if match:
            self.claim_spans([match.span()])
        return match

    def claim_matches(self, pattern: re.Pattern[str]) -> list[re.Match[str]]:
        matches = list(pattern.finditer(self.remainder))
        self.claim_spans(match.span() for match in matches)
        return matches

    def claim_verbatim(self, span: Span) -> str:
        """Claim dictated text, such as a note's body, in which no word is an option."""
        self.claim_spans([span])
        return self.command.text[slice(*span)]

    def claim_title(self) -> str:
        """Claim all that is left. Unlike dictated text, a title is still checked for unread options."""
        self.title_text = self.remainder
        self.remainder = MASK * len(self.remainder)
        return self.title_text
