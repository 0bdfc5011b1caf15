"""note documents, colours and action item sentences"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("notes", sa.Column("document", sa.LargeBinary()))
    op.add_column("notes", sa.Column("color", sa.String(32)))
    op.add_column(
        "notes", sa.Column("sorts_done_items_last", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.alter_column("notes", "sorts_done_items_last", server_default=None)
    op.add_column("action_item_decisions", sa.Column("sentence", sa.Text()))
    # The stored embeddings give all text in other scripts than Latin the same meaning.
    op.execute(
        "UPDATE notes SET embedded_version = 0 WHERE concat(title, body, checklist) ~ '[^\\x01-\\x7f]'"
    )
