"""Adds a greeting, a closing and punctuation to the user's words, and changes none of them."""

import re

from belfry.ai.schemas import AlertDrafts
from belfry.ai.text import capitalize_first, compile_words

GREETING_PATTERN = compile_words("^(?:hi|hello|hey|dear|good (?:morning|afternoon|evening))")
THANKS_PATTERN = compile_words("thanks|thank you|thx|cheers")
QUESTION_PATTERN = compile_words(
    r"(?:(?-i:[Ww]ho)|(?:can|could|does|has|is) (?:any|some)(?:one|body)) [^.,!?]*$"
)
LINK_PATTERN = re.compile(r"://|www\.|\w@\w")


def _punctuate_text(text: str) -> str:
    """A capital could break a leading link or code ("ab12"), and a full stop a trailing link."""
    words = text.rstrip(" ,;:").split() or [text]
    if not (LINK_PATTERN.search(words[0]) or re.search(r"\d", words[0])):
        words[0] = capitalize_first(words[0])
    if words[-1][-1].isalnum() and not LINK_PATTERN.search(words[-1]):
        words[-1] += "?" if QUESTION_PATTERN.match(text) else "."
    return " ".join(words)


def compose_drafts(content: str, team_name: str) -> AlertDrafts:
    body = _punctuate_text(content)

    def compose_message(greeting: str, closing: str) -> str:
        opening = "" if GREETING_PATTERN.match(body) else f"{greeting} "
        return opening + body + ("" if THANKS_PATTERN.search(body) else f" {closing}")

    return AlertDrafts(
        friendly=compose_message(f"Hi {team_name}!", "Thanks!"),
        formal=compose_message(f"To all members of {team_name}:", "Thank you."),
        urgent=f"URGENT, {team_name}: {body} Please confirm you have seen this.",
    )
