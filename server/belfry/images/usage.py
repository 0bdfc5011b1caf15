from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, false, or_, select, true

from belfry.domains import import_domain_modules
from belfry.images.models import Image


@dataclass(frozen=True)
class ImageUsage:
    """A table whose records reference images. A domain lists these in `image_usages.IMAGE_USAGES`."""

    image_id: SQLColumnExpression[Any]
    """The column of the image id, or `func.unnest` of an array column."""
    build_read_filter: Callable[[UUID], ColumnElement[bool]]
    """Return the condition for the records that a user id may read."""


@cache
def list_image_usages() -> list[ImageUsage]:
    return [usage for module in import_domain_modules("image_usages") for usage in module.IMAGE_USAGES]


def build_in_use_filter() -> ColumnElement[bool]:
    return or_(false(), *(_build_reference_filter(usage, true()) for usage in list_image_usages()))


def build_read_filter(user_id: UUID) -> ColumnElement[bool]:
    return or_(
        Image.uploader_id == user_id,
        *(_build_reference_filter(usage, usage.build_read_filter(user_id)) for usage in list_image_usages()),
    )


def _build_reference_filter(usage: ImageUsage, record_filter: ColumnElement[bool]) -> ColumnElement[bool]:
    references = select(usage.image_id.label("image_id")).where(record_filter).subquery()
    return exists().where(references.c.image_id == Image.id)
