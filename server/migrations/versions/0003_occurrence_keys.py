"""Identify occurrences by local date and slot, and add times of day and retries to reminders."""

from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

LIST_DUE_TIMES = """
SELECT time_zone, scheduled_at FROM occurrences JOIN reminders ON reminders.id = reminder_id
UNION SELECT time_zone, next_due_at FROM reminders WHERE next_due_at IS NOT NULL
"""
# An edit of the time could leave several occurrences with one key. The latest keeps it, unless it belongs
# to the reminder's next due time; the others get slots that no schedule has.
ASSIGN_OCCURRENCE_KEYS = """
WITH due_times AS (
    SELECT id, reminder_id, scheduled_at FROM occurrences
    UNION ALL
    SELECT NULL, id, next_due_at FROM reminders
    WHERE next_due_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM occurrences WHERE reminder_id = reminders.id AND scheduled_at = next_due_at)
), keys AS (
    SELECT due_times.*, local_time::date AS local_date,
        CASE WHEN repeat_rule LIKE '%FREQ=HOURLY%'
            THEN extract(hour FROM local_time)::int
                / coalesce(substring(repeat_rule FROM 'INTERVAL=([0-9]+)')::int, 1)
            ELSE 0
        END AS slot
    FROM due_times
    JOIN reminders ON reminders.id = reminder_id
    JOIN unnest(
        CAST(:time_zones AS text[]), CAST(:instants AS timestamptz[]), CAST(:local_times AS timestamp[])
    ) AS local_times (time_zone, scheduled_at, local_time) USING (time_zone, scheduled_at)
), unique_keys AS (
    SELECT id, local_date,
        slot + 24 * (rank() OVER (PARTITION BY reminder_id, local_date, slot ORDER BY scheduled_at DESC) - 1)
            AS slot,
        lead(scheduled_at) OVER (PARTITION BY reminder_id ORDER BY scheduled_at) AS expires_at
    FROM keys
)
UPDATE occurrences
SET local_date = unique_keys.local_date, slot = unique_keys.slot, expires_at = unique_keys.expires_at
FROM unique_keys WHERE unique_keys.id = occurrences.id
"""
# Each channel ran once per sequence, so a sequence began with the latest attempt on the first channel.
ASSIGN_SEQUENCE_STARTS = """
UPDATE deliveries
SET sequence_start_at = CASE WHEN is_snoozed THEN due_at ELSE (
    SELECT max(latest.attempted_at)
    FROM attempts AS first JOIN attempts AS latest USING (delivery_id, channel)
    WHERE first.delivery_id = deliveries.id AND first.step = 0
) END
WHERE status = 'active'
"""
REMOVE_DELETED_RECIPIENTS = """
UPDATE reminders
SET recipient_ids = ARRAY(SELECT id FROM contacts WHERE id = ANY(recipient_ids))
WHERE cardinality(recipient_ids) > (SELECT count(*) FROM contacts WHERE id = ANY(recipient_ids))
"""


def upgrade() -> None:
    op.add_column(
        "reminders", sa.Column("times_of_day", postgresql.JSONB(), server_default="[]", nullable=False)
    )
    op.add_column("reminders", sa.Column("retry_count", sa.Integer(), server_default="0", nullable=False))
    op.add_column("occurrences", sa.Column("local_date", sa.Date()))
    op.add_column("occurrences", sa.Column("slot", sa.Integer()))
    op.add_column("occurrences", sa.Column("expires_at", sa.DateTime(timezone=True)))
    op.add_column("deliveries", sa.Column("sequence_start_at", sa.DateTime(timezone=True)))
    op.add_column("deliveries", sa.Column("throttled_since", sa.DateTime(timezone=True)))
    assign_occurrence_keys(op.get_bind())
    for statement in (ASSIGN_SEQUENCE_STARTS, REMOVE_DELETED_RECIPIENTS):
        op.execute(statement)
    op.alter_column("occurrences", "local_date", nullable=False)
    op.alter_column("occurrences", "slot", nullable=False)
    op.drop_constraint("occurrences_reminder_id_scheduled_at_key", "occurrences")
    op.create_unique_constraint(None, "occurrences", ["reminder_id", "local_date", "slot"])


def assign_occurrence_keys(connection: sa.Connection) -> None:
    # PostgreSQL's zone database can lack names that phones report, and it reads CET as a fixed offset.
    rows = connection.execute(sa.text(LIST_DUE_TIMES)).all()
    local_times = [instant.astimezone(ZoneInfo(zone)).replace(tzinfo=None) for zone, instant in rows]
    connection.execute(
        sa.text(ASSIGN_OCCURRENCE_KEYS),
        {
            "time_zones": [row.time_zone for row in rows],
            "instants": [row.scheduled_at for row in rows],
            "local_times": local_times,
        },
    )
