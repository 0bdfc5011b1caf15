"""Records which words of a command its fields have used."""

import re
from collections.abc import Iterable, Sequence

from belfry.ai.text import Span, copy_spans, extract_match, mask_outside, mask_spans
from belfry.assistant.commands import Command
from belfry.assistant.context import UserContext

RESERVED = "\N{LATIN SMALL LETTER SCHWA}"
"""A letter, so that reserved text reads as one ordinary word."""


class ParseState:
    """An extractor searches `remainder`, and claims a span only if its value goes into the result."""

    def __init__(self, command: Command, context: UserContext) -> None:
        self.command = command
        self.context = context
        self.remainder = command.text
        """The command's text with the claimed spans masked. Offsets are preserved."""
        self.title_text = ""
        """The command's text with everything but the title masked."""
        self.option_patterns: Sequence[re.Pattern[str]] = ()
        """Unread options in this card's tagged title: the whole match, or its group `words`."""
        self.accepted_spans: list[Span] = []
        self._reserved_spans: list[Span] = []

    def claim_spans(self, spans: Iterable[Span]) -> None:
        self.remainder = mask_spans(self.remainder, spans)

    def claim_match(self, pattern: re.Pattern[str]) -> re.Match[str] | None:
        match, self.remainder = extract_match(pattern, self.remainder)
        return match

    def claim_matches(self, pattern: re.Pattern[str]) -> list[re.Match[str]]:
        matches = list(pattern.finditer(self.remainder))
        self.claim_spans(match.span() for match in matches)
        return matches

    def accept_spans(self, spans: Iterable[Span]) -> None:
        """Allow words that fill no field, such as a reason. A date, name or number there is still unused."""
        self.accepted_spans.extend(spans)

    def claim_all(self) -> None:
        self.claim_spans([(0, len(self.remainder))])

    def reserve_for_title(self, spans: Iterable[Span]) -> None:
        """Hide words from the extractors, such as the day of "book a table for Friday"."""
        new_spans = list(spans)
        self._reserved_spans.extend(new_spans)
        self.remainder = copy_spans(self.remainder, RESERVED * len(self.remainder), new_spans)

    def claim_title(self, *option_patterns: re.Pattern[str], span: Span) -> str:
        """Claim all that is left within `span`. Unlike dictated text, it is checked for unread options."""
        self.option_patterns = option_patterns
        self.title_text = mask_outside(self.remainder, span)
        text = copy_spans(self.remainder, self.command.text, self._reserved_spans)
        self.remainder = mask_spans(text, [span])
        return mask_outside(text, span)


def create_state(text: str, context: UserContext) -> ParseState:
    return ParseState(Command(text=text, answers={}), context)
