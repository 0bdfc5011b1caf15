"""task and habit schedules"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "tasks", sa.Column("repeats_from_completion", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.add_column("tasks", sa.Column("scheduled_date", sa.Date()))
    op.add_column("tasks", sa.Column("scheduled_time", sa.Text()))
    op.add_column(
        "habits", sa.Column("past_schedules", postgresql.JSONB(), server_default="[]", nullable=False)
    )
