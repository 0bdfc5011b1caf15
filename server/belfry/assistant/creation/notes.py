import re
from uuid import uuid4

from belfry.ai.text import build_title, capitalize_first, join_alternatives
from belfry.assistant.cards import NoteCard
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import POLITE_PREFIX, REQUEST
from belfry.notes.schemas import ChecklistItem

OPENING = (
    rf"^{POLITE_PREFIX}(?:(?:{REQUEST}|keep|leave|jot down|write down) )?(?:me )?(?:an? |my )?"
    r"(?:new |quick )?"
)
NAMING = "(?:called|titled|named|with the title)"
LIST_NOUN = "(?:check)?list"
LIST_HEADING = join_alternatives(
    f"{LIST_NOUN} {NAMING} (?P<name>[^:,]+?)(?=[:,]| with |$)",  # "list called Camping:"
    rf"(?P<title>(?:\w+ ){{0,2}}?{LIST_NOUN}(?: (?:for|of) [^:,]+?(?=:| with | - |$))?)",  # "packing list"
)
LIST_PATTERN = re.compile(
    rf"{OPENING}(?!note){LIST_HEADING}(?: with| of)?\b[:,\s-]*(?P<items>.*?)(?: on it| please)?$",
    re.IGNORECASE | re.DOTALL,
)
NOTE_REQUEST = join_alternatives(
    # "this to my notes"
    "(?:this |that )?(?:(?:to|in|for|as) (?:my |a )?)?notes?(?: to self| this down| down| this)?",
    "memo",
    "(?:write|jot)(?: this| that| it)? down|jot",
    "remember(?: this)?|(?:save|store|keep) this",
    "for (?:future reference|the record)",
)
TITLE_MARKER = rf"(?:{NAMING}|about(?=[^:,\n]{{1,30}}: ))"  # "about the boiler: serviced in May"
TITLE = r"(?P<title>[^:,\n]+?)(?=[:,\n]| saying | with | that says | - |$)"
BODY_MARKER = "(?:that says|that|saying|about|of|with(?: the (?:text|body))?):?"
LEAD_IN = join_alternatives(
    # "add a note called Boiler saying serviced in May"
    rf"{OPENING}{NOTE_REQUEST}\b(?: for me| for later| somewhere| please)?"
    rf"(?: {TITLE_MARKER} {TITLE})?[:,\s-]*(?:{BODY_MARKER} )?",
    # "put the gate code in my notes"
    rf"^{POLITE_PREFIX}(?:add|put|save) (?=.* (?:to|in) (?:my )?notes\W*$)",
)
LEAD_IN_PATTERN = re.compile(LEAD_IN, re.IGNORECASE)
NOTE_PRONOUN = "(?:that|this|it)"
CLOSING_REQUEST = join_alternatives(
    f"(?:note|write|jot) {NOTE_PRONOUN} down",
    f"(?:make a note of|note) {NOTE_PRONOUN}",
    f"(?:save|add) {NOTE_PRONOUN} as a note",
)
CLOSING_PATTERN = re.compile(
    rf"(?: (?:to|in) (?:my )?notes|[ ,.-]+{CLOSING_REQUEST})(?: please)?\W*$", re.IGNORECASE
)


def build_checklist(text: str) -> list[ChecklistItem]:
    items = (item.strip(" .-") for item in re.split(r"[;\n]|,(?!\d)|(?:\band\b|&)(?!.*,)", text))
    return [ChecklistItem(id=uuid4(), text=capitalize_first(item), is_done=False) for item in items if item]


def build_note_card(state: ParseState) -> NoteCard:
    """A note is dictated: no word after its opening is an option."""
    state.claim_all()
    text, answer = state.command.text, state.command.answers.get("content", "")
    if checklist := LIST_PATTERN.match(text):
        items = build_checklist(checklist["items"]) or build_checklist(answer)
        if not items:
            raise MissingDetailError("content", "What goes on the list?")
        title = build_title(checklist["name"] or checklist["title"])
        return NoteCard(kind="note", id=uuid4(), title=title, body="", checklist=items, image_ids=[])

    lead_in = LEAD_IN_PATTERN.match(text)
    title = build_title(lead_in["title"] or "") if lead_in else ""
    body = CLOSING_PATTERN.sub("", text[lead_in.end() if lead_in else 0 :]).strip() or answer
    if not body and not title:
        raise MissingDetailError("content", "What should the note say?")
    return NoteCard(kind="note", id=uuid4(), title=title, body=body, checklist=[], image_ids=[])
