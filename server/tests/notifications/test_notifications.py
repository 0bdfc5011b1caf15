import pytest

from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.notifications.sender import SyncPushSender


@pytest.fixture
def notification(runtime, account):
    message = PushMessage(account.user.id, NotificationKind.REMINDER, "Tablets", "09:00")
    with runtime.begin_transaction() as transaction:
        SyncPushSender().send(transaction, [message])
    return account.list_records("notifications")[0]


def test_push_message_syncs_as_an_unread_notification(notification):
    assert (notification["title"], notification["read_at"]) == ("Tablets", None)


def test_owner_marks_a_notification_read(account, notification):
    account.post("/notifications/read", {"notification_ids": [notification["id"]]})

    assert account.get_record("notifications", notification["id"])["read_at"] == "2027-01-08T09:00:00Z"


def test_another_account_cannot_mark_a_notification_read(account, other_account, notification):
    other_account.post("/notifications/read", {"notification_ids": [notification["id"]]})

    assert account.get_record("notifications", notification["id"])["read_at"] is None
