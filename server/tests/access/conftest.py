from urllib.parse import urlsplit

import pytest

from belfry.core.protocols.channel_sender import Channel
from dev.examples.example import Example
from dev.examples.sample_records import ExampleServer, SampleRecords
from tests.access.helpers import list_synced_records


@pytest.fixture
def server(client, runtime, senders):
    return ExampleServer(client, runtime, lambda: senders[Channel.SMS].messages[-1].text)


@pytest.fixture
def owner(server):
    return SampleRecords(server, server.create_user())


@pytest.fixture
def stranger(server):
    return SampleRecords(server, server.create_user())


@pytest.fixture
def former_member(server, owner):
    """Joined the owner's space and note by invitation, and was removed from both."""
    member = SampleRecords(server, server.create_user())
    for kind in ("space", "note"):
        target = {"target_kind": kind, "target_id": owner.get_value(f"{kind}_id")}
        url = owner.send_example(Example("POST", "/invitations", target)).json()["url"]
        member.send_example(Example("POST", f"{urlsplit(url).path}/accept", {})).raise_for_status()
    [member_id] = [
        record["id"] for record in list_synced_records(owner) if record.get("user_id") == str(member.user.id)
    ]
    for removal in (
        Example("PATCH", f"/space-members/{member_id}", {"is_active": False}),
        Example("DELETE", f"/notes/{owner.get_value('note_id')}/collaborators/{member.user.id}"),
    ):
        owner.send_example(removal).raise_for_status()
    return member


@pytest.fixture(params=["stranger", "former_member"])
def outsider(request):
    return request.getfixturevalue(request.param)
