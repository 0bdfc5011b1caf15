from alembic import context

from belfry.database import Base, create_database_engine
from belfry.domains import import_domain_modules
from belfry.entrypoints.startup import load_settings

import_domain_modules("models")

engine = create_database_engine(context.config.attributes.get("database_url") or load_settings().database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
