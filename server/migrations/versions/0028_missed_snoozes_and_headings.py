"""missed snoozes and headings"""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column("sent_messages", sa.Column("missed_snooze_at", sa.DateTime(timezone=True)))
    op.add_column("reminders", sa.Column("heading", sa.Text()))
