from typing import Any

from belfry.sync.registry import SyncEntity, create_owned_entity
from belfry.teams.models import Team, TeamAlert
from belfry.teams.schemas import TeamAlertRecord, TeamRecord

ENTITIES: list[SyncEntity[Any]] = [
    create_owned_entity(Team, TeamRecord),
    create_owned_entity(TeamAlert, TeamAlertRecord),
]
