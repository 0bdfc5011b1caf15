from typing import Any

from belfry.reminders.replies.models import DirectMessage, ReplacedText, Reply
from belfry.reminders.replies.schemas import DirectMessageRecord, ReplacedTextRecord, ReplyRecord
from belfry.sync.registry import SyncEntity, create_owned_entity

ENTITIES: list[SyncEntity[Any]] = [
    SyncEntity(
        Reply,
        ReplyRecord,
        build_read_filter=lambda user_id: Reply.owner_id == user_id,
        list_readers=lambda _session, replies: [
            (reply.owner_id, reply.id) for reply in replies if reply.owner_id
        ],
    ),
    create_owned_entity(DirectMessage, DirectMessageRecord),
    create_owned_entity(ReplacedText, ReplacedTextRecord),
]
