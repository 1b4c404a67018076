"""The XLS format: an .xlsx workbook with sheets for welds, their details and components."""

import re
from collections.abc import Callable, Iterable, Sequence
from contextlib import closing
from datetime import datetime
from functools import partial
from typing import BinaryIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from trenchlog.exports.columns import (
    COMPONENT_COLUMNS,
    DETAIL_COLUMNS,
    WELD_COLUMNS,
    WELD_NUMBER,
    Column,
    Kind,
    Row,
    create_cell_reader,
)
from trenchlog.exports.report import ComponentRow, Report, WeldRow
from trenchlog.exports.texts import CATALOGUE
from trenchlog.translation import Language

# Characters that XML 1.0 forbids, and an underscore that would start an escape sequence.
UNSAFE_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")
# openpyxl stores text with these prefixes as a formula or an error value.
EVALUATED_PREFIXES = ("=", "#")

HEADER_FONT = Font(name="Calibri", bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="0B6BB3")
HEADER_HEIGHT_PT = 22
# Widths are in characters.
FILTER_BUTTON_WIDTH = 4
CONTENT_WIDTHS = {
    "started_at": 20,
    "unit_started_at": 20,
    "welder_name": 26,
    "barcode": 28,
    "component_type": 16,
    "result": 16,
    "lat": 13,
    "lng": 13,
    "unit_serial": 16,
    "traceability_code": 30,
    "invalid_reason": 40,
    "note": 40,
    "id": 38,
}


def write_workbook(
    output: BinaryIO, report: Report, welds: Iterable[WeldRow], components: Iterable[ComponentRow]
) -> None:
    get_text = partial(CATALOGUE.get_text, report.language)
    workbook = Workbook(write_only=True)
    workbook.properties.creator = "Trenchlog"
    workbook.properties.title = get_text("protocol_title")
    weld_sheet = _Sheet(workbook, get_text("welds_title"), WELD_COLUMNS, report)
    detail_sheet = _Sheet(
        workbook, get_text("details_title"), (WELD_NUMBER, *DETAIL_COLUMNS), report
    )
    component_sheet = _Sheet(workbook, get_text("components_title"), COMPONENT_COLUMNS, report)

    with closing(weld_sheet), closing(detail_sheet), closing(component_sheet):
        for weld in welds:
            weld_sheet.append_row(weld)
            detail_sheet.append_row(weld)
        for component in components:
            component_sheet.append_row(component)
    workbook.save(output)


class _Sheet:
    """A worksheet that streams its rows to a temporary file."""

    def __init__(
        self, workbook: Workbook, title: str, columns: Sequence[Column], report: Report
    ) -> None:
        self._sheet = workbook.create_sheet(title)
        self._row_count = 1
        self._readers = [
            create_cell_reader(
                column,
                report.language,
                report.time_zone,
                format_text=self._format_text,
                format_number=lambda number: number,
                format_time=self._create_time_formatter(report.language),
            )
            for column in columns
        ]

        headers = [
            f"{column.get_label(report.language)} ({report.time_zone.key})"
            if column.kind is Kind.TIME
            else column.get_header(report.language)
            for column in columns
        ]
        for index, (column, header) in enumerate(zip(columns, headers, strict=True), start=1):
            width = max(len(header) + FILTER_BUTTON_WIDTH, CONTENT_WIDTHS.get(column.key, 0))
            self._sheet.column_dimensions[get_column_letter(index)].width = width
        self._sheet.row_dimensions[1].height = HEADER_HEIGHT_PT
        self._sheet.freeze_panes = "B2"
        self._sheet.print_title_rows = "1:1"
        self._sheet.page_setup.paperSize = Worksheet.PAPERSIZE_A4
        self._sheet.page_setup.orientation = "landscape"
        self._sheet.page_setup.fitToHeight = 0
        self._sheet.sheet_properties.pageSetUpPr.fitToPage = True
        self._sheet.append([self._create_header_cell(header) for header in headers])

    def append_row(self, row: Row) -> None:
        self._sheet.append([read_cell(row) for read_cell in self._readers])
        self._row_count += 1

    def close(self) -> None:
        self._sheet.auto_filter.ref = f"A1:{get_column_letter(len(self._readers))}{self._row_count}"
        self._sheet.close()

    def _create_header_cell(self, header: str) -> Cell:
        cell = WriteOnlyCell(self._sheet, header)
        cell.font = HEADER_FONT
        cell.fill = HEADER_FILL
        cell.alignment = Alignment(vertical="center")
        return cell

    def _format_text(self, text: str) -> str | Cell:
        # Spreadsheets decode the Office Open XML escape `_xHHHH_` to the original character.
        escaped_text = UNSAFE_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", text)
        if not escaped_text.startswith(EVALUATED_PREFIXES):
            return escaped_text
        cell = WriteOnlyCell(self._sheet, escaped_text)
        cell.data_type = "s"
        return cell

    def _create_time_formatter(self, language: Language) -> Callable[[datetime], Cell]:
        # Styling a cell is slow, and `append` writes a row at once, so all rows share one cell.
        cell = WriteOnlyCell(self._sheet)
        cell.number_format = CATALOGUE.get_text(language, "cell_time_format")

        def format_time(time: datetime) -> Cell:
            # A cell cannot store an offset; the column header names the time zone.
            cell.value = time.replace(tzinfo=None, microsecond=0)
            return cell

        return format_time
