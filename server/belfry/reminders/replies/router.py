from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.reminders.replies import direct_messages, reviews
from belfry.reminders.replies.schemas import DirectMessageCreate, RepliesRead, ReplyReview

router = APIRouter(tags=["messages"])


@router.post("/replies/read", status_code=204)
def mark_replies_read(transaction: RequestTransaction, user: MutatingUser, body: RepliesRead) -> None:
    reviews.mark_replies_read(transaction, user.id, body.reply_ids)


@router.post("/replies/{reply_id}/review", status_code=204)
def review_reply(
    transaction: RequestTransaction, user: MutatingUser, reply_id: UUID, body: ReplyReview
) -> None:
    """`done` confirms for the reply's sender. `not_done` undoes the reply's effect, if it had one."""
    reviews.review_reply(transaction, user.id, reply_id, body)


@router.post("/direct-messages", status_code=204)
def create_direct_message(
    transaction: RequestTransaction, user: MutatingUser, body: DirectMessageCreate
) -> None:
    direct_messages.create_direct_message(transaction, user, body)
