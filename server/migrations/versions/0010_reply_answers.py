"""reply answers"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "replies", sa.Column("is_sender_verified", sa.Boolean(), server_default=sa.true(), nullable=False)
    )
    op.add_column("replies", sa.Column("answer", sa.Text()))
    op.add_column("replies", sa.Column("answer_due_at", sa.DateTime(timezone=True)))
    op.add_column("replies", sa.Column("referenced_message_id", sa.Uuid()))
    op.create_index(None, "replies", ["answer_due_at"])
