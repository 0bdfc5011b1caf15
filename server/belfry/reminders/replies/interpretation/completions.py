"""Patterns of statements that a reminder's action is complete, such as "took them" or "fed the cat"."""

import re
from collections.abc import Sequence

from belfry.reminders.replies.interpretation.phrases import (
    APOLOGY,
    CLOCK_TIME,
    DURATION,
    ENDEARMENT,
    join_alternatives,
)
from belfry.reminders.replies.interpretation.tokens import APPROVAL, split_tokens
from belfry.reminders.replies.interpretation.vocabulary import SIGNIFICANT_WORDS

PAST_FORMS_BY_VERB = {
    "take": "took|taken",
    "pay": "paid|sent|transferred|settled|(?<=payment )made|made(?= the payment)",
    "book": "booked",
    "bring": "brought",
    "brush": "brushed",
    "buy": "bought|got",
    "call": "called|rang|rung|phoned|spoke to|spoken to",
    "change": "changed",
    "charge": "charged",
    "check": "checked|measured|tested",
    "clean": "cleaned",
    "collect": "collected|picked|got",
    "drink": "drank|had",
    "drop": "dropped off",
    "eat": "ate|eaten|had",
    "email": "emailed|sent",
    "empty": "emptied",
    "feed": "fed",
    "get": "got|bought|collected",
    "give": "gave|given",
    "lock": "locked",
    "measure": "measured|checked",
    "order": "ordered",
    "pack": "packed",
    "phone": "called|rang|rung|phoned",
    "pick": "picked|collected|got",
    "post": "posted|sent",
    "put": "put|took|taken",
    "read": "read",
    "renew": "renewed",
    "return": "returned",
    "ring": "called|rang|rung|phoned",
    "send": "sent",
    "sign": "signed",
    "submit": "submitted|sent",
    "test": "tested|checked",
    "use": "used|took|taken|had",
    "walk": "walked",
    "wash": "washed",
    "water": "watered",
}
GENERIC_MEDICATION = "tablets?|pills?|meds|medicines?|medications?|dose|capsules?"
MEDICATION_KINDS = ("vitamins?", "antibiotics?", "insulin", "drops", "inhaler", "injection")
MEDICATION_PURPOSES = ("blood pressure", "heart", "water", "pain", "eye")
DOSE_TIMES = ("morning", "lunchtime", "evening|night|bedtime")
DRUG_NAME = (
    "mg|[a-z]+(pril|olol|statin|sartan|dipine|prazole|formin|cillin|mycin|semide|thyroxine|farin|spirin)"
)
GENERIC_PAYMENT = "bill|money|payment|invoice"
PAYMENT_KINDS = ("rent", "fees?", "subs")
# "all the" is absent: "took all the pills" can report an overdose.
DETERMINER = "((my|me|the|our|todays|both|both my|both of my|both the|all my|all of my) )?"
PRONOUN = "(it|them|that|those|these|mine|both|all|it all|them all|them both|(both|all) of them)"
ADVERB = "((just|already|now|all|both|finally|definitely) )*"
ACTIVE_SUBJECT = f"((i|we) )?{ADVERB}(have )?{ADVERB}"
PASSIVE_VERB = f"((is|are|has been|have been|is been) )?{ADVERB}"
MEAL = "breakfast|lunch|lunchtime|dinner|tea|supper|food"
PAST_TIME = join_alternatives(
    "now|just now|already|earlier( on)?|today",
    "for (today|the day|tonight)|this (morning|afternoon|evening|am)",
    f"first thing|on time|as (usual|always|promised|requested|instructed)|at (about )?{CLOCK_TIME}",
    f"(about )?({DURATION}|a few minutes|a while|a moment|ages|hours) ago",
    f"(with|after|before|at) (my |a |some )?({MEAL}|coffee|water|cuppa)",
)


def _join_statements(*statements: str) -> str:
    # Only a leading apology is for the delay. "Took them all, sorry" can report a mistake.
    prefix = f"(and |{APOLOGY}( ({ENDEARMENT}) ,| ,)? )?"
    return f"{prefix}{join_alternatives(*statements)}( {PAST_TIME}){{0,3}}"


