"""A title is one run of the user's words. The words that frame a command are trimmed from around it."""

import re

from belfry.ai.text import MASK, build_title, compile_words, join_alternatives
from belfry.ai.word_lists import ACTION_VERB, read_word_pattern
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.parsing.corrections import CORRECTION
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import (
    CLAUSE_END,
    FINITE_VERB,
    OBJECT_PRONOUN,
    PERIOD,
    PLACING_VERB,
    POLITE_PREFIX_PATTERN,
    POLITE_SUFFIX_PATTERN,
    REST_OF_CLAUSE,
    SUBJECT,
    TEXT_END,
    UP_TO_TITLE,
)

FRAME_WORD = read_word_pattern("frame_words")
FRAGMENT_START = rf"(?:^|(?<=[,.;:!?{MASK}-] )|(?<={MASK}))"
QUOTATION_PATTERN = re.compile(r""""[^"]+"|(?<!\w)'\w.*'(?!\w)""")
# A fragment lies between fields or punctuation. In "to get up", the same words are a title.
FRAME_FRAGMENT_PATTERN = compile_words(
    rf"{FRAGMENT_START}(?!to \w|up\b)(?:(?:{FRAME_WORD}|then|by|from|due|start(?:s|ing)|beginning)\b(?!') ?)+"
    rf"(?<! )(?:{CLAUSE_END}|(?=[:?]| -))"
)
# A remark follows the title as a statement of its own: "buy milk, we've run out".
REMARK_PATTERN = re.compile(
    rf"\w(?:\W*(?:[,.;!?]| -)|\W*{MASK}(?= (?:because|cos|as|otherwise) )) "
    rf"(?P<remark>(?:(?:because|cos|as|since|or|otherwise) )?"
    rf"(?:{SUBJECT}|(?:the|my|his|her|our) \w+(?: \w+)?(?:'s| {FINITE_VERB}))\b)[^{MASK}]*$",
    re.IGNORECASE,
)
SENTENCE_END = r"(?<!\b[dm]r)(?<!\bms)(?<!\bst)(?<!\bmrs)(?<!\b\w)[.!?;] "
NO_LIST_COMMA = rf",(?= \w+ \w)(?![^{MASK}]*(?:,| and ))"
# After a field or punctuation, a title can only go on with a linking word: "lunch tomorrow with Ana".
STRAY_WORDS_PATTERN = re.compile(
    rf"\w[^\w{MASK}]*(?:{MASK}|{SENTENCE_END}|{NO_LIST_COMMA})\W*\b"
    r"(?!(?:with|w|at|in|on|for|about|to|that|and|from|of|re|so|because|before|after)\b(?!'))"
    rf"(?P<words>\w(?:[^,.{MASK}]*\w)?)",
    re.IGNORECASE,
)
CORRECTION_WORDS_PATTERN = compile_words(
    rf"(?:{CORRECTION}|(?<!say )sorry|actually|forget it|never ?mind|instead(?! of)"
    rf"|(?<={MASK} )no(?= \d| {MASK})){REST_OF_CLAUSE}"
)
CONTACTING_VERB = "(?:text|call|ring|phone|e-?mail|whatsapp|tell|notify|alert|let)"
COMMAND_WORDS = join_alternatives(
    "remind(?:ers?|ed|ing)",
    "(?<!to )(?<!^)remind me",  # "dentist and remind me"
    "priority|urgent(?:ly)?",
    r"(?:\w+ )?tasks?(?=:)|(?:an?|new) (?:task|habit)|to-?do",  # "work task:"
    "repeat(?:s|ing)?(?! prescription)|recurring",
    "(?:can|could|would) you",
    "and (?:keep|let|update|copy) (?:me|us)",  # "and keep me posted"
    r"escalat\w+|as (?:an? |the )?back-?ups?",
    "(?:to|on|in) (?:my|the) (?:calendar|diary|list|tasks|notes)",
    f"(?<=[,.] )(?:then |just )?{CONTACTING_VERB} (?:{OBJECT_PRONOUN}|then)",  # "tablets, then ring him"
)
COMMAND_WORDS_PATTERN = compile_words(f"(?:(?:and|with|an?|set|add) )*{COMMAND_WORDS}{REST_OF_CLAUSE}")
# No title opens with these words, so they are what is left of an option: "as well as me", "around teatime".
LEFTOVER_OPENING_PATTERN = re.compile(
    r"^\W*(?P<words>(?:as|also|too|both|plus|or|at|by|around|round|before|after|during|until|till|from|via"
    rf"|when|while|every|each|only|again|myself|that (?:same )?{PERIOD})\b(?!-){UP_TO_TITLE})",
    re.IGNORECASE,
)
LEFTOVER_ENDING_PATTERN = compile_words(
    rf"(?:each|every|or|but|the (?:last|next|first))(?= (?:and )?{MASK})|of the (?:week|month)"
    r"|(?<=, )\w+ly(?=\W*$)"
)
# These words are said to Belfry, and are not about the record.
ASIDE_PATTERN = compile_words(
    r"(?<!say )(?:thanks|cheers)(?: \w+)?(?=\W*$)|at some point|to do list|apparently|obviously|hopefully"
    r"|(?<!is )(?<!'s )(?<!are )(?:ok|okay|alright|yeah|tho|though|anyway|btw|tbh|fr|full stop|critical"
    rf"|crucial|essential|eventually|sometime|someday|i (?:think|guess|suppose)){CLAUSE_END}"
)
PRONOUN_OBJECT_PATTERN = re.compile(
    r"^\W*(?:to )?(?:\w+ )?(?P<words>it|this|that|them|(?:this|that) one)"
    r"(?: (?:up|off|out|back|again|to|for))*\W*$",
    re.IGNORECASE,
)
# The verbs with which people report a charge or a visit: "the gym takes 30", "the plumber comes at 3".
REPORTING_VERB = (
    r"(?:takes|took|charged|collects|debits|comes|came|goes|went|arrive[sd]|landed|expires|gets|says|said"
    r"|kicks|opens|closes|shuts|had|confirmed|cancell?ed|finishes|happens|falls|works out|runs out|resumes"
    r"|restarts|ends|rises|increases|\w+[^s\W]s(?= (?:an?|the|my|our|us|his|her)\b))"
)
SENTENCE_OPENING_PATTERN = re.compile(
    rf"^\W*(?P<words>(?:{SUBJECT}|{FINITE_VERB}|me|us|but|or|\w+ (?:i|we))\b(?!-)[^,.{MASK}]*(?<! ))",
    re.IGNORECASE,
)
"""For the title of a task or a habit, which is an action."""
# The purpose of an event can be in its title: "trip to see Ana".
NOT_A_PURPOSE = "(?!see|meet|visit|plan|review|sign)"
SENTENCE_WORD = join_alternatives(
    rf"(?-i:(?!IT\b)){SUBJECT}",  # Excludes "IT review".
    rf"(?!(?:is|are) \w+ing){FINITE_VERB}",  # Excludes "Ana is visiting".
    REPORTING_VERB,
    "me|now|not|off(?<='s off)",
    "(?-i:will)",  # Excludes the name Will.
    "add|put|write|schedule|running late",
    f"to {NOT_A_PURPOSE}{ACTION_VERB}",  # "to buy"
    rf"{FRAGMENT_START}(?:\w\w+[^e]ed (?:up|into|for|to|an?|the|my)|off(?=\W*$| the))",  # "signed up"
    r"\w+(?:al|ab|ib|ive|ful|ent|ite)ly",  # "probably"
    "usual|maybe|perhaps|tbc",
    rf"to {NOT_A_PURPOSE}\w+ (?:the|my)",  # "to descale the kettle"
    f"down{TEXT_END}",
)
SENTENCE_PATTERN = compile_words(f"{SENTENCE_WORD}{REST_OF_CLAUSE}")
"""For the title of an event or a bill, which is a noun phrase."""


