import re
from uuid import uuid4

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase
from belfry.ai.dates.repeat_phrases import REPEAT_ADVERB
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.dates.vocabulary import NOT_A_QUANTITY
from belfry.ai.names import find_names
from belfry.ai.text import MASK, compile_words, join_alternatives
from belfry.ai.word_lists import ACTION_VERB
from belfry.assistant.cards import ReminderCard
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.extractors.channels import choose_channels, claim_channels, claim_urgency, list_channels
from belfry.assistant.extractors.fallbacks import build_backups, claim_fallbacks, list_later_channels
from belfry.assistant.extractors.message_text import UNSPECIFIED_TIME, claim_message_text, find_statement_span
from belfry.assistant.extractors.recipients import NOTICE, Recipients, claim_recipients
from belfry.assistant.extractors.reminder_timing import claim_reminder_schedules, reserve_topic_dates
from belfry.assistant.extractors.schedules import require_future_schedule
from belfry.assistant.extractors.titles import require_title
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME, tag_names
from belfry.assistant.parsing.unused_words import KEEP_ANSWER, is_kept_in_title
from belfry.assistant.parsing.vocabulary import (
    CLAUSE_END,
    FINITE_VERB,
    OBJECT_PRONOUN,
    REQUEST,
    SUBJECT,
    TEXT_END,
    WORD_SEPARATOR,
)
from belfry.reminders.schemas import ReminderFields, TimeSlot

DEFAULT_ESCALATION_MINUTES = ReminderFields.model_fields["escalation_minutes"].default
TITLE_QUESTION = "What should the reminder say?"
SEND_REQUEST = f"(?:{REQUEST}|send)"
REQUEST_PATTERN = compile_words(
    # "send me a quick reminder"
    rf"^\W*(?:{SEND_REQUEST}(?: me)?{WORD_SEPARATOR})?(?:an?|another)"
    rf"(?={WORD_SEPARATOR}(?:\w+ ){{0,3}}{NOTICE}\b)",
    # "[tomorrow] set a reminder"
    rf"(?<=[,{MASK}] ){SEND_REQUEST}(?: me)? an?(?={WORD_SEPARATOR}(?:\w+ )?reminder)",
    rf"^\W*{SEND_REQUEST}(?= (?:\w+ )?(?:reminder|alarm))",  # "set daily reminder"
    rf"^\W*{REQUEST} an(?= alarm)",  # "set an alarm"
    rf"(?<={MASK} )an?(?= (?:\w+ )?{NOTICE}\b)",  # "[give Dad] a nudge"
)
NOTICE_PATTERN = re.compile(
    rf"(?:{WORD_SEPARATOR}(?:new|quick|little|gentle|recurring|repeating|wake.up))*"
    rf"(?:{WORD_SEPARATOR}(?P<frequency>{REPEAT_ADVERB}))?(?:{WORD_SEPARATOR}(?:{NOTICE}s?|alarm)\b)+"
    r"(?: set(?: up)?)?",
    re.IGNORECASE,
)
LEAD_IN = join_alternatives(
    f"please|pls|{UNSPECIFIED_TIME}|reminders?",
    f"{REQUEST} an?{TEXT_END}",  # "set a [reminder]"
    "(?:that )?say(?:s|ing)|to say|re",
    f"(?<={MASK} )2{NOT_A_QUANTITY}",  # "[remind me] 2 call"
    "(?:i )?(?:don'?t|do not|mustn'?t|must not|can'?t) forget",
    "(?:i (?:need to|must) )?remember",
    "(?:that )?i (?:need to|have to|must|should)",
)
UNTIL_ANSWERED = r"until (?:i|he|she|they) (?:confirm|answer|repl|respond|do(?:es)? it)\w*"
LEAD_IN_PATTERN = compile_words(
    rf"^\W*(?:{LEAD_IN}\b\W*)+(?<=\w)",  # "please, I must remember"
    rf"(?:and )?(?:keep \w+(?: {OBJECT_PRONOUN})? )?{UNTIL_ANSWERED}",  # "keep calling him until he answers"
    f"(?:(?:can|could) (?:you|u)|please|so)(?= {MASK})",  # "can you [remind me]"
)
# Without these words, "I have to work late" tells its recipient to work late. "I have to [remind Dad]" is
# excluded, because its obligation is the request itself.
SENDER_OBLIGATION_PATTERN = compile_words(
    "i (?:need to|have to|must(?:n'?t)?|should|can'?t)"
    f"(?!(?:(?: not)? (?:remember|forget) to)?(?: {SEND_REQUEST} an?(?: {NOTICE})?)? {MASK})"
)
MARKED_TITLE_PATTERN = re.compile(r"\W*(?:to|about|that|for|of|re) \w", re.IGNORECASE)
# Words between the recipient and "to" that no extractor read: "remind me soonish to call".
UNREAD_HEADER_PATTERN = re.compile(
    rf"^\W*\b(?!(?:to|about|that|of|for|not|{ACTION_VERB})\b)(?P<words>\w[\w' ]*?)(?<! needs)(?<! has)"
    rf"(?<!time)(?=[ ,{MASK}]*{MASK},? (?:to|about|that) | (?:to|about|that) \w)",
    re.IGNORECASE,
)
# The same after a preposition that could also open the title: "remind me about teatime to call".
UNREAD_PHRASE_PATTERN = re.compile(
    rf"^\W*(?P<words>(?:about|for)(?: (?!(?:the|my|an?|\w+ing)\b)[\w']+){{1,3}})"
    rf"[ ,{MASK}]* to {ACTION_VERB}\b",
    re.IGNORECASE,
)
REASON_PATTERN = compile_words(rf"{SUBJECT}|{FINITE_VERB}|\w+'s")
OBJECT_PRONOUN_PATTERN = compile_words("(?:it|them)(?!')")
GIFT_VERB_PATTERN = compile_words("buy|get|order|book|pick|collect|make|bake|cook|find|wrap|print")
BENEFICIARY_PATTERN = compile_words(rf"for (?:my )?({NAME}){CLAUSE_END}")


