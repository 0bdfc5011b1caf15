import re
from dataclasses import dataclass, replace
from datetime import date
from uuid import uuid4

from belfry.ai.categories import CategoryProposer
from belfry.ai.context import NamedRecord
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.names import find_names
from belfry.ai.text import (
    MASK,
    Span,
    build_title,
    compile_words,
    join_alternatives,
    mask_matches,
    mask_outside,
    mask_spans,
)
from belfry.assistant.cards import ExpenseCard
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.extractors.amounts import CURRENCY, find_amounts
from belfry.assistant.extractors.prices import (
    UNIT_PRICE_PATTERN,
    Price,
    claim_amount,
    multiply_unit_price,
    require_amount,
)
from belfry.assistant.extractors.sharing import Sharing, claim_sharing
from belfry.assistant.extractors.spaces import claim_category
from belfry.assistant.extractors.titles import CORRECTION_WORDS_PATTERN
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME
from belfry.assistant.parsing.unused_words import KEEP_ANSWER, build_unused_words_error, is_kept_in_title
from belfry.assistant.parsing.vocabulary import CREATION_VERB, REST_OF_CLAUSE, WORD_SEPARATOR
from belfry.assistant.schemas import MAX_COMMAND_COUNT
from belfry.money.expenses.schemas import PaymentInput

# With one of these words, the amount may not have been spent.
NOT_SPENT = (
    r"(?:not|\w+n't|nearly|almost|might|maybe|would|will|should|(?:going|want|about) to|gonna|quoted"
    r"|(?:going|gone|goes) up|payable|due|owing|unpaid|outstanding|came(?! to)|arrived|wages?|salary|bonus"
    r"|income|cashback|rebate|winnings|returned|cancell?ed|are|apparently|earned|received|saved|won|sold"
    r"|found|borrowed)\b"
)
SPENDING_ACTION = join_alternatives(
    r"(?:i|we)(?:'ve)?(?: just| only| had to)? \w+(?: out| up)?",  # "I had to fork out"
    r"(?:\w+ed|blew)(?: out)?",  # "splashed out"
)
EXPENSE_NOUN = f"(?:an?{WORD_SEPARATOR})?(?:new )?(?:expense|payment|purchase|spend)"
EXPENSE_REQUEST = join_alternatives(
    f"(?:(?:{CREATION_VERB}|track){WORD_SEPARATOR})?{EXPENSE_NOUN}(?: of)?",  # "add an expense of"
    "(?:add|log|record|track|put|note|charge|(?:i )?gave)(?: down| in| that)?",  # "put down"
)
SPENDING_VERB = r"(?:spent|spnt|paid|payed|bought|(?<![\w,] )(?:got|grabbed|dropped|had)|(?<=i )(?:got|had))"
FRAME_PATTERN = compile_words(
    # "splashed out [40] on shoes"
    rf"^\W*(?![^{MASK}]*\b{NOT_SPENT}){SPENDING_ACTION}(?= {MASK}+ (?:on|for|at|in|down) )",
    rf"^\W*{EXPENSE_REQUEST}",
    f"(?:(?:i|we)(?:'?ve| have)? )?(?:just )?{SPENDING_VERB}(?: about| around)?",  # "I just spent about"
    "(?:(?:it|that|which|they) )?(?:cost(?:s|ed)?(?: me| us)?|was|were|came to|set me back)",  # "it cost me"
    "(?:in )?total|altogether",
    "(?:to|in) my (?:expenses|spending)|as an expense",
    "(?:log|add|record) (?:it|that)",
    f"(?:for|of|at|about|an?|another|on)(?= {MASK})",  # "lunch for [12]"
)
DEADLINE_PATTERN = compile_words(rf"(?:by|before|until|till) (?:the )?(?:\d\w*|{DAY_WORD})")
LEADING_WORDS_PATTERN = re.compile(r"^(?:\W*\b(?:on|for|at|in|an?|the|some)(?= ))+", re.IGNORECASE)
ITEM_SEPARATOR_PATTERN = re.compile(r",? and (?:then )?|, | plus ", re.IGNORECASE)
PRICE_END_PATTERN = re.compile(r"\W*$| (?:on|for|at) ", re.IGNORECASE)
MARKED_AMOUNT = join_alternatives(
    rf"{CURRENCY} ?\d[\d.,]*",  # "£5"
    rf"\d[\d.,]* ?(?:{CURRENCY}|%)",  # "10%"
    r"\d+\.\d\d",  # "2.50"
)
NOT_AFTER_LINKING_WORD = "(?<!for )(?<!with )(?<!to )(?<!from )(?<!at )(?<!and )"
MONEY_DETAIL = join_alternatives(
    r"(?:plus|minus|or) (?:an? )?\d+|\d+ or",  # "plus 3"
    r"i|we|he|she|they|(?:the )?\w+ of us",  # "the three of us"
    rf"(?:{NAME} |\w+ )?(?:owes?|pays?|refund(?:ed)?)",  # "Ana owes"
    "half(?! an? | term| pint)",
    "(?:flat|house|room) ?mates?|everyone|joint|kitty|ways|my share",
    "grand|hundred|thousand|million|dollars|euros|pounds(?! of)",
    "(?:a|per) (?:week|month|year)",
    rf"(?<={MASK} )\d\d(?= (?:on|for|at) |\W*$)",  # "[12] 50 on lunch"
    NOT_SPENT,
    rf"{NOT_AFTER_LINKING_WORD}{NAME}(?=\W*$| {MASK})(?!')",  # "taxi Ana [12]"
)
# Words about a second amount, a share or a payer that did not reach a field.
UNREAD_MONEY_PATTERN = compile_words(
    f"(?:(?:plus|minus|and|with|including) (?:an? )?)?{MARKED_AMOUNT}(?: tip| off)?",  # "plus a 10% tip"
    rf"{MONEY_DETAIL}\b{REST_OF_CLAUSE}",
)


