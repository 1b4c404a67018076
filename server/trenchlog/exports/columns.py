"""The column definitions that all four formats share."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from functools import cache, partial
from operator import attrgetter
from typing import TypeVar
from zoneinfo import ZoneInfo

from trenchlog.exports.report import ComponentRow, WeldRow
from trenchlog.exports.texts import CATALOGUE
from trenchlog.translation import Language

Row = WeldRow | ComponentRow
Output = TypeVar("Output")


class Kind(Enum):
    NUMBER = auto()
    TIME = auto()
    TEXT = auto()
    PERSON = auto()
    FLAG = auto()
    # A value of an enumeration; its message key is `term_<value>`.
    TERM = auto()


@dataclass(frozen=True)
class Column:
    # An attribute of the row; its message key is `column_<key>`.
    key: str
    kind: Kind
    unit: str = ""
    decimal_count: int = 0

    def get_label(self, language: Language) -> str:
        return CATALOGUE.get_text(language, f"column_{self.key}")

    def get_header(self, language: Language) -> str:
        label = self.get_label(language)
        return f"{label} ({self.unit})" if self.unit else label


WELD_NUMBER = Column("unit_weld_no", Kind.NUMBER)
STARTED_AT = Column("started_at", Kind.TIME)
UNIT_SERIAL = Column("unit_serial", Kind.TEXT)
BARCODE = Column("barcode", Kind.TEXT)
COMPONENT_TYPE = Column("component_type", Kind.TERM)
DIAMETER = Column("diameter_mm", Kind.NUMBER, "mm")
MANUFACTURER = Column("manufacturer_code", Kind.TEXT)

WELD_COLUMNS = (
    WELD_NUMBER,
    STARTED_AT,
    Column("welder_name", Kind.PERSON),
    BARCODE,
    COMPONENT_TYPE,
    DIAMETER,
    Column("nominal_voltage_v", Kind.NUMBER, "V", decimal_count=1),
    Column("duration_s", Kind.NUMBER, "s"),
    Column("energy_kj", Kind.NUMBER, "kJ", decimal_count=3),
    Column("result", Kind.TERM),
    Column("error_code", Kind.TEXT),
    Column("lat", Kind.NUMBER, decimal_count=6),
    Column("lng", Kind.NUMBER, decimal_count=6),
    Column("status", Kind.TERM),
    Column("received_photo_count", Kind.NUMBER),
)

DETAIL_COLUMNS = (
    UNIT_SERIAL,
    Column("unit_started_at", Kind.TIME),
    MANUFACTURER,
    Column("traceability_code", Kind.TEXT),
    Column("ambient_temp_c", Kind.NUMBER, "°C", decimal_count=1),
    Column("cooling_time_s", Kind.NUMBER, "s"),
    Column("gps_accuracy_m", Kind.NUMBER, "m", decimal_count=1),
    Column("checklist_done", Kind.FLAG),
    Column("is_record_selected", Kind.FLAG),
    Column("photo_count", Kind.NUMBER),
    Column("invalid_reason", Kind.TEXT),
    Column("note", Kind.TEXT),
    Column("id", Kind.TEXT),
)

COMPONENT_COLUMNS = (
    BARCODE,
    COMPONENT_TYPE,
    DIAMETER,
    MANUFACTURER,
    Column("weld_count", Kind.NUMBER),
    Column("ok_count", Kind.NUMBER),
    Column("failed_count", Kind.NUMBER),
    Column("invalid_count", Kind.NUMBER),
)


def create_cell_reader(
    column: Column,
    language: Language,
    time_zone: ZoneInfo,
    *,
    format_text: Callable[[str], Output],
    format_number: Callable[[float], Output],
    format_time: Callable[[datetime], Output],
) -> Callable[[Row], Output | None]:
    """Return a function that formats `column` of a row; it returns None for an empty value.

    The branch on `column.kind` runs once per file instead of once per cell.
    """
    get_value = attrgetter(column.key)
    translate = cache(partial(CATALOGUE.get_text, language))
    match column.kind:
        case Kind.NUMBER:
            return lambda row: None if (value := get_value(row)) is None else format_number(value)
        case Kind.TIME:
            return lambda row: format_time(get_value(row).astimezone(time_zone))
        case Kind.TEXT:
            return lambda row: format_text(value) if (value := get_value(row)) else None
        case Kind.PERSON:
            return lambda row: format_text(get_value(row) or translate("former_member"))
        case Kind.FLAG:
            return lambda row: format_text(translate("yes" if get_value(row) else "no"))
        case Kind.TERM:
            return lambda row: format_text(translate(f"term_{get_value(row)}"))
