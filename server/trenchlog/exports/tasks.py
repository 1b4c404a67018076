"""The worker's side of exports. The privileged session touches only export_jobs."""

import shutil
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.exc import OperationalError

from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.exports.generation import write_export
from trenchlog.exports.models import ExportJob, ExportState
from trenchlog.exports.service import RETENTION_PERIOD
from trenchlog.storage import get_file_path, open_atomic_writer
from trenchlog.worker import celery_app

PROGRESS_INTERVAL_S = 0.5
STALL_TIMEOUT = timedelta(minutes=2)
RETRY_DELAY_S = 3
MAX_RETRY_COUNT = 40


class JobEndedError(Exception):
    """The job is no longer pending, or its deadline has passed."""


# While PostgreSQL is down, the job can be neither run nor marked as failed.
@celery_app.task(
    name="exports.run_job",
    autoretry_for=(OperationalError,),
    default_retry_delay=RETRY_DELAY_S,
    max_retries=MAX_RETRY_COUNT,
)
def run_job(job_id: str) -> None:
    try:
        job = update_pending_job(UUID(job_id))
    except JobEndedError:
        # A late or repeated delivery.
        return

    file_key = f"{get_directory_key(job.id)}/export"
    try:
        with open_atomic_writer(file_key) as output, redirect_temporary_files(job.id):
            write_export(output, job, create_progress_recorder(job.id))
        update_pending_job(job.id, state=ExportState.READY, file_key=file_key, progress=1)
    except Exception:
        fail_pending_jobs(ExportJob.id == job.id)
        raise


@celery_app.task(name="exports.fail_stale_jobs")
def fail_stale_jobs() -> None:
    """Fail the jobs whose message was lost or whose worker died."""
    fail_pending_jobs(ExportJob.deadline_at <= get_current_time())


@celery_app.task(name="exports.purge_expired_jobs")
def purge_expired_jobs() -> None:
    is_expired = ExportJob.created_at <= get_current_time() - RETENTION_PERIOD
    with open_privileged_session() as session:
        for job_id in session.scalars(delete(ExportJob).where(is_expired).returning(ExportJob.id)):
            delete_job_files(job_id)
        session.commit()


def update_pending_job(job_id: UUID, **values: object) -> ExportJob:
    """Set `values` and extend the deadline, or raise if the job has ended."""
    now = get_current_time()
    with open_privileged_session() as session:
        job = session.scalar(
            update(ExportJob)
            .filter_by(id=job_id, state=ExportState.PENDING)
            .where(ExportJob.deadline_at > now)
            .values(deadline_at=now + STALL_TIMEOUT, **values)
            .returning(ExportJob)
        )
        session.commit()
    if job is None:
        raise JobEndedError(f"Export job {job_id} is not pending or has passed its deadline.")
    return job


def fail_pending_jobs(condition: ColumnElement[bool]) -> None:
    with open_privileged_session() as session:
        job_ids = session.scalars(
            update(ExportJob)
            .where(ExportJob.state == ExportState.PENDING, condition)
            .values(state=ExportState.FAILED)
            .returning(ExportJob.id)
        ).all()
        session.commit()
    for job_id in job_ids:
        delete_job_files(job_id)


def create_progress_recorder(job_id: UUID) -> Callable[[float], None]:
    last_record_time = time.monotonic()

    def record_progress(progress: float) -> None:
        nonlocal last_record_time
        if time.monotonic() - last_record_time >= PROGRESS_INTERVAL_S:
            update_pending_job(job_id, progress=progress)
            last_record_time = time.monotonic()

    return record_progress


def get_directory_key(job_id: UUID) -> str:
    """A directory per job also captures the temporary file that a killed worker leaves."""
    return f"exports/{job_id}"


@contextmanager
def redirect_temporary_files(job_id: UUID) -> Iterator[None]:
    """openpyxl buffers sheets in the default temporary directory and leaves them after a failure.

    The setting is global, which is safe because a worker process runs one task at a time.
    """
    previous_directory = tempfile.tempdir
    tempfile.tempdir = str(get_file_path(get_directory_key(job_id)))
    try:
        yield
    finally:
        tempfile.tempdir = previous_directory


def delete_job_files(job_id: UUID) -> None:
    directory = get_file_path(get_directory_key(job_id))
    if directory.is_dir():
        shutil.rmtree(directory)
