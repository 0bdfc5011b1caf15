"""Reads "Jonas paid me back 30", and tells money between people apart from the user's own expenses."""

import re
from datetime import date
from uuid import UUID, uuid4

from belfry.ai.context import NamedRecord
from belfry.ai.names import NameMatch, find_names
from belfry.ai.text import MASK, compile_words
from belfry.assistant.cards import RepaymentCard
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import KnownContact, KnownSpace
from belfry.assistant.extractors.amounts import (
    CURRENCY_PATTERN,
    convert_to_minor_units,
    find_amounts,
    resolve_currency,
)
from belfry.assistant.extractors.periods import claim_time_filter
from belfry.assistant.extractors.recipients import require_one_record
from belfry.assistant.extractors.spaces import require_one_space
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import POLITE_PREFIX

# The patterns run on a text in which "@" stands for each name and "#" for the amount.
OPENING = rf"(?:yesterday,? |today,? )?{POLITE_PREFIX}(?:(?:record|log|add|mark)(?: that)?:? )?(?:an? )?"
ADVERBS = r"(?:'s|'ve| has| have)?(?: just| already| finally| now)?"
USER = f"(?:i{ADVERBS} )?"
REPAID = "(?:paid|payed|repaid|reimbursed|refunded)"
TRANSFER_VERB = "(?:gave|given|sent|pinged|transferred|wired|handed|returned|venmoed)"
# The amount must be money, unlike that of "gave Priya 3 eggs".
TRANSFERRED = (
    rf"{TRANSFER_VERB}(?=[^#]{{0,12}}#(?! (?!back|to|for|in|on|cash|yesterday|last|this|of|i\b|s?he\b)\w))"
)
PAID = f"(?:{REPAID}|{TRANSFERRED})"
SETTLED = "(?:settled?|squared?)(?: up)?"
NOUN = "(?:# )?(?:repayment|payment|settlement)(?: of #)?"
INCOMING_PATTERN = re.compile(
    rf"{OPENING}(?:@{ADVERBS} (?:{PAID} (?:me\b|(?:the |his |her )?(?:# )?back|# to me"
    r"|(?:over )?the # s?he owe|(?:# of )?what|(?:off )?(?:his|her|their) (?:debt|share))|repaid"
    rf"|(?:coughed|paid) up|as (?:paid|settled)|{SETTLED})|{USER}(?:got|received) (?:paid |my |the )?"
    rf"(?:# |money )?(?:back )?(?:from|by|off) @|{NOUN} from @|@ {NOUN})",
    re.IGNORECASE,
)
OUTGOING_PATTERN = re.compile(
    rf"{OPENING}(?:{USER}{PAID} (?:back )?(?:(?:(?:the )?# (?:back )?)?to )?@|{NOUN} to @"
    rf"|{USER}{SETTLED} my \w+ (?:with|to) @)",
    re.IGNORECASE,
)
BETWEEN_OTHERS_PATTERN = re.compile(
    rf"{OPENING}@{ADVERBS} {PAID} (?:back )?(?:# (?:back )?to )?@", re.IGNORECASE
)
SETTLING_PATTERN = re.compile(
    rf"{OPENING}(?:{USER}{SETTLED} (?:# )?with @"
    rf"|(?:@ and (?:i|me)|me and @)(?: have| are)? (?:{SETTLED}|even|quits|all square))",
    re.IGNORECASE,
)
PART_PATTERN = compile_words(r"half|some|part|most|fiver|tenner|hundred|\w+teen|(?:twen|thir|for|fif)ty")
REPAYMENT_WORDS_PATTERN = compile_words(
    rf"{REPAID}|{TRANSFER_VERB}|{SETTLED}|{NOUN}|received|coughed|even|quits|(?:for|towards) (?:the )?\w+"
)
DEBT_PATTERN = re.compile(rf"{OPENING}@ (?:still |now )?owes\b", re.IGNORECASE)


def _replace_details(state: ParseState, names: list[NameMatch[NamedRecord]]) -> str:
    text = state.command.text
    symbols = [(amount.span, "#") for amount in find_amounts(text, state.context.dates.locale)]
    for name in names:
        # In "paid Priya's rent", Priya is not who was paid.
        is_possessive = name.span[0] > 0 and text[slice(*name.span)].endswith("'s") and "payment" not in text
        symbols.append((name.span, MASK if is_possessive else "@"))
    for (start, end), symbol in sorted(symbols, reverse=True):
        text = text[:start] + symbol + text[end:]
    return text


