from belfry.planner.events.models import Event
from belfry.planner.events.schemas import EventRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Event, EventRecord)]
