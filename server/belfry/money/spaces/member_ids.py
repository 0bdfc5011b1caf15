"""Replaces the id of a merged member with that of the member who remains."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from belfry.core.errors import NotFoundError
from belfry.money.spaces.access import list_members
from belfry.money.spaces.saved_splits import SavedShare, SplitMode

MemberIdMap = Mapping[UUID, UUID]


def resolve_member_ids(session: Session, space_id: UUID, member_ids: set[UUID]) -> MemberIdMap:
    """Return the current id for each of `member_ids`, or raise `NotFoundError`.

    Inactive members are valid: they keep their debts, and a queued write may predate their leaving.
    """
    current_ids = {
        member_id: member.id
        for member in list_members(session, space_id)
        for member_id in (member.id, *member.merged_ids)
    }
    if unknown_ids := member_ids - current_ids.keys():
        raise NotFoundError("member_id", min(unknown_ids))
    return current_ids


def replace_part_members(parts: Sequence[Any], current_ids: MemberIdMap) -> list[Any]:
    """`parts` are payments or shares. The numbers of two parts that now have the same member are added."""
    parts_by_member_id: dict[UUID, dict[str, Any]] = {}
    for part in parts:
        given_id = UUID(part["member_id"])
        member_id = current_ids.get(given_id, given_id)
        merged_part = parts_by_member_id.setdefault(member_id, {"member_id": str(member_id)})
        for name in part.keys() - {"member_id"}:
            merged_part[name] = merged_part.get(name, 0) + part[name]
    return list(parts_by_member_id.values())


def get_merged_split_mode(split_mode: SplitMode, merged_shares: Sequence[SavedShare]) -> SplitMode:
    """A person who had two parts of an equal split has two shares."""
    has_double_share = any(share["weight"] > 1 for share in merged_shares)
    return SplitMode.SHARES if split_mode is SplitMode.EQUAL and has_double_share else split_mode


def replace_share_members(
    split_mode: SplitMode, shares: Sequence[SavedShare], current_ids: MemberIdMap
) -> list[SavedShare]:
    """In an equal split of later expenses, a merged person counts once."""
    parts = replace_part_members(shares, current_ids)
    return [part | {"weight": 1} for part in parts] if split_mode is SplitMode.EQUAL else parts
