from uuid import uuid4

import pytest


@pytest.fixture
def space_id(account):
    return account.create_record("/spaces", name="Flat <4B>", currency="EUR", member_id=str(uuid4()))


@pytest.fixture
def invite(account, space_id):
    def post_invitation(inviter=account, **fields):
        return inviter.post("/invitations", {"target_kind": "space", "target_id": space_id, **fields})

    return post_invitation


@pytest.fixture
def url(invite):
    return invite().json()["url"]
