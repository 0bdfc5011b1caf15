from uuid import UUID

import pytest

from belfry.imports.money.writer import resolve_default_split
from belfry.money.spaces.models import Space, SpaceMember
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("default-splits")
MEMBER_IDS = [UUID(member_id) for member_id in VECTORS["member_ids"]]


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_default_split_matches_the_vector(case):
    people = list(zip(MEMBER_IDS, case["weights"], case["is_active"], strict=True))
    space = Space(
        default_split_mode=case["split_mode"],
        default_shares=[
            {"member_id": str(member_id), "weight": weight} for member_id, weight, _ in people if weight
        ],
    )
    members = [SpaceMember(id=member_id, is_active=is_active) for member_id, _, is_active in people]

    split_mode, shares = resolve_default_split(space, members)

    weights = {share.member_id: share.weight for share in shares}
    assert split_mode == case["expected_split_mode"]
    assert [weights.get(member_id, 0) for member_id in MEMBER_IDS] == case["expected_weights"]
