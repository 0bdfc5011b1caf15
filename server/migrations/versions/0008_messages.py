"""Store replies with their text, direct messages, and a log of sent messages that outlives reminders."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

ENUM = sa.String(32)
INSTANT = sa.DateTime(timezone=True)

COPY_ATTEMPTS = """
    INSERT INTO sent_messages (
        id, owner_id, sender_name, is_to_owner, channel, address, first_line, token, delivery_id,
        reply_number, sent_at, has_failed, provider_ref
    )
    SELECT
        attempts.id, users.id, sender.name, is_owner, channel, address,
        coalesce(sender.name, 'Belfry') || ': ' || title, token, delivery_id, reply_number, attempted_at,
        result = 'failed' AND failure_reason <> 'timeout',
        CASE WHEN channel = 'whatsapp' THEN provider_ref END
    FROM attempts
    JOIN deliveries ON deliveries.id = delivery_id
    JOIN occurrences ON occurrences.id = occurrence_id
    JOIN reminders ON reminders.id = reminder_id
    JOIN users ON users.id = reminders.owner_id,
    LATERAL (SELECT CASE WHEN NOT is_owner THEN coalesce(sender_name, users.name) END AS name) AS sender
    WHERE address IS NOT NULL AND result <> 'skipped'
"""
COPY_PROCESSED_REPLIES = """
    INSERT INTO replies (
        id, is_from_owner, channel, address, text, is_from_page, sent_at, received_at, outcome, is_unread,
        candidate_ids
    )
    SELECT
        id, false, CASE WHEN strpos(address, '@') > 0 THEN 'email' ELSE 'sms' END, address, '', false,
        sent_at, least(sent_at, now()),
        CASE action WHEN 'opt_out' THEN 'opted_out' WHEN 'opt_in' THEN 'opted_in' ELSE 'no_effect' END,
        false, '{}'
    FROM processed_replies
"""


def upgrade() -> None:
    _create_sent_messages()
    _create_replies()
    _create_direct_messages()
    op.add_column(
        "owner_notices", sa.Column("is_reply", sa.Boolean, nullable=False, server_default=sa.false())
    )
    op.execute(COPY_ATTEMPTS)
    op.execute(COPY_PROCESSED_REPLIES)
    op.drop_table("processed_replies")


def _create_sent_messages() -> None:
    op.create_table(
        "sent_messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("sender_name", sa.Text),
        sa.Column("is_to_owner", sa.Boolean, nullable=False),
        sa.Column("channel", ENUM, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("first_line", sa.Text, nullable=False),
        sa.Column("token", sa.Text, unique=True),
        sa.Column("delivery_id", sa.Uuid),
        sa.Column("reply_number", sa.Integer),
        sa.Column("sent_at", INSTANT, nullable=False),
        sa.Column("has_failed", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("provider_ref", sa.Text),
        sa.Column("provider_address", sa.Text),
    )
    op.create_index(None, "sent_messages", ["address", "sent_at"])
    for name in ("provider_ref", "provider_address"):
        op.create_index(None, "sent_messages", [name], postgresql_where=sa.text(f"{name} IS NOT NULL"))


def _create_replies() -> None:
    op.create_table(
        "replies",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("contact_id", sa.Uuid, sa.ForeignKey("contacts.id", ondelete="SET NULL"), index=True),
        sa.Column("is_from_owner", sa.Boolean, nullable=False),
        sa.Column("channel", ENUM, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("media_kind", ENUM),
        sa.Column("is_from_page", sa.Boolean, nullable=False),
        sa.Column("sent_at", INSTANT, nullable=False),
        sa.Column("received_at", INSTANT, nullable=False),
        sa.Column("outcome", ENUM, nullable=False),
        sa.Column("applied_at", INSTANT),
        sa.Column("decision", ENUM),
        sa.Column("is_unread", sa.Boolean, nullable=False),
        sa.Column("candidate_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("occurrence_id", sa.Uuid),
        sa.Column("delivery_id", sa.Uuid),
    )
    op.create_index(None, "replies", ["address", "received_at"])


def _create_direct_messages() -> None:
    op.create_table(
        "direct_messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("contact_id", sa.Uuid, sa.ForeignKey("contacts.id", ondelete="SET NULL"), index=True),
        sa.Column("channel", ENUM, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("token", sa.Text, nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("result", ENUM, nullable=False),
        sa.Column("skip_reason", ENUM),
        sa.Column("failure_reason", ENUM),
        sa.Column("due_at", INSTANT, index=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
    )
