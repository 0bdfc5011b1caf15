"""Add event repeats"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("events", sa.Column("repeat_rule", sa.Text(), nullable=True))
    op.add_column(
        "events", sa.Column("excluded_dates", sa.ARRAY(sa.Date()), server_default="{}", nullable=False)
    )
