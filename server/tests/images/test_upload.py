from io import BytesIO
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image

from belfry.images.jobs import delete_unused_images
from tests.images.helpers import encode_image, upload_image


def download_image(account, image_id):
    return Image.open(BytesIO(account.get(f"/images/{image_id}").content))


def test_metadata_is_removed(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    image_id = upload_image(account, encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in account.get(f"/images/{image_id}").raise_for_status().content


def test_orientation_tag_is_applied_to_the_pixels(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image_id = upload_image(account, encode_image(size=(40, 20), exif=exif))

    assert download_image(account, image_id).size == (20, 40)


def test_transparent_pixels_become_white(account):
    image_id = upload_image(account, encode_image(image_format="PNG", mode="RGBA"))

    assert download_image(account, image_id).getpixel((0, 0)) == (255, 255, 255)


def test_large_image_is_scaled_down(account):
    image_id = upload_image(account, encode_image(size=(4096, 1024)))

    assert download_image(account, image_id).size == (2048, 512)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image(size=(400, 400))[:900], encode_image((8000, 8000), "PNG", mode="1")],
    ids=["other format", "truncated", "too many pixels"],
)
def test_invalid_image_is_refused(account, content):
    assert account.put(f"/images/{uuid4()}", files={"file": content}).json()["code"] == "invalid_image"


def test_image_without_its_file_is_not_found(account, runtime):
    image_id = upload_image(account)
    runtime.file_storage.delete_file(UUID(image_id))

    assert account.get(f"/images/{image_id}").status_code == 404


def test_upload_over_10_megabytes_is_refused(account):
    assert account.put(f"/images/{uuid4()}", files={"file": bytes(11 * 1024 * 1024)}).status_code == 413


def test_replayed_upload_succeeds(account):
    path, options = f"/images/{uuid4()}", {"headers": {"Mutation-Id": str(uuid4())}}
    account.put(path, files={"file": encode_image()}, **options)

    assert account.put(path, files={"file": encode_image()}, **options).status_code == 204


def test_another_account_cannot_overwrite_an_image(account, other_account):
    image_id = upload_image(account, encode_image(size=(40, 20)))

    other_account.put(f"/images/{image_id}", files={"file": encode_image(size=(8, 8))})

    assert download_image(account, image_id).size == (40, 20)


def test_another_account_cannot_read_an_image(account, other_account):
    assert other_account.get(f"/images/{upload_image(account)}").status_code == 404


def test_recent_unused_image_is_kept(account, runtime, clock):
    image_id = upload_image(account)
    clock.advance_time(days=13)

    delete_unused_images(runtime)

    assert account.get(f"/images/{image_id}").status_code == 200


def test_unused_image_is_deleted_with_its_file(account, runtime, clock):
    image_id = upload_image(account)
    clock.advance_time(days=15)

    delete_unused_images(runtime)

    assert account.get(f"/images/{image_id}").status_code == 404
    with pytest.raises(FileNotFoundError):
        runtime.file_storage.read_file(UUID(image_id))
