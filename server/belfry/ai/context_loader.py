"""The AI package's only database access. It reads names and ids, and writes nothing."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.ai.context import KnownContact, UserContext
from belfry.ai.dates.context import DateContext
from belfry.contacts.models import Contact


def _load_contacts(session: Session, user_id: UUID) -> list[KnownContact]:
    """Contacts who share a name get their address added to it, so that an answer can tell them apart."""
    rows = session.execute(
        select(Contact.id, Contact.name, Contact.phone, Contact.email, Contact.time_zone)
        .where(Contact.owner_id == user_id)
        .order_by(Contact.name)
    ).all()
    name_counts = Counter(row.name.casefold() for row in rows)
    return [
        KnownContact(
            contact_id, name if name_counts[name.casefold()] == 1 else f"{name} ({phone or email})", time_zone
        )
        for contact_id, name, phone, email, time_zone in rows
    ]


def load_user_context(session: Session, user: User, dates: DateContext) -> UserContext:
    return UserContext(
        user_id=user.id,
        dates=dates,
        default_channels=user.default_channels,
        contacts=_load_contacts(session, user.id),
    )
