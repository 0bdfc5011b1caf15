from datetime import timedelta

from belfry.core.job import create_periodic_job
from belfry.core.runtime import Runtime
from belfry.invitations.models import Invitation
from belfry.sync.deletion import delete_rows

EXPIRED_INVITATION_RETENTION = timedelta(days=30)
"""The opt-out link in an invitation's message works until the row is deleted."""


def delete_expired_invitations(runtime: Runtime) -> None:
    delete_rows(
        runtime, Invitation, Invitation.expires_at < runtime.clock.now() - EXPIRED_INVITATION_RETENTION
    )


JOBS = [create_periodic_job(delete_expired_invitations, timedelta(hours=1))]
