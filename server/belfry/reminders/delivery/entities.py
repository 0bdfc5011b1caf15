from sqlalchemy.orm import selectinload

from belfry.reminders.delivery.models import Delivery, Occurrence
from belfry.reminders.delivery.schemas import OccurrenceRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [
    create_owned_entity(
        Occurrence, OccurrenceRecord, [selectinload(Occurrence.deliveries).joinedload(Delivery.attempts)]
    )
]
