"""Every model that devices cache."""

from typing import Any

from belfry.accounts import entities as accounts_entities
from belfry.contacts import entities as contacts_entities
from belfry.imports import entities as imports_entities
from belfry.invitations import entities as invitations_entities
from belfry.money.bills import entities as bills_entities
from belfry.money.expenses import entities as expenses_entities
from belfry.money.spaces import entities as spaces_entities
from belfry.notes import entities as notes_entities
from belfry.notifications import entities as notifications_entities
from belfry.planner.events import entities as events_entities
from belfry.planner.habits import entities as habits_entities
from belfry.planner.tasks import entities as tasks_entities
from belfry.reminders import entities as reminders_entities
from belfry.reminders.delivery import entities as delivery_entities
from belfry.reminders.replies import entities as replies_entities
from belfry.sync.registry import SyncEntity
from belfry.teams import entities as teams_entities
from belfry.teams.attendance import entities as attendance_entities
from belfry.teams.business import entities as business_entities

ENTITIES: list[SyncEntity[Any]] = [
    *accounts_entities.ENTITIES,
    *attendance_entities.ENTITIES,
    *bills_entities.ENTITIES,
    *business_entities.ENTITIES,
    *contacts_entities.ENTITIES,
    *delivery_entities.ENTITIES,
    *events_entities.ENTITIES,
    *expenses_entities.ENTITIES,
    *habits_entities.ENTITIES,
    *imports_entities.ENTITIES,
    *invitations_entities.ENTITIES,
    *notes_entities.ENTITIES,
    *notifications_entities.ENTITIES,
    *reminders_entities.ENTITIES,
    *replies_entities.ENTITIES,
    *spaces_entities.ENTITIES,
    *tasks_entities.ENTITIES,
    *teams_entities.ENTITIES,
]
