"""Compares what the server holds after the faults with what it acknowledged."""

import asyncio
import csv
from collections import Counter
from io import BytesIO, StringIO
from uuid import UUID

from aiohttp import ClientResponseError, ClientSession
from openpyxl import load_workbook
from pypdf import PdfReader

from faults.traffic import TrafficLog
from harness.client import get_bytes, get_json, request_export, wait_for_export
from harness.data import generate_photo
from trenchlog.exports.models import ExportFormat
from trenchlog.exports.service import QUEUE_TIMEOUT
from trenchlog.exports.tasks import STALL_TIMEOUT
from trenchlog.pagination import MAX_PAGE_SIZE
from trenchlog.welds.schemas import Weld, WeldDetail, WeldInput, WeldPage

EXPORT_POLL_INTERVAL_S = 1
EXPORT_TIMEOUT = QUEUE_TIMEOUT + STALL_TIMEOUT


async def list_stored_welds(client: ClientSession, project_id: UUID) -> list[Weld]:
    url = f"/projects/{project_id}/welds?limit={MAX_PAGE_SIZE}"
    page = WeldPage.model_validate(await get_json(client, url))
    welds = page.items
    while page.next_cursor:
        page = WeldPage.model_validate(await get_json(client, f"{url}&cursor={page.next_cursor}"))
        welds += page.items
    return welds


async def is_photo_intact(client: ClientSession, photo_id: UUID, url: str) -> bool:
    try:
        return await get_bytes(client, url) == generate_photo(photo_id)
    except ClientResponseError:
        return False


async def count_upload_defects(
    client: ClientSession, project_id: UUID, traffic: TrafficLog
) -> dict[str, int]:
    stored_ids = Counter(weld.id for weld in await list_stored_welds(client, project_id))
    expected_ids = Counter(traffic.welds.keys())
    altered_weld_count = lost_photo_count = surplus_photo_count = altered_photo_count = 0
    for weld_id, expected_weld in traffic.welds.items():
        expected_photo_ids = Counter(traffic.photo_ids_by_weld[weld_id])
        if weld_id not in stored_ids:
            lost_photo_count += expected_photo_ids.total()
            continue
        weld = WeldDetail.model_validate(await get_json(client, f"/welds/{weld_id}"))
        altered_weld_count += (
            WeldInput.model_validate(weld.model_dump()) != expected_weld
            or weld.received_photo_count != expected_weld.photo_count
        )
        photo_ids = Counter(photo.id for photo in weld.photos)
        lost_photo_count += (expected_photo_ids - photo_ids).total()
        surplus_photo_count += (photo_ids - expected_photo_ids).total()
        for photo in weld.photos:
            altered_photo_count += not await is_photo_intact(client, photo.id, photo.url)
    return {
        "Welds lost": (expected_ids - stored_ids).total(),
        "Welds duplicated": (stored_ids - expected_ids).total(),
        "Welds altered": altered_weld_count,
        "Photos lost": lost_photo_count,
        "Photos duplicated": surplus_photo_count,
        "Photos altered": altered_photo_count,
    }


def require_complete_file(content: bytes, export_format: ExportFormat) -> None:
    match export_format:
        case ExportFormat.XLS:
            is_complete = load_workbook(BytesIO(content)).worksheets[0].max_row > 1
        case ExportFormat.PDF:
            is_complete = len(PdfReader(BytesIO(content), strict=True).pages) > 0
        case _:
            rows = list(csv.reader(StringIO(content.decode())))
            is_complete = len(rows) > 1 and content.endswith(b"\r\n")
    if not is_complete:
        raise ValueError(f"A ready {export_format} export of {len(content)} bytes is incomplete.")


async def count_export_states(
    client: ClientSession, project_id: UUID, traffic: TrafficLog
) -> Counter[str]:
    """Wait until every job has ended, and read the file of each ready one."""
    states: Counter[str] = Counter()
    async with asyncio.timeout(EXPORT_TIMEOUT.total_seconds()):
        for job_id, export_format in traffic.export_formats.items():
            job = await wait_for_export(client, project_id, job_id, EXPORT_POLL_INTERVAL_S)
            states[job.state] += 1
            if job.url:
                require_complete_file(await get_bytes(client, job.url), export_format)
    return states


async def count_exported_welds(client: ClientSession, project_id: UUID) -> int:
    """Run one more export, which shows that the worker has recovered. A failed job counts 0."""
    job_id = await request_export(client, project_id, ExportFormat.CSV)
    job = await wait_for_export(client, project_id, job_id, EXPORT_POLL_INTERVAL_S)
    return len((await get_bytes(client, job.url)).splitlines()) - 1 if job.url else 0