def _claim_filing_phrase(state: ParseState, noun: str) -> None:
    """Claim both parts of "put ... on my list"."""
    filing = compile_words(
        rf"(?:(?:and |so )?{PLACING_VERB} (?:it|that|this) )?(?:down )?(?:to|on|in|into|onto|as) "
        rf"(?:(?:my|the|our|an?) )?(?:(?:new|recurring|{MASK}+) )?(?:{noun})"
        rf"(?:{CLAUSE_END}|(?=:| (?:-|to|that|for|with|and|as|on|at|add)(?!\w)))"
    )
    if state.claim_match(filing):
        state.claim_match(compile_words(rf"^\W*{PLACING_VERB}(?: the following)?"))


def claim_action_frame(state: ParseState, noun: str, extra_words: str) -> None:
    """A frame word can also start an action ("put the bins out"), so the frame ends at `noun` or a modal."""
    _claim_filing_phrase(state, noun)
    word = rf"(?:{FRAME_WORD}|{extra_words}|{noun})"
    ending = (
        rf"(?:{noun})(?: called| of| where i| that i| for me)?|must|should|gotta|wanna|gonna|better|help me"
        r"|add|(?:need|have|got|ought|want|like|try|trying|meaning|remember|forget|(?<=m )going) to"
        r"|track(?:ing)?(?: of)?(?: my| whether i)?(?! down)|(?:start|begin)(?= \w+ing\b)"
    )
    state.claim_match(compile_words(rf"^\W*(?:{word}[ ,{MASK}]+){{0,12}}(?:{ending})(?: really| probably)?"))
    state.claim_matches(
        compile_words(
            rf"(?:{FRAGMENT_START}|and )(?:{word}[ {MASK}]+){{0,12}}(?:{noun}|track (?:it|that)){CLAUSE_END}"
        )
    )


