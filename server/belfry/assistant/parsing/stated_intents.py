"""Finds the kind of record that a command names, which then needs no guess from the classifier."""

import re

from belfry.ai.dates.clock_times import find_time_range
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.dates.vocabulary import DAY_WORD, MARKED_CLOCK_TIME, MONTH, ORDINAL_SUFFIX
from belfry.ai.text import MASK, compile_words, mask_matches
from belfry.ai.word_lists import ACTION_VERB, QUESTION_WORD
from belfry.assistant.commands import Intent
from belfry.assistant.context import UserContext
from belfry.assistant.creation.bills import RATE_PATTERN
from belfry.assistant.creation.habits import WEEKLY_COUNT_PATTERN
from belfry.assistant.extractors.amounts import CURRENCY_EVIDENCE, find_amounts
from belfry.assistant.extractors.channels import CHANNEL_WORD
from belfry.assistant.extractors.recipients import find_address
from belfry.assistant.parsing.tagging import NAME, PERSON, tag_names
from belfry.assistant.parsing.vocabulary import (
    CALENDAR,
    PLACING_VERB,
    REMIND,
    REQUEST,
    SUBJECT,
    TASK_NOUN,
    remove_polite_prefix,
)

NEGATED_COMMAND_PATTERN = compile_words(
    r"(?:(?:i|we) )?(?:don'?t|do not|didn'?t|did not|never|haven'?t|no need to)"
    r"(?! (?:\w+ ){0,2}(?:forget|spend (?:more|over)|go over))"
    r"|thank(?:s| you) for(?!.*[,.!] )|i(?:'ll| will) remind"
)
OWN_RECORDS = r"(?:all|(?:my|the) (?:\w+ )?(?:reminders|list|things|tasks|events|schedule))"
# A question or a change can name a kind too: "what reminders do I have", "delete the note".
OTHER_REQUEST_PATTERN = compile_words(
    "what'?s?|when'?s?(?! i )|where'?s?|which|who'?s?|why|how",
    "is|are|was|were|am|(?:do|have) (?:i|we|you)|does|did|has|will|should i|any",
    "show|list(?! for| of|:)|read (?:me|my|out|back|the)|find(?! time)|search|open",
    "check (?:if|my|whether|to)|look|confirm",
    "delete|remove|cancel|clear|erase|stop|pause|snooze|turn|take .* off",
    "(?:to )?know|i need to know|hear|see",
    r"(?:next|overdue|my|all|\w+'s) (?:tasks?|to-?dos|reminders|events|habits)\W*$",  # "overdue tasks?"
    # "remind me what is on", "tell me about my tasks"
    f"(?:{REMIND}|tell|give|let) me(?: know)? (?:{QUESTION_WORD}|if|whether|(?:of |about )?{OWN_RECORDS})",
)
ADJECTIVES = r"(?:me )?(?:(?:an?|another|one more) )?(?:(?!to |the |my )[\w-]+ ){0,3}?"
PLACING = rf"(?:{REQUEST}|{PLACING_VERB}|note|mark|block)"
INTO = "(?:to|on|in|onto|into) (?:my |the |our )?"
NEW_RECORD_OPENING = f"^(?:{REQUEST} )?{ADJECTIVES}"
INTENT_PATTERNS = {
    Intent.ADD_EXPENSE: compile_words(r"^exp(?:ense)?(?=\b.*\d)"),  # "exp lunch 12"
    Intent.CREATE_HABIT: compile_words("(?<!bad )habit|my habits|streak|routine of"),
    Intent.CREATE_TASK: compile_words(
        f"{NEW_RECORD_OPENING}(?:task|to-?do)|^to do",  # "add an urgent task"
        rf"{PLACING} .*\b(?:{INTO}|as an? |(?:it|that|this) an? ){TASK_NOUN}",  # "put milk on my list"
    ),
    Intent.CREATE_EVENT: compile_words(
        f"{NEW_RECORD_OPENING}event",  # "create a work event"
        f"^(?:{CALENDAR}|appt)(?=:| -| entry)",  # "diary: dentist"
        rf"{PLACING}\b(?!.* (?:habit|reminder|task)\b).* {INTO}{CALENDAR}",  # "put yoga in my diary"
        r"^(?:sch?edule|pencil|block)(?! (?:\w+ ){0,3}(?:reminder|text|message|alert))",  # "pencil in lunch"
    ),
    Intent.CREATE_NOTE: compile_words(
        # "make a quick note"
        f"^(?:(?:{REQUEST}|keep) )?(?:me )?(?:an? )?(?:new |quick )?(?:note|memo)(?! for (?!me|my|later))",
        "^(?:(?:jot|write)(?: this| that| it)? down|jot|remember that|for (?:future reference|the record))",
        "^(?:add|put|save) .* (?:to|in) (?:my )?notes",  # "save the gate code in my notes"
        "(?:note|write|jot) (?:that|this|it) down",
        f"{NEW_RECORD_OPENING}(?:check)?list(?=:| with| of| for| called| -)",  # "shopping list: milk"
    ),
    Intent.CREATE_REMINDER: compile_words(
        f"{REMIND}(?:ers?|ed|ing)?",
        r"(?:don'?t|do not|mustn'?t) (?:let \w+ )?forget|wake me",  # "don't let me forget"
        f"{CHANNEL_WORD},? then {CHANNEL_WORD}",  # "text, then call"
    ),
}
BUDGET_PATTERN = compile_words(
    r"budg?ets?(?! (?:meeting|review|call|report|hotel|airline))"
    r"|^(?:cap|limit|max(?:imum)?(?= (?:of )?\W?\d)|no more than)|(?:spending|monthly|an?) (?:limit|cap)"
    r"|limit (?:of|to|for|on)|want to spend|^(?:allow|allocate|set aside)|^keep .* (?:under|below)"
    r"|spend (?:no )?(?:more than|over|at most|max)"
)
PAYMENT_PATTERN = compile_words(
    "spent|paid|payed|bought|owes?|lent|split|shared?|halves|expense|cost|was|came to|yesterday|last night"
    "|(?<=\\d )each"
)
BILL_PATTERN = compile_words(
    rf"^(?:{REQUEST}|got) .*bills?|^bill(?=:)|due|direct debit|standing order|renews"
)
RECURRENCE_PATTERN = compile_words("every|each month|recurring|due")
PLAN_PATTERN = compile_words(
    rf"(?:(?:i )?(?:need|have) to )?(?!add |set |put |get .* booked |book |make |train |water ){ACTION_VERB}"
)
OWN_ACTION_PATTERN = compile_words(rf"{ACTION_VERB} (?!me\b|us\b)\w+")
# An unlisted verb is recognised by its object: "descale the kettle".
IMPERATIVE_PATTERN = compile_words(
    rf"(?:{ACTION_VERB}|(?!\w+(?:ed|ing|ly|[^s]s) |got |{SUBJECT} )[a-z]+(?: up| out| off)?"
    r"(?= (?:the|my|our|an?|some|\w+s)\b))(?! (?:me|us|is|was|has)\b| .* that (?!\w+\W*$))"
)
PAYING_PLAN_PATTERN = compile_words(
    "(?:(?:i )?(?:need to|have to|must|gotta) )?(?:pay|transfer|send|buy|give|chase|order)"
)
TRACKING_PATTERN = compile_words(
    r"(?:help me|track|start tracking|keep track|start \w+ing|(?:my |new )?goal)"
)
ASPIRATION_PATTERN = compile_words(
    "i(?: want to| wanna|'?d like to| would like to|'?m trying to)|gonna start"
)
CLOCK_TIME = rf"{MARKED_CLOCK_TIME}(?![.,]\d| each)"
DATE_PATTERN = compile_words(
    rf"{CLOCK_TIME}|{DAY_WORD}s?|\d\d?{ORDINAL_SUFFIX}|\d\d? {MONTH}|{MONTH} \d\d?|\d\d?/(?:1[0-2]|\d)"
)
CLOCK_TIME_PATTERN = compile_words(CLOCK_TIME)
MEASURE_PATTERN = compile_words(
    r"(?<![£$€.])\d[\d,.]* ?"
    r"(?:min\w*|h(?:ou)?rs?|times|x|days|weeks|months|pages|steps|glasses|litres|miles|km?)"
)
NUMBER_RANGE_PATTERN = compile_words(r"\d\d? ?(?:-|to) ?(?=\d)|\d\d?(?=-\d)")
DAY_RANGE_PATTERN = compile_words(
    r"all day"
    rf"|(?:\d\w*|{DAY_WORD}|{MONTH}) ?(?:-|to|until|till) ?(?:the )?(?:\d\w* (?:of )?{MONTH}|{DAY_WORD})"
)
MEETING_VERB_PATTERN = compile_words(
    r"book|meet|visit|see|go|arrange|plan|organi[sz]e|reserve|\w+(?: call| up)? with"
)
OBLIGATION_PATTERN = compile_words(
    "(?:i|we) (?:really |still )?(?:need to|have to|must|should|ought to|keep meaning to)"
    "|^(?:need to|must|remember to)|gotta|due|deadline|needs? \\w+ing"
)
DUTY_PATTERN = compile_words(
    r"(?:i(?:'?ve)? )?(?:really |still )?(?:need to|have to|got to|must|gotta)"
    r"(?! (?:know|see|check|hear|find|remember|schedule|set|add|create|tell|let)\b)"
)
HEADING_PATTERN = compile_words(rf"{NAME}[,:] (?!{NAME})(?=.*{CLOCK_TIME}).*")
PERSON_PATTERN = compile_words(PERSON)
WEAK_ADDRESS_PATTERN = compile_words("for|help")
SPEECH_PATTERN = compile_words("(?:tell|let|call) me|ask|get")
PRIORITY_PATTERN = compile_words("priority|prio")
BOOKING_PATTERN = compile_words(rf"(?:book|put|fit|slot|squeeze)(?: in)? {NAME}|book \w+ in|appointment|appt")


