import ssl
import sys

import pytest
from celery import Celery
from pydantic import ValidationError

from trenchlog import cli, worker
from trenchlog.config import Settings, SmtpSecurity


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("PUBLIC_URL", "http://welds.example.com"),
        ("PUBLIC_URL", "http://localhost.example.com"),
        ("PUBLIC_URL", "http://192.168.1.20:8000"),
        ("SMTP_HOST", "smtp.example.com"),
        ("STORAGE_DIRECTORY", "storage"),
        ("REDIS_URL", "unix:///run/redis.sock"),
    ],
)
def test_server_does_not_start_with_an_unsafe_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    monkeypatch.setattr(cli, "get_settings", Settings)
    monkeypatch.setattr(cli.uvicorn, "run", lambda *_, **__: pytest.fail("The server started"))
    monkeypatch.setattr(sys, "argv", ["trenchlog", "serve"])

    with pytest.raises(SystemExit, match=name):
        cli.main()


def test_refused_secret_is_not_echoed():
    with pytest.raises(ValidationError) as refusal:
        Settings(secret_key="hunter2")

    assert "hunter2" not in str(refusal.value)


@pytest.mark.parametrize(
    "url", ["https://example.com", "https://example.com/api", "http://127.0.0.1:8", "http://[::1]"]
)
def test_links_start_with_the_public_url(url):
    assert Settings(public_url=url).build_public_url("/health") == f"{url}/health"


def test_smtp_requires_starttls_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    assert Settings().smtp_security is SmtpSecurity.STARTTLS


def test_worker_verifies_the_certificate_of_a_tls_broker(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "rediss://redis.example.com")
    monkeypatch.setattr(worker, "get_settings", Settings)
    celery_app = Celery(set_as_current=False)
    celery_app.add_defaults(worker.build_broker_settings)

    assert celery_app.connection_for_write().ssl["ssl_cert_reqs"] == ssl.CERT_REQUIRED


def test_worker_keeps_no_acknowledgement_state_in_redis():
    with worker.celery_app.connection_for_read() as connection:
        assert not connection.default_channel.ack_emulation
