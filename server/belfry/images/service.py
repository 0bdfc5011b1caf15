from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from belfry.core.errors import ApiError, NotFoundError
from belfry.core.runtime import Transaction
from belfry.images.models import Image
from belfry.images.usage import build_read_filter


def create_image(transaction: Transaction, uploader_id: UUID, image_id: UUID, content: bytes) -> None:
    image = Image(id=image_id, uploader_id=uploader_id, byte_count=len(content), unused_since=transaction.now)
    transaction.session.add(image)
    # An id that is taken must fail before its file is overwritten.
    transaction.session.flush()
    transaction.runtime.file_storage.write_file(image_id, content)


def read_image(transaction: Transaction, user_id: UUID, image_id: UUID) -> bytes:
    query = select(Image.id).where(Image.id == image_id, build_read_filter(transaction.runtime, user_id))
    if transaction.session.scalar(query) is None:
        raise NotFoundError("image_id", image_id)
    try:
        return transaction.runtime.file_storage.read_file(image_id)
    except FileNotFoundError as error:
        raise NotFoundError("image_id", image_id) from error


def lock_readable_images(transaction: Transaction, user_id: UUID, image_ids: Collection[UUID]) -> set[UUID]:
    """Return the `image_ids` that `user_id` may read, locked against deletion by the clean-up job."""
    if not image_ids:
        return set()
    readable_ids = transaction.session.scalars(
        select(Image.id)
        .where(Image.id.in_(image_ids), build_read_filter(transaction.runtime, user_id))
        .with_for_update(read=True, key_share=True, of=Image)
        .execution_options(autoflush=False)
    )
    return set(readable_ids)


def validate_image_references(
    transaction: Transaction, user_id: UUID, image_ids: Collection[UUID], field: str
) -> None:
    """Raise an `ApiError` for `field` unless `user_id` may read every image of `image_ids`.

    Call it before the ids are assigned to a record, because that record would itself grant the access.
    """
    if missing_ids := set(image_ids) - lock_readable_images(transaction, user_id, image_ids):
        raise ApiError("image_not_found", f"{field}={min(missing_ids)} matches no image", field)