@dataclass(frozen=True)
class _Item:
    span: Span
    day: date | None
    price: Price
    category: NamedRecord | None


def _parse_past_phrase(text: str, state: ParseState) -> DatePhrase | None:
    """Amounts are hidden first, so that the 12 of "paid 12 March rent" is not read as a day."""
    dates = replace(state.context.dates, prefers_past=True)
    amounts = find_amounts(text, dates.locale)
    spans = [amount.span for amount in amounts if amount.evidence or len(amounts) == 1]
    return parse_date_phrase(mask_matches(UNIT_PRICE_PATTERN, mask_spans(text, spans)), dates)


def claim_expense_date(state: ParseState, text: str) -> date | None:
    """A period such as "for March" stays in the note. `text` is all or part of `state.remainder`."""
    phrase = _parse_past_phrase(text, state)
    if phrase is None or phrase.repeat_rule:
        return None
    if deadline := DEADLINE_PATTERN.search(text):
        raise build_unused_words_error(state, deadline.span())
    if phrase.end_at and not phrase.has_time:
        if compile_words("last|weekend").search(text, *phrase.spans[0]):
            answers = [f"On {day.day} {day:%B}" for day in (phrase.start_at, phrase.end_at)]
            raise MissingDetailError("time", "Which day was it?", answers, phrase.spans[0])
        state.reserve_for_title(phrase.spans)
        return None
    if phrase.start_at.date() > state.context.dates.today:
        raise build_unused_words_error(state, phrase.spans[0])
    state.claim_spans(span for span in phrase.spans if span != phrase.duration_span)
    return phrase.start_at.date()


def _split_items(state: ParseState) -> list[Span]:
    """Split "12 on lunch and 30 on petrol", but not "2 coffees and a cake for 9"."""
    text = state.remainder
    spans: list[Span] = []
    start = 0
    for end, next_start in [
        *(match.span() for match in ITEM_SEPARATOR_PATTERN.finditer(text)),
        (len(text), 0),
    ]:
        item = text[start:end]
        amounts = find_amounts(item, state.context.dates.locale)
        if len(amounts) == 1 and (amounts[0].evidence or PRICE_END_PATTERN.match(item, amounts[0].span[1])):
            spans.append((start, end))
            start = next_start
    is_surcharge = compile_words("tip|service|delivery|each|share|owes?|of (?:it|that|which)").search(text)
    return [*spans[:-1], (spans[-1][0], len(text))] if spans and not is_surcharge else [(0, len(text))]


def _claim_item(state: ParseState, span: Span, sharing: Sharing) -> _Item:
    day = claim_expense_date(state, mask_outside(state.remainder, span))
    text = mask_outside(state.remainder, span)
    amount = multiply_unit_price(require_amount(state, text, "How much was it?"), text)
    price = claim_amount(state, amount, sharing.space.currency)
    return _Item(span, day, price, claim_category(state, text, sharing.space))


def _reject_unread_member(state: ParseState) -> None:
    """Unless they were only company, a member who is named has a part in the payment or the split."""
    for name in find_names(state.remainder, state.context.other_members):
        is_company = state.remainder.endswith("with ", 0, name.span[0]) or state.remainder.endswith(
            "'s", *name.span
        )
        if not (is_company or is_kept_in_title(state, name.span)):
            raise build_unused_words_error(state, name.span, [KEEP_ANSWER])


def build_expense_cards(state: ParseState, proposer: CategoryProposer) -> list[ExpenseCard]:
    """Several items share the space and the split, and the first date unless they state their own."""
    context = state.context
    sharing = claim_sharing(state)
    spans = _split_items(state)
    if len(spans) > MAX_COMMAND_COUNT:
        raise UnsupportedCommandError(
            f"That's a lot at once. Send me up to {MAX_COMMAND_COUNT} expenses at a time."
        )
    items = [_claim_item(state, span, sharing) for span in spans]
    default_day = next((item.day for item in items if item.day), context.dates.today)
    state.claim_matches(FRAME_PATTERN)
    _reject_unread_member(state)
    notes = state.claim_title(CORRECTION_WORDS_PATTERN, UNREAD_MONEY_PATTERN, span=(0, len(state.remainder)))
    cards = []
    for item in items:
        note = build_title(LEADING_WORDS_PATTERN.sub("", notes[slice(*item.span)]))
        proposal = (
            None
            if item.category
            else proposer.propose_category(note, sharing.space.categories, context.expense_history)
        )
        cards.append(
            ExpenseCard(
                kind="expense",
                id=uuid4(),
                space_id=sharing.space.id,
                amount=item.price.minor_units,
                currency=item.price.currency,
                date=item.day or default_day,
                note=note,
                category_id=item.category.id if item.category else proposal.category_id if proposal else None,
                ai_category_confidence=proposal.confidence if proposal else None,
                split_mode=sharing.split_mode,
                payments=[PaymentInput(member_id=sharing.payer_id, amount=item.price.minor_units)],
                shares=sharing.shares,
            )
        )
    return cards
