"""Reads who a reminder is for: "remind me and Ana", "a reminder for Dad", "Dad needs reminding"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from difflib import get_close_matches

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.names import NameMatch, RecordT, match_name
from belfry.ai.text import MASK, Span, compile_words, join_alternatives, mask_matches
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.context import KnownContact
from belfry.assistant.extractors.channels import CHANNEL_WORD, list_channels
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import (
    NAME,
    OWNER,
    PEOPLE,
    PERSON,
    PERSON_SEPARATOR,
    TaggedText,
    tag_names,
)
from belfry.assistant.parsing.vocabulary import (
    CLAUSE_END,
    OBJECT_PRONOUN,
    REMIND,
    THIRD_PERSON_PRONOUN,
    remove_filler,
)
from belfry.core.protocols.channel_sender import Channel

NON_NAME_WORD = join_alternatives(
    "to|about|that|of|at|on|in|by|via|for",
    f"every|each|daily|next|this|later|again|{DAY_WORD}",
    "please|then|and|i|an?|up|out|off|both|just|only|also|n",
    CHANNEL_WORD,
)
UNKNOWN_PERSON = rf"(?!{NON_NAME_WORD}\b)(?:(?:my|the|our) )?[^\W\d][\w-]*\b(?!')"  # "my neighbour"
ANYONE = (
    rf"(?P<people>(?:{PEOPLE}|{UNKNOWN_PERSON})(?:{PERSON_SEPARATOR}{PERSON}| and {UNKNOWN_PERSON}){{0,20}})"
)
KNOWN_PEOPLE = f"(?P<people>{PEOPLE})"
NOTICE = rf"(?:reminder|nudge|alert|message|heads.up|ping|shout|buzz|{CHANNEL_WORD})"
PURPOSE_PATTERN = compile_words(
    f"(?:to|and) (?:{REMIND}|tell) {OBJECT_PRONOUN}",  # "to remind him"
    f"(?:reminding|telling) {OBJECT_PRONOUN}",
)
# After "to", a verb opens the title: "remind me to tell Dad".
NOT_AFTER_TO = "(?<!to )"
WISH = "i(?: want| need|'?d like| would like)"
AFTER_MESSAGE_NOUN = join_alternatives(
    *(f"(?<={noun} )" for noun in ["reminder", "reminders", "nudge", "message", "text", "whatsapp", "sms"])
)
MUST_BE_REMINDED = (
    "(?:(?:needs?|has|have|wants?|should|must|is) )?(?:to )?"
    "(?:(?:be |gets? )?(?:reminded|notified|nudged|texted|told)|reminding)"
)
MUST_RECEIVE = "(?:(?:needs to|should|must|to) )?(?:gets?|have|needs?|wants?|receives?)"
ENSURING_VERB = "(?:make sure|ensure|help|don'?t let)"
REMEMBERING_VERB = "(?:remembers?|(?:do(?:es)?n'?t )?forget)"
NOTIFYING_VERB = "(?:tell|ping|nudge|notify|alert|nag(?:ging)?|bug|prompt|buzz|warn|poke|pester)"
WRITING_VERB = f"(?:(?!call|ring|phone){CHANNEL_WORD}|message|msg|ask|get)"
SECOND_CHANNEL = f"(?:,? (?:and|then) {CHANNEL_WORD})"
BEFORE_MESSAGE = r"(?= (?:i|we|happy|good|please)\b|.*(?: to | that | saying | every | reminding |: ))"
# "Call Dad" and "email Ana about the lease" are titles, so those verbs need a message after the name.
ADDRESS_FORMS = [
    # "keep reminding Dad"
    f"(?:keep |make sure (?:to|you) )?{REMIND}(?:ing)? {ANYONE}",
    # "send Dad a quick text"
    rf"{NOT_AFTER_TO}(?:send|give|set|drop|shoot) {ANYONE}(?= an? (?:\w+ ){{0,2}}{NOTICE}\b)",
    # "a text to Dad"
    f"{AFTER_MESSAGE_NOUN}(?:for|to) {KNOWN_PEOPLE}",
    # "for Dad: tablets"
    f"for {KNOWN_PEOPLE}(?= to | that | about |:)",
    # "a reminder for my neighbour to call"
    f"(?<=reminder )for {ANYONE}(?= to )",
    # "I want Dad to be reminded"
    f"(?:{WISH} |can |could |have |make sure (?:that )?)?{KNOWN_PEOPLE} {MUST_BE_REMINDED}",
    # "Dad should get a text"
    rf"(?:{WISH} |can |could |make sure )?{KNOWN_PEOPLE} {MUST_RECEIVE}(?= an? (?:\w+ )?(?!call){NOTICE}\b)",
    # "make sure Dad doesn't forget"
    f"{NOT_AFTER_TO}{ENSURING_VERB} (?:that )?{KNOWN_PEOPLE}(?: {REMEMBERING_VERB})?",
    # "nudge Dad"
    f"{NOT_AFTER_TO}(?:keep )?{NOTIFYING_VERB} {ANYONE}",
    # "let Dad know"
    f"{NOT_AFTER_TO}let {ANYONE} know",
    # "text then call me"
    rf"{NOT_AFTER_TO}(?:{CHANNEL_WORD}|message|msg){SECOND_CHANNEL}? (?=me\b){KNOWN_PEOPLE}",
    # "text Dad saying hello"
    f"{NOT_AFTER_TO}{WRITING_VERB}{SECOND_CHANNEL}? {KNOWN_PEOPLE}{BEFORE_MESSAGE}",
    # "call Dad at 8 to remind him"
    rf"{NOT_AFTER_TO}{CHANNEL_WORD} {KNOWN_PEOPLE}(?=.* (?:to|and) {REMIND} {THIRD_PERSON_PRONOUN}\b)",
]
ADDRESS_PATTERNS = [compile_words(form) for form in ADDRESS_FORMS]
ADDITION_START = f"(?:and |(?<=[,.{MASK}] ))(?:also )?"
COPYING_VERB = rf"(?:{REMIND}|copy(?: in)?|cc|include)(?= .*(?:too|well|in)\b| \S+\W*$)"
ADDED_PEOPLE = join_alternatives(
    f"{ADDITION_START}{COPYING_VERB} {PEOPLE}(?: too| as well| in)?",  # "and copy Ana in"
    f"(?<=[,.] )(?:and )?{PEOPLE} (?:too|as well)",  # "at 8, and Ana too"
)
ADDITION_PATTERN = compile_words(
    f"(?:and )?(?:also )?send (?:it|this|that) to {PEOPLE}(?: too| as well)?",  # "send it to Ana too"
    f"{ADDED_PEOPLE}{CLAUSE_END}",
)
TITLE_MARKER_PATTERN = compile_words("(?<!need )(?<!want )to|about|that")
PRONOUN_PATTERN = compile_words(THIRD_PERSON_PRONOUN)
SUBJECT_PATTERN = compile_words(rf"(?:my )?{NAME} (?:(?:needs|has|has got) to|must|should)")
OWNER_PATTERN = compile_words(OWNER)


@dataclass(frozen=True)
class Recipients:
    contacts: list[KnownContact] = field(default_factory=list)
    names_owner: bool = False
    verb_span: Span | None = None
    verb_channels: list[Channel] = field(default_factory=list)
    """The channel that is used as the verb, as in "text me"."""

    @property
    def includes_owner(self) -> bool:
        return self.names_owner or not self.contacts


def require_one_record(name: NameMatch[RecordT], state: ParseState) -> RecordT:
    if len(name.records) > 1:
        typed_name = state.command.text[slice(*name.span)].removesuffix("'s")
        question = f"Which {typed_name.title()} do you mean?"
        raise MissingDetailError("recipient", question, [record.name for record in name.records], name.span)
    return name.records[0]


def claim_only_name(state: ParseState, records: Sequence[RecordT]) -> RecordT | None:
    """Claim the rest of a follow-up if it names one of `records` and says nothing else."""
    matches = match_name(remove_filler(state.remainder), records)
    if len(matches) != 1:
        return None
    state.claim_all()
    return matches[0]


def read_people(tagged: TaggedText[KnownContact], spans: list[Span], state: ParseState) -> Recipients:
    contacts = [require_one_record(name, state) for span in spans for name in tagged.list_names(span)]
    return Recipients(
        list(dict.fromkeys(contacts)), any(OWNER_PATTERN.search(tagged.text, *span) for span in spans)
    )


def _find_bare_name(tagged_text: str) -> re.Match[str] | None:
    """Find the recipient of "reminder: Dad to take his pills" or "8pm daily, Dad, pills"."""
    return compile_words(rf"(?:^|(?<=[:,] )|(?<=reminder )){KNOWN_PEOPLE}(?=[,:] | to | \d)").search(
        tagged_text
    )


def find_address(tagged_text: str) -> re.Match[str] | None:
    """Find the first words that say who is reminded. Later ones are part of the title."""
    matches = [match for pattern in ADDRESS_PATTERNS if (match := pattern.search(tagged_text))]
    addresses = [
        match
        for match in matches
        if not (
            match[0].lower().startswith("for ") and TITLE_MARKER_PATTERN.search(tagged_text, 0, match.start())
        )
    ]
    return min(addresses, key=lambda match: match.start(), default=None)


def _find_antecedent(
    address: re.Match[str], tagged: TaggedText[KnownContact], state: ParseState
) -> Span | None:
    """Return the name that "him" or "her" stands for. Ask about any other word that is not a contact."""
    unknown = compile_words(UNKNOWN_PERSON).search(
        mask_matches(compile_words(PERSON), tagged.text), *address.span("people")
    )
    if unknown is None:
        return None
    earlier_names = tagged.list_names((0, address.start()))
    if PRONOUN_PATTERN.fullmatch(unknown[0]) and len(earlier_names) == 1:
        subject = SUBJECT_PATTERN.search(tagged.text, 0, address.start())
        has_own_title = TITLE_MARKER_PATTERN.search(tagged.text, address.end())
        state.claim_spans([subject.span()] if subject else [earlier_names[0].span] if has_own_title else [])
        return earlier_names[0].span
    names = [contact.name for contact in state.context.contacts]
    raise MissingDetailError(
        "recipient",
        f"I can't find “{unknown[0]}” in your contacts. Who is this for?",
        [*get_close_matches(unknown[0].title(), names, cutoff=0), "Me"],
        unknown.span(),
    )


def claim_recipients(state: ParseState) -> Recipients:
    tagged = tag_names(state.remainder, state.context.contacts)
    address = find_address(tagged.text) or _find_bare_name(tagged.text)
    spans = [
        match.span() for match in ADDITION_PATTERN.finditer(tagged.text, address.end() if address else 0)
    ]
    state.claim_spans(spans)
    if address is None:
        return read_people(tagged, spans, state)
    antecedent = _find_antecedent(address, tagged, state)
    people = read_people(tagged, [address.span("people"), *filter(None, [antecedent]), *spans], state)
    state.claim_spans([address.span()])
    if not compile_words(REMIND).search(address[0]):
        state.claim_match(PURPOSE_PATTERN)
    return Recipients(people.contacts, people.names_owner, address.span(), list_channels(address[0]))
