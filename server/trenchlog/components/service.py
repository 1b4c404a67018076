from typing import Annotated
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CTE, ColumnElement, false, func, or_, select, true

from trenchlog.components import schemas
from trenchlog.components.models import Component
from trenchlog.database import RestrictedSession
from trenchlog.pagination import decode_cursor, split_page
from trenchlog.projects.access import require_member
from trenchlog.schemas import Storable
from trenchlog.welds.filters import count_outcome, match_code
from trenchlog.welds.models import OutcomeFilter, Weld

BARCODE_KEY: TypeAdapter[str] = TypeAdapter(Annotated[str, Storable])


def select_matches(project_id: UUID, query: schemas.ComponentQuery) -> CTE:
    batch_condition = match_code(Weld.traceability_code, query.search) if query.search else false()
    welds = (
        select(
            Weld.component_id,
            func.bool_or(batch_condition).label("has_matching_batch"),
            *(count_outcome(outcome).label(f"{outcome}_count") for outcome in OutcomeFilter),
        )
        .where(Weld.project_id == project_id)
        .group_by(Weld.component_id)
        .subquery()
    )
    alternatives: list[ColumnElement[bool]] = []
    if query.search:
        alternatives += [match_code(Component.barcode, query.search), welds.c.has_matching_batch]
    if query.component_type:
        alternatives.append(Component.component_type.in_(query.component_type))
    return (
        select(Component.__table__, welds)
        .join_from(Component, welds, welds.c.component_id == Component.id)
        .where(Component.project_id == project_id, or_(*alternatives) if alternatives else true())
        .cte("matches")
    )


def list_components(
    session: RestrictedSession, project_id: UUID, query: schemas.ComponentQuery
) -> schemas.ComponentPage:
    require_member(session, project_id)
    matches = select_matches(project_id, query)
    totals = select(
        func.count().label("all"),
        *(
            func.count().filter(matches.c[f"{outcome}_count"] > 0).label(outcome.value)
            for outcome in OutcomeFilter
        ),
    ).subquery()
    page_statement = select(matches).order_by(matches.c.barcode).limit(query.limit + 1)
    if query.outcome:
        page_statement = page_statement.where(matches.c[f"{query.outcome}_count"] > 0)
    if query.cursor:
        last_barcode = decode_cursor(query.cursor, BARCODE_KEY)
        page_statement = page_statement.where(matches.c.barcode > last_barcode)
    page = page_statement.subquery()

    # One statement aggregates the welds once; the outer join keeps the totals of an empty page.
    rows = session.execute(
        select(totals, page).outerjoin_from(totals, page, true()).order_by(page.c.barcode)
    ).all()
    components = [
        schemas.Component.model_validate(row._asdict()) for row in rows if row.id is not None
    ]
    items, next_cursor = split_page(components, query.limit, lambda item: item.barcode)
    counts = schemas.ComponentCounts.model_validate(rows[0])
    return schemas.ComponentPage(items=items, next_cursor=next_cursor, counts=counts)
