"""A manager's notes and invalidations. Repeating either adds no second history entry."""

from uuid import UUID

from trenchlog.database import RestrictedSession
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import WeldEvent
from trenchlog.projects.access import authorize_manager_write
from trenchlog.rate_limits import RateLimit
from trenchlog.welds.models import Weld, WeldHistoryEntry, WeldHistoryKind, WeldStatus
from trenchlog.welds.queries import build_weld_detail, get_weld
from trenchlog.welds.schemas import WeldDetail

REVIEWS_PER_USER = RateLimit("reviews-per-user", "120 per minute")


def lock_weld_for_review(session: RestrictedSession, weld_id: UUID) -> Weld:
    authorize_manager_write(session, get_weld(session, weld_id).project_id)
    REVIEWS_PER_USER.consume(session.user_id)
    return session.get_one(Weld, weld_id)


def add_history_entry(
    session: RestrictedSession, weld: Weld, kind: WeldHistoryKind, text: str
) -> None:
    session.add(
        WeldHistoryEntry(
            project_id=weld.project_id,
            weld_id=weld.id,
            actor_id=session.user_id,
            kind=kind,
            text=text,
        )
    )


def commit_review(session: RestrictedSession, weld_id: UUID) -> WeldDetail:
    session.flush()
    weld = get_weld(session, weld_id)
    detail = build_weld_detail(session, weld)
    session.commit()
    publish_event(weld.project_id, WeldEvent(weld=weld))
    return detail


def add_note(session: RestrictedSession, weld_id: UUID, text: str) -> WeldDetail:
    weld = lock_weld_for_review(session, weld_id)
    if weld.note != text:
        weld.note = text
        add_history_entry(session, weld, WeldHistoryKind.NOTE, text)
    return commit_review(session, weld_id)


def invalidate_weld(session: RestrictedSession, weld_id: UUID, reason: str) -> WeldDetail:
    weld = lock_weld_for_review(session, weld_id)
    if weld.status is WeldStatus.VALID:
        weld.status = WeldStatus.INVALID
        weld.invalid_reason = reason
        add_history_entry(session, weld, WeldHistoryKind.INVALIDATION, reason)
    elif weld.invalid_reason != reason:
        raise ApiError(ErrorCode.WELD_ALREADY_INVALID)
    return commit_review(session, weld_id)
