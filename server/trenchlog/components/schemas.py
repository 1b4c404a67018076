from uuid import UUID

from pydantic import Field

from trenchlog.components.models import ComponentType
from trenchlog.pagination import Page, PageQuery
from trenchlog.schemas import Schema
from trenchlog.welds.models import OutcomeFilter
from trenchlog.welds.schemas import SearchText


class ComponentQuery(PageQuery):
    search: SearchText = Field(
        default=None, description="Part of a barcode or of a weld's traceability code."
    )
    component_type: list[ComponentType] = Field(
        default=[], description="A component matches if it matches `search` or has such a type."
    )
    outcome: OutcomeFilter | None = Field(
        default=None, description="Matches a component that has any such weld."
    )


class Component(Schema):
    id: UUID
    barcode: str
    component_type: ComponentType
    diameter_mm: int | None
    manufacturer_code: str | None
    ok_count: int
    failed_count: int
    invalid_count: int


class ComponentCounts(Schema):
    """How many components match the search under each value of the `outcome` filter."""

    all: int
    ok: int
    failed: int
    invalid: int


class ComponentPage(Page[Component]):
    counts: ComponentCounts
