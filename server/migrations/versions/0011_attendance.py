"""Store attendance per date and contact. A job replaces the reminders that preceded an event's attendees."""

from uuid import uuid5

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"

ENUM = sa.String(32)
INSTANT = sa.DateTime(timezone=True)
IS_EVENT_REMINDER = "source_kind IN ('team_event', 'appointment')"

# A client knows of their appointment, so the upgrade sends no booking confirmation.
SELECT_ATTENDANCES = f"""
    SELECT
        events.owner_id, series_id, local_start::date AS original_date, day_offset,
        contacts.id AS contact_id, team_id, start_at, false AS is_cancelled,
        answer.answer, answer.ended_at AS answered_at, answer.method AS answer_method,
        title AS told_title, location AS told_location,
        CASE WHEN message.id IS NOT NULL OR (team_id IS NULL AND reminder_lead_minutes <> '{{}}')
            THEN start_at END AS told_start_at,
        CASE WHEN is_all_day THEN local_start::date END AS told_all_day_date,
        coalesce(message.channels, reminder_channels) AS told_channels, message.id AS reminder_id,
        greatest(message.sent_at, least(now(), pending.due_at - interval '1 second')) AS reminded_at
    FROM events
    LEFT JOIN teams ON teams.id = team_id
    JOIN contacts ON contacts.id = ANY (coalesce(member_ids, ARRAY[events.contact_id]))
    LEFT JOIN LATERAL (
        SELECT
            CASE deliveries.status WHEN 'declined' THEN 'not_going' ELSE 'going' END AS answer, ended_at,
            CASE deliveries.status WHEN 'stopped' THEN 'app' ELSE coalesce(acknowledgement_method, 'reply')
                END AS method
        FROM reminders
        JOIN occurrences ON reminder_id = reminders.id
        JOIN deliveries ON occurrence_id = occurrences.id
        WHERE {IS_EVENT_REMINDER} AND source_id = events.id AND deliveries.contact_id = contacts.id
            AND deliveries.status IN ('acknowledged', 'stopped', 'declined')
        ORDER BY ended_at DESC LIMIT 1
    ) answer ON true
    LEFT JOIN LATERAL (
        SELECT reminders.id, channels, coalesce(scheduled_at, due_at) AS sent_at
        FROM reminders
        LEFT JOIN occurrences ON reminder_id = reminders.id
        WHERE {IS_EVENT_REMINDER} AND source_id = events.id AND contacts.id = ANY (recipient_ids)
            AND (occurrences.id IS NOT NULL OR lead IS NULL)
        ORDER BY sent_at DESC LIMIT 1
    ) message ON true
    CROSS JOIN LATERAL (
        SELECT min(next_due_at) AS due_at FROM reminders
        WHERE {IS_EVENT_REMINDER} AND source_id = events.id AND lead IS NOT NULL
    ) pending
"""
REPLACE_PENDING_REMINDERS = f"""
    WITH pending AS (
        DELETE FROM reminders WHERE {IS_EVENT_REMINDER} AND lead IS NOT NULL AND next_due_at IS NOT NULL
        RETURNING id, owner_id, source_id, next_due_at
    )
    INSERT INTO attendance_checks (id, owner_id, series_id, due_at) SELECT * FROM pending
"""
CONVERT_SENT_REMINDERS = f"""
    UPDATE reminders SET
        lead = NULL,
        event_original_date = local_start::date,
        due_at = coalesce(
            (SELECT max(scheduled_at) FROM occurrences WHERE reminder_id = reminders.id), due_at
        )
    FROM events WHERE {IS_EVENT_REMINDER} AND source_id = events.id
"""
ADD_TO_SYNC_LOG = """
    WITH added AS (
        INSERT INTO sync_changes (user_id, entity, record_id, sequence, changed_at)
        SELECT user_id, 'attendances', id, sequence + row_number() OVER (PARTITION BY user_id), now()
        FROM attendances JOIN sync_counters ON user_id = owner_id
        RETURNING user_id, sequence
    )
    UPDATE sync_counters SET sequence = latest.sequence
    FROM (SELECT user_id, max(sequence) AS sequence FROM added GROUP BY user_id) latest
    WHERE latest.user_id = sync_counters.user_id
"""


def upgrade() -> None:
    op.add_column("events", sa.Column("fee", postgresql.JSONB))
    op.add_column("reminders", sa.Column("event_original_date", sa.Date))
    op.add_column("reminders", sa.Column("event_day_offset", sa.Integer, nullable=False, server_default="0"))
    op.add_column(
        "reminders", sa.Column("is_informational", sa.Boolean, nullable=False, server_default=sa.false())
    )
    create_series_table("attendance_checks", "due_at", sa.Column("due_at", INSTANT, nullable=False))
    attendances = create_series_table(
        "attendances",
        "contact_id",
        sa.Column("original_date", sa.Date, nullable=False),
        sa.Column("day_offset", sa.Integer, nullable=False),
        sa.Column("contact_id", sa.Uuid, sa.ForeignKey("contacts.id", ondelete="CASCADE"), nullable=False),
        sa.Column("team_id", sa.Uuid),
        sa.Column("start_at", INSTANT, nullable=False),
        sa.Column("is_cancelled", sa.Boolean, nullable=False),
        sa.Column("answer", ENUM),
        sa.Column("answered_at", INSTANT),
        sa.Column("answer_method", ENUM),
        sa.Column("comment", sa.Text),
        sa.Column("told_title", sa.Text),
        sa.Column("told_start_at", INSTANT),
        sa.Column("told_all_day_date", sa.Date),
        sa.Column("told_location", sa.Text),
        sa.Column("told_channels", postgresql.ARRAY(ENUM), nullable=False),
        sa.Column("reminder_id", sa.Uuid),
        sa.Column("reminded_at", INSTANT),
        sa.Column("outcome", ENUM),
        sa.Column("note", sa.Text),
        sa.Column("fee", postgresql.JSONB),
        sa.Column("payment_status", ENUM),
    )
    rows = op.get_bind().execute(sa.text(SELECT_ATTENDANCES)).mappings()
    op.bulk_insert(
        attendances,
        [
            {"id": uuid5(row["series_id"], f"{row['original_date']}/{row['contact_id']}"), **row}
            for row in rows
        ],
    )
    op.execute(ADD_TO_SYNC_LOG)
    op.execute(REPLACE_PENDING_REMINDERS)
    op.execute(CONVERT_SENT_REMINDERS)


def create_series_table(name: str, indexed_name: str, *columns: sa.schema.SchemaItem) -> sa.Table:
    table = op.create_table(
        name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("series_id", sa.Uuid, nullable=False),
        *columns,
    )
    for column_name in ("owner_id", "series_id", indexed_name):
        op.create_index(f"{name}_{column_name}_index", name, [column_name])
    return table
