"""ended debt reminders"""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.add_column(
        "settlements",
        sa.Column("ended_reminder_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
