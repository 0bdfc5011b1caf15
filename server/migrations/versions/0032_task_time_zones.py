"""task time zones"""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.add_column("tasks", sa.Column("due_time_zone", sa.Text()))
