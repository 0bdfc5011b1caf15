"""An opt-out stops every reminder to its address, so the senders are also told by SMS or e-mail."""

from collections.abc import Mapping
from uuid import UUID

from belfry.contacts.opt_outs import add_opt_out, describe_opt_out
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import OwnerNotice


def record_opt_out(
    transaction: Transaction,
    address: str,
    owner_id: UUID | None,
    quotations_by_owner_id: Mapping[UUID, str] | None = None,
) -> None:
    """Call `add_opt_out`. Only the accounts in `quotations_by_owner_id` get the recipient's words."""
    for contact in add_opt_out(transaction, address, owner_id):
        title, body = describe_opt_out(contact, address)
        quotation = (quotations_by_owner_id or {}).get(contact.owner_id)
        text = f"{title}: {quotation}. {body}" if quotation else f"{title}. {body}"
        transaction.session.add(
            OwnerNotice(owner_id=contact.owner_id, text=text, due_at=transaction.now, is_reply=True)
        )
