"""Embed notes again"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # Vectors made without the sentence templates are not comparable with a query's. The worker replaces them.
    op.execute("UPDATE notes SET embedding = NULL, embedded_version = 0")
