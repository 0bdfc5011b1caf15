from datetime import datetime

from belfry.contacts.models import Contact
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.teams.models import Team


def validate_restored_team(transaction: Transaction, team: Team, _deleted_at: datetime) -> None:
    """`member_ids` has no foreign key."""
    get_owned_records(transaction.session, Contact, team.owner_id, team.member_ids, "member_ids")
