"""Recognises the texts that a phone or mail program writes: reactions and automatic replies."""

import re
from dataclasses import dataclass

# A quotation can contain quoted words, but no text may follow it.
QUOTATION = r"""(?:“(?P<curly>(?:[^“”]|“[^“”]*”)*)”|"(?P<straight>(?:[^"]|(?<=\s)"[^"]*")*)")"""
REACTION_PATTERN = re.compile(
    r"(?:(?P<verb>Liked|Loved|Disliked|Laughed at|Emphasi[sz]ed|Questioned|Removed [^\"“]{1,30} from)"
    r"|(?:Reacted\s+(?:with\s+)?)?(?P<emoji>[^\w\s]{1,8})\s+to)"
    rf"\s+(?:{QUOTATION}|(?:a|your) message)",
    re.IGNORECASE,
)
EMOJI_BY_VERB = {"liked": "👍", "loved": "❤"}
# An automatic reply is not forwarded, so each alternative is wording that a person would not type.
AUTOMATIC_REPLY_PATTERN = re.compile(
    r"^\W*(auto(matic|mated)?[ -]?(reply|response|responder)"
    r"|out of (the )?office( auto\w*| reply)?\s*[:\]])"
    r"|\bthis is an auto(matic|mated|-?generated)?[ -]?(reply|response|message)\s*([.:,)]|$)"
    r"|^I.m driving with (do not disturb|(driving )?focus)"
    r"|^\(?I.m not receiving notifications\. If this is urgent"
    r"|^I.m driving\b[^.]{0,20}\W*sent from my car\W*$"
    r"|^thank(s| you) for your (e-?mail|message)\W+I(.m| am) currently out of (the )?office\b[^?]*$"
    r"|\bI(.m| am) out of (the )?office\b[^?]*\b(access to (my )?e-?mail|(on|upon) my return|when I return)"
    r"|\b(mailbox|inbox|number) (is (not |un)monitored|(cannot|does not) (receive|accept) (text|sms))"
    r"|\bmessage blocking is active\b",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Reaction:
    emoji: str
    """Empty for a reaction that has no affirmative form."""
    quotation: str | None


def parse_reaction(text: str) -> Reaction | None:
    """Parse the SMS that a phone sends for a reaction, such as `Liked "..."`."""
    match = REACTION_PATTERN.fullmatch(text)
    if match is None:
        return None
    quotation = match["curly"] or match["straight"]
    emoji = match["emoji"] or EMOJI_BY_VERB.get(match["verb"].lower(), "")
    return Reaction(emoji, quotation.strip() if quotation else None)


def is_automatic_reply(text: str) -> bool:
    return AUTOMATIC_REPLY_PATTERN.search(text) is not None