def claim_noun_frame(state: ParseState, noun: str, extra_words: str) -> None:
    """Claim the frame words before a noun phrase, and those that link it to a field: "... is due on"."""
    _claim_filing_phrase(state, noun)
    word = rf"(?!book (?:club|launch|fair|group)|new year)(?:{FRAME_WORD}|{extra_words}|{noun})(?![\w'-])"
    link = (
        "is|are|was|will be|that|which|starts|begins|costs?|due|renews|booked|scheduled|planned"
        "|(?:comes?|goes) out"
    )
    state.claim_match(compile_words(rf"^(?:\W*\b{word})+"))
    state.claim_matches(compile_words(rf"(?:{FRAGMENT_START}{word}|{link}|of|on)(?: {word})*{CLAUSE_END}"))


def claim_politeness(state: ParseState) -> None:
    """Also protect quoted text, in which no word is an option."""
    state.reserve_for_title(match.span() for match in QUOTATION_PATTERN.finditer(state.remainder))
    state.claim_match(POLITE_PREFIX_PATTERN)
    state.claim_match(POLITE_SUFFIX_PATTERN)


def claim_optional_title(state: ParseState, *option_patterns: re.Pattern[str], start: int = 0) -> str:
    state.claim_matches(FRAME_FRAGMENT_PATTERN)
    remark = REMARK_PATTERN.search(state.remainder, start)
    span = (start, remark.start("remark") if remark else len(state.remainder))
    state.accept_spans([(span[1], len(state.remainder))])
    patterns = [
        CORRECTION_WORDS_PATTERN,
        *option_patterns,
        COMMAND_WORDS_PATTERN,
        STRAY_WORDS_PATTERN,
        LEFTOVER_OPENING_PATTERN,
        LEFTOVER_ENDING_PATTERN,
        ASIDE_PATTERN,
        PRONOUN_OBJECT_PATTERN,
    ]
    return build_title(state.claim_title(*patterns, span=span))


def require_title(state: ParseState, question: str, *option_patterns: re.Pattern[str], start: int = 0) -> str:
    """The answer is appended to the command, because it may hold more than a title: "call Ana at 6"."""
    title = claim_optional_title(state, *option_patterns, start=start)
    if not any(character.isalnum() for character in title):
        raise MissingDetailError("title", question, span=state.command.end_span)
    return title
