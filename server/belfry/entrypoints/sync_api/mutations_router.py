from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool

from belfry.accounts.auth.dependencies import MutatingUser, authenticate_device
from belfry.accounts.auth.models import DeviceSession
from belfry.core.dependencies import CurrentRuntime, RequestTransaction, open_transaction
from belfry.entrypoints.sync_api import mutations
from belfry.sync import undo
from belfry.sync.batches import MutationBatch, MutationResults, pop_staged_mutations, stage_batch

router = APIRouter(prefix="/sync/mutations", tags=["sync"])


@router.post("")
async def apply_mutations(
    request: Request,
    runtime: CurrentRuntime,
    device_session: Annotated[DeviceSession, Depends(authenticate_device)],
    batch: MutationBatch,
) -> MutationResults:
    """Apply each mutation wholly or not at all, and commit once. Limits: 500 requests and 1 MiB."""
    queue = batch.mutations
    if part := batch.part:
        async with open_transaction(request, runtime) as transaction:
            if not part.is_last:
                await run_in_threadpool(
                    stage_batch, transaction, device_session.id, part, await request.body()
                )
                return MutationResults(results=[])
            queue = (
                await run_in_threadpool(pop_staged_mutations, transaction, device_session.id, part) + queue
            )
    return MutationResults(
        results=await mutations.apply_mutations(request, runtime, device_session.owner_id, queue)
    )


@router.post("/{undone_id}/undo", status_code=204)
def undo_mutation(transaction: RequestTransaction, user: MutatingUser, undone_id: UUID) -> None:
    """Revert a mutation that was sent with `is_undoable`."""
    undo.undo_mutation(transaction, user.id, undone_id)
