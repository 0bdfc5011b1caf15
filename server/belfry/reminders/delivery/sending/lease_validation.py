"""The last check before a send. A gateway connection is idle while it runs, so it is a single query."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ARRAY, Text, Uuid, bindparam, func, or_, select

from belfry.channels.models import build_opt_out_condition
from belfry.core.runtime import Runtime
from belfry.reminders.delivery.models import Delivery
from belfry.reminders.delivery.sending.leases import Lease

_leases = (
    func.unnest(
        bindparam("delivery_ids", type_=ARRAY(Uuid)),
        bindparam("owner_ids", type_=ARRAY(Uuid)),
        bindparam("addresses", type_=ARRAY(Text)),
    )
    .table_valued("delivery_id", "owner_id", "address")
    .render_derived()
)
SELECT_SENDABLE_DELIVERIES = select(Delivery.id, Delivery.lease_expires_at).where(
    Delivery.id == _leases.c.delivery_id,
    or_(Delivery.is_owner, Delivery.contact_id.is_not(None)),
    ~build_opt_out_condition(_leases.c.address, _leases.c.owner_id),
)


def find_valid_leases(runtime: Runtime, leases: Sequence[Lease], min_validity: timedelta) -> set[Lease]:
    """Return the `leases` that last for `min_validity` and whose recipient may still be messaged."""
    leases_by_delivery_id = {delivery_id: lease for lease in leases for delivery_id in lease.delivery_ids}
    parameters = {
        "delivery_ids": list(leases_by_delivery_id),
        "owner_ids": [lease.owner_id for lease in leases_by_delivery_id.values()],
        "addresses": [lease.message.address for lease in leases_by_delivery_id.values()],
    }
    with runtime.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        current_leases = set(connection.execute(SELECT_SENDABLE_DELIVERIES, parameters))
    min_expiry_time = runtime.clock.now() + min_validity
    return {
        lease
        for lease in leases
        if lease.expires_at > min_expiry_time
        and all((delivery_id, lease.expires_at) in current_leases for delivery_id in lease.delivery_ids)
    }
