"""mutations and epochs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "sync_changes",
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()),
    )
    op.alter_column("sync_changes", "changed_at", server_default=None)
    op.create_table(
        "sync_epochs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("min_sequence", sa.BigInteger(), nullable=False),
        sa.Column("max_sequence", sa.BigInteger(), nullable=False),
        sa.Column("used_on", sa.Date(), nullable=False),
    )
    op.create_table(
        "staged_batches",
        sa.Column(
            "session_id", sa.Uuid(), sa.ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("part_index", sa.Integer(), primary_key=True),
        sa.Column("queue_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("staged_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "undo_logs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("sync_changes", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("owner_id", "mutation_id"),
    )
    op.create_table(
        "undo_rows",
        sa.Column("log_id", sa.Uuid(), sa.ForeignKey("undo_logs.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("table_name", sa.Text(), primary_key=True),
        sa.Column("row_key", postgresql.JSONB(), primary_key=True),
        sa.Column("old_row", postgresql.JSONB()),
        sa.Column("new_row", postgresql.JSONB()),
    )
