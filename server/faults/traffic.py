"""Clients that upload and export while services are killed, and record each acknowledgement."""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from functools import partial
from http import HTTPStatus
from itertools import cycle
from typing import TypeVar
from uuid import UUID, uuid4

from aiohttp import ClientError, ClientResponseError, ClientSession

from harness.client import request_export, upload_photo, upload_weld
from harness.data import generate_weld, random
from trenchlog.database import get_current_time
from trenchlog.exports.models import ExportFormat
from trenchlog.welds.schemas import WeldInput

# The app's retry schedule, 50 times faster.
RETRY_DELAYS_S = (0.1, 0.6, 2.4, 12)
MAX_ATTEMPT_COUNT = 20
MAX_PHOTO_COUNT = 3
MAX_WELD_COUNT_PER_CLIENT = 300
MAX_PAUSE_S = 0.4
# Leaves room for repeated requests within the hourly rate limit of one user.
MAX_EXPORT_COUNT = 40
EXPORT_INTERVAL_S = 1.5

Result = TypeVar("Result")


@dataclass
class TrafficLog:
    """What the server has acknowledged, and the outcome of every request."""

    welds: dict[UUID, WeldInput] = field(default_factory=dict)
    photo_ids_by_weld: dict[UUID, set[UUID]] = field(default_factory=dict)
    export_formats: dict[UUID, ExportFormat] = field(default_factory=dict)
    request_outcomes: Counter[str] = field(default_factory=Counter)


async def send_with_retries(traffic: TrafficLog, send: Callable[[], Awaitable[Result]]) -> Result:
    """Repeat after a network error or a 5xx status, as the app does. A 4xx status raises."""
    for attempt_index in range(MAX_ATTEMPT_COUNT):
        try:
            result = await send()
        except ClientResponseError as error:
            if error.status < HTTPStatus.INTERNAL_SERVER_ERROR:
                raise
            traffic.request_outcomes[f"status {error.status}"] += 1
        except (ClientError, TimeoutError):
            traffic.request_outcomes["network error"] += 1
        else:
            traffic.request_outcomes["acknowledged"] += 1
            return result
        await asyncio.sleep(RETRY_DELAYS_S[min(attempt_index, len(RETRY_DELAYS_S) - 1)])
    raise TimeoutError(f"A request still failed after {MAX_ATTEMPT_COUNT} attempts.")


async def upload_welds(
    client: ClientSession, project_id: UUID, traffic: TrafficLog, faults_ended: asyncio.Event
) -> None:
    for _ in range(MAX_WELD_COUNT_PER_CLIENT):
        weld_id = uuid4()
        weld = generate_weld(project_id, get_current_time(), random.randint(1, MAX_PHOTO_COUNT))
        await send_with_retries(traffic, partial(upload_weld, client, weld_id, weld))
        traffic.welds[weld_id] = weld
        traffic.photo_ids_by_weld[weld_id] = set()
        for _ in range(weld.photo_count):
            photo_id = uuid4()
            await send_with_retries(traffic, partial(upload_photo, client, weld_id, weld, photo_id))
            traffic.photo_ids_by_weld[weld_id].add(photo_id)
        if faults_ended.is_set():
            return
        await asyncio.sleep(random.uniform(0, MAX_PAUSE_S))


async def request_exports(
    client: ClientSession, project_id: UUID, traffic: TrafficLog, faults_ended: asyncio.Event
) -> None:
    for export_format in cycle([ExportFormat.XLS, ExportFormat.CSV, ExportFormat.PDF]):
        await asyncio.sleep(EXPORT_INTERVAL_S)
        if faults_ended.is_set() or len(traffic.export_formats) == MAX_EXPORT_COUNT:
            return
        if traffic.welds:
            send = partial(request_export, client, project_id, export_format)
            traffic.export_formats[await send_with_retries(traffic, send)] = export_format
