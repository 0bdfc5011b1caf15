from io import BytesIO

from PIL import Image

from dev.examples.example import Example


def _encode_photo() -> bytes:
    output = BytesIO()
    Image.radial_gradient("L").save(output, "JPEG")
    return output.getvalue()


CONTENT = {"title": "Weekend", "body": "Book the plumber by Friday", "checklist": [], "image_ids": []}
EDIT = {"base": CONTENT, "content": {**CONTENT, "body": "Book the plumber by Monday"}}

EXAMPLES = [
    Example("PUT", "/images/{new_id}", creates="image_id", files={"file": _encode_photo()}),
    Example("GET", "/images/{image_id}"),
    Example("POST", "/notes", {"id": "{new_id}", **CONTENT, "image_ids": ["{image_id}"]}, creates="note_id"),
    Example(
        "POST",
        "/notes/{note_id}/edits",
        {**EDIT, "content": {**EDIT["content"], "image_ids": ["{image_id}"]}},
    ),
    Example("PATCH", "/notes/{note_id}", {"color": "yellow"}),
    Example("GET", "/notes/{note_id}/versions"),
    Example("PUT", "/notes/{note_id}/trash"),
    Example("DELETE", "/notes/{trashed_note_id}/trash"),
    Example("DELETE", "/notes/{trashed_note_id}"),
    Example("DELETE", "/notes/{note_id}/conflicts/{conflict_id}"),
    Example("DELETE", "/notes/{note_id}/collaborators/{collaborator_id}"),
    Example("POST", "/note-pins", {"id": "{new_id}", "note_id": "{note_id}"}, creates="pin_id"),
    Example("DELETE", "/note-pins/{pin_id}"),
    Example(
        "POST",
        "/action-item-decisions",
        {
            "id": "{new_id}",
            "note_id": "{note_id}",
            "title": "Book the plumber",
            "state": "converted",
            "reminder_id": "{reminder_id}",
        },
        creates="decision_id",
    ),
    Example("DELETE", "/action-item-decisions/{decision_id}"),
]
