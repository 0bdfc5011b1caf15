from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from belfry.core.database import OwnedRecord


class BusinessProfile(OwnedRecord):
    """An account's one business. Its clients are the contacts with `is_client`."""

    __tablename__ = "business_profiles"
    __table_args__ = (UniqueConstraint("owner_id"),)

    name: Mapped[str]
    category: Mapped[str]
