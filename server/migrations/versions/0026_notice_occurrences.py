"""notice occurrences"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column("owner_notices", sa.Column("occurrence_id", sa.Uuid()))
