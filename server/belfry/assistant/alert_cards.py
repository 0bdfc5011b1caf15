import re
from datetime import datetime
from uuid import uuid4

from belfry.ai.context import NamedRecord
from belfry.ai.drafts.composer import compose_drafts
from belfry.ai.drafts.prompts import (
    Addressee,
    extract_content,
    find_addressee,
    find_instruction_end,
    find_unknown_addressee,
)
from belfry.ai.names import match_name
from belfry.ai.schemas import MAX_PROMPT_LENGTH, Tone
from belfry.ai.text import MASK, compile_words, mask_spans
from belfry.assistant.cards import TeamAlertCard
from belfry.assistant.commands import Command, MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import UserContext
from belfry.assistant.creation.reminders import choose_channels
from belfry.assistant.extractors.channels import extract_delivery_options, list_channels
from belfry.assistant.extractors.schedules import extract_schedule, require_future_schedule

TONE_PATTERN = compile_words(
    "(?P<friendly>friendl(?:y|ier)|casual|informal|less formal|not urgent)"
    "|(?P<formal>formal(?:ly)?|polite(?:ly)?|professional)|urgent(?:ly)?"
)
CONTENT_MARKER_PATTERN = re.compile(r" (?:that|to|about|saying) |: ", re.IGNORECASE)


def find_tone(text: str) -> Tone | None:
    match = TONE_PATTERN.search(text)
    if match is None:
        return None
    return "friendly" if match["friendly"] else "formal" if match["formal"] else "urgent"


def _choose_team(candidates: list[NamedRecord], command: Command, context: UserContext) -> NamedRecord:
    if chosen := match_name(command.answers.get("team", ""), context.teams):
        return chosen[0]
    if len(candidates) != 1:
        raise MissingDetailError(
            "team", "Which team should get it?", [team.name for team in candidates or context.teams]
        )
    return candidates[0]


def _extract_send_time(
    text: str, addressee: Addressee, command: Command, context: UserContext
) -> tuple[datetime | None, str]:
    """A time says when to send only before the verb, or alone between the addressee and "that"."""
    marker = CONTENT_MARKER_PATTERN.search(text, addressee.span[1])
    for start, end in [(0, addressee.verb_start), (addressee.span[1], marker.start() if marker else 0)]:
        if not text[start:end].strip():
            continue
        phrase, remainder = extract_schedule(text[start:end], command, context.dates)
        if phrase and not re.search(r"\b(?!know\b|please\b)\w", remainder, re.IGNORECASE):
            if phrase.repeat_rule:
                raise UnsupportedCommandError(
                    "A team alert goes out once. For a repeat, ask me to remind people by name."
                )
            send_at = require_future_schedule(phrase, "When should it go out?", context.dates).start_at
            return send_at, mask_spans(text, [(start, end)])
    return None, text


def build_alert_card(command: Command, context: UserContext) -> TeamAlertCard:
    if not context.teams:
        raise UnsupportedCommandError(
            "You have no team to alert yet. Create one under Teams, then ask me again."
        )
    addressee = find_addressee(command.text, context.teams)
    unknown_addressee = None if addressee else find_unknown_addressee(command.text)
    candidates = (
        addressee.teams if addressee and addressee.teams else [] if unknown_addressee else list(context.teams)
    )
    team = _choose_team(candidates, command, context)

    addressee = addressee or unknown_addressee
    options = extract_delivery_options(command.text)
    send_at, text = (
        _extract_send_time(options.remainder, addressee, command, context)
        if addressee
        else (None, options.remainder)
    )
    content = extract_content(text.replace(MASK, " "), find_instruction_end(text, addressee)).replace(
        MASK, ""
    ).strip(" ,") or command.answers.get("content", "")
    if not content:
        raise MissingDetailError("content", f"What should I tell {team.name}?")
    if len(content) > MAX_PROMPT_LENGTH:
        raise UnsupportedCommandError(
            f"That is too long for an alert. Keep it under {MAX_PROMPT_LENGTH} characters."
        )

    opening = command.text[: addressee.span[0]] if addressee else ""
    tone = "urgent" if options.is_urgent else find_tone(opening) or "friendly"
    return TeamAlertCard(
        kind="team_alert",
        id=uuid4(),
        team_id=team.id,
        message=compose_drafts(content, team.name).get_message(tone),
        channels=choose_channels(options.channels or list_channels(opening), True, False, context),
        send_at=send_at,
        is_urgent=tone == "urgent",
        is_ai_drafted=True,
        prompt=content,
        tone=tone,
    )
