from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, or_, select

from belfry.accounts.models import User
from belfry.channels.models import OptOut, build_opt_out_condition
from belfry.contacts.models import Contact
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.sync.tracking import track_records


def is_opted_out(transaction: Transaction, address: str, owner_id: UUID) -> bool:
    return bool(transaction.session.scalar(select(build_opt_out_condition(address, owner_id))))


def has_opt_out(transaction: Transaction, address: str, owner_id: UUID | None) -> bool:
    """Return whether an opt-out with exactly this scope exists."""
    return bool(transaction.session.scalar(select(OptOut.id).filter_by(address=address, owner_id=owner_id)))


def add_opt_out(transaction: Transaction, address: str, owner_id: UUID | None) -> list[Contact]:
    """Stop the messages of `owner_id`, or of every account if it is `None`.

    Return the newly affected contacts, whose owners get a push notification.
    """
    if has_opt_out(transaction, address, owner_id):
        return []
    transaction.session.add(OptOut(address=address, owner_id=owner_id))
    contacts = [
        contact for contact in _list_contacts(transaction, address) if owner_id in (None, contact.owner_id)
    ]
    track_records(transaction.session, [*contacts, *_list_users(transaction, address)])
    messages = [
        PushMessage(
            contact.owner_id,
            NotificationKind.DELIVERY_PROBLEM,
            *describe_opt_out(contact, address),
            link=f"messages/{contact.id}",
        )
        for contact in contacts
    ]
    transaction.runtime.push_sender.send(transaction, messages)
    return contacts


def describe_opt_out(contact: Contact, address: str) -> tuple[str, str]:
    """Return the title and body of the owner's notification."""
    return f"{contact.name} opted out", f"Nothing more goes to {address} unless they reply START."


def remove_opt_out(transaction: Transaction, address: str, owner_id: UUID | None) -> None:
    transaction.session.execute(delete(OptOut).filter_by(address=address, owner_id=owner_id))
    track_records(
        transaction.session, [*_list_contacts(transaction, address), *_list_users(transaction, address)]
    )


def opt_in_address(transaction: Transaction, address: str) -> None:
    """Reverse a STOP reply if there was one, and otherwise the opt-outs from single accounts."""
    owner_ids = set(transaction.session.scalars(select(OptOut.owner_id).filter_by(address=address)))
    for owner_id in {None} if None in owner_ids else owner_ids:
        remove_opt_out(transaction, address, owner_id)


def _list_contacts(transaction: Transaction, address: str) -> Sequence[Contact]:
    query = select(Contact).where(or_(Contact.phone == address, Contact.email == address))
    return transaction.session.scalars(query).all()


def _list_users(transaction: Transaction, address: str) -> Sequence[User]:
    return transaction.session.scalars(
        select(User).where(or_(User.phone == address, User.email == address))
    ).all()