def _find_money_intent(text: str, context: UserContext) -> Intent | None:
    amounts = find_amounts(
        mask_matches(MEASURE_PATTERN, mask_matches(DATE_PATTERN, text)), context.dates.locale
    )
    if BUDGET_PATTERN.search(text) and (amounts or re.search(rf"(?i)^(?:{REQUEST}|cap) (?!up)", text)):
        return Intent.SET_BUDGET
    if CLOCK_TIME_PATTERN.search(text) or PAYING_PLAN_PATTERN.match(text):
        return None
    if amounts and PAYMENT_PATTERN.search(text) and not RECURRENCE_PATTERN.search(text):
        return Intent.ADD_EXPENSE
    is_price = any(amount.evidence for amount in amounts) or (amounts and not PLAN_PATTERN.match(text))
    is_recurring = RATE_PATTERN.search(text) or ((repeat := find_repeat(text)) and "DAILY" not in repeat.rule)
    bill = BILL_PATTERN.search(text)
    if (is_price and is_recurring) or (bill and (amounts or bill.start() == 0)):
        return Intent.ADD_BILL
    return None


def _find_implied_intent(text: str, message: str, context: UserContext) -> Intent | None:
    if PRIORITY_PATTERN.search(text):
        return Intent.CREATE_TASK
    if HEADING_PATTERN.match(
        tag_names(text, [contact for contact in context.contacts if not contact.is_client]).text
    ):
        return Intent.CREATE_REMINDER
    clients = tag_names(text, context.clients)
    if (
        clients.names
        and (BOOKING_PATTERN.search(clients.text) or DATE_PATTERN.search(text))
        and not (PLAN_PATTERN.match(text) or PAYMENT_PATTERN.search(text))
    ):
        return Intent.CREATE_EVENT
    if intent := _find_money_intent(text, context):
        return intent
    is_resolution = (TRACKING_PATTERN.match(text) or ASPIRATION_PATTERN.search(message)) and find_repeat(text)
    if is_resolution or WEEKLY_COUNT_PATTERN.search(text):
        return Intent.CREATE_HABIT
    return Intent.CREATE_TASK if DUTY_PATTERN.match(text) and not CLOCK_TIME_PATTERN.search(text) else None