def _choose_space(names: list[NameMatch[NamedRecord]], state: ParseState) -> KnownSpace:
    spaces = [
        space
        for space in state.context.shared_spaces
        if all(set(name.records) & set(space.other_members) for name in names)
    ]
    if not spaces:
        raise UnsupportedCommandError("They don't share a space, so there is no debt between them to repay.")
    named_spaces = find_names(state.remainder, spaces)[:1]
    state.claim_spans(name.span for name in named_spaces)
    return require_one_space(named_spaces[0].records if named_spaces else spaces, state)


def _choose_member_id(name: NameMatch[NamedRecord], space: KnownSpace, state: ParseState) -> UUID:
    members = [member for member in space.other_members if member in name.records]
    return require_one_record(NameMatch(name.span, members), state).id


def claim_repayment_date(state: ParseState) -> date | None:
    periods = claim_time_filter(state, prefers_past=True).periods
    if periods and periods[0].first_day > state.context.dates.today:
        raise UnsupportedCommandError("I can record a repayment once it has been made.")
    return periods[0].first_day if periods else None


def claim_repaid_amount(state: ParseState, space: KnownSpace) -> int | None:
    amounts = find_amounts(state.remainder, state.context.dates.locale)
    state.claim_spans(amount.span for amount in amounts[:1])
    amounts = find_amounts(state.command.answers.get("amount", ""), state.context.dates.locale) or amounts
    if not amounts and (CURRENCY_PATTERN.search(state.remainder) or PART_PATTERN.search(state.remainder)):
        raise MissingDetailError("amount", "How much was it?")
    if not amounts:
        return None
    minor_units = convert_to_minor_units(amounts[0].value, space.currency)
    if minor_units is None or resolve_currency(amounts[0].unit, space.currency) != space.currency:
        raise UnsupportedCommandError(
            f"Tell me the amount in {space.currency}, the currency of {space.name}."
        )
    return minor_units


def _explain_contact_debt(contact: NamedRecord) -> str:
    if isinstance(contact, KnownContact) and contact.is_client:
        return (
            f"What {contact.name} owes or pays is the fee of an appointment. "
            "Open the appointment under Business to mark it paid or unpaid."
        )
    return f"To track money between you and {contact.name}, add them to a shared space."


def read_repayment_card(state: ParseState) -> RepaymentCard | None:
    """Return None, and claim nothing, if the command is not about a repayment."""
    context = state.context
    names = find_names(state.command.text, context.other_members)
    text = _replace_details(state, names)
    is_between_others, is_settling = BETWEEN_OTHERS_PATTERN.match(text), SETTLING_PATTERN.match(text)
    is_incoming = INCOMING_PATTERN.match(text)
    if not (is_between_others or is_settling or is_incoming or OUTGOING_PATTERN.match(text)):
        contacts = [] if names else find_names(state.command.text, list[NamedRecord](context.contacts))
        text = _replace_details(state, contacts)
        if contacts and (DEBT_PATTERN.match(text) or INCOMING_PATTERN.match(text)):
            raise UnsupportedCommandError(_explain_contact_debt(contacts[0].records[0]))
        return None

    names = names[: 2 if is_between_others else 1]
    if len(names) != (2 if is_between_others else 1):
        return None
    state.claim_spans(name.span for name in names)
    state.accept_spans(match.span() for match in REPAYMENT_WORDS_PATTERN.finditer(state.remainder))
    space = _choose_space(names, state)
    member_ids = [*(_choose_member_id(name, space, state) for name in names), space.own_member_id][:2]
    payer_id, payee_id = member_ids if is_between_others or is_incoming else reversed(member_ids)
    if payer_id == payee_id:
        raise UnsupportedCommandError("A repayment is between two different people.")
    day = claim_repayment_date(state) or context.dates.today
    return RepaymentCard(
        kind="repayment",
        id=uuid4(),
        space_id=space.id,
        from_member_id=payer_id,
        to_member_id=payee_id,
        is_payer_stated=not is_settling,
        amount=claim_repaid_amount(state, space),
        date=day,
    )
