"""imports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0020"
down_revision = "0019"

INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def upgrade() -> None:
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("target_id", sa.Uuid, nullable=False, index=True),
        sa.Column("target_name", sa.Text, nullable=False),
        sa.Column("created_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("member_ids_by_name", JSONB, nullable=False),
        sa.Column("row_count", sa.Integer, nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("undone_at", INSTANT),
        sa.Column("kept_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "imported_rows",
        sa.Column("import_id", sa.Uuid, sa.ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("record_id", sa.Uuid, primary_key=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("fingerprint", sa.Text, nullable=False),
        sa.Column("record_digest", sa.Text, nullable=False),
    )
    op.create_table(
        "saved_layouts",
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("choices", JSONB, nullable=False),
    )
