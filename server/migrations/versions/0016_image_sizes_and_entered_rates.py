"""image sizes and entered rates"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("images", sa.Column("byte_count", sa.Integer(), nullable=False, server_default="0"))
    op.add_column("expenses", sa.Column("entered_rate", sa.Numeric()))
    op.add_column("expenses", sa.Column("entered_base_currency", sa.Text()))
