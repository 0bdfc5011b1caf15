import re
from dataclasses import replace
from uuid import uuid4
from zoneinfo import ZoneInfo

from belfry.ai.names import match_leading_name
from belfry.ai.text import compile_words, extract_match, mask_spans
from belfry.assistant.cards import ReminderCard
from belfry.assistant.commands import Command
from belfry.assistant.context import UserContext
from belfry.assistant.extractors.channels import CHANNEL_WORD, extract_delivery_options, list_channels
from belfry.assistant.extractors.recipients import Recipients, read_recipients
from belfry.assistant.extractors.reminder_timing import (
    CLOCK_TIME,
    expand_schedules,
    extract_reminder_schedule,
)
from belfry.assistant.extractors.schedules import append_title_answer, require_future_schedule, require_title
from belfry.assistant.parsing.clauses import CREATION_VERB, POLITE_PREFIX
from belfry.core.channel_sender import Channel
from belfry.reminders.schemas import ReminderFields

DEFAULT_ESCALATION_MINUTES = ReminderFields.model_fields["escalation_minutes"].default
# A verb that the recipients follow. "Call Dad" is a title, so a channel counts only before "me" or "... to".
RECIPIENT_VERB_PATTERN = re.compile(
    rf"\b{POLITE_PREFIX}(?:(?:keep )?re?mi?n?d(?:ing)?|remi[nd]+"
    rf"|(?:ping|nudge|notify|alert|tell|buzz|{CHANNEL_WORD})(?= me\b)"
    r"|(?:send|give)(?= (?!an? )[\w ]{1,40} an? (?:reminder|notification|nudge|heads.up))) "
    rf"|^{POLITE_PREFIX}(?:tell|ask|ping|nudge|notify|alert|message|let(?= [\w ]+ know)"
    rf"|(?!call|ring|phone){CHANNEL_WORD}(?= .*\b(?:to|that) )) ",
    re.IGNORECASE,
)
REMINDER_FOR_PATTERN = re.compile(
    rf"{POLITE_PREFIX}(?:{CREATION_VERB} )?(?:an? )?reminder for ", re.IGNORECASE
)
# In "meeting tomorrow at 3, remind me at 2", the last time replaces the first.
TRAILING_TIME_PATTERN = re.compile(rf"\d.* remind me (at {CLOCK_TIME})\W*$", re.IGNORECASE)
LEAD_IN_PATTERN = compile_words(
    rf"{POLITE_PREFIX}(?:(?:(?:{CREATION_VERB}|send|i need|i want|i'?d like|can i (?:get|have)) )?(?:me"
    r" )?(?:an?\W+|another )?(?:new |recurring |repeating )?"
    r"(?:reminder|notification|alarm|nudge|heads.up)(?: set)?(?: for me)?"
    r"|(?:i (?:need|have) to )?be (?:reminded|notified)"
    r"|(?:don'?t|do not) (?:let me )?forget|(?:help me |make sure i |i need to )?remember|know(?: that)?"
    r"|i (?:need to|have to|must))"
)


def choose_channels(
    requested: list[Channel], has_contacts: bool, includes_owner: bool, context: UserContext
) -> list[Channel]:
    """Push reaches only the owner, so a message for other people needs another channel."""
    channels = requested or list(context.default_channels)
    if not has_contacts:
        return channels
    contact_channels: list[Channel] = [channel for channel in channels if channel is not Channel.PUSH] or [
        Channel.SMS
    ]
    return list(dict.fromkeys(channels + contact_channels)) if includes_owner else contact_channels


def _mask_lead_in(text: str) -> str:
    """Mask "set a reminder" unless it is inside the title, as in "to set the alarm"."""
    lead_in, remainder = extract_match(LEAD_IN_PATTERN, text)
    is_in_title = lead_in and re.search(r"\b(?:to|about|that|the)\b", text[: lead_in.start()], re.IGNORECASE)
    return text if is_in_title else remainder


def _find_reminder_for_contact(text: str, context: UserContext) -> re.Match[str] | None:
    """Only "a reminder for Dad to ..." is sent to Dad, not "a reminder for Dad's birthday"."""
    opening = REMINDER_FOR_PATTERN.match(text)
    if opening is None:
        return None
    contacts, length = match_leading_name(text[opening.end() :], context.contacts)
    return opening if contacts and not text[: opening.end() + length].endswith("'s") else None


def _build_card(command: Command, context: UserContext) -> ReminderCard:
    text = append_title_answer(command.text, command)
    recipients = Recipients()
    verb_channels = []
    if verb := RECIPIENT_VERB_PATTERN.search(text) or _find_reminder_for_contact(text, context):
        recipients = read_recipients(text[verb.end() :], command.answers.get("recipient", ""), context)
        verb_channels = list_channels(verb[0])
        text = mask_spans(text, [(verb.start(), verb.end() + recipients.text_length)])
    options = extract_delivery_options(text)

    dates = context.dates
    phrase, remainder = extract_reminder_schedule(options.remainder, command, dates)
    if phrase and phrase.repeat_rule and len(recipients.contacts) == 1 and not recipients.includes_owner:
        # A repeat for one other person keeps its wall-clock time in that person's zone.
        dates = replace(dates, now=dates.now.astimezone(ZoneInfo(recipients.contacts[0].time_zone)))
        if dates.now.tzinfo != context.dates.now.tzinfo:
            phrase, remainder = extract_reminder_schedule(options.remainder, command, dates)
    title = require_title(_mask_lead_in(remainder), "What should the reminder say?")
    phrase = require_future_schedule(phrase, f"When should I send “{title}”?", dates)

    requested_channels = list(dict.fromkeys(verb_channels + options.channels))
    return ReminderCard(
        kind="reminder",
        id=uuid4(),
        title=title,
        due_at=phrase.start_at,
        time_zone=str(phrase.start_at.tzinfo),
        repeat_rule=phrase.repeat_rule,
        channels=choose_channels(
            requested_channels, bool(recipients.contacts), recipients.includes_owner, context
        ),
        escalation_minutes=options.escalation_minutes or DEFAULT_ESCALATION_MINUTES,
        recipient_ids=[contact.id for contact in recipients.contacts],
        includes_owner=recipients.includes_owner,
        is_urgent=bool(options.is_urgent),
    )


def build_reminder_cards(command: Command, context: UserContext) -> list[ReminderCard]:
    if trailing_time := TRAILING_TIME_PATTERN.search(command.text):
        answers = (
            command.answers
            if "time" in command.answers
            else {"time_of_day": trailing_time[1], **command.answers}
        )
        command = command.model_copy(
            update={"text": command.text[: trailing_time.start(1)], "answers": answers}
        )
    return [
        _build_card(command.model_copy(update={"text": text}), context)
        for text in expand_schedules(command.text)
    ]
