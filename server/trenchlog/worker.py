"""The Celery application. Run it with `celery --app trenchlog.worker worker --beat`."""

import ssl

from celery import Celery
from celery.schedules import crontab

import trenchlog.models  # noqa: F401 - foreign keys resolve only once every table is imported
from trenchlog import storage
from trenchlog.config import get_settings
from trenchlog.redis_client import REDIS_TIMEOUT_S

TASK_MODULES = ["trenchlog.deletion.tasks", "trenchlog.exports.tasks"]

BEAT_SCHEDULE = {
    "erase-users": {"task": "deletion.erase_due_users", "schedule": crontab(minute="*/10")},
    "fail-stale-exports": {"task": "exports.fail_stale_jobs", "schedule": crontab()},
    "purge-exports": {"task": "exports.purge_expired_jobs", "schedule": crontab(minute="*/10")},
    "purge-files": {
        "task": "storage.delete_abandoned_files",
        "schedule": crontab(hour=3, minute=0),
    },
}

TASK_TIME_LIMIT_S = 20 * 60


def build_broker_settings() -> dict[str, object]:
    redis_url = get_settings().redis_url
    # Without these options, Celery accepts any certificate from a rediss:// broker.
    tls_options = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
    return {
        "broker_url": redis_url,
        "broker_use_ssl": tls_options if redis_url.startswith("rediss://") else False,
    }


celery_app = Celery("trenchlog", include=TASK_MODULES)
# Read on first use, so that importing this module needs no environment.
celery_app.add_defaults(build_broker_settings)
celery_app.conf.update(
    beat_schedule=BEAT_SCHEDULE,
    # Crontab entries need no record of their last run, so beat writes no state file.
    beat_scheduler="celery.beat:Scheduler",
    broker_connection_max_retries=None,
    broker_transport_options={
        # With the emulation, the worker crashes if Redis goes down during a task. Nothing needs
        # its redelivery: a lost export fails at its deadline, and periodic tasks run again.
        "ack_emulation": False,
        # A request that publishes a task fails quickly while Redis is down.
        "socket_connect_timeout": REDIS_TIMEOUT_S,
        "max_retries": 0,
    },
    # A task can be delivered twice, so every task must be idempotent.
    task_acks_late=True,
    task_ignore_result=True,
    task_soft_time_limit=TASK_TIME_LIMIT_S - 30,
    task_time_limit=TASK_TIME_LIMIT_S,
    worker_prefetch_multiplier=1,
    # In KiB. Python keeps the memory of a large PDF, so such a process is replaced afterwards.
    worker_max_memory_per_child=300 * 1024,
)
celery_app.task(name="storage.delete_abandoned_files")(storage.delete_abandoned_files)
