from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from belfry.database import OwnedRecord


class BusinessProfile(OwnedRecord):
    """An account's one business, whose id is the account's. Its clients are the contacts with `is_client`."""

    __tablename__ = "business_profiles"
    __table_args__ = (CheckConstraint("id = owner_id", name="one_per_owner"),)

    name: Mapped[str]
    category: Mapped[str]
