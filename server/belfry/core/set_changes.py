from uuid import UUID

from pydantic import Field

from belfry.core.schemas import RequestSchema

MAX_CHANGED_ID_COUNT = 1000


class SetChange(RequestSchema):
    """An edit of a set of ids. Unlike a new list, it keeps what another device added or removed meanwhile."""

    add: list[UUID] = Field(default=[], max_length=MAX_CHANGED_ID_COUNT)
    remove: list[UUID] = Field(default=[], max_length=MAX_CHANGED_ID_COUNT)

    def apply_to(self, record_ids: list[UUID]) -> list[UUID]:
        removed_ids = set(self.remove)
        return [
            record_id for record_id in dict.fromkeys(record_ids + self.add) if record_id not in removed_ids
        ]
