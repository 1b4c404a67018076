"""The API's side of exports: counting, requesting, polling and downloading."""

import logging
import re
import string
import unicodedata
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from kombu.exceptions import OperationalError
from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchlog.database import RestrictedSession, get_current_time
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.exports import queries, schemas
from trenchlog.exports.models import ExportFormat, ExportJob, ExportState
from trenchlog.projects.access import require_member
from trenchlog.projects.models import Membership, Project
from trenchlog.rate_limits import RateLimit
from trenchlog.signing import build_signed_url
from trenchlog.translation import Language
from trenchlog.worker import celery_app

logger = logging.getLogger(__name__)

MAX_WELD_COUNT = 200_000
MAX_WELD_COUNT_WITH_PHOTOS = 2_000
EXPORTS_PER_USER = RateLimit("exports-per-user", "60 per hour")
QUEUE_TIMEOUT = timedelta(minutes=10)
RETENTION_PERIOD = timedelta(hours=24)
DOWNLOAD_PATH = "/exports/file"

DELIMITERS = frozenset(string.punctuation + "\t") - frozenset("\"'`")
FILE_EXTENSIONS = {
    ExportFormat.CSV: "csv",
    ExportFormat.DSV: "dsv",
    ExportFormat.XLS: "xlsx",
    ExportFormat.PDF: "pdf",
}
# Keeps a name of four-byte characters below the 255 bytes that phones allow for a file name.
MAX_FILE_NAME_PREFIX_LENGTH = 50


def count_welds(
    session: RestrictedSession, project_id: UUID, export_filter: schemas.ExportFilter
) -> schemas.ExportCount:
    time_zone = ZoneInfo(require_member(session, project_id).time_zone)
    conditions = build_conditions(project_id, time_zone, export_filter)
    return schemas.ExportCount(
        weld_count=queries.count_welds(session, conditions),
        max_weld_count=MAX_WELD_COUNT,
        max_weld_count_with_photos=MAX_WELD_COUNT_WITH_PHOTOS,
    )


def create_job(
    session: RestrictedSession, project_id: UUID, request: schemas.ExportInput, language: Language
) -> schemas.ExportJob | None:
    """Return None if no weld matches."""
    time_zone = ZoneInfo(require_member(session, project_id).time_zone)
    conditions = build_conditions(project_id, time_zone, request)
    delimiter = request.delimiter if request.format is ExportFormat.DSV else None
    if delimiter is not None and delimiter not in DELIMITERS:
        raise ApiError(ErrorCode.INVALID_DELIMITER)
    include_photos = request.include_photos and request.format is ExportFormat.PDF

    weld_count = queries.count_welds(session, conditions)
    if weld_count == 0:
        return None
    if weld_count > (MAX_WELD_COUNT_WITH_PHOTOS if include_photos else MAX_WELD_COUNT):
        raise ApiError(ErrorCode.EXPORT_TOO_LARGE)
    EXPORTS_PER_USER.consume(session.user_id)

    first_time, last_time = queries.get_time_range(session, conditions)
    job = ExportJob(
        project_id=project_id,
        requested_by=session.user_id,
        format=request.format,
        delimiter=delimiter,
        from_date=request.from_date,
        to_date=request.to_date,
        result_filter=request.result_filter,
        include_photos=include_photos,
        language=language,
        file_name=build_file_name(
            session.get_one(Project, project_id).name,
            request.from_date or first_time.astimezone(time_zone).date(),
            request.to_date or last_time.astimezone(time_zone).date(),
            request.format,
        ),
        deadline_at=get_current_time() + QUEUE_TIMEOUT,
    )
    session.add(job)
    session.commit()
    enqueue_job(job.id)
    return build_job_response(job)


def get_job(session: RestrictedSession, project_id: UUID, job_id: UUID) -> schemas.ExportJob:
    require_member(session, project_id)
    job = session.scalar(select(ExportJob).filter_by(id=job_id, project_id=project_id))
    if job is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return build_job_response(job)


def get_download(session: Session, job_id: UUID) -> tuple[str, str]:
    """Return the file's storage key and name, provided that its requester is still a member."""
    job = session.scalar(
        select(ExportJob)
        .join(Membership, Membership.project_id == ExportJob.project_id)
        .where(
            ExportJob.id == job_id,
            Membership.user_id == ExportJob.requested_by,
            ExportJob.created_at > get_current_time() - RETENTION_PERIOD,
        )
    )
    if job is None or job.file_key is None:
        raise ApiError(ErrorCode.INVALID_LINK)
    return job.file_key, job.file_name


def build_conditions(
    project_id: UUID, time_zone: ZoneInfo, export_filter: schemas.ExportFilter
) -> queries.Conditions:
    from_date, to_date = export_filter.from_date, export_filter.to_date
    if from_date and to_date and from_date > to_date:
        raise ApiError(ErrorCode.DATE_RANGE_REVERSED)
    return queries.build_conditions(
        project_id, time_zone, from_date, to_date, export_filter.result_filter
    )


def build_file_name(
    project_name: str, from_date: date, to_date: date, export_format: ExportFormat
) -> str:
    words = re.findall(r"[^\W_]+", unicodedata.normalize("NFC", project_name))
    prefix = "-".join(words)[:MAX_FILE_NAME_PREFIX_LENGTH].rstrip("-") or "Trenchlog"
    dates = f"{from_date}" if from_date == to_date else f"{from_date}_{to_date}"
    return f"{prefix}_{dates}.{FILE_EXTENSIONS[export_format]}"


def enqueue_job(job_id: UUID) -> None:
    """A job that cannot be published fails at its deadline."""
    try:
        # Sending by name keeps the writers and their fonts out of the API process.
        celery_app.send_task("exports.run_job", args=[str(job_id)], retry=False)
    except OperationalError as error:
        logger.error("Publishing export job %s failed: %s", job_id, error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error


def build_job_response(job: ExportJob) -> schemas.ExportJob:
    # The periodic task that records this failure does not run while the worker is down.
    is_stale = job.state is ExportState.PENDING and job.deadline_at <= get_current_time()
    is_ready = job.state is ExportState.READY
    return schemas.ExportJob(
        id=job.id,
        state=ExportState.FAILED if is_stale else job.state,
        progress=job.progress,
        file_name=job.file_name,
        url=build_signed_url(DOWNLOAD_PATH, str(job.id)) if is_ready else None,
    )
