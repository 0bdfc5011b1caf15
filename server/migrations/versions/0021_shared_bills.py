"""shared bills"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    for column in (
        sa.Column("payer_member_id", sa.Uuid()),
        sa.Column("split_mode", sa.String(32), server_default="equal", nullable=False),
        sa.Column("shares", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column("is_automatic", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("next_recording_at", sa.DateTime(timezone=True)),
    ):
        op.add_column("bills", column)
    # The owner paid a bill of a shared space. After they had left it, the payments were personal expenses.
    op.execute("""
        UPDATE bills SET payer_member_id = members.id
        FROM space_members members JOIN spaces ON spaces.id = members.space_id
        WHERE members.space_id = bills.space_id AND members.user_id = bills.owner_id
            AND members.is_active AND spaces.owner_id IS NULL
    """)
    op.execute("""
        UPDATE bills SET space_id = spaces.id FROM spaces
        WHERE spaces.owner_id = bills.owner_id AND bills.payer_member_id IS NULL
    """)
    # An existing bill keeps its owner_id, and so stays private.
    op.alter_column("bills", "owner_id", nullable=True)
    op.create_foreign_key(
        op.f("bills_space_id_fkey"), "bills", "spaces", ["space_id"], ["id"], ondelete="CASCADE"
    )
    op.create_index(op.f("bills_space_id_index"), "bills", ["space_id"])
    op.create_index(op.f("bills_next_recording_at_index"), "bills", ["next_recording_at"])
