"""Each run gets its own migrated database, storage directory, secret key and SMTP server.

TEST_DATABASE_URL names any existing database of a role that can create databases, and
TEST_REDIS_URL a Redis server. Tests share the database, so each creates its own rows.
"""

import os
import secrets
import socket
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from tests import factories
from tests.support import Mailbox, find_free_port, generate_client_address
from trenchlog.app import create_app
from trenchlog.config import Settings, get_settings
from trenchlog.database import create_database_engine, get_engine
from trenchlog.migrate import upgrade_database
from trenchlog.projects.models import Role

ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/2")


@pytest.fixture(scope="session")
def database_url():
    name = f"trenchlog_test_{uuid4().hex}"
    engine = create_database_engine(ADMIN_DATABASE_URL)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            url = make_url(ADMIN_DATABASE_URL).set(database=name).render_as_string(False)
            upgrade_database(url)
            yield url
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session", autouse=True)
def environment(database_url, smtp_server, tmp_path_factory):
    with pytest.MonkeyPatch.context() as patch:
        for name in Settings.model_fields:
            patch.delenv(name.upper(), raising=False)
        patch.setenv("DATABASE_URL", database_url)
        patch.setenv("REDIS_URL", REDIS_URL)
        patch.setenv("SECRET_KEY", secrets.token_hex(32))
        patch.setenv("PUBLIC_URL", "http://localhost")
        patch.setenv("STORAGE_DIRECTORY", str(tmp_path_factory.mktemp("storage")))
        patch.setenv("SMTP_HOST", smtp_server.hostname)
        patch.setenv("SMTP_PORT", str(smtp_server.port))
        patch.setenv("SMTP_SECURITY", "none")
        patch.setenv("SMTP_SENDER", "Trenchlog <trenchlog@example.com>")
        get_settings.cache_clear()
        yield
        get_engine().dispose()


@pytest.fixture(scope="session")
def app(environment):
    return create_app()


@pytest.fixture
def client(app):
    """A client with its own address, so that tests do not share rate limits."""
    address = (generate_client_address(), 50000)
    with TestClient(app, base_url="http://localhost", client=address) as test_client:
        yield test_client


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.handler.messages.clear()
    return smtp_server.handler


@pytest.fixture
def manager():
    return factories.create_account(display_name="Maria Manager")


@pytest.fixture
def project(manager):
    return factories.create_project(manager)


@pytest.fixture
def welder(project):
    return factories.create_member(project, Role.WELDER, display_name="Willi Welder")


@pytest.fixture
def viewer(project):
    return factories.create_member(project, Role.VIEWER, display_name="Vera Viewer")


@pytest.fixture
def outsider():
    """The manager of another project."""
    account = factories.create_account(display_name="Otto Outsider")
    factories.create_project(account)
    return account


@pytest.fixture
def weld(project, welder):
    return factories.create_weld(project, welder)


@pytest.fixture
def refusing_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]
