"""Reads an expense's space, payer and participants: "Jonas paid", "split 60/40 with Priya"."""

import re
from dataclasses import dataclass
from uuid import UUID

from belfry.ai.dates.vocabulary import parse_small_number
from belfry.ai.names import find_names, match_name
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import KnownSpace
from belfry.assistant.extractors.sharing_phrases import (
    BENEFICIARY_PATTERN,
    CREDITOR_PATTERN,
    DEBTOR_PATTERN,
    EQUAL_SPLIT_PATTERN,
    EVERYONE_PATTERN,
    EXCLUDED_PATTERN,
    HALF_SHARE_PATTERN,
    LIMITED_PARTICIPANTS_PATTERN,
    NAMED_PERCENTAGES_PATTERN,
    NOT_SPLIT_PATTERN,
    PAIR_PATTERN,
    PARTICIPANTS_PATTERN,
    PAYER_PATTERN,
    PERSON_PATTERN,
    PRONOUN_PATTERN,
    RATIO_PATTERN,
    SPLIT_PATTERN,
    SUBJECT_PATTERN,
    UNKNOWN_COMPANION_PATTERN,
    UNKNOWN_MEMBER_PATTERN,
    WAYS_PATTERN,
)
from belfry.assistant.extractors.spaces import claim_spaces
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME_TAG, tag_names
from belfry.money.expenses.models import SplitMode
from belfry.money.expenses.schemas import ShareInput

OWNER_NAME = "me"


@dataclass(frozen=True)
class Sharing:
    space: KnownSpace
    payer_id: UUID
    split_mode: SplitMode
    shares: list[ShareInput]


@dataclass(frozen=True)
class _StatedSplit:
    """People are names as typed, because the space that they belong to is not yet known."""

    payer: str
    participants: list[str]
    excluded: list[str]
    percentages: list[int]
    is_shared: bool

    @property
    def member_names(self) -> list[str]:
        return [name for name in [self.payer, *self.participants, *self.excluded] if name != OWNER_NAME]


def _claim_people(state: ParseState, pattern: re.Pattern[str]) -> tuple[list[str], str]:
    """Return the people in the first match of `pattern`, and the matched text in lower case."""
    members = state.context.other_members
    text = tag_names(state.remainder, members).text
    mentioned_names = {name.records[0].name for name in find_names(state.command.text, members)}
    if len(mentioned_names) == 1:
        text = PRONOUN_PATTERN.sub(lambda pronoun: NAME_TAG * len(pronoun[0]), text)
    match = pattern.search(text)
    if match is None:
        return [], ""
    names = []
    for person in PERSON_PATTERN.finditer(text, *match.span()):
        name = state.command.text[slice(*person.span())]
        if PRONOUN_PATTERN.fullmatch(name):
            (name,) = mentioned_names
        names.append(OWNER_NAME if person["owner"] else name)
    state.claim_spans([match.span()])
    return names, match[0].lower()


def _claim_debt(state: ParseState) -> _StatedSplit | None:
    """A debt is an expense that the creditor paid and only the debtor shares."""
    debtors = [name for name in _claim_people(state, DEBTOR_PATTERN)[0] if name != OWNER_NAME]
    if debtors:
        return _StatedSplit(OWNER_NAME, debtors, [], [], is_shared=True)
    creditors = [name for name in _claim_people(state, CREDITOR_PATTERN)[0] if name != OWNER_NAME]
    return _StatedSplit(creditors[0], [OWNER_NAME], [], [], is_shared=True) if creditors else None


def _claim_split(state: ParseState) -> _StatedSplit:
    participants, percentage_text = _claim_people(state, NAMED_PERCENTAGES_PATTERN)
    ratio = state.claim_match(RATIO_PATTERN)
    percentages = [int(number) for number in re.findall(r"\d+", ratio[0] if ratio else percentage_text)]
    participants += _claim_people(state, SUBJECT_PATTERN)[0]
    if partners := _claim_people(state, HALF_SHARE_PATTERN)[0]:
        participants += [OWNER_NAME, *partners]
    payers, payer_text = _claim_people(state, PAYER_PATTERN)
    excluded = _claim_people(state, EXCLUDED_PATTERN)[0]
    participants += _claim_people(state, LIMITED_PARTICIPANTS_PATTERN)[0]
    split_words = state.claim_matches(SPLIT_PATTERN) + state.claim_matches(EVERYONE_PATTERN)
    is_shared = bool(
        split_words or percentages or participants or excluded or (payer_text and payers != [OWNER_NAME])
    )
    if is_shared:
        companions, text = _claim_people(state, PARTICIPANTS_PATTERN)
        if not payers and payer_text:
            payers = companions
        is_with = "between" not in text and "among" not in text
        participants += [OWNER_NAME, *payers, *companions] if companions and is_with else companions
    payer = payers[0] if payers else OWNER_NAME
    if (participants or payer != OWNER_NAME) and state.claim_match(PAIR_PATTERN):
        participants += [OWNER_NAME, payer]
    if payer != OWNER_NAME and not (participants or split_words) and state.claim_match(BENEFICIARY_PATTERN):
        participants = [OWNER_NAME]
    return _StatedSplit(payer, participants, excluded, percentages, is_shared)


