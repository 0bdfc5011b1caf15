from sqlalchemy import select

from belfry.channels.addresses import get_default_channel
from belfry.core.database import Base


def request_code(account, senders, address):
    """Return the body that submits a new code for `address`."""
    account.post("/auth/request", {"address": address})
    return {"address": address, "code": senders[get_default_channel(address)].messages[-1].one_time_code}


def list_populated_tables(runtime):
    with runtime.engine.connect() as connection:
        return {
            name for name, table in Base.metadata.tables.items() if connection.execute(select(table)).first()
        }
