from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from belfry.core.database import Base
from belfry.sync.undo_triggers import list_logged_tables


def test_migrations_produce_the_schema_of_the_models(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_install_the_undo_trigger_on_every_logged_table(runtime):
    query = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'log_undo_row'")

    with runtime.engine.connect() as connection:
        assert set(connection.scalars(query)) == {table.name for table in list_logged_tables(Base.metadata)}
