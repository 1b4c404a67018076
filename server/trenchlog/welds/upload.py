from uuid import UUID

from psycopg.errors import InsufficientPrivilege
from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import ProgrammingError

from trenchlog.components.models import Component, derive_component_id
from trenchlog.database import RestrictedSession, get_current_time
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import WeldEvent
from trenchlog.projects.access import require_member, require_weld_permission
from trenchlog.users.models import User
from trenchlog.welds import schemas
from trenchlog.welds.models import Weld, WeldStatus
from trenchlog.welds.queries import find_weld

CAPTURED_FIELDS = list(schemas.WeldInput.model_fields)
WELD_COLUMNS = [*CAPTURED_FIELDS, "id", "component_id", "welder_id", "created_at"]
COMPONENT_COLUMNS = [column.name for column in Component.__table__.columns if column.name != "id"]
PARAMETERS = {
    name: bindparam(f"new_{name}", type_=Weld.__table__.c[name].type) for name in WELD_COLUMNS
}

INSERT_COMPONENT = (
    insert(Component)
    .values(id=PARAMETERS["component_id"], **{name: PARAMETERS[name] for name in COMPONENT_COLUMNS})
    .on_conflict_do_nothing()
)
INSERT_WELD = (
    insert(Weld)
    .values(PARAMETERS)
    .on_conflict_do_nothing()
    .add_cte(INSERT_COMPONENT.cte("new_component"))
    .returning(select(User.display_name).where(User.id == PARAMETERS["welder_id"]).label("name"))
)


def insert_weld(
    session: RestrictedSession, weld_id: UUID, body: schemas.WeldInput
) -> schemas.Weld | None:
    """Return None if the policies refuse the weld, or its id or unit record is already stored."""
    values = dict(
        body,
        id=weld_id,
        component_id=derive_component_id(body.project_id, body.barcode),
        welder_id=session.user_id,
        created_at=get_current_time(),
    )
    parameters = {f"new_{name}": value for name, value in values.items()}
    try:
        welder = session.connection().execute(INSERT_WELD, parameters).one_or_none()
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        session.rollback()
        return None
    if welder is None:
        return None
    return schemas.Weld(
        **values,
        welder_name=welder.name,
        status=WeldStatus.VALID,
        invalid_reason=None,
        note=None,
        received_photo_count=0,
    )


def is_unit_record_stored(session: RestrictedSession, body: schemas.WeldInput) -> bool:
    condition = exists().where(
        Weld.project_id == body.project_id,
        Weld.unit_serial == body.unit_serial,
        Weld.unit_weld_no == body.unit_weld_no,
        Weld.unit_started_at == body.unit_started_at,
    )
    return session.execute(select(condition)).scalar_one()


def resolve_repeated_upload(
    session: RestrictedSession, weld_id: UUID, body: schemas.WeldInput
) -> schemas.Weld:
    """Return the stored weld if the upload repeats it exactly; otherwise raise the cause."""
    access = require_member(session, body.project_id)
    stored = find_weld(session, weld_id)
    if stored is None:
        require_weld_permission(access)
        if is_unit_record_stored(session, body):
            raise ApiError(ErrorCode.DUPLICATE_UNIT_RECORD)
        # The id belongs to a project that the policies hide.
        raise ApiError(ErrorCode.WELD_CONFLICT)
    is_identical = all(getattr(stored, name) == getattr(body, name) for name in CAPTURED_FIELDS)
    if stored.welder_id != session.user_id or not is_identical:
        raise ApiError(ErrorCode.WELD_CONFLICT)
    return stored


def save_weld(session: RestrictedSession, weld_id: UUID, body: schemas.WeldInput) -> schemas.Weld:
    # The policies authorize the insert, so a new weld needs no separate access query.
    weld = insert_weld(session, weld_id, body)
    if weld is None:
        return resolve_repeated_upload(session, weld_id, body)
    session.commit()
    publish_event(weld.project_id, WeldEvent(weld=weld))
    return weld
