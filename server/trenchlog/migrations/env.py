from alembic import context
from sqlalchemy import func, select

from trenchlog.config import DatabaseSettings
from trenchlog.database import create_database_engine
from trenchlog.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
try:
    with engine.begin() as connection:
        # Machines that deploy at the same time migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("trenchlog.migrate"))))
        context.configure(connection=connection, target_metadata=Base.metadata)
        context.run_migrations()
finally:
    engine.dispose()
