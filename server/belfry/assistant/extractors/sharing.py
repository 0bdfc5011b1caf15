"""Reads an expense's space, payer and participants: "Jonas paid", "split 60/40 with Priya"."""

import re
from dataclasses import dataclass
from uuid import UUID

from belfry.ai.names import match_leading_name, match_name
from belfry.ai.text import LIST_SEPARATOR_PATTERN, compile_words, extract_match, mask_matches, mask_spans
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import KnownSpace, UserContext
from belfry.money.expenses.models import SplitMode
from belfry.money.expenses.schemas import ShareInput

SPLIT_PATTERN = compile_words(
    r"(?:split|shared?|divided?)(?: it| this| that| the bill| the cost)?(?: equally| evenly"
    r"| in half)?(?=\W*$|\W+(?:with|between|among|\d)|\W\W)|^split"
)
PERCENTAGES_PATTERN = re.compile(
    r"(?:(?<=split )|(?<=split it ))\d\d?%?(?:[/-]\d\d?%?)+|\b\d[05]/\d[05]\b(?<!/05)(?<!/10)", re.IGNORECASE
)
SPACE_PREPOSITION_PATTERN = re.compile(r"\b(?:(with|between|among)|in|to|for|under) ", re.IGNORECASE)
PARTICIPANTS_PATTERN = re.compile(
    r"\b(?:with|between|among) ([^\W\d](?:(?! for | on | at )[^\W\d]|(?! for | on | at )[ ,&'-])*)",
    re.IGNORECASE,
)
PAYER_PATTERN = compile_words(
    r"paid by (?!me\b|card|cash|credit|debit|bank|che|direct|paypal|apple|google)(\w+)"
    r"|^(?!(?:i|we|i?'?ve|just|also|already|have)\b)([^\W\d]+) (?:paid|spent|bought)"
)
DEBT_PATTERN = compile_words(r"^(?P<debtor>[^\W\d]+) owes me|^i owe (?P<creditor>[^\W\d]+)")
OWNER_PATTERN = compile_words("me|myself|i")
EVERYONE_PATTERN = compile_words("everyone|everybody|all|us|all of us|the (?:group|others)")


@dataclass(frozen=True)
class Sharing:
    space: KnownSpace
    payer_id: UUID
    participant_ids: list[UUID]
    percentages: list[int] | None
    remainder: str

    @property
    def split_mode(self) -> SplitMode:
        return SplitMode.PERCENT if self.percentages else SplitMode.EQUAL

    @property
    def shares(self) -> list[ShareInput]:
        return [
            ShareInput(member_id=member_id, weight=self.percentages[index] * 100 if self.percentages else 1)
            for index, member_id in enumerate(self.participant_ids)
        ]


def _build_personal_sharing(text: str, context: UserContext) -> Sharing:
    space = context.personal_space
    return Sharing(space, space.own_member_id, [space.own_member_id], None, text)


def extract_percentages(text: str) -> tuple[list[int] | None, str]:
    match, remainder = extract_match(PERCENTAGES_PATTERN, text)
    return [int(number) for number in re.findall(r"\d+", match[0])] if match else None, remainder


def _extract_spaces(text: str, is_split: bool, context: UserContext) -> tuple[list[KnownSpace], str]:
    for preposition in SPACE_PREPOSITION_PATTERN.finditer(text):
        spaces, length = match_leading_name(text[preposition.end() :], context.spaces)
        end = preposition.end() + length
        # "For a flat white" does not name the space "Flat 4B".
        ends_phrase = re.match(
            r"\W*$| ?[^\w ]| (?:for|on|at|and|with|\d)|( space| group)", text[end:], re.IGNORECASE
        )
        if spaces and (ends_phrase or (is_split and preposition[1])):
            return spaces, mask_spans(
                text, [(preposition.start(), end + len(ends_phrase[1] or "" if ends_phrase else ""))]
            )
    return [], text


def _has_members(space: KnownSpace, names: list[str]) -> bool:
    return all(len(match_name(name, space.other_members)) == 1 for name in names)


def _choose_space(
    candidates: list[KnownSpace], names: list[str], answer: str, context: UserContext
) -> KnownSpace:
    if chosen := match_name(answer, context.spaces):
        return chosen[0]
    matching = [space for space in candidates if _has_members(space, names)]
    if len(matching) == 1:
        return matching[0]
    question = "Which space is this for?"
    if not context.shared_spaces:
        question = "You have no shared space to split this in yet. Add it to your own expenses?"
    elif not matching:
        question = f"I can't tell who “{' and '.join(names)}” is. {question}"
    raise MissingDetailError("space", question, [space.name for space in matching or context.spaces])


def _get_member_id(name: str, space: KnownSpace) -> UUID:
    members = match_name(name, space.other_members)
    if len(members) != 1:
        raise UnsupportedCommandError(f"I can't tell who “{name}” is in {space.name}.")
    return members[0].id


def _read_debt(debt: re.Match[str], answer: str, context: UserContext) -> Sharing:
    """A debt is an expense that the creditor paid and only the debtor shares."""
    name = debt["debtor"] or debt["creditor"]
    if not any(_has_members(space, [name]) for space in context.shared_spaces):
        raise UnsupportedCommandError(f"To track what you owe each other, first share a space with {name}.")
    space = _choose_space(context.shared_spaces, [name], answer, context)
    member_id = _get_member_id(name, space)
    creditor_id, debtor_id = (
        (space.own_member_id, member_id) if debt["debtor"] else (member_id, space.own_member_id)
    )
    return Sharing(space, creditor_id, [debtor_id], None, mask_spans(debt.string, [debt.span()]))


def extract_sharing(text: str, percentages: list[int] | None, answer: str, context: UserContext) -> Sharing:
    """An expense is personal unless the text names a shared space, a split or another payer."""
    if debt := DEBT_PATTERN.match(text):
        return _read_debt(debt, answer, context)
    is_split = bool(percentages or SPLIT_PATTERN.search(text))
    payer, text = extract_match(PAYER_PATTERN, mask_matches(SPLIT_PATTERN, text))
    payer_names = [payer[1] or payer[2]] if payer else []
    named_spaces, text = _extract_spaces(text, is_split, context)
    if not (is_split or payer or named_spaces):
        return _build_personal_sharing(text, context)

    listed_names: list[str] = []
    includes_owner = True
    if is_split and (participants := PARTICIPANTS_PATTERN.search(text)):
        listed_names = [
            name.strip() for name in LIST_SEPARATOR_PATTERN.split(participants[1]) if name.strip()
        ]
        includes_owner = participants[0].lower().startswith("with") or any(
            map(OWNER_PATTERN.fullmatch, listed_names)
        )
        text = mask_spans(text, [participants.span()])
    names = [
        name
        for name in listed_names
        if not (OWNER_PATTERN.fullmatch(name) or EVERYONE_PATTERN.fullmatch(name))
    ]
    space = _choose_space(named_spaces or context.shared_spaces, payer_names + names, answer, context)
    if space.is_personal:
        return _build_personal_sharing(text, context)

    participant_ids = [space.own_member_id, *(member.id for member in space.other_members)]
    if names and _has_members(space, names):
        member_ids = dict.fromkeys(_get_member_id(name, space) for name in names)
        participant_ids = [space.own_member_id, *member_ids] if includes_owner else list(member_ids)
    if percentages and (sum(percentages) != 100 or len(percentages) != len(participant_ids)):
        raise UnsupportedCommandError("A split needs one percentage per person, and they must total 100%.")
    payer_id = _get_member_id(payer_names[0], space) if payer else space.own_member_id
    return Sharing(space, payer_id, participant_ids, percentages, text)
