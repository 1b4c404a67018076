from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from trenchlog.components.models import ComponentType
from trenchlog.pagination import Page, PageQuery
from trenchlog.photos.schemas import Photo
from trenchlog.schemas import EmptyAsNone, Schema, Storable, Text, Timestamp, Trimmed
from trenchlog.welds.models import Outcome, OutcomeFilter, WeldHistoryKind, WeldResult, WeldStatus

MAX_UINT16 = 2**16 - 1
MAX_UINT32 = 2**32 - 1
MAX_PHOTO_COUNT = 5
MAX_TRACEABILITY_CODE_LENGTH = 200

UnitSerial = Annotated[str, Field(min_length=1, max_length=32), Storable]
DiameterMm = Annotated[int, Field(ge=1, le=9999)]
SearchText = Annotated[
    str | None, Field(max_length=MAX_TRACEABILITY_CODE_LENGTH), Trimmed, EmptyAsNone
]


class WeldInput(Schema):
    """The captured values. The ranges admit everything that the Bluetooth profile can encode."""

    project_id: UUID
    barcode: Annotated[str, Field(min_length=24, max_length=40), Storable]
    component_type: ComponentType
    diameter_mm: DiameterMm | None
    manufacturer_code: Annotated[str | None, Field(max_length=16), Storable]
    traceability_code: Annotated[
        str | None, Field(max_length=MAX_TRACEABILITY_CODE_LENGTH), Storable
    ]
    unit_serial: UnitSerial
    unit_weld_no: int = Field(ge=0, le=MAX_UINT32)
    started_at: Timestamp
    unit_started_at: Timestamp
    duration_s: int = Field(ge=0, le=MAX_UINT16)
    nominal_voltage_v: float = Field(ge=0, le=MAX_UINT16 / 10)
    energy_kj: float | None = Field(alias="energyKJ", ge=0, le=MAX_UINT32 / 1000)
    ambient_temp_c: float | None = Field(ge=-3276.8, le=3276.7)
    cooling_time_s: int | None = Field(ge=0, le=MAX_UINT16)
    result: WeldResult
    error_code: Annotated[str | None, Field(max_length=16), Storable]
    checklist_done: bool = Field(description="Must be true.", examples=[True])
    is_record_selected: bool
    lat: float | None = Field(ge=-90, le=90)
    lng: float | None = Field(ge=-180, le=180, description="Null exactly when `lat` is null.")
    gps_accuracy_m: float | None = Field(ge=0)
    photo_count: int = Field(ge=1, le=MAX_PHOTO_COUNT)

    @field_validator("checklist_done")
    @classmethod
    def require_checklist(cls, checklist_done: bool) -> bool:
        if not checklist_done:
            raise ValueError("checklistDone must be true")
        return checklist_done

    @field_validator("lng")
    @classmethod
    def require_complete_position(cls, lng: float | None, info: ValidationInfo) -> float | None:
        if "lat" in info.data and (info.data["lat"] is None) != (lng is None):
            raise ValueError("lat and lng must both be null or both be numbers")
        return lng


class Weld(WeldInput):
    id: UUID
    component_id: UUID
    welder_id: UUID
    welder_name: str | None = Field(description="Null for a former member (erased account).")
    status: WeldStatus
    invalid_reason: str | None
    note: str | None
    received_photo_count: int
    created_at: datetime


class WeldPage(Page[Weld]):
    pass


class WeldHistoryEntry(Schema):
    id: UUID
    kind: WeldHistoryKind
    text: str
    actor_name: str | None
    created_at: datetime


class WeldDetail(Weld):
    photos: list[Photo]
    history: list[WeldHistoryEntry] = Field(description="Oldest first.")


class NoteInput(Schema):
    text: Text


class InvalidationInput(Schema):
    reason: Text


class WeldOrder(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"


class WeldQuery(PageQuery):
    order: WeldOrder = WeldOrder.NEWEST
    outcome: OutcomeFilter | None = None
    component_id: UUID | None = None
    welder_id: UUID | None = None
    component_type: ComponentType | None = None
    diameter_mm: DiameterMm | None = None
    unit_serial: UnitSerial | None = None
    has_position: bool | None = None
    traceability_code: SearchText = Field(default=None, description="Part of the code.")


class Pins(Schema):
    """Welds that have a position, as parallel arrays."""

    barcodes: list[str] = Field(description="The project's distinct barcodes.")
    ids: list[UUID]
    lats: list[float]
    lngs: list[float]
    accuracies_m: list[float | None]
    outcomes: list[Outcome]
    barcode_indexes: list[int] = Field(description="Indexes into `barcodes`.")
    without_position_ids: list[UUID] = Field(description="The remaining welds.")
