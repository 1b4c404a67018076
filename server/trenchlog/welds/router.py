from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool

from trenchlog.dependencies import ProjectId, UserSession, WeldId
from trenchlog.welds import pins, queries, review, upload
from trenchlog.welds.schemas import (
    InvalidationInput,
    NoteInput,
    Pins,
    Weld,
    WeldDetail,
    WeldInput,
    WeldPage,
    WeldQuery,
)

router = APIRouter(tags=["welds"])


@router.put("/welds/{weldId}")
async def save_weld(session: UserSession, weld_id: WeldId, body: WeldInput) -> Weld:
    """Store a weld under its device-generated id. An identical repeat returns the stored weld."""
    # A synchronous route would switch threads a second time, to validate its response.
    return await run_in_threadpool(upload.save_weld, session, weld_id, body)


@router.get("/welds/{weldId}")
def get_weld(session: UserSession, weld_id: WeldId) -> WeldDetail:
    return queries.build_weld_detail(session, queries.get_weld(session, weld_id))


@router.post("/welds/{weldId}/notes")
def add_note(session: UserSession, weld_id: WeldId, body: NoteInput) -> WeldDetail:
    return review.add_note(session, weld_id, body.text)


@router.post("/welds/{weldId}/invalidation")
def invalidate_weld(session: UserSession, weld_id: WeldId, body: InvalidationInput) -> WeldDetail:
    return review.invalidate_weld(session, weld_id, body.reason)


@router.get("/projects/{projectId}/welds")
def list_welds(
    session: UserSession, project_id: ProjectId, query: Annotated[WeldQuery, Query()]
) -> WeldPage:
    return queries.list_welds(session, project_id, query)


@router.get("/projects/{projectId}/pins", response_model=Pins)
def get_pins(session: UserSession, project_id: ProjectId) -> Response:
    return Response(pins.get_pins_json(session, project_id), media_type="application/json")
