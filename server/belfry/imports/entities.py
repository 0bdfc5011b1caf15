from belfry.imports.models import Import
from belfry.imports.schemas import ImportRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Import, ImportRecord)]
