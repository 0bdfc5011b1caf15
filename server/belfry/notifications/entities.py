from belfry.notifications.models import Notification
from belfry.notifications.schemas import NotificationRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Notification, NotificationRecord)]
