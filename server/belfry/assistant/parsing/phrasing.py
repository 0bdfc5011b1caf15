"""Reduces a message to plain wording, so that no reader needs to know about hesitation or courtesy."""

import re

from belfry.ai.dates.vocabulary import LONG_WEEKDAY, MONTH
from belfry.ai.drafts.prompts import find_addressee
from belfry.ai.schemas import MAX_MESSAGE_LENGTH
from belfry.ai.text import compile_words
from belfry.ai.word_lists import ACTION_VERB, read_word_pattern
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.corrections import apply_corrections
from belfry.assistant.parsing.vocabulary import POLITE_SUFFIX_PATTERN

HESITATION_PATTERN = re.compile(
    r"(?:,? |^)(?:[Uu]m+|[Uu]hm*|[Ee]rm*|[Hh]m+)\b(?![-'])[,.]*|, (?:like|you know),"
)
STUTTER_PATTERN = compile_words(r"((?:remind|add|can|i|the|a|at|to(?! to do))(?: [a-z]+){0,3}),? \1")
INTERJECTIONS_PATTERN = re.compile(
    r"^\W*?(?:(?:um+|uh|erm?|hm+|sorry|hey|hi|hiya|hello|yo|oi|ok|okay|oh|ah|ugh|so|and|yeah|well|alright"
    r"|right(?! now)|anyway|listen|basically|actually|like|mate|bro|bruv|dude|btw|fyi|ngl|tbh|lol|omg|belfry"
    r"|quick one|you know what|let'?s see|i mean|before i forget|one more thing"
    r"|good (?:morning|afternoon|evening))(?: there| then| yes)?[ ,.!:-]+)+(?=\S)",
    re.IGNORECASE,
)
COURTESY_WORD = read_word_pattern("courtesy_words")
# A run of these words is a courtesy if it is a whole clause or leads up to a verb.
COURTESY_PATTERN = re.compile(
    rf"(?:^|(?<=[.!?,;] )|(?<= so )|(?<= and ))(?:{COURTESY_WORD},? )*(?:{COURTESY_WORD}(?:[.!?,]+ |\W*$)"
    r"|(?:(?<!do )(?<!are )you|u|you'd|to|could|would|can|might|please|kindly|possibly|perhaps|just|and|but) "
    r"(?!i\b)|mind(?: awfully| terribly)? (?P<gerund>\w+)ing\b)",
    re.IGNORECASE,
)
COURTESY_EVIDENCE_PATTERN = compile_words(
    "you|u|please|kindly|possible|trouble|favou?r|dear|grateful|thanks|sorry(?= )|i may|all ?right"
)
DICTATION_PATTERN = re.compile(
    r"""\b(?:notes?|memo|jot|write (?:\w+ )?down)\b|(?<!\w)["']"""
    # "text Dad at 6 that"
    r"|^(?:text|message|whatsapp|e-?mail|tell|let) (?!me\b|us\b)[\w ]*?\d[\w: ]*? (?:that|saying)\b",
    re.IGNORECASE,
)
STANDARD_WORDINGS = [
    (compile_words(pattern), replacement)
    for pattern, replacement in {
        "(?:remember|remind to|remember to) me": "remind me",
        r"^(remind|tell|inform) to(?! \w+ (?:the|a)\b)": r"\1",
        "^(remind|give|ping|nudge) us": r"\1 me",
        "(at|in|for|spent) like(?= \\W?\\d)": r"\1",
        f"(?<!check )(?<!hand )in(?= {LONG_WEEKDAY}(?!'))": "on",
        "(on|in) me(?= list| diary| calendar)": r"\1 my",
        "(?:i(?: should like| would like|'?d like| want| need| wish) to"
        "|(?:can|could|may|might) i) be reminded"
        "|hit me up|holler at me": "remind me",
        "^rem|^remind(?=:| -)": "reminder",
        r"(?<=me )after(?= \w+ (?:hour|min)\w*)": "in",
        f"all the ({LONG_WEEKDAY}|day)s": r"every \1",
        "w[oa]t'?s": "what's",
        "\N{RIGHTWARDS ARROW}": "->",
        "(?<!done )[\N{CHECK MARK}\N{WHITE HEAVY CHECK MARK}]$": "done",
        "one reminder": "a reminder",
        "^not forget": "don't forget",
        "(times|twice|once) in (?:a|the) week": r"\1 a week",
        "lemme": "let me",
        "^(?:may|can|could|might) i ask(?: you)?(?= (?:how|what|when|who|whether|if))": "tell me",
        "gimme": "give me",
        "for to": "to",
        "(must|should) to": r"\1",
        rf"(?:the |(?<=on ))day (\d\d?(?: of)? {MONTH})": r"\1",
    }.items()
]


def _replace_courtesy(courtesy: re.Match[str]) -> str:
    if not COURTESY_EVIDENCE_PATTERN.search(courtesy[0]):
        return courtesy[0]
    stem = courtesy["gerund"] or ""
    spellings = (
        verb
        for verb in (f"{stem}e", stem[:-1])
        if re.fullmatch(f"{ACTION_VERB}|let|log|pop|note|pause|skip|jot|delete|create", verb)
    )
    return next(spellings, stem)


def _find_dictation_start(text: str, context: UserContext) -> int:
    """Return the index from which the words are a message's, a note's or a quotation's."""
    addressee, marker = find_addressee(text, context.teams), DICTATION_PATTERN.search(text)
    return min(addressee.span[1] if addressee else len(text), marker.end() if marker else len(text))


def remove_courtesy(message: str, context: UserContext) -> str:
    """Also remove hesitations. A message that has nothing else is returned whole."""
    text, index = HESITATION_PATTERN.sub("", message).strip(), 0
    while (courtesy := COURTESY_PATTERN.search(text, index)) and (
        courtesy.start() < _find_dictation_start(text, context)
    ):
        replacement, rest = _replace_courtesy(courtesy), text[courtesy.end() :]
        if replacement != courtesy[0] and re.search(
            r"(?i)\b(?:could|would|can|will|might|may)\b", courtesy[0]
        ):
            # The question mark belonged to the request.
            rest = re.sub(r"^(?!ask)([^?]*)\?", r"\1.", rest).removesuffix(".")
        text = text[: courtesy.start()] + replacement + rest
        index = courtesy.start() + len(replacement)
    return text.strip() or message


def simplify_message(message: str, context: UserContext) -> str:
    """Dictated text keeps its words."""
    text = remove_courtesy(INTERJECTIONS_PATTERN.sub("", message), context)
    dictation_start = _find_dictation_start(text, context)
    instruction, dictation = text[:dictation_start], text[dictation_start:]
    instruction = apply_corrections(STUTTER_PATTERN.sub(r"\1", instruction), context.known_names)
    for pattern, replacement in STANDARD_WORDINGS:
        instruction = pattern.sub(replacement, instruction)
    text = instruction + dictation if dictation else POLITE_SUFFIX_PATTERN.sub("", instruction).rstrip(" ,")
    return text if re.search(r"\w", text) and len(text) <= MAX_MESSAGE_LENGTH else message
