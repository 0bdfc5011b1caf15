from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.spaces.access import list_user_ids
from belfry.money.spaces.models import Space, SpaceKind


def notify_members(
    transaction: Transaction, space: Space, kind: NotificationKind, *, title: str, body: str, link: str
) -> None:
    full_body = f"{space.name}: {body}" if space.kind is SpaceKind.SHARED else body
    user_ids = list_user_ids(transaction.session, space.id)
    messages = [PushMessage(user_id, kind, title, full_body, link) for user_id in user_ids]
    transaction.runtime.push_sender.send(transaction, messages)
