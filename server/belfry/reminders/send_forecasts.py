"""Tells an editor which of its messages the daily limits or the allowed countries would stop."""

import math
from datetime import datetime
from itertools import groupby, product
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from pydantic import BaseModel, Field
from sqlalchemy import select

from belfry.accounts.auth.dependencies import authenticate_device
from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.models import User
from belfry.channels.phone_policy import is_address_blocked
from belfry.channels.schemas import ContactChannels
from belfry.contacts.models import Contact
from belfry.core.dependencies import CurrentRuntime
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Runtime
from belfry.core.schemas import Instant, RequestSchema, Text
from belfry.reminders.delivery.limits.quota_requests import estimate_units, is_bulk_send
from belfry.reminders.delivery.limits.quotas import get_remaining_units
from belfry.reminders.delivery.limits.skip_rules import OptOutSet, is_outside_calling_hours
from belfry.reminders.delivery.recipients import Recipient, get_address
from belfry.reminders.models import SourceKind
from belfry.reminders.schemas import MAX_RECIPIENT_COUNT

router = APIRouter(tags=["reminders"])


class PlannedSends(RequestSchema):
    contact_ids: list[UUID] = Field(max_length=MAX_RECIPIENT_COUNT)
    includes_owner: bool = False
    channels: ContactChannels
    text: Text = Field(max_length=5000)
    send_times: list[Instant] = Field(max_length=50)
    source_kind: SourceKind | None = None
    is_urgent: bool = False


class QuotaShortfall(BaseModel):
    channel: Channel
    message_count: int
    """The messages of one day, if nobody confirms before this channel."""
    allowed_count: int


class SendForecast(BaseModel):
    blocked_ids: list[UUID]
    """The contacts, or the owner, whose number the installation does not send to."""
    shortfalls: list[QuotaShortfall]


@router.post("/send-forecasts")
def forecast_sends(
    runtime: CurrentRuntime,
    device_session: Annotated[DeviceSession, Depends(authenticate_device)],
    body: PlannedSends,
) -> SendForecast:
    """The forecast counts what has been sent on each day, but not what else is scheduled for it."""
    owner = device_session.owner
    people: list[Recipient] = [owner] if body.includes_owner else []
    with runtime.begin_transaction() as transaction:
        query = select(Contact).where(Contact.id.in_(body.contact_ids), Contact.owner_id == owner.id)
        people += transaction.session.scalars(query)
        opt_outs = OptOutSet(
            transaction, [get_address(person, channel) for person in people for channel in body.channels]
        )

    blocked_ids: set[UUID] = set()
    shortfalls = []
    for channel in body.channels:
        recipients = []
        for person in people:
            address = get_address(person, channel)
            if address and is_address_blocked(address, runtime.settings):
                blocked_ids.add(person.id)
            elif address and not opt_outs.is_opted_out(address, owner.id):
                recipients.append(person)
        if shortfall := _find_shortfall(runtime, owner, body, channel, recipients):
            shortfalls.append(shortfall)
    return SendForecast(blocked_ids=sorted(blocked_ids), shortfalls=shortfalls)


def _find_shortfall(
    runtime: Runtime, owner: User, sends: PlannedSends, channel: Channel, recipients: list[Recipient]
) -> QuotaShortfall | None:
    """Return the shortfall of the first day that has one."""
    recipient_count = len(sends.contact_ids) + sends.includes_owner
    is_bulk = is_bulk_send(recipient_count, sends.source_kind, is_urgent=sends.is_urgent)
    units_per_message = estimate_units(channel, owner.name or "", [sends.text])
    now = runtime.clock.now()
    send_times = sorted({max(send_at, now) for send_at in sends.send_times})
    for _day, group in groupby(send_times, datetime.date):
        day_times = list(group)
        remaining_units = get_remaining_units(runtime, owner.id, channel, day_times[0], is_bulk=is_bulk)
        # The message that crosses a limit is still sent.
        allowed_count = math.ceil(remaining_units / units_per_message)
        message_count = sum(
            not is_outside_calling_hours(recipient, channel, send_at, is_urgent=sends.is_urgent)
            for recipient, send_at in product(recipients, day_times)
        )
        if message_count > allowed_count:
            return QuotaShortfall(channel=channel, message_count=message_count, allowed_count=allowed_count)
    return None
