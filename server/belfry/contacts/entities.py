from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Contact, ContactRecord)]