def _find_address_start(text: str, context: UserContext) -> int | None:
    """Find "text Dad" or "give me a nudge", but not "tell me a joke" or "a gift for Dad to open"."""
    address = find_address(tag_names(text, context.contacts).text)
    if (
        address is None
        or not PERSON_PATTERN.search(address["people"])
        or WEAK_ADDRESS_PATTERN.match(address[0])
    ):
        return None
    needs_time = SPEECH_PATTERN.match(address[0])
    return (
        None
        if needs_time and not (DATE_PATTERN.search(text) or MEASURE_PATTERN.search(text) or find_repeat(text))
        else address.start()
    )


def find_stated_intent(message: str, context: UserContext) -> Intent | None:
    """The first kind that is named wins: "add a task to remind Dad" is a task."""
    text = remove_polite_prefix(message)
    if NEGATED_COMMAND_PATTERN.match(text):
        return Intent.UNSUPPORTED
    if OTHER_REQUEST_PATTERN.match(text):
        return None
    starts = {
        intent: match.start()
        for intent, pattern in INTENT_PATTERNS.items()
        if (match := pattern.search(text))
    }
    if (start := _find_address_start(text, context)) is not None:
        starts[Intent.CREATE_REMINDER] = min(start, starts.get(Intent.CREATE_REMINDER, start))
    return min(starts, key=lambda intent: starts[intent], default=None) or _find_implied_intent(
        text, message, context
    )


