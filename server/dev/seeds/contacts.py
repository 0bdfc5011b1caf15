from uuid import uuid4

from belfry.accounts.models import User
from belfry.contacts.schemas import ContactCreate
from belfry.contacts.service import create_contact
from belfry.core.runtime import Transaction

# 555-01xx numbers and example.com are reserved, so a real gateway cannot reach anyone through them.
CONTACTS = [
    ("Dad", "+12025550101", None),
    ("Jonas", "+12025550102", "jonas@example.com"),
    ("Priya", "+12025550103", "priya@example.com"),
]


def seed_records(transaction: Transaction, user: User) -> None:
    for name, phone, email in CONTACTS:
        fields = ContactCreate(id=uuid4(), name=name, phone=phone, email=email, time_zone=user.time_zone)
        create_contact(transaction, user.id, fields)
