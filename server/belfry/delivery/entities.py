from sqlalchemy.orm import selectinload

from belfry.delivery.models import Delivery, Occurrence
from belfry.delivery.schemas import OccurrenceRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [
    create_owned_entity(
        Occurrence, OccurrenceRecord, [selectinload(Occurrence.deliveries).joinedload(Delivery.attempts)]
    )
]
