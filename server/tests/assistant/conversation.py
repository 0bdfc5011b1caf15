from uuid import uuid4

from belfry.ai.context import NamedRecord
from belfry.assistant.context import KnownContact, KnownSpace, UserContext
from belfry.core.protocols.channel_sender import Channel


def create_records(*names):
    return [NamedRecord(uuid4(), name) for name in names]


CATEGORY_NAMES = [
    "Groceries",
    "Dining",
    "Transport",
    "Housing",
    "Utilities",
    "Health",
    "Entertainment",
    "Shopping",
    "Travel",
]
OWN_MEMBER_ID = uuid4()
DAD, SAM_LEE, SAM_ROY = (
    KnownContact(uuid4(), name, "Europe/London") for name in ["Dad", "Sam Lee", "Sam Roy"]
)
ZOE = KnownContact(uuid4(), "Zoë Park", "America/New_York")
FAMILY, STUDIO = create_records("Family", "Design studio")
JONAS, PRIYA = create_records("Jonas Berg", "Priya")
PERSONAL = KnownSpace(uuid4(), "Personal", True, "EUR", create_records(*CATEGORY_NAMES), OWN_MEMBER_ID)
FLAT = KnownSpace(
    uuid4(), "Flat 4B", False, "EUR", create_records(*CATEGORY_NAMES), OWN_MEMBER_ID, [JONAS, PRIYA]
)
SKI_TRIP = KnownSpace(
    uuid4(), "Ski trip", False, "CHF", create_records(*CATEGORY_NAMES), OWN_MEMBER_ID, [JONAS]
)


def get_category_id(space, name):
    return next(category.id for category in space.categories if category.name == name)


def create_user_context(dates):
    return UserContext(
        dates,
        [Channel.PUSH],
        [DAD, SAM_LEE, SAM_ROY, ZOE],
        [FAMILY, STUDIO],
        [PERSONAL, FLAT, SKI_TRIP],
    )
