"""The table of the 15 columns. A cell wraps; no value is shortened."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from reportlab.lib.colors import Color
from reportlab.pdfgen.textobject import PDFTextObject

from trenchlog.exports.columns import (
    UNIT_SERIAL,
    WELD_COLUMNS,
    WELD_NUMBER,
    Column,
    Kind,
    Row,
)
from trenchlog.exports.report import WeldRow
from trenchlog.exports.writers.pdf import typography
from trenchlog.exports.writers.pdf.document import CONTENT_WIDTH, LEFT, RIGHT, Document
from trenchlog.exports.writers.pdf.formatting import create_text_reader
from trenchlog.exports.writers.pdf.typography import Style, wrap_text

# Weld numbers repeat between units, so the serial stands beside each.
TABLE_COLUMNS = (WELD_NUMBER, UNIT_SERIAL, *WELD_COLUMNS[1:])
# The welder's name takes the remaining width.
COLUMN_WIDTHS = {
    "unit_weld_no": 33,
    "unit_serial": 47,
    "started_at": 67,
    "barcode": 106,
    "component_type": 56,
    "diameter_mm": 38,
    "nominal_voltage_v": 40,
    "duration_s": 35,
    "energy_kj": 41,
    "result": 49,
    "error_code": 32,
    "lat": 44,
    "lng": 49,
    "status": 38,
    "received_photo_count": 32,
}
PADDING = 3.5
HEADER_STYLE = Style(typography.BOLD, 6.6, typography.BRAND)
CELL_STYLE = Style(typography.REGULAR, 7)
RESULT_STYLES = {
    result: Style(typography.BOLD, CELL_STYLE.size, color)
    for result, color in typography.RESULT_COLORS.items()
}
INVALID_RESULT_STYLE = Style(typography.REGULAR, CELL_STYLE.size, typography.SECONDARY)
INVALID_STATUS_STYLE = Style(typography.BOLD, CELL_STYLE.size)
ROW_BACKGROUNDS = {
    "failed": typography.FAILED_BACKGROUND,
    "aborted": typography.WARNING_BACKGROUND,
}


@dataclass(frozen=True)
class _ColumnLayout:
    column: Column
    read_text: Callable[[Row], str | None]
    left: float
    width: float
    is_right_aligned: bool


_Cell = tuple[_ColumnLayout, Style, tuple[str, ...]]


def add_weld_table(document: Document, welds: Iterable[WeldRow]) -> None:
    layouts = _create_layouts(document)
    header_cells = [
        _create_cell(layout, _get_header(document, layout.column), HEADER_STYLE)
        for layout in layouts
    ]
    page = _TablePage(document, header_cells)
    for weld in welds:
        styles = _get_cell_styles(weld)
        cells = [
            _create_cell(layout, text, styles.get(layout.column.key, CELL_STYLE))
            for layout in layouts
            if (text := layout.read_text(weld))
        ]
        height = _get_row_height(cells)
        if not document.has_space(height):
            page.draw_text()
            document.start_page()
            page = _TablePage(document, header_cells)
        page.add_row(cells, height, _get_background(weld))
    page.draw_text()


class _TablePage:
    """Collects the text of a page in one text object, which is faster than one per cell."""

    def __init__(self, document: Document, header_cells: list[_Cell]) -> None:
        self._document = document
        self._text: PDFTextObject = document.canvas.beginText()
        self._style: Style | None = None
        self.add_row(header_cells, _get_row_height(header_cells), typography.SURFACE)

    def add_row(self, cells: list[_Cell], height: float, background: Color | None) -> None:
        document, text = self._document, self._text
        if background:
            document.draw_box(LEFT, document.y, CONTENT_WIDTH, height, background)
        document.draw_rule(LEFT, RIGHT, document.y - height, typography.SEPARATOR)
        for layout, style, lines in cells:
            if style is not self._style:
                text.setFont(style.font.fontName, style.size)
                text.setFillColor(style.color)
                self._style = style
            baseline = document.y - PADDING - style.size
            for line in lines:
                x = layout.left
                if layout.is_right_aligned:
                    x += layout.width - style.font.stringWidth(line, style.size)
                text.setTextOrigin(x, baseline)
                text.textLine(line)
                baseline -= CELL_STYLE.line_height
        document.y -= height

    def draw_text(self) -> None:
        self._document.canvas.drawText(self._text)


def _create_layouts(document: Document) -> list[_ColumnLayout]:
    remaining_width = CONTENT_WIDTH - sum(COLUMN_WIDTHS.values())
    layouts = []
    left = LEFT
    for column in TABLE_COLUMNS:
        width = COLUMN_WIDTHS.get(column.key, remaining_width)
        layouts.append(
            _ColumnLayout(
                column,
                create_text_reader(column, document.report),
                left=left + PADDING,
                width=width - 2 * PADDING,
                is_right_aligned=column.kind is Kind.NUMBER,
            )
        )
        left += width
    return layouts


def _get_header(document: Document, column: Column) -> str:
    label = document.get_text(f"table_{column.key}")
    return f"{label}\n{column.unit}" if column.unit else label


def _create_cell(layout: _ColumnLayout, text: str, style: Style) -> _Cell:
    return layout, style, wrap_text(text, style.font, style.size, layout.width)


def _get_row_height(cells: list[_Cell]) -> float:
    return max(len(lines) for _, _, lines in cells) * CELL_STYLE.line_height + 2 * PADDING


def _get_cell_styles(weld: WeldRow) -> dict[str, Style]:
    if weld.status == "invalid":
        return {"result": INVALID_RESULT_STYLE, "status": INVALID_STATUS_STYLE}
    return {"result": RESULT_STYLES[weld.result]}


def _get_background(weld: WeldRow) -> Color | None:
    if weld.status == "invalid":
        return typography.INVALID_BACKGROUND
    return ROW_BACKGROUNDS.get(weld.result)
