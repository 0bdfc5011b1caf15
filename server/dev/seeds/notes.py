from datetime import timedelta
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from belfry.accounts.models import User
from belfry.accounts.service import find_user_by_address
from belfry.core.runtime import Transaction
from belfry.images.encoding import encode_clean_jpeg
from belfry.images.service import create_image
from belfry.notes.models import Note, NoteColor, NotePin
from belfry.notes.schemas import ChecklistItem, NoteContent, NoteCreate
from belfry.notes.service import add_collaborator, create_note
from belfry.notes.versions import save_version
from dev.accounts import AccountProfile, create_verified_user

COLLABORATOR_NAMES = ["Jonas", "Priya"]
RECEIPT_LINES = [
    ("HARDWARE STORE", ""),
    ("Tap washers", "3.20"),
    ("Drain cleaner", "6.49"),
    ("Thread tape", "1.80"),
    ("TOTAL", "11.49"),
]
LEAK_TEXT = "The tap is dripping again and the drain is slow."


def seed_records(transaction: Transaction, user: User) -> None:
    def add_note(
        title: str, body: str, hours_ago: int, color: NoteColor | None = None, **fields: Any
    ) -> Note:
        fields = {"checklist": [], "image_ids": [], **fields}
        note = create_note(transaction, user.id, NoteCreate(id=uuid4(), title=title, body=body, **fields))
        note.created_at = note.updated_at = transaction.now - timedelta(hours=hours_ago)
        note.color = color
        transaction.session.flush()
        return note

    repairs = add_note(
        "Kitchen repairs",
        f"{LEAK_TEXT}\nCall plumber Friday. The landlord pays for parts if we keep the receipts.",
        hours_ago=20,
        checklist=_build_checklist(
            ["Photograph the leak"], ["Empty the cupboard under the sink", "E-mail the landlord tomorrow"]
        ),
        image_ids=[_create_receipt_image(transaction, user)],
    )
    save_version(
        transaction, repairs, NoteContent(title=repairs.title, body=LEAK_TEXT, checklist=[], image_ids=[])
    )
    repairs.version += 1
    repairs.updated_at = transaction.now - timedelta(minutes=25)
    transaction.session.add(NotePin(owner_id=user.id, note_id=repairs.id))
    _add_collaborators(transaction, repairs)

    add_note("Saturday", "Buy milk and eggs, and something for Sunday lunch.", hours_ago=3)
    add_note(
        "Lisbon packing",
        "",
        hours_ago=26,
        color=NoteColor.YELLOW,
        checklist=_build_checklist(["Passport", "Charger", "Sunglasses"], ["Walking shoes", "Sun cream"]),
    )
    add_note("Dad's check-up", "Blood pressure was 135 over 85.\nAsk the doctor about the evening dose.", 75)
    add_note(
        "Gift ideas",
        "A pottery class for Priya\nA bird feeder for Dad",
        hours_ago=200,
        color=NoteColor.PURPLE,
    )
    add_note("Venue", "12 Harbour Street\n020 7946 0018\nexample.com/quote", 320, NoteColor.BLUE)
    add_note("Old bus times", "07:42, 08:12 and 08:47 from the corner.", 900).deleted_at = (
        transaction.now - timedelta(days=4)
    )


def _build_checklist(done_texts: list[str], open_texts: list[str]) -> list[ChecklistItem]:
    return [
        ChecklistItem(id=uuid4(), text=text, is_done=text in done_texts) for text in done_texts + open_texts
    ]


def _add_collaborators(transaction: Transaction, note: Note) -> None:
    for name in COLLABORATOR_NAMES:
        email = f"{name.lower()}@example.com"
        profile = AccountProfile(name=name, email=email, phone=None)
        collaborator = find_user_by_address(transaction, email) or create_verified_user(transaction, profile)
        if collaborator.id != note.owner_id:
            add_collaborator(transaction.session, note, collaborator.id)


def _create_receipt_image(transaction: Transaction, user: User) -> UUID:
    image = Image.new("RGB", (600, 640), "tan")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((90, 70, 510, 570), fill="white")
    for index, (label, amount) in enumerate(RECEIPT_LINES):
        canvas.text((125, 125 + index * 85), label, fill="black", font_size=34)
        canvas.text((475, 125 + index * 85), amount, fill="black", font_size=34, anchor="ra")
    file, image_id = BytesIO(), uuid4()
    image.save(file, "JPEG")
    create_image(transaction, user.id, image_id, encode_clean_jpeg(file))
    return image_id
