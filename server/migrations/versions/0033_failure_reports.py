"""failure reports"""

import sqlalchemy as sa
from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    op.add_column("occurrences", sa.Column("failure_reported_at", sa.DateTime(timezone=True)))
