from belfry.sync.registry import create_owned_entity
from belfry.teams.models import Team, TeamAlert
from belfry.teams.schemas import TeamAlertRecord, TeamRecord

ENTITIES = [create_owned_entity(Team, TeamRecord), create_owned_entity(TeamAlert, TeamAlertRecord)]
