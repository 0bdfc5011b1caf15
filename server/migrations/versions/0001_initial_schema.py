"""initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "daily_rates",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("rates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("daily_rates_pkey")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("address", name=op.f("one_time_codes_pkey")),
    )
    op.create_table(
        "processed_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "acknowledge",
                "snooze",
                "opt_out",
                "opt_in",
                name="recipientaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("processed_replies_pkey")),
    )
    op.create_index(op.f("processed_replies_address_index"), "processed_replies", ["address"], unique=False)
    op.create_index(op.f("processed_replies_sent_at_index"), "processed_replies", ["sent_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("base_currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "default_channels",
            sa.ARRAY(
                sa.Enum(
                    "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
        sa.UniqueConstraint("phone", name=op.f("users_phone_key")),
    )
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("applied_mutations_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "mutation_id", name=op.f("applied_mutations_pkey")),
    )
    op.create_index(
        op.f("applied_mutations_applied_at_index"), "applied_mutations", ["applied_at"], unique=False
    )
    op.create_table(
        "bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("first_due_date", sa.Date(), nullable=False),
        sa.Column("repeat_rule", sa.Text(), nullable=True),
        sa.Column("paid_through", sa.Date(), nullable=True),
        sa.Column("reminder_lead_days", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("bills_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("bills_pkey")),
    )
    op.create_index(op.f("bills_owner_id_index"), "bills", ["owner_id"], unique=False)
    op.create_table(
        "business_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("business_profiles_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("business_profiles_pkey")),
        sa.UniqueConstraint("owner_id", name=op.f("business_profiles_owner_id_key")),
    )
    op.create_index(op.f("business_profiles_owner_id_index"), "business_profiles", ["owner_id"], unique=False)
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_client", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("contacts_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("contacts_pkey")),
        sa.UniqueConstraint("email", "owner_id", name=op.f("contacts_email_owner_id_key")),
        sa.UniqueConstraint("phone", "owner_id", name=op.f("contacts_phone_owner_id_key")),
    )
    op.create_index(op.f("contacts_owner_id_index"), "contacts", ["owner_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("device_sessions_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("device_sessions_pkey")),
    )
    op.create_index(op.f("device_sessions_owner_id_index"), "device_sessions", ["owner_id"], unique=False)
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("exports_owner_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("exports_pkey")),
        sa.UniqueConstraint("token", name=op.f("exports_token_key")),
    )
    op.create_index(op.f("exports_expires_at_index"), "exports", ["expires_at"], unique=False)
    op.create_index(op.f("exports_owner_id_index"), "exports", ["owner_id"], unique=False)
    op.create_table(
        "habits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "goal",
                "reading",
                "walking",
                "workout",
                "water",
                "food",
                "sleep",
                "meditation",
                "medicine",
                "language",
                "music",
                "writing",
                name="habiticon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("times_per_week", sa.Integer(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("done_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("skipped_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("habits_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("habits_pkey")),
    )
    op.create_index(op.f("habits_owner_id_index"), "habits", ["owner_id"], unique=False)
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("images_uploader_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("images_pkey")),
    )
    op.create_index(op.f("images_unused_since_index"), "images", ["unused_since"], unique=False)
    op.create_index(op.f("images_uploader_id_index"), "images", ["uploader_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum("space", "note", name="invitationtargetkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("accepted_user_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("invitations_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("invitations_pkey")),
        sa.UniqueConstraint("code", name=op.f("invitations_code_key")),
    )
    op.create_index(op.f("invitations_expires_at_index"), "invitations", ["expires_at"], unique=False)
    op.create_index(op.f("invitations_owner_id_index"), "invitations", ["owner_id"], unique=False)
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("embedding", sa.LargeBinary(), nullable=True),
        sa.Column("embedded_version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("checklist", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["users.id"], name=op.f("notes_editor_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("notes_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notes_pkey")),
    )
    op.create_index(
        op.f("notes_deleted_at_index"),
        "notes",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("notes_editor_id_index"), "notes", ["editor_id"], unique=False)
    op.create_index(op.f("notes_owner_id_index"), "notes", ["owner_id"], unique=False)
    op.create_index(
        op.f("notes_updated_at_index"),
        "notes",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("embedded_version <> version"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "confirmation",
                "delivery_problem",
                "budget_warning",
                "unusual_charge",
                "unpaid_bill",
                "sharing",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=True),
        sa.Column("device_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("notifications_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notifications_pkey")),
    )
    op.create_index(op.f("notifications_created_at_index"), "notifications", ["created_at"], unique=False)
    op.create_index(op.f("notifications_owner_id_index"), "notifications", ["owner_id"], unique=False)
    op.create_table(
        "opt_outs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("opt_outs_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("opt_outs_pkey")),
    )
    op.create_index(op.f("opt_outs_address_index"), "opt_outs", ["address"], unique=False)
    op.create_index(op.f("opt_outs_owner_id_index"), "opt_outs", ["owner_id"], unique=False)
    op.create_table(
        "owner_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("owner_notices_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("owner_notices_pkey")),
    )
    op.create_index(op.f("owner_notices_due_at_index"), "owner_notices", ["due_at"], unique=False)
    op.create_index(op.f("owner_notices_owner_id_index"), "owner_notices", ["owner_id"], unique=False)
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("repeat_rule", sa.Text(), nullable=True),
        sa.Column("next_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "channels",
            postgresql.ARRAY(
                sa.Enum(
                    "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("escalation_minutes", sa.Integer(), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("includes_owner", sa.Boolean(), nullable=False),
        sa.Column("is_one_acknowledgement_enough", sa.Boolean(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("includes_task_summary", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "source_kind",
            sa.Enum(
                "task",
                "habit",
                "event",
                "bill",
                "note",
                "debt",
                "team_alert",
                "team_event",
                "appointment",
                name="remindersource",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("sender_name", sa.Text(), nullable=True),
        sa.Column("event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("event_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("reminders_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reminders_pkey")),
    )
    op.create_index(
        op.f("reminders_next_due_at_index"),
        "reminders",
        ["next_due_at"],
        unique=False,
        postgresql_where=sa.text("next_due_at IS NOT NULL"),
    )
    op.create_index(op.f("reminders_owner_id_index"), "reminders", ["owner_id"], unique=False)
    op.create_index(
        op.f("reminders_source_id_index"),
        "reminders",
        ["source_id"],
        unique=False,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_table(
        "spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("spaces_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("spaces_pkey")),
        sa.UniqueConstraint("owner_id", name=op.f("spaces_owner_id_key")),
    )
    op.create_table(
        "sync_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("sync_counters_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("sync_counters_pkey")),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "priority",
            sa.Enum("high", "medium", "low", name="taskpriority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("estimate_minutes", sa.Integer(), nullable=True),
        sa.Column("repeat_rule", sa.Text(), nullable=True),
        sa.Column("note_id", sa.Uuid(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_task_id", sa.Uuid(), nullable=True),
        sa.Column("is_edited", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("tasks_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("tasks_pkey")),
    )
    op.create_index(op.f("tasks_owner_id_index"), "tasks", ["owner_id"], unique=False)
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("family", "business", "project", name="teamkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("teams_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("teams_pkey")),
    )
    op.create_index(op.f("teams_owner_id_index"), "teams", ["owner_id"], unique=False)
    op.create_table(
        "action_item_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("converted", "dismissed", name="actionitemstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reminder_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("action_item_decisions_note_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("action_item_decisions_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("action_item_decisions_pkey")),
    )
    op.create_index(
        op.f("action_item_decisions_note_id_index"), "action_item_decisions", ["note_id"], unique=False
    )
    op.create_index(
        op.f("action_item_decisions_owner_id_index"), "action_item_decisions", ["owner_id"], unique=False
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "groceries",
                "dining",
                "transport",
                "housing",
                "utilities",
                "health",
                "entertainment",
                "shopping",
                "travel",
                "education",
                "personal_care",
                "pets",
                "gifts",
                "children",
                "sport",
                "coffee",
                "work",
                "other",
                name="categoryicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("monthly_budget", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("categories_space_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("categories_pkey")),
    )
    op.create_index(op.f("categories_space_id_index"), "categories", ["space_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("repeat_rule", sa.Text(), nullable=True),
        sa.Column("excluded_dates", sa.ARRAY(sa.Date()), server_default="{}", nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_lead_minutes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column(
            "reminder_channels",
            sa.ARRAY(
                sa.Enum(
                    "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("events_contact_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("events_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("events_team_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("events_pkey")),
    )
    op.create_index(op.f("events_contact_id_index"), "events", ["contact_id"], unique=False)
    op.create_index(op.f("events_owner_id_index"), "events", ["owner_id"], unique=False)
    op.create_index(op.f("events_team_id_index"), "events", ["team_id"], unique=False)
    op.create_table(
        "note_collaborators",
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("note_collaborators_note_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("note_collaborators_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("note_id", "user_id", name=op.f("note_collaborators_pkey")),
    )
    op.create_index(op.f("note_collaborators_user_id_index"), "note_collaborators", ["user_id"], unique=False)
    op.create_table(
        "note_pins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("note_pins_note_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("note_pins_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("note_pins_pkey")),
    )
    op.create_index(op.f("note_pins_note_id_index"), "note_pins", ["note_id"], unique=False)
    op.create_index(op.f("note_pins_owner_id_index"), "note_pins", ["owner_id"], unique=False)
    op.create_table(
        "note_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_open_conflict", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("checklist", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["users.id"], name=op.f("note_versions_editor_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("note_versions_note_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("note_versions_pkey")),
    )
    op.create_index(op.f("note_versions_editor_id_index"), "note_versions", ["editor_id"], unique=False)
    op.create_index(op.f("note_versions_note_id_index"), "note_versions", ["note_id"], unique=False)
    op.create_table(
        "occurrences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("reminder_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "sending",
                "acknowledged",
                "exhausted",
                "missed",
                "cancelled",
                name="occurrencestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("occurrences_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reminder_id"], ["reminders.id"], name=op.f("occurrences_reminder_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("occurrences_pkey")),
        sa.UniqueConstraint(
            "reminder_id", "scheduled_at", name=op.f("occurrences_reminder_id_scheduled_at_key")
        ),
    )
    op.create_index(op.f("occurrences_owner_id_index"), "occurrences", ["owner_id"], unique=False)
    op.create_index(op.f("occurrences_scheduled_at_index"), "occurrences", ["scheduled_at"], unique=False)
    op.create_table(
        "space_activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("actor_member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "space_created",
                "space_renamed",
                "member_added",
                "member_joined",
                "member_left",
                "member_removed",
                "expense_created",
                "expense_updated",
                "expense_deleted",
                "settlement_created",
                "settlement_deleted",
                name="activitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("member_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("previous_amount", sa.BigInteger(), nullable=True),
        sa.Column("previous_currency", sa.Text(), nullable=True),
        sa.Column("changed_fields", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("space_activities_space_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("space_activities_pkey")),
    )
    op.create_index(op.f("space_activities_space_id_index"), "space_activities", ["space_id"], unique=False)
    op.create_table(
        "space_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("space_members_space_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("space_members_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("space_members_pkey")),
        sa.UniqueConstraint("user_id", "space_id", name=op.f("space_members_user_id_space_id_key")),
    )
    op.create_index(op.f("space_members_space_id_index"), "space_members", ["space_id"], unique=False)
    op.create_table(
        "sync_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["sync_counters.user_id"], name=op.f("sync_changes_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "entity", "record_id", name=op.f("sync_changes_pkey")),
    )
    op.create_index(
        op.f("sync_changes_user_id_sequence_index"), "sync_changes", ["user_id", "sequence"], unique=False
    )
    op.create_table(
        "team_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "channels",
            postgresql.ARRAY(
                sa.Enum(
                    "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("escalation_minutes", sa.Integer(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("is_ai_drafted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("team_alerts_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("team_alerts_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("team_alerts_pkey")),
    )
    op.create_index(op.f("team_alerts_owner_id_index"), "team_alerts", ["owner_id"], unique=False)
    op.create_index(op.f("team_alerts_team_id_index"), "team_alerts", ["team_id"], unique=False)
    op.create_table(
        "budget_warnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("threshold_percent", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("budget_warnings_category_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("budget_warnings_pkey")),
        sa.UniqueConstraint(
            "category_id",
            "month",
            "threshold_percent",
            name=op.f("budget_warnings_category_id_month_threshold_percent_key"),
        ),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column("is_owner", sa.Boolean(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "acknowledged",
                "stopped",
                "exhausted",
                "missed",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "next_channel",
            sa.Enum(
                "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "later_channels",
            sa.ARRAY(
                sa.Enum(
                    "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_snoozed", sa.Boolean(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "acknowledgement_method",
            sa.Enum(
                "app", "reply", "link", "keypad", name="acknowledgementmethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("deliveries_contact_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["occurrence_id"],
            ["occurrences.id"],
            name=op.f("deliveries_occurrence_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("deliveries_pkey")),
    )
    op.create_index(
        op.f("deliveries_contact_id_index"),
        "deliveries",
        ["contact_id"],
        unique=False,
        postgresql_where=sa.text("contact_id IS NOT NULL"),
    )
    op.create_index(
        op.f("deliveries_next_channel_due_at_index"),
        "deliveries",
        ["next_channel", "due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("deliveries_occurrence_id_index"), "deliveries", ["occurrence_id"], unique=False)
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("ai_category_confidence", sa.Double(), nullable=True),
        sa.Column("receipt_image_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "split_mode",
            sa.Enum("equal", "percent", "custom", "shares", name="splitmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("shares", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "unusual_reason",
            sa.Enum("high_amount", "duplicate", name="unusualreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("median_multiple", sa.Integer(), nullable=True),
        sa.Column("is_unusual_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("expenses_category_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("expenses_space_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("expenses_pkey")),
    )
    op.create_index(
        op.f("expenses_category_id_date_index"), "expenses", ["category_id", "date"], unique=False
    )
    op.create_index(op.f("expenses_receipt_image_id_index"), "expenses", ["receipt_image_id"], unique=False)
    op.create_index(op.f("expenses_space_id_date_index"), "expenses", ["space_id", "date"], unique=False)
    op.create_index(op.f("expenses_space_id_index"), "expenses", ["space_id"], unique=False)
    op.create_table(
        "settlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("from_member_id", sa.Uuid(), nullable=False),
        sa.Column("to_member_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_member_id"],
            ["space_members.id"],
            name=op.f("settlements_from_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("settlements_space_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_member_id"],
            ["space_members.id"],
            name=op.f("settlements_to_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("settlements_pkey")),
    )
    op.create_index(op.f("settlements_from_member_id_index"), "settlements", ["from_member_id"], unique=False)
    op.create_index(op.f("settlements_space_id_index"), "settlements", ["space_id"], unique=False)
    op.create_index(op.f("settlements_to_member_id_index"), "settlements", ["to_member_id"], unique=False)
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("step", sa.Integer(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "push", "sms", "whatsapp", "email", "voice", name="channel", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "sending",
                "queued",
                "delivered",
                "failed",
                "skipped",
                "acknowledged",
                name="attemptresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "skip_reason",
            sa.Enum(
                "no_address",
                "opted_out",
                "outside_calling_hours",
                "channel_unavailable",
                "blocked_number",
                "daily_quota",
                "recipient_limit",
                name="skipreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "timeout",
                "gateway_unavailable",
                "rejected",
                "busy",
                "no_answer",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("reply_number", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["delivery_id"], ["deliveries.id"], name=op.f("attempts_delivery_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("attempts_pkey")),
        sa.UniqueConstraint("delivery_id", "step", name=op.f("attempts_delivery_id_step_key")),
        sa.UniqueConstraint("token", name=op.f("attempts_token_key")),
    )
    op.create_index(
        op.f("attempts_address_attempted_at_index"), "attempts", ["address", "attempted_at"], unique=False
    )
