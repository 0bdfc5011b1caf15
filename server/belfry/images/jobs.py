from datetime import timedelta

from sqlalchemy import and_, update

from belfry.core.file_deletion import delete_rows_with_files
from belfry.core.job import create_periodic_job
from belfry.core.runtime import Runtime
from belfry.images.models import Image
from belfry.images.usage import build_in_use_filter

UNUSED_IMAGE_RETENTION = timedelta(days=14)
"""The write that references an image can wait in an offline device's queue."""


def delete_unused_images(runtime: Runtime) -> None:
    is_in_use = build_in_use_filter(runtime)
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Image).where(Image.unused_since.is_not(None), is_in_use).values(unused_since=None)
        )
        transaction.session.execute(
            update(Image).where(Image.unused_since.is_(None), ~is_in_use).values(unused_since=transaction.now)
        )
    is_expired = Image.unused_since < transaction.now - UNUSED_IMAGE_RETENTION
    delete_rows_with_files(runtime, Image, and_(is_expired, ~is_in_use))


JOBS = [create_periodic_job(delete_unused_images, timedelta(hours=6))]
