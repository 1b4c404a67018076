import os
import subprocess
import sys
import tempfile
from datetime import timedelta
from unittest.mock import DEFAULT, Mock

import pytest
from celery import Celery
from openpyxl import Workbook
from sqlalchemy import update
from sqlalchemy.exc import NoResultFound, OperationalError

from tests import factories
from tests.exports.support import ExportClient
from tests.support import get_error, put_weld, wait_until
from trenchlog import storage
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.exports import service, tasks
from trenchlog.exports.models import ExportJob
from trenchlog.worker import BEAT_SCHEDULE, celery_app

pytestmark = pytest.mark.usefixtures("weld")


@pytest.fixture
def worker(queue_name):
    """A real worker process that consumes this test's queue."""
    command = [sys.executable, "-m", "celery", "--app=trenchlog.worker", "worker", "--pool=solo"]
    options = [f"--queues={queue_name}", "--without-mingle", "--without-gossip"]
    with subprocess.Popen([*command, *options]) as process:
        yield process
        process.kill()


def update_job(job_id, **values):
    factories.execute_statement(update(ExportJob).filter_by(id=job_id).values(values))


def get_stored_state(job_id):
    with open_privileged_session() as session:
        return session.get_one(ExportJob, job_id).state


def list_job_files(job_id):
    return list(storage.get_file_path(tasks.get_directory_key(job_id)).glob("*"))


@pytest.mark.usefixtures("worker")
def test_worker_completes_a_queued_job(client, exports):
    job_id = exports.request_job().json()["id"]

    wait_until(lambda: exports.poll_job(job_id).json()["state"] != "pending")

    assert "Willi Welder" in client.get(exports.poll_job(job_id).json()["url"]).text


def test_job_is_retried_when_the_database_is_down_at_its_start(exports, monkeypatch):
    job_id = exports.request_job().json()["id"]
    outage = OperationalError(None, None, ConnectionRefusedError())
    open_session = Mock(wraps=open_privileged_session, side_effect=[outage, *[DEFAULT] * 100])
    monkeypatch.setattr(tasks, "open_privileged_session", open_session)

    tasks.run_job.apply(args=[job_id])

    assert get_stored_state(job_id) == "ready"


def test_job_of_a_killed_worker_fails_and_leaves_no_file(exports, weld, worker):
    # Reading a named pipe blocks, which holds the worker in the middle of the export.
    photo_path = storage.get_file_path(factories.create_photo(weld).storage_key)
    photo_path.unlink()
    os.mkfifo(photo_path)
    job_id = exports.request_job("pdf", includePhotos=True).json()["id"]
    wait_until(lambda: list_job_files(job_id))

    worker.kill()
    worker.wait()
    update_job(job_id, deadline_at=get_current_time())
    tasks.fail_stale_jobs()

    assert get_stored_state(job_id) == "failed"
    assert list_job_files(job_id) == []


def test_poll_reports_a_stale_job_as_failed_without_any_worker(exports):
    job_id = exports.request_job().json()["id"]
    update_job(job_id, deadline_at=get_current_time())

    job = exports.poll_job(job_id).json()

    assert (job["state"], job["url"]) == ("failed", None)


def test_job_within_its_deadline_stays_pending(exports):
    job_id = exports.request_job().json()["id"]

    tasks.fail_stale_jobs()

    assert exports.poll_job(job_id).json()["state"] == "pending"


def test_late_delivery_does_not_revive_a_stale_job(exports):
    job_id = exports.request_job().json()["id"]
    update_job(job_id, deadline_at=get_current_time())

    tasks.run_job(job_id)

    assert exports.poll_job(job_id).json()["state"] == "failed"


def test_repeated_delivery_keeps_the_file(client, exports, project, welder):
    job = exports.complete_job()
    content = client.get(job["url"]).content
    factories.create_weld(project, welder)

    tasks.run_job(job["id"])

    assert client.get(job["url"]).content == content


def test_progress_is_reported_and_extends_the_deadline(exports, monkeypatch):
    monkeypatch.setattr(tasks, "PROGRESS_INTERVAL_S", 0)
    job_id = exports.request_job().json()["id"]
    update_job(job_id, deadline_at=get_current_time() + timedelta(seconds=30))

    tasks.create_progress_recorder(job_id)(0.25)

    with open_privileged_session() as session:
        deadline_at = session.get_one(ExportJob, job_id).deadline_at
    assert exports.poll_job(job_id).json()["progress"] == 0.25
    assert deadline_at > get_current_time() + timedelta(minutes=1)


def test_job_fails_when_its_requester_was_removed(client, project, viewer):
    job_id = ExportClient(client, project, viewer).request_job().json()["id"]
    factories.remove_member(project, viewer)

    with pytest.raises(NoResultFound):
        tasks.run_job(job_id)

    assert get_stored_state(job_id) == "failed"
    assert list_job_files(job_id) == []


def test_failed_workbook_leaves_no_temporary_file(exports, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    monkeypatch.setattr(Workbook, "save", Mock(side_effect=OSError("No space left on device")))
    job_id = exports.request_job("xls").json()["id"]

    with pytest.raises(OSError, match="No space"):
        tasks.run_job(job_id)

    assert [*tmp_path.iterdir(), *list_job_files(job_id)] == []


def test_unreachable_broker_refuses_the_export_but_not_a_weld(
    client, exports, project, welder, refusing_port, monkeypatch
):
    offline_app = Celery(broker=f"redis://127.0.0.1:{refusing_port}", set_as_current=False)
    offline_app.conf.broker_transport_options = celery_app.conf.broker_transport_options
    monkeypatch.setattr(service, "celery_app", offline_app)

    export_response = exports.request_job()
    weld_response = put_weld(client, welder, factories.build_weld_body(project))

    assert get_error(export_response) == (503, "service_unavailable")
    assert weld_response.status_code == 200


def test_purge_deletes_only_jobs_older_than_24_hours(exports):
    expired_job, recent_job = exports.complete_job(), exports.complete_job()
    update_job(expired_job["id"], created_at=get_current_time() - timedelta(hours=24))
    update_job(recent_job["id"], created_at=get_current_time() - timedelta(hours=23))

    tasks.purge_expired_jobs()

    assert exports.poll_job(expired_job["id"]).status_code == 404
    assert list_job_files(expired_job["id"]) == []
    assert len(list_job_files(recent_job["id"])) == 1


def test_every_scheduled_task_is_registered():
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= set(celery_app.tasks)
