"""notice channels"""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column("owner_notices", sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False))
    op.add_column("owner_notices", sa.Column("channel", sa.String(32)))
