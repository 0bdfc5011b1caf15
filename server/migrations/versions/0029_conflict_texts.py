"""conflict texts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    column = sa.Column("merged_texts", postgresql.JSONB(), server_default="{}", nullable=False)
    op.add_column("note_versions", column)
