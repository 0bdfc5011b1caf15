"""told time zones"""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"


def upgrade() -> None:
    op.add_column("attendances", sa.Column("told_time_zone", sa.Text()))
    # The contact's current zone causes no notice now, and one after its next change.
    op.execute(
        "UPDATE attendances SET told_time_zone = contacts.time_zone FROM contacts "
        "WHERE contacts.id = attendances.contact_id AND attendances.told_start_at IS NOT NULL"
    )
