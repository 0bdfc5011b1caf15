"""missed confirmations"""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.add_column("sent_messages", sa.Column("missed_confirmation_at", sa.DateTime(timezone=True)))
