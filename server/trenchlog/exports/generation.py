"""Connects a job's queries to the writer of its format."""

from collections.abc import Callable, Iterable, Iterator
from functools import partial
from typing import BinaryIO
from zoneinfo import ZoneInfo

from trenchlog.database import get_current_time, open_user_session
from trenchlog.exports import queries
from trenchlog.exports.models import ExportFormat, ExportJob
from trenchlog.exports.report import Report, WeldRow
from trenchlog.exports.writers.delimited import write_delimited
from trenchlog.exports.writers.pdf.protocol import write_protocol, write_protocol_with_photos
from trenchlog.exports.writers.workbook import write_workbook
from trenchlog.projects.models import Project
from trenchlog.users.models import User


def write_export(output: BinaryIO, job: ExportJob, on_progress: Callable[[float], None]) -> None:
    """Read as the requester, so the job fails if they are no longer a member of the project."""
    with open_user_session(job.requested_by) as session:
        # One snapshot makes the totals agree with the rows while welds keep arriving.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        project = session.get_one(Project, job.project_id)
        author = session.get_one(User, job.requested_by)
        time_zone = ZoneInfo(project.time_zone)
        conditions = queries.build_conditions(
            project.id, time_zone, job.from_date, job.to_date, job.result_filter
        )
        report = Report(
            project_name=project.name,
            client_name=project.client_name,
            site_address=project.site_address,
            time_zone=time_zone,
            from_date=job.from_date,
            to_date=job.to_date,
            result_filter=job.result_filter,
            language=job.language,
            author_name=author.display_name,
            author_company=author.company,
            created_at=get_current_time(),
            totals=queries.get_totals(session, conditions),
        )
        welds = _track_progress(
            queries.stream_welds(session, conditions), report.totals.weld_count, on_progress
        )

        match job.format:
            case ExportFormat.CSV | ExportFormat.DSV:
                write_delimited(output, report, welds, job.delimiter or ",")
            case ExportFormat.XLS:
                components = queries.stream_components(session, conditions)
                write_workbook(output, report, welds, components)
            case ExportFormat.PDF if job.include_photos:
                # The sections with photos take nearly all the time, so they drive the progress.
                write_protocol_with_photos(
                    output,
                    report,
                    table_welds=queries.stream_welds(session, conditions),
                    section_welds=welds,
                    list_photos=partial(queries.list_photo_files, session),
                )
            case ExportFormat.PDF:
                write_protocol(output, report, welds)


def _track_progress(
    welds: Iterable[WeldRow], weld_count: int, on_progress: Callable[[float], None]
) -> Iterator[WeldRow]:
    for index, weld in enumerate(welds):
        on_progress(index / weld_count)
        yield weld
