"""pauses and outcomes"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def upgrade() -> None:
    for table_name in ("contacts", "reminders"):
        op.add_column(table_name, sa.Column("paused_at", INSTANT))
        op.add_column(table_name, sa.Column("paused_until", INSTANT))
    op.create_table(
        "outcomes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("contact_id", sa.Uuid, sa.ForeignKey("contacts.id", ondelete="CASCADE"), index=True),
        sa.Column("reminder_id", sa.Uuid, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("is_repeating", sa.Boolean, nullable=False),
        sa.Column("scheduled_at", INSTANT, nullable=False, index=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("ended_at", INSTANT, nullable=False),
        sa.Column("acknowledgement_method", ENUM),
    )