GENERIC_COMPLETION = _join_statements(
    f"{ACTIVE_SUBJECT}(done|sorted|completed|handled|(dealt with|seen to|taken care of))( {PRONOUN})?",
    f"{ACTIVE_SUBJECT}((did|took care of) {PRONOUN}|finished( it| that)?|got (it|that|them) done)",
    f"(it is|that is|they are|i am|it has been|everything is|everythings|that is (it|me|them|that)) {ADVERB}"
    "(done|sorted|complete|completed|handled|dealt with|taken care of)",
    "(i|we) (just |already )?(did|have)|(just|already) (did|have)",
    "(job|task|everything) (done|complete|completed)",
    "complete|done and dusted|done deal|mission accomplished|ticked off",
)
# In answer to several reminders, a statement with a singular or named object may mean only one of them.
PLURAL_COMPLETION = _join_statements(
    f"{ACTIVE_SUBJECT}(took|taken|had) (them|those|these|them all|all|all of them)",
    "(they are )?all taken|taken",
)


def build_completion_patterns(title: str) -> list[str]:
    """A statement about another action than that of `title` matches none of the patterns."""
    title_words = [token for token in split_tokens(title) if token.isalpha()]
    verb = title_words[0] if title_words and title_words[0] in PAST_FORMS_BY_VERB else None
    statement_lists = [_build_title_statements(verb, title_words[1:] if verb else title_words)]
    medication = _build_medication_pattern(title_words)
    if verb in (None, "take", "use", "give"):
        # The title can be the name of a drug that no pattern knows.
        statement_lists.append(_build_medication_statements(medication or "dose"))
    if verb == "pay" or (verb is None and medication is None):
        payment = join_alternatives(GENERIC_PAYMENT, *_filter_by_title(PAYMENT_KINDS, title_words))
        statement_lists.append(
            _build_statements(PAST_FORMS_BY_VERB["pay"], payment, "( in full| yesterday)?")
        )
    return [_join_statements(*statements) for statements in statement_lists]


def _filter_by_title(patterns: Sequence[str], title_words: list[str]) -> list[str]:
    return [pattern for pattern in patterns if re.search(rf"\b({pattern})\b", " ".join(title_words))]


def _build_medication_pattern(title_words: list[str]) -> str | None:
    """Return the ways to name the title's medication and no other, or `None` if the title has none."""
    if not _filter_by_title([GENERIC_MEDICATION, DRUG_NAME, *MEDICATION_KINDS], title_words):
        return None
    dose_time, purpose = (
        join_alternatives(*_filter_by_title(qualifiers, title_words) or qualifiers)
        for qualifiers in (DOSE_TIMES, MEDICATION_PURPOSES)
    )
    noun = join_alternatives(GENERIC_MEDICATION, *_filter_by_title(MEDICATION_KINDS, title_words))
    return f"({dose_time} )?({purpose} )?{noun}"


def _build_medication_statements(medication: str) -> list[str]:
    return [
        *_build_statements("taken|swallowed", medication),
        # "I've had it" can be a complaint.
        f"{ACTIVE_SUBJECT}(took|popped|had(?! it$)) ({PRONOUN}|{DETERMINER}{medication})",
        "(just|already) had it|(all |both |already )?took|down the hatch",
    ]


def _build_title_statements(verb: str | None, object_words: list[str]) -> list[str]:
    # Beside other words, a meal usually gives the time, as in "Insulin before dinner".
    time_words = MEAL.split("|") if object_words[1:] else []
    nouns = [re.escape(word) for word in object_words if word not in SIGNIFICANT_WORDS.union(time_words)]
    title_object = " ".join(word for word in object_words if word not in ("your", "the", "my", "out", "up"))
    # The whole object is safe even if one of its words is significant, as in "blood pressure".
    is_compound = " " in title_object
    noun = join_alternatives(*nouns, *([re.escape(title_object)] if is_compound else []))
    noun_phrase = f"({noun}s?( {noun}){{0,3}}|him|her)"
    particle = "( out)?" if "out" in object_words else "( up)?"
    statements = _build_statements(
        f"({PAST_FORMS_BY_VERB.get(verb or '', 'done')}){particle}", noun_phrase, particle
    )
    if "out" in object_words:
        statements.append(f"{DETERMINER}{noun_phrase} {PASSIVE_VERB}out")
    return statements


def _build_statements(past_forms: str, noun_phrase: str, suffix: str = "") -> list[str]:
    """Return the active and passive patterns: "I've paid the rent", "did the rent", "rent is paid"."""
    noun_phrase = f"{DETERMINER}{noun_phrase}"
    return [
        f"{ACTIVE_SUBJECT}({past_forms})( {PRONOUN}| {noun_phrase})?{suffix}",
        f"{ACTIVE_SUBJECT}(did|done|sorted) {noun_phrase}",
        f"({noun_phrase}|it|that|they) {PASSIVE_VERB}({past_forms}|done|sorted|{APPROVAL}){suffix}",
    ]