def guess_intent_from_shape(message: str, context: UserContext) -> Intent | None:
    """An instruction is a task, a noun with a time is an event, and a noun with a price is an expense."""
    text = remove_polite_prefix(message)
    if OTHER_REQUEST_PATTERN.match(text):
        return None
    undated_text = mask_matches(DATE_PATTERN, mask_matches(NUMBER_RANGE_PATTERN, text))
    has_time = bool(CLOCK_TIME_PATTERN.search(text) or find_time_range(text))
    if text.lower().startswith("remember") and DATE_PATTERN.search(text):
        return Intent.CREATE_REMINDER
    if MEETING_VERB_PATTERN.match(text) and has_time:
        return Intent.CREATE_EVENT
    if PLAN_PATTERN.match(undated_text.lstrip(f"{MASK} ,")) or OBLIGATION_PATTERN.search(text):
        return Intent.CREATE_REMINDER if has_time and find_repeat(text) else Intent.CREATE_TASK
    if has_time:
        has_day = DATE_PATTERN.search(mask_matches(CLOCK_TIME_PATTERN, text)) or find_repeat(text)
        return Intent.CREATE_EVENT if has_day and "alarm" not in text else None
    amounts = find_amounts(undated_text, context.dates.locale)
    if any(amount.evidence == CURRENCY_EVIDENCE or amount.value % 1 for amount in amounts):
        return Intent.ADD_EXPENSE
    return Intent.CREATE_EVENT if DAY_RANGE_PATTERN.search(text) and not amounts else None


def is_own_action(message: str) -> bool:
    """True for "order flowers", and false for "tell me a joke"."""
    return bool(OWN_ACTION_PATTERN.match(remove_polite_prefix(message)))


def has_task_wording(message: str) -> bool:
    text = mask_matches(DATE_PATTERN, remove_polite_prefix(message))
    action = re.sub(r"(?i)^(?:\W|(?:on|by|this|next|every|week|weekend|the|important|urgent)\b)+", "", text)
    return bool(IMPERATIVE_PATTERN.match(action) or OBLIGATION_PATTERN.search(text))


def has_expense_wording(text: str, context: UserContext) -> bool:
    amounts = find_amounts(mask_matches(MEASURE_PATTERN, text), context.dates.locale)
    return bool(amounts or PAYMENT_PATTERN.search(text))
