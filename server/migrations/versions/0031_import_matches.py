"""import matches"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.add_column(
        "imports", sa.Column("matched_row_dates", postgresql.JSONB(), server_default="{}", nullable=False)
    )
