"""attempt indexes"""

from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    # Replies and links are matched against sent_messages.
    op.drop_index(op.f("attempts_address_attempted_at_index"), "attempts")
    op.drop_constraint(op.f("attempts_token_key"), "attempts")
