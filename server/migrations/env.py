from alembic import context

from wendlog.config import DatabaseSettings
from wendlog.database import create_database_engine, metadata

# Importing the wendlog package has registered every table in metadata.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