def _get_schedule_dates(state: ParseState, recipients: Recipients) -> DateContext:
    """A repeat for one other person keeps its wall-clock time in that person's zone."""
    dates = state.context.dates
    if len(recipients.contacts) == 1 and not recipients.includes_owner and find_repeat(state.remainder):
        return dates.convert_to_zone(recipients.contacts[0].time_zone)
    return dates


def _claim_request(state: ParseState) -> str:
    """Claim "set a WhatsApp reminder" and return its noun phrase. A frequency is left for the schedule."""
    request = state.claim_match(REQUEST_PATTERN)
    notice = NOTICE_PATTERN.match(state.remainder, request.end()) if request else None
    if notice is None:
        return ""
    start, end = notice.span("frequency") if notice["frequency"] else (notice.end(), notice.end())
    state.claim_spans([(notice.start(), start), (min(end + 1, notice.end()), notice.end())])
    return notice[0]


def _confirm_owner_is_recipient(state: ParseState) -> None:
    """Either person could be meant by "a reminder to take the pills for Dad"."""
    beneficiary = BENEFICIARY_PATTERN.search(tag_names(state.remainder, state.context.contacts).text)
    if beneficiary and not is_kept_in_title(state, beneficiary.span()):
        name = state.command.text[slice(*beneficiary.span(1))]
        raise MissingDetailError(
            "unused_words",
            f"Is this reminder sent to {name}, or is that part of its title?",
            [f"Send it to {name}", KEEP_ANSWER],
            beneficiary.span(),
        )


def _claim_lead_in(state: ParseState, recipients: Recipients) -> None:
    if recipients.contacts:
        state.reserve_for_title(match.span() for match in SENDER_OBLIGATION_PATTERN.finditer(state.remainder))
    state.claim_matches(LEAD_IN_PATTERN)


def _claim_title(state: ParseState, recipients: Recipients) -> str:
    if not (recipients.contacts or recipients.names_owner or GIFT_VERB_PATTERN.search(state.remainder)):
        _confirm_owner_is_recipient(state)
    verb_start, verb_end = recipients.verb_span or (0, 0)
    start = verb_start if MARKED_TITLE_PATTERN.match(state.remainder, verb_end) else 0
    for name in find_names(state.remainder, recipients.contacts):
        if name.span[0] >= start and name.span[1] < verb_start:
            raise MissingDetailError("title", TITLE_QUESTION, span=(0, verb_start - 1))
        state.claim_spans([name.span] if name.span[0] < start else [])
    if re.search(r"\w", state.remainder[:start]) and (
        pronoun := OBJECT_PRONOUN_PATTERN.search(state.remainder, start)
    ):
        raise MissingDetailError(
            "title", f"What should the reminder say for “{pronoun[0]}”?", span=pronoun.span()
        )
    if REASON_PATTERN.search(state.command.text, 0, start):
        state.accept_spans([(0, start)])
    return require_title(state, TITLE_QUESTION, UNREAD_HEADER_PATTERN, UNREAD_PHRASE_PATTERN, start=start)


def build_time_slots(phrase: DatePhrase) -> list[TimeSlot]:
    return [TimeSlot(slot=slot, time=f"{time:%H:%M}") for slot, time in enumerate(phrase.times_of_day)]


def build_reminder_cards(state: ParseState) -> list[ReminderCard]:
    fallbacks = claim_fallbacks(state)
    is_urgent = claim_urgency(state)
    recipients = claim_recipients(state)
    request_channels = list_channels(_claim_request(state))
    option_channels, gap_minutes = claim_channels(state, find_statement_span(state, recipients))
    # Claimed before the schedule: "to cancel lunch on Friday" does not say when to send.
    content = claim_message_text(state, recipients)
    reserve_topic_dates(state)
    dates = _get_schedule_dates(state, recipients)
    phrases = claim_reminder_schedules(state, recipients.verb_span, dates)
    _claim_lead_in(state, recipients)
    title = content or _claim_title(state, recipients)
    earliest_phrase = min(phrases, key=lambda phrase: phrase.start_at, default=None)
    require_future_schedule(earliest_phrase, f"When should I send “{title}”?", dates)

    later_channels = list_later_channels(fallbacks, recipients)
    stated_channels = recipients.verb_channels + request_channels + option_channels
    first_channels = choose_channels(
        stated_channels + later_channels if fallbacks.states_first_channel else stated_channels,
        bool(recipients.contacts),
        recipients.includes_owner,
        state.context,
    )
    return [
        ReminderCard(
            kind="reminder",
            id=uuid4(),
            title=title,
            due_at=phrase.start_at,
            time_zone=str(phrase.start_at.tzinfo),
            repeat_rule=phrase.repeat_rule,
            times_of_day=build_time_slots(phrase),
            channels=list(dict.fromkeys(first_channels + later_channels)),
            escalation_minutes=gap_minutes or fallbacks.gap_minutes or DEFAULT_ESCALATION_MINUTES,
            recipient_ids=[contact.id for contact in recipients.contacts],
            includes_owner=recipients.includes_owner,
            backups=build_backups(fallbacks, recipients, state),
            is_urgent=bool(is_urgent),
        )
        for phrase in phrases
    ]
