import re
from uuid import uuid4

from belfry.ai.text import build_title, capitalize_first
from belfry.assistant.cards import NoteCard
from belfry.assistant.commands import Command, MissingDetailError
from belfry.assistant.parsing.clauses import CREATION_VERB, POLITE_PREFIX
from belfry.notes.schemas import ChecklistItem

OPENING = rf"^{POLITE_PREFIX}(?:(?:{CREATION_VERB}|keep) )?(?:me )?(?:an? )?(?:new |quick )?"
LIST_PATTERN = re.compile(
    rf"{OPENING}(?!note)(?P<title>(?:\w+ ){{0,2}}?(?:check)?list(?: (?:for|of)"
    r" [^:,]+?(?=:| with |$))?)(?: with| of)?\b[:, -]*(?P<items>.*)",
    re.IGNORECASE | re.DOTALL,
)
LEAD_IN_PATTERN = re.compile(
    rf"{OPENING}(?:(?:(?:to|in|for) (?:my )?)?notes?(?: to self| down)?|memo"
    r"|(?:write|jot)(?: this| that)? down|remember|(?:save|store) this)\b"
    r"(?: (?:called|titled|named) (?P<title>[^:,\n]+?)(?=[:,\n]| saying | with |$))?[:,\s-]*(?:(?:that"
    r"|saying|about|of|with) )?"
    r"|^add (?=.* to my notes\W*$)| (?:to|in) my notes\W*$",
    re.IGNORECASE,
)


def build_checklist(text: str) -> list[ChecklistItem]:
    items = (item.strip(" .-") for item in re.split(r"[;\n]|,(?!\d)|\band\b(?!.*,)", text))
    return [ChecklistItem(id=uuid4(), text=capitalize_first(item), is_done=False) for item in items if item]


def build_note_card(command: Command) -> NoteCard:
    answer = command.answers.get("content", "")
    if checklist := LIST_PATTERN.match(command.text):
        items = build_checklist(checklist["items"]) or build_checklist(answer)
        if not items:
            raise MissingDetailError("content", "What goes on the list?")
        return NoteCard(
            kind="note",
            id=uuid4(),
            title=build_title(checklist["title"]),
            body="",
            checklist=items,
            image_ids=[],
        )

    lead_in = LEAD_IN_PATTERN.match(command.text)
    title = build_title(lead_in["title"] or "") if lead_in else ""
    body = LEAD_IN_PATTERN.sub("", command.text).strip() or answer
    if not body and not title:
        raise MissingDetailError("content", "What should the note say?")
    return NoteCard(kind="note", id=uuid4(), title=title, body=body, checklist=[], image_ids=[])
