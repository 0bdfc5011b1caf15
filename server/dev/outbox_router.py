from fastapi import APIRouter

from dev.outbox import OutboxEntry
from dev.runtime import outbox

router = APIRouter(prefix="/outbox")


@router.get("/entries")
def list_entries() -> list[OutboxEntry]:
    return outbox.list_entries()
