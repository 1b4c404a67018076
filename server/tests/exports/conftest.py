from uuid import uuid4

import pytest

from tests.exports.support import ExportClient
from trenchlog.redis_client import get_redis
from trenchlog.worker import celery_app


@pytest.fixture(autouse=True)
def queue_name(monkeypatch):
    """Route this test's tasks to a queue that no other worker consumes."""
    name = f"test-{uuid4()}"
    monkeypatch.setattr(celery_app.amqp, "router", celery_app.amqp.Router())
    monkeypatch.setattr(celery_app.amqp.router, "routes", [lambda *_, **__: {"queue": name}])
    yield name
    get_redis().delete(name, f"_kombu.binding.{name}")


@pytest.fixture
def exports(client, project, manager):
    return ExportClient(client, project, manager)
