import re
from uuid import uuid4

from belfry.ai.categories import CategoryProposer
from belfry.ai.dates.repeat_phrases import REPEAT_ADVERB
from belfry.ai.dates.repeats import parse_period
from belfry.assistant.cards import BillCard
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.creation.expenses import UNREAD_MONEY_PATTERN
from belfry.assistant.extractors.amounts import find_amounts
from belfry.assistant.extractors.prices import claim_amount, require_amount
from belfry.assistant.extractors.schedules import claim_schedule, require_named_day
from belfry.assistant.extractors.sharing_phrases import SPLIT_PATTERN
from belfry.assistant.extractors.spaces import claim_category, claim_space
from belfry.assistant.extractors.titles import SENTENCE_PATTERN, claim_noun_frame, require_title
from belfry.assistant.parsing.state import ParseState
from belfry.core.repeats.rules import join_rule, split_rule

MONTHS_PER_YEAR = 12
DUE_DATE_ANSWERS = ["Today", "Tomorrow", "On the 1st", "On the 15th"]
RATE_PATTERN = re.compile(
    r"(?:(?:(?<!in )\ba |\bper |/ ?)(?P<period>week|fortnight|month|quarter|year)|/mo|\bpcm"
    rf"|\b(?P<adverb>{REPEAT_ADVERB}))\b",
    re.IGNORECASE,
)
BILL_NOUN = "(?:bills?|payment|expense|subscription|direct debit|standing order)"
FRAME_WORDS = (
    "track|pay|regular|one.off|next|first|due|payable|paid|taken|costs?|renews"
    "|(?:comes?|goes|going|coming) out"
)


def claim_rate(state: ParseState) -> str | None:
    """Claim "a month" or "quarterly", and return it as a repeat rule."""
    rate = state.claim_match(RATE_PATTERN)
    if rate is None:
        return None
    frequency, interval = parse_period(rate["period"] or rate["adverb"] or "month")
    return f"FREQ={frequency};INTERVAL={interval}"


def convert_to_bill_rule(rule: str) -> str:
    """A bill repeats from its first due date, so its rule has only a frequency and an interval."""
    parts = split_rule(rule)
    frequency, interval = parts["FREQ"], int(parts.get("INTERVAL", 1))
    if frequency == "YEARLY":
        frequency, interval = "MONTHLY", interval * MONTHS_PER_YEAR
    has_own_days = "," in rule or (frequency == "MONTHLY" and "BYDAY" in parts)
    if frequency not in ("WEEKLY", "MONTHLY") or has_own_days or {"COUNT", "UNTIL"} & set(parts):
        raise UnsupportedCommandError(
            "A bill repeats on one date every so many weeks or months, with no end date."
        )
    return join_rule({"FREQ": frequency} | ({"INTERVAL": str(interval)} if interval > 1 else {}))


def build_bill_card(state: ParseState, proposer: CategoryProposer) -> BillCard:
    context = state.context
    space = claim_space(state)
    if not space.is_personal:
        state.claim_match(SPLIT_PATTERN)
    rate = claim_rate(state)
    # A certain amount is claimed first, so that it is not read as a day or a time.
    amounts = find_amounts(state.remainder, context.dates.locale)
    price = claim_amount(state, amounts[0], space.currency) if len(amounts) == 1 else None
    phrase = claim_schedule(state, context.dates)
    price = price or claim_amount(
        state, require_amount(state, state.remainder, "How much is the bill?"), space.currency
    )
    category = claim_category(state, state.remainder, space)
    claim_noun_frame(state, BILL_NOUN, FRAME_WORDS)
    name = require_title(
        state, "What is the bill for?", UNREAD_MONEY_PATTERN, SPLIT_PATTERN, SENTENCE_PATTERN
    )
    if phrase is None or not phrase.has_date:
        raise MissingDetailError("time", f"When is “{name}” next due?", DUE_DATE_ANSWERS)
    require_named_day(phrase, state)
    rule = phrase.repeat_rule or rate
    proposal = proposer.propose_category(name, space.categories, context.expense_history)
    return BillCard(
        kind="bill",
        id=uuid4(),
        name=name,
        amount=price.minor_units,
        currency=price.currency,
        space_id=space.id,
        category_id=category.id if category else proposal.category_id if proposal else None,
        first_due_date=phrase.start_at.date(),
        repeat_rule=convert_to_bill_rule(rule) if rule else None,
    )
