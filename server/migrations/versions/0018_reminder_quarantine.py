"""the retry time of a reminder that failed to open"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("reminders", sa.Column("quarantined_until", sa.DateTime(timezone=True)))
