from belfry.sync.registry import create_owned_entity
from belfry.teams.business.models import BusinessProfile
from belfry.teams.business.schemas import BusinessProfileRecord

ENTITIES = [create_owned_entity(BusinessProfile, BusinessProfileRecord)]
