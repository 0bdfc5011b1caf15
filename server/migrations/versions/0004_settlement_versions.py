"""settlement versions"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("settlements", sa.Column("version", sa.Uuid()))
    op.execute("UPDATE settlements SET version = id")
    op.alter_column("settlements", "version", nullable=False)
