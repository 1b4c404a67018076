from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from trenchlog.database import get_engine
from trenchlog.migrate import build_alembic_config
from trenchlog.models import Base


def test_migrations_match_the_models():
    with get_engine().connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_form_one_chain(database_url):
    assert len(ScriptDirectory.from_config(build_alembic_config(database_url)).get_heads()) == 1
