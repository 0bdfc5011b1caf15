"""named deliveries"""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    op.add_column("attempts", sa.Column("named_delivery_ids", sa.ARRAY(sa.Uuid())))
    # Earlier messages to backups count as naming every contact, so that no follow-up is lost.
    op.execute(
        "UPDATE attempts SET named_delivery_ids = ARRAY("
        "SELECT id FROM deliveries "
        "WHERE occurrence_id = backups.occurrence_id AND role = 'recipient' AND NOT is_owner) "
        "FROM deliveries AS backups WHERE backups.id = attempts.delivery_id AND backups.role != 'recipient'"
    )
