"""The app's requests, on aiohttp, which needs a fraction of the server's CPU time for each."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from aiohttp import ClientSession, ClientTimeout, FormData, TCPConnector

from harness.data import Account, generate_photo
from trenchlog.exports.models import ExportFormat, ExportState
from trenchlog.exports.schemas import ExportJob
from trenchlog.welds.schemas import WeldInput

REQUEST_TIMEOUT = ClientTimeout(total=30)
JSON_HEADERS = {"Content-Type": "application/json"}


@asynccontextmanager
async def open_client(api_url: str, account: Account) -> AsyncIterator[ClientSession]:
    """Its requests raise ClientResponseError for an error status."""
    async with ClientSession(
        api_url,
        connector=TCPConnector(limit=0),
        headers={
            "Authorization": f"Bearer {account.issue_access_token()}",
            "Accept-Encoding": "gzip",
        },
        timeout=REQUEST_TIMEOUT,
        raise_for_status=True,
    ) as client:
        yield client


async def get_bytes(client: ClientSession, url: str, *, decompress: bool = True) -> bytes:
    async with client.get(url, auto_decompress=decompress) as response:
        return await response.read()


async def get_json(client: ClientSession, url: str) -> Any:
    return json.loads(await get_bytes(client, url))


async def upload_weld(client: ClientSession, weld_id: UUID, weld: WeldInput) -> None:
    body = weld.model_dump_json()
    async with client.put(f"/welds/{weld_id}", data=body, headers=JSON_HEADERS) as response:
        await response.read()


async def upload_photo(
    client: ClientSession, weld_id: UUID, weld: WeldInput, photo_id: UUID
) -> None:
    form = FormData({"id": str(photo_id), "takenAt": weld.started_at.isoformat()})
    form.add_field("file", generate_photo(photo_id), filename="a.jpg", content_type="image/jpeg")
    async with client.post(f"/welds/{weld_id}/photos", data=form) as response:
        await response.read()


async def request_export(
    client: ClientSession, project_id: UUID, export_format: ExportFormat
) -> UUID:
    body = {"format": export_format}
    async with client.post(f"/projects/{project_id}/exports", json=body) as response:
        return ExportJob.model_validate_json(await response.read()).id


async def wait_for_export(
    client: ClientSession, project_id: UUID, job_id: UUID, poll_interval_s: float
) -> ExportJob:
    """Return the job once it is ready or failed."""
    while True:
        body = await get_bytes(client, f"/projects/{project_id}/exports/{job_id}")
        job = ExportJob.model_validate_json(body)
        if job.state is not ExportState.PENDING:
            return job
        await asyncio.sleep(poll_interval_s)
