from belfry.business.models import BusinessProfile
from belfry.business.schemas import BusinessProfileRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(BusinessProfile, BusinessProfileRecord)]
