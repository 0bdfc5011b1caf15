from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from belfry.core.database import Base


def test_migrations_produce_the_schema_of_the_models(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
