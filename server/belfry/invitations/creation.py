from datetime import timedelta

from sqlalchemy import or_, select

from belfry.accounts.models import User
from belfry.channels.addresses import get_default_channel
from belfry.channels.sending import send_message
from belfry.contacts.opt_outs import is_opted_out
from belfry.core.errors import ApiError, NotFoundError
from belfry.core.protocols.channel_sender import InvitationContent, OutboundMessage
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Runtime, Transaction
from belfry.invitations.codes import generate_code
from belfry.invitations.handlers import get_handler
from belfry.invitations.models import Invitation
from belfry.invitations.schemas import InvitationCreate
from belfry.invitations.service import get_display_name

VALIDITY_DAYS = 7
INVITATIONS_PER_ACCOUNT = "30 per hour"
MESSAGES_PER_ACCOUNT = "60 per day"
MESSAGES_PER_ADDRESS = "5 per hour"


def create_invitation(runtime: Runtime, inviter: User, fields: InvitationCreate) -> Invitation:
    """Send the invitation if it has an address, then store it. No transaction is open during the send."""
    with runtime.begin_transaction() as transaction:
        target = get_handler(transaction, fields.target_kind).find_target(
            transaction.session, fields.target_id, inviter.id
        )
        if target is None:
            raise NotFoundError("target_id", fields.target_id)
        if fields.address in inviter.addresses:
            raise ApiError("own_address", f"address={fields.address} belongs to the inviter", "address")
        runtime.rate_limiter.enforce_limit("invitations", INVITATIONS_PER_ACCOUNT, str(inviter.id))
        if fields.address and is_opted_out(transaction, fields.address, inviter.id):
            raise ApiError("opted_out", f"address={fields.address} has opted out", "address")

    code = generate_code()
    invitation = Invitation(
        owner_id=inviter.id,
        code=code,
        url=f"{runtime.settings.public_url.rstrip('/')}/invite/{code}",
        expires_at=transaction.now + timedelta(days=VALIDITY_DAYS),
        **fields.model_dump(exclude={"region"}),
    )
    headline = f"{get_display_name(inviter)} invited you to {target.purpose}"
    if fields.address:
        _send_invitation(runtime, invitation, fields.address, headline)

    with runtime.begin_transaction() as transaction:
        transaction.session.add(invitation)
        if fields.address:
            _notify_invitee(transaction, invitation, headline)
    return invitation


def _send_invitation(runtime: Runtime, invitation: Invitation, address: str, headline: str) -> None:
    limiter = runtime.rate_limiter
    limiter.enforce_limit("invitation_messages_per_account", MESSAGES_PER_ACCOUNT, str(invitation.owner_id))
    limiter.enforce_limit("invitation_messages_per_address", MESSAGES_PER_ADDRESS, address)
    message = OutboundMessage(
        channel=get_default_channel(address),
        address=address,
        subject=headline,
        text=f"Belfry: {headline}.\nJoin: {invitation.url}\nReply STOP to opt out.",
        invitation=InvitationContent(invitation.url, f"{invitation.url}/stop", VALIDITY_DAYS),
    )
    send_message(runtime, message)


def _notify_invitee(transaction: Transaction, invitation: Invitation, headline: str) -> None:
    """Also show the invitation in the app if its address belongs to an account."""
    invitee_id = transaction.session.scalar(
        select(User.id).where(or_(User.email == invitation.address, User.phone == invitation.address))
    )
    if invitee_id:
        link = f"invite/{invitation.code}"
        message = PushMessage(invitee_id, NotificationKind.SHARING, "You're invited", f"{headline}.", link)
        transaction.runtime.push_sender.send(transaction, [message])
