from base64 import b64encode
from uuid import uuid4

import httpx2
import pytest

from belfry.accounts.auth.sockets import MAX_MESSAGE_LENGTH
from belfry.core.limits.body_limit import MAX_BODY_BYTES, MAX_IMAGE_BYTES
from belfry.notes import schemas
from belfry.notes.document import NoteDocument
from belfry.notes.schemas import NoteContent
from tests.notes.helpers import build_content, build_item, create_note

CHUNK = b"x" * 65536
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n'
IMAGE_PATH = "/images/00000000-0000-4000-8000-000000000000"
UPLOADS = pytest.mark.parametrize(
    ("method", "path", "content_type", "limit"),
    [
        ("POST", "/notes", "application/json", MAX_BODY_BYTES),
        ("PUT", IMAGE_PATH, "multipart/form-data; boundary=part", MAX_IMAGE_BYTES),
    ],
)


def stream_body(client, method, path, size, headers):
    """Offer a body of `size` bytes in chunks. Return the status and how many bytes the API has read."""
    read_size = 0

    async def generate_chunks():
        nonlocal read_size
        yield FILE_PART_HEADER
        while read_size < size:
            read_size += len(CHUNK)
            yield CHUNK

    request = httpx2.Request(method, client.base_url.join(path), content=generate_chunks(), headers=headers)
    response = client.portal.call(httpx2.ASGITransport(client.app).handle_async_request, request)
    return response.status_code, read_size


def build_largest_content(character):
    return build_content(
        title=character * schemas.MAX_TITLE_LENGTH,
        body=character * schemas.MAX_BODY_LENGTH,
        checklist=[build_item(character * schemas.MAX_ITEM_LENGTH) for _ in range(schemas.MAX_ITEM_COUNT)],
        image_ids=[str(uuid4()) for _ in range(schemas.MAX_IMAGE_COUNT)],
    )


@UPLOADS
def test_declared_oversized_body_is_refused_unread(client, method, path, content_type, limit):
    headers = {"Content-Type": content_type, "Content-Length": str(limit + 1)}

    assert stream_body(client, method, path, limit + 1, headers) == (413, 0)


@UPLOADS
def test_chunked_body_is_read_only_up_to_the_limit(client, method, path, content_type, limit):
    assert stream_body(client, method, path, 2 * limit, {"Content-Type": content_type}) == (413, limit)


@pytest.mark.parametrize("field", ["title", "body", "checklist", "image_ids"])
def test_oversized_note_is_refused_with_its_field(account, field):
    content = build_largest_content("x")
    content[field] += build_largest_content("x")[field][:1]

    response = account.post("/notes", {"id": str(uuid4()), **content})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_edit_of_the_largest_note_fits_in_a_request(account):
    base = build_largest_content("🔔")
    note_id = create_note(account, **base)

    response = account.post(f"/notes/{note_id}/edits", {"base": base, "content": build_largest_content("🔕")})

    assert response.status_code == 204


def test_edit_of_the_largest_note_fits_in_a_socket_message():
    document = NoteDocument.from_content(NoteContent(**build_largest_content("鈴")))

    assert len(b64encode(document.encode_state())) < MAX_MESSAGE_LENGTH
