"""The patterns for who paid an expense, who shares it and in what proportions."""

import re

from belfry.ai.dates.vocabulary import SMALL_NUMBER
from belfry.ai.text import compile_words, join_alternatives
from belfry.ai.word_lists import EXCEPTION
from belfry.assistant.parsing.tagging import NAME, OWNER, PEOPLE, PERSON

SPLIT_VERB = join_alternatives(
    "split(?:ting)?|spilt|shar(?:ed?|ing)|divided?",
    "(?:went|go|going) (?:halves|halfs|dutch)",
    "halves|half each",
)
SPLIT_SUBJECT = "(?:and )?(?:(?:we|i|to be|to) )?"
SPLIT_OBJECT = "(?: it| this| that| the (?:bill|cost)(?: of)?)?"
SPLIT_ADVERB = "(?: equally| evenly| in half| down the middle)?"
NOT_A_NOUN = "(?<!banana )(?<!my )"  # Excludes "banana split" and "my share".
NOT_AN_ADJECTIVE = "(?! (?:platter|plate|bag|peas))"  # Excludes "sharing platter".
# "and we split the bill evenly"
SPLIT_PATTERN = compile_words(
    f"{SPLIT_SUBJECT}{NOT_A_NOUN}{SPLIT_VERB}{SPLIT_OBJECT}{SPLIT_ADVERB}{NOT_AN_ADJECTIVE}"
)
NOT_SPLIT_PATTERN = compile_words(f"(?:don'?t|do not|not|no) {SPLIT_VERB}(?: it| this)?(?! with)")
EVERYONE = join_alternatives(
    "everyone|everybody",
    r"(?:all|the) (?!two )(?:\w+ )?of us",  # "the four of us"
    r"us all|us(?! \w)|all(?! \w)",
    "the (?:group|others)",
    "(?:my |the )?(?:flat|house|room) ?mates",
)
EVERYONE_PATTERN = compile_words(f"(?:with|between|among(?:st)?|for|across) {EVERYONE}", "equally|evenly")
EQUAL_SPLIT_PATTERN = compile_words("equal(?:ly)?|evenly|halves|in half|half each|down the middle|ways?")
WAYS_PATTERN = compile_words(f"({SMALL_NUMBER})[ -]ways?")
RATIO = join_alternatives(
    r"(?:(?<=split )|(?<=split it ))\d\d?%?(?:[/-]\d\d?%?)+",  # "split 50-30-20"
    r"\b\d[05]/\d[05]\b(?<!/05)(?<!/10)",  # Matches "60/40", but not the date "20/05".
)
RATIO_PATTERN = re.compile(RATIO, re.IGNORECASE)
PERCENTAGE = r"\d\d?(?: ?%| percent)"
NAMED_PERCENTAGE = join_alternatives(
    f"{PERSON}(?: pays?| owes?|:)? {PERCENTAGE}",  # "Ana pays 40%"
    f"{PERCENTAGE} (?:for |to )?(?:{PERSON}|mine)",  # "60% for me"
)
NAMED_PERCENTAGES_PATTERN = compile_words(
    f"{NAMED_PERCENTAGE}(?:(?:,? and|,| /)? {NAMED_PERCENTAGE}){{1,20}}"
)

PAYMENT_VERB = "(?:has |just )?(?:paid|payed|spent|bought|covered|got|picked up)"
PAYER_PATTERN = compile_words(
    f"(?:paid(?: for)?|bought|covered) by {PERSON}",  # "paid by Ana"
    f"(?<!and )(?<!with )(?:and |but |which )?{NAME} {PAYMENT_VERB}(?: for it| it)?",  # "Ana paid for it"
    r"(?<=, )(?:i|she|he) paid(?: for it)?(?=\W*$|,)",  # "lunch with Ana, she paid"
)
LENDING_VERB = "(?:lent|loaned|spotted)"
DEBTOR_PATTERN = compile_words(f"{PEOPLE} owes? me(?! half)", f"(?:i )?{LENDING_VERB} {NAME}")
CREDITOR_PATTERN = compile_words(f"(?:i )?owe {NAME}", f"{NAME} {LENDING_VERB} me")
BENEFICIARY_PATTERN = compile_words(
    "(?:for|on) (?:me|my)",
    r"(?<=[^\w] )(?:me|my)",  # "[Ana bought] my ticket"
)
HALF_SHARE_PATTERN = compile_words(f"(?:and )?{NAME} (?:owes(?: me)?|pays|is paying) half(?: of it)?")
PAIR_PATTERN = compile_words("(?:(?:just|only|for|between) )*(?:the two of us|us two|both of us)")
BEFORE_LIST = r"(?=\S+ (?:and|&) |\S+, )"
# "Ana and I are splitting"
SUBJECT_PATTERN = compile_words(f"{BEFORE_LIST}{PEOPLE}(?= (?:are |have |just )?{SPLIT_VERB})")
PARTICIPANTS_PATTERN = compile_words(f"(?:but )?(?:just |only )?(?:with|w/|between|among(?:st)?) {PEOPLE}")
# "just for Ana and me"
LIMITED_PARTICIPANTS_PATTERN = compile_words(
    rf"(?:(?:just|only) (?:for |between )?|between |for )(?=\S+ and ){PEOPLE}"
)
EXCLUDED_PATTERN = compile_words(
    f"(?:(?:but )?not|{EXCEPTION}|without|leave out)(?: for| with)? {PEOPLE}",  # "except for Ana"
    f"(?:but )?(?:leave|count) {PEOPLE} out(?: of it)?",  # "count Ana out"
)

WORD = r"[^\W\d]+"
PAYMENT_METHOD_PREFIX = "(?:card|cash|credit|debit|bank|che|direct|paypal|apple|google|contactless|phone)"
NON_NAME_OPENING = "(?:i|we|i?'?ve|just|also|already|have|today|yesterday)"
# These two search the text that is left after the members' names are claimed.
UNKNOWN_MEMBER_PATTERN = compile_words(
    rf"paid by (?!me\b|{PAYMENT_METHOD_PREFIX})({WORD})",  # "paid by Sam"
    rf"^\W*(?!{NON_NAME_OPENING}\b)({WORD}) (?:(?:paid|spent)(?= \W?\d)|bought|owes me)",  # "Sam paid 20"
    f"i owe ({WORD})",
)
UNKNOWN_COMPANION_PATTERN = compile_words(f"(?:with|between(?: me and)?) ((?:my |the |an? )?{WORD})")
PRONOUN_PATTERN = compile_words("he|she|him|her(?! [a-z])")
PERSON_PATTERN = compile_words(NAME, f"(?P<owner>{OWNER}|mine)")
