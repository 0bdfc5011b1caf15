"""edited money records"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    for table_name in ("expenses", "settlements"):
        op.add_column(
            table_name, sa.Column("is_edited", sa.Boolean, server_default=sa.false(), nullable=False)
        )
