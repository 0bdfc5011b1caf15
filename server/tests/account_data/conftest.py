from uuid import uuid4

import pytest

from belfry.accounts.models import User
from belfry.channels.models import OptOut
from belfry.core.protocols.channel_sender import Channel, OutboundMessage
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.notifications.sender import SyncPushSender
from belfry.reminders.delivery.models import OwnerNotice
from belfry.reminders.delivery.sent_messages import MessageOrigin, log_sent_messages
from dev.seeding import seed_account
from tests.accounts.helpers import request_code
from tests.imports.helpers import build_statement, import_file
from tests.sync.helpers import send_mutations, send_undoable_request


@pytest.fixture
def populated_account(runtime, account, senders):
    """The sample account, with a row in each table that its seeds leave empty."""
    with runtime.begin_transaction() as transaction:
        user = transaction.session.get_one(User, account.user.id)
        seed_account(transaction, user)
        transaction.session.add_all(
            [
                OptOut(address="client@example.com", owner_id=user.id),
                OwnerNotice(owner_id=user.id, text="Nobody confirmed", due_at=transaction.now),
            ]
        )
        log_sent_messages(
            transaction,
            [
                (OutboundMessage(Channel.SMS, address, "", "Maya: Tablets"), origin)
                for address, origin in [
                    (user.phone, MessageOrigin(user.id, is_to_owner=True)),
                    ("+12025550101", MessageOrigin(user.id, sender_name=user.name)),
                ]
            ],
        )
        SyncPushSender().send(
            transaction, [PushMessage(user.id, NotificationKind.DELIVERY_PROBLEM, "No answer", "")]
        )

    note_id = account.list_records("note_pins")[0]["note_id"]
    space_id = account.list_records("spaces")[0]["id"]
    account.create_record(
        "/action-item-decisions", note_id=note_id, title="Call plumber", state="dismissed", reminder_id=None
    )
    account.post("/invitations", {"target_kind": "note", "target_id": note_id})
    account.post("/exports", {"space_id": space_id, "month": "2027-01", "format": "xlsx"})
    import_file(account, build_statement("2026-05-04,Bakery,-3.40"))
    send_undoable_request(account, "delete", f"/tasks/{account.create_record('/tasks', title='Bins')}")
    send_mutations(account, part={"queue_id": str(uuid4()), "index": 0, "is_last": False})
    request_code(account, senders, user.phone)
    return account
