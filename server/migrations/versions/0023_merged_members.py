"""merged members"""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column(
        "space_members", sa.Column("merged_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False)
    )
