"""The input of every writer, independent of the database."""

from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from typing import NamedTuple
from zoneinfo import ZoneInfo

from trenchlog.exports.models import ResultFilter
from trenchlog.translation import Language


class WeldRow(NamedTuple):
    id: str
    unit_weld_no: int
    started_at: datetime
    welder_name: str | None
    barcode: str
    component_type: str
    diameter_mm: int | None
    nominal_voltage_v: float
    duration_s: int
    energy_kj: float | None
    result: str
    error_code: str | None
    lat: float | None
    lng: float | None
    status: str
    received_photo_count: int
    unit_serial: str
    unit_started_at: datetime
    manufacturer_code: str | None
    traceability_code: str | None
    ambient_temp_c: float | None
    cooling_time_s: int | None
    gps_accuracy_m: float | None
    checklist_done: bool
    is_record_selected: bool
    photo_count: int
    invalid_reason: str | None
    note: str | None


class ComponentRow(NamedTuple):
    barcode: str
    component_type: str
    diameter_mm: int | None
    manufacturer_code: str | None
    weld_count: int
    ok_count: int
    failed_count: int
    invalid_count: int


class PhotoFile(NamedTuple):
    path: Path
    taken_at: datetime


class Totals(NamedTuple):
    weld_count: int
    ok_count: int
    failed_count: int
    invalid_count: int
    received_photo_count: int


@dataclass(frozen=True)
class Report:
    project_name: str
    client_name: str | None
    site_address: str | None
    time_zone: ZoneInfo
    from_date: date | None
    to_date: date | None
    result_filter: ResultFilter
    language: Language
    author_name: str | None
    author_company: str | None
    created_at: datetime
    totals: Totals
