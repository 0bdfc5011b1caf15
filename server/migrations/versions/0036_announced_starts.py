"""announced starts"""

import sqlalchemy as sa
from alembic import op

revision = "0036"
down_revision = "0035"


def upgrade() -> None:
    # Earlier attempts stay null, because their event may have moved since they were sent.
    op.add_column("attempts", sa.Column("announced_start", sa.Text()))
