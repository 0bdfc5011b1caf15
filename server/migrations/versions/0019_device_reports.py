"""what each device reports about its notifications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    for column in (
        # Existing sessions keep null: their app schedules triggers without reporting them.
        sa.Column("allows_notifications", sa.Boolean()),
        sa.Column("is_app_open", sa.Boolean(), nullable=False, server_default="false"),
        sa.Column("reported_cursor", sa.Text()),
        sa.Column("scheduled_until", sa.DateTime(timezone=True)),
        sa.Column("triggers", JSONB(), nullable=False, server_default="[]"),
    ):
        op.add_column("device_sessions", column)
