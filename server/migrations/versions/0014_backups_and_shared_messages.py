"""backups, and messages that carry several reminders"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("reminders", sa.Column("backups", JSONB(), nullable=False, server_default="[]"))
    op.add_column("contacts", sa.Column("default_backups", JSONB(), nullable=False, server_default="[]"))
    op.add_column("deliveries", sa.Column("role", sa.String(32), nullable=False, server_default="recipient"))
    # Deliveries in progress keep a null key, and so finish with messages of their own, as they started.
    op.add_column("deliveries", sa.Column("group_key", sa.Text()))
    op.create_index(None, "deliveries", ["group_key"], postgresql_where="due_at IS NOT NULL")
    for table in ("attempts", "sent_messages"):
        op.add_column(table, sa.Column("shared_message_id", sa.Uuid()))
        op.create_index(None, table, ["shared_message_id"], postgresql_where="shared_message_id IS NOT NULL")
    op.add_column(
        "replies", sa.Column("other_delivery_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}")
    )