def _has_members(space: KnownSpace, names: list[str]) -> bool:
    return all(len(match_name(name, space.other_members)) == 1 for name in names)


def _choose_space(candidates: list[KnownSpace], names: list[str], state: ParseState) -> KnownSpace:
    context = state.context
    if chosen := match_name(state.command.answers.get("space", ""), context.spaces):
        return chosen[0]
    matching = [space for space in candidates if _has_members(space, names)]
    if len(matching) == 1:
        return matching[0]
    question = "Which space is this for?"
    if not context.shared_spaces:
        question = "You have no shared space to split this in yet. Add it to your own expenses?"
    elif not matching:
        question = f"I can't tell who “{' and '.join(names)}” is. {question}"
    raise MissingDetailError(
        "space", question, [space.name for space in matching or [context.personal_space]]
    )


def _get_member_id(name: str, space: KnownSpace) -> UUID:
    if name == OWNER_NAME:
        return space.own_member_id
    members = match_name(name, space.other_members)
    if len(members) != 1:
        raise UnsupportedCommandError(f"I can't tell who “{name}” is in {space.name}.")
    return members[0].id


def _reject_unknown_member(state: ParseState, is_shared: bool) -> None:
    unknown = UNKNOWN_MEMBER_PATTERN.search(state.remainder)
    if is_shared and not unknown:
        unknown = UNKNOWN_COMPANION_PATTERN.search(state.remainder)
    if unknown:
        name = next(filter(None, unknown.groups()))
        raise UnsupportedCommandError(f"To track what you owe each other, first share a space with {name}.")


def _build_equal_shares(member_ids: list[UUID]) -> list[ShareInput]:
    return [ShareInput(member_id=member_id, weight=1) for member_id in member_ids]


def claim_sharing(state: ParseState) -> Sharing:
    """An expense is personal unless the text names a shared space, a split or another payer."""
    state.claim_match(NOT_SPLIT_PATTERN)
    is_equal = EQUAL_SPLIT_PATTERN.search(state.remainder)
    split = _claim_debt(state) or _claim_split(state)
    ways = state.claim_match(WAYS_PATTERN)
    named_spaces = claim_spaces(state)
    _reject_unknown_member(state, split.is_shared and not (split.participants or named_spaces))
    space = state.context.personal_space
    if split.is_shared or ways or named_spaces:
        space = _choose_space(named_spaces or state.context.shared_spaces, split.member_names, state)
    if space.is_personal:
        return Sharing(
            space, space.own_member_id, SplitMode.EQUAL, _build_equal_shares([space.own_member_id])
        )
    payer_id = _get_member_id(split.payer, space)
    if space.default_shares and not (is_equal or split.participants or split.excluded or split.percentages):
        return Sharing(space, payer_id, space.default_split_mode, list(space.default_shares))

    everyone = [space.own_member_id, *(member.id for member in space.other_members)]
    named_ids = dict.fromkeys(_get_member_id(name, space) for name in split.participants)
    excluded_ids = {_get_member_id(name, space) for name in split.excluded}
    participant_ids = [member_id for member_id in named_ids or everyone if member_id not in excluded_ids]
    if ways and parse_small_number(ways[1]) != len(participant_ids):
        answers = [f"With {member.name}" for member in space.other_members]
        raise MissingDetailError("unused_words", "Who shares it?", ["With everyone", *answers], ways.span())
    percentages = split.percentages
    if percentages and (sum(percentages) != 100 or len(percentages) != len(participant_ids)):
        raise UnsupportedCommandError("A split needs one percentage per person, and they must total 100%.")
    if len(set(percentages)) <= 1:
        return Sharing(space, payer_id, SplitMode.EQUAL, _build_equal_shares(participant_ids))
    shares = [
        ShareInput(member_id=member_id, weight=percentage * 100)
        for member_id, percentage in zip(participant_ids, percentages, strict=True)
    ]
    return Sharing(space, payer_id, SplitMode.PERCENT, shares)
