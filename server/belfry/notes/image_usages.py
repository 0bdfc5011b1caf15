from sqlalchemy import func, select

from belfry.images.usage import ImageUsage
from belfry.notes.models import Note, NoteVersion, build_note_read_filter

IMAGE_USAGES = [
    ImageUsage(func.unnest(Note.image_ids), build_note_read_filter),
    ImageUsage(
        func.unnest(NoteVersion.image_ids),
        lambda user_id: NoteVersion.note_id.in_(select(Note.id).where(build_note_read_filter(user_id))),
    ),
]
