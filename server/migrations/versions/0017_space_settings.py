"""space settings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    for column in (
        sa.Column("month_start_day", sa.Integer(), server_default="1", nullable=False),
        sa.Column("budgets_include_shares", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("default_split_mode", sa.String(32), server_default="equal", nullable=False),
        sa.Column("default_shares", postgresql.JSONB(), server_default="[]", nullable=False),
    ):
        op.add_column("spaces", column)
