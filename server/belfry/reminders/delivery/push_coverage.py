"""Decides whether a phone shows a push step. The server cannot wake a closed app, so that takes a trigger."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session, undefer

from belfry.accounts.auth.models import DeviceSession
from belfry.notifications.schemas import DeviceTrigger
from belfry.reminders.delivery.models import Delivery, DeliveryRole

TIME_TOLERANCE = timedelta(minutes=2)
"""A device plans a whole sequence in advance, whereas each gap starts when its step has run."""
OPEN_APP_TIMEOUT = timedelta(seconds=15)
"""An open app needs no trigger. The next step waits this long for its report of the notification."""
CAN_NOTIFY = DeviceSession.allows_notifications.is_not(False)


class PushCoverage:
    """What the devices of a batch's owners have reported, loaded with at most one query."""

    def __init__(self, session: Session, deliveries: Collection[Delivery]) -> None:
        self._devices_by_owner_id: dict[UUID, list[DeviceSession]] = defaultdict(list)
        if owner_ids := {delivery.occurrence.owner_id for delivery in deliveries}:
            query = select(DeviceSession).where(DeviceSession.owner_id.in_(owner_ids), CAN_NOTIFY)
            for device in session.scalars(query.options(undefer(DeviceSession.triggers))):
                self._devices_by_owner_id[device.owner_id].append(device)

    def is_step_covered(self, delivery: Delivery) -> bool:
        assert delivery.due_at is not None
        if any(device.allows_notifications is None for device in self._get_devices(delivery)):
            return True
        return any(fires_near(trigger, delivery.due_at) for trigger in self.list_triggers(delivery))

    def is_step_shown(self, delivery: Delivery) -> bool:
        """A device can report a notification before the server runs its step."""
        assert delivery.due_at is not None
        triggers = self.list_triggers(delivery)
        return any(trigger.is_shown and fires_near(trigger, delivery.due_at) for trigger in triggers)

    def has_open_app(self, delivery: Delivery) -> bool:
        return any(device.is_app_open for device in self._get_devices(delivery))

    def list_triggers(self, delivery: Delivery) -> list[DeviceTrigger]:
        occurrence_id = str(delivery.occurrence.id)
        triggers = (
            DeviceTrigger.model_validate(fields)
            for device in self._get_devices(delivery)
            for fields in device.triggers
            if fields["occurrence_id"] == occurrence_id
        )
        return [trigger for trigger in triggers if is_trigger_for(trigger, delivery)]

    def _get_devices(self, delivery: Delivery) -> list[DeviceSession]:
        return self._devices_by_owner_id[delivery.occurrence.owner_id]


def is_trigger_for(trigger: DeviceTrigger, delivery: Delivery) -> bool:
    role = DeliveryRole.BACKUP if trigger.is_backup else DeliveryRole.RECIPIENT
    return trigger.occurrence_id == delivery.occurrence.id and delivery.is_owner and delivery.role is role


def fires_near(trigger: DeviceTrigger, instant: datetime) -> bool:
    return abs(trigger.fire_at - instant) <= TIME_TOLERANCE


def has_notifying_device(session: Session, owner_id: UUID, *conditions: ColumnElement[bool]) -> bool:
    has_device = exists().where(DeviceSession.owner_id == owner_id, CAN_NOTIFY, *conditions)
    return bool(session.scalar(select(has_device)))
