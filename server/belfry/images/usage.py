from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, false, or_, select, true

from belfry.core.runtime import Runtime
from belfry.images.models import Image


@dataclass(frozen=True)
class ImageUsage:
    """A table whose records reference images."""

    image_id: SQLColumnExpression[Any]
    """The column of the image id, or `func.unnest` of an array column."""
    build_read_filter: Callable[[UUID], ColumnElement[bool]]
    """Return the condition for the records that a user id may read."""


@dataclass(frozen=True)
class ImageHooks:
    usages: Sequence[ImageUsage]


def build_in_use_filter(runtime: Runtime) -> ColumnElement[bool]:
    usages = runtime.get_hooks(ImageHooks).usages
    return or_(false(), *(_build_reference_filter(usage, true()) for usage in usages))


def build_read_filter(runtime: Runtime, user_id: UUID) -> ColumnElement[bool]:
    usages = runtime.get_hooks(ImageHooks).usages
    return or_(
        Image.uploader_id == user_id,
        *(_build_reference_filter(usage, usage.build_read_filter(user_id)) for usage in usages),
    )


def _build_reference_filter(usage: ImageUsage, record_filter: ColumnElement[bool]) -> ColumnElement[bool]:
    references = select(usage.image_id.label("image_id")).where(record_filter).subquery()
    return exists().where(references.c.image_id == Image.id)
