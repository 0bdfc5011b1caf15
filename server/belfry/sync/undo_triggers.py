"""The triggers that fill `undo_rows`. Unlike ORM events, they also see cascades and bulk statements."""

from sqlalchemy import Connection, MetaData, Table, delete, text

from belfry.sync.models import (
    AppliedMutation,
    StagedBatch,
    SyncChange,
    SyncCounter,
    SyncEpoch,
    UndoLog,
    UndoRow,
)

LOG_ID_SETTING = "belfry.undo_log_id"
"""While a transaction has this setting, its changed rows are added to the undo log with that id."""
UNLOGGED_TABLES = {
    model.__tablename__
    for model in (AppliedMutation, StagedBatch, SyncChange, SyncCounter, SyncEpoch, UndoLog, UndoRow)
}

# The trigger's arguments are the names of the primary key's columns.
CREATE_FUNCTION = f"""
    CREATE OR REPLACE FUNCTION log_undo_row() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        old_values jsonb := to_jsonb(OLD);
        new_values jsonb := to_jsonb(NEW);
    BEGIN
        INSERT INTO undo_rows (log_id, table_name, row_key, old_row, new_row)
        SELECT current_setting('{LOG_ID_SETTING}')::uuid, TG_TABLE_NAME,
            jsonb_object_agg(name, coalesce(new_values, old_values) -> name), old_values, new_values
        FROM unnest(TG_ARGV) AS name
        ON CONFLICT (log_id, table_name, row_key) DO UPDATE SET new_row = excluded.new_row;
        RETURN NULL;
    END $$
"""
CREATE_TRIGGER = f"""
    CREATE OR REPLACE TRIGGER log_undo_row AFTER INSERT OR UPDATE OR DELETE ON {{table}} FOR EACH ROW
    WHEN (current_setting('{LOG_ID_SETTING}', true) <> '') EXECUTE FUNCTION log_undo_row({{key_names}})
"""


def list_logged_tables(metadata: MetaData) -> list[Table]:
    return [
        table
        for table in metadata.sorted_tables
        if table.name not in UNLOGGED_TABLES and not table.info.get("skips_undo_log")
    ]


def install_undo_triggers(connection: Connection, metadata: MetaData) -> None:
    """Give every table its trigger after a migration, and delete the logs, which have the old columns."""
    connection.execute(delete(UndoLog))
    connection.execute(text(CREATE_FUNCTION))
    for table in list_logged_tables(metadata):
        key_names = ", ".join(f"'{column.name}'" for column in table.primary_key)
        connection.execute(text(CREATE_TRIGGER.format(table=table.name, key_names=key_names)))
