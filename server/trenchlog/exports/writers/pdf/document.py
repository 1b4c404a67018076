"""Pages with header and footer, and a cursor that moves down them.

The protocol is drawn directly on the canvas: Platypus is too slow for a large table of wrapped
cells, and its `Paragraph` would parse users' text as markup.
"""

from typing import BinaryIO, NamedTuple

from reportlab import rl_config
from reportlab.lib.colors import Color
from reportlab.lib.pagesizes import A4, landscape
from reportlab.pdfgen.canvas import Canvas

from trenchlog.exports.report import Report
from trenchlog.exports.texts import CATALOGUE
from trenchlog.exports.writers.pdf import typography
from trenchlog.exports.writers.pdf.formatting import format_time
from trenchlog.exports.writers.pdf.typography import Style, measure_text, wrap_text

PAGE_WIDTH, PAGE_HEIGHT = landscape(A4)
LEFT = 30.0
RIGHT = PAGE_WIDTH - LEFT
CONTENT_WIDTH = RIGHT - LEFT
# The space above the header leaves room for punched holes on the long edge.
HEADER_TOP = PAGE_HEIGHT - 30
CONTINUATION_TOP = HEADER_TOP - 24
CONTENT_BOTTOM = 42.0
FOOTER_BASELINE = 24.0
SECTION_GAP = 18.0

# ASCII85 would enlarge every stream by a quarter.
rl_config.useA85 = 0


class Field(NamedTuple):
    label: str
    value: str
    width: float


def measure_fields(fields: list[Field]) -> float:
    line_count = max(len(_wrap_field(field)) for field in fields)
    return typography.LABEL.line_height + line_count * typography.BODY.line_height + 7


def measure_paragraph(text: str, style: Style) -> float:
    return len(wrap_text(text, style.font, style.size, CONTENT_WIDTH)) * style.line_height


def _wrap_field(field: Field) -> tuple[str, ...]:
    # A field cannot continue on the next page, so its own line breaks must not add height.
    value = field.value.replace("\n", " ")
    return wrap_text(value, typography.BODY.font, typography.BODY.size, field.width - 12)


class Document:
    def __init__(self, output: BinaryIO, report: Report) -> None:
        self.report = report
        self.canvas = Canvas(
            output,
            pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
            initialFontName=typography.REGULAR.fontName,
            lang=report.language,
        )
        self.canvas.setTitle(f"{self.get_text('protocol_title')} · {report.project_name}")
        self.canvas.setAuthor(report.author_name or "")
        self.canvas.setCreator("Trenchlog")
        # The top edge of the free space on the current page.
        self.y = self._draw_first_header()

    def get_text(self, key: str, /, **values: object) -> str:
        return CATALOGUE.get_text(self.report.language, key, **values)

    def has_space(self, height: float) -> bool:
        return self.y - height >= CONTENT_BOTTOM

    def ensure_space(self, height: float) -> None:
        """Start a page if `height` does not fit, unless the current page is still empty."""
        if not self.has_space(height) and self.y != CONTINUATION_TOP:
            self.start_page()

    def start_page(self) -> None:
        self._end_page()
        self._draw_running_header()
        self.y = CONTINUATION_TOP

    def save(self) -> None:
        page_count = self.canvas.getPageNumber()
        self._end_page()
        for page_number in range(1, page_count + 1):
            self.canvas.beginForm(_get_page_label_name(page_number))
            label = self.get_text("page_label", page=page_number, total=page_count)
            self.draw_right_aligned(label, RIGHT, FOOTER_BASELINE, typography.CAPTION)
            self.canvas.endForm()
        self.canvas.save()

    def draw_text(self, text: str, x: float, baseline: float, style: Style) -> None:
        self.canvas.setFont(style.font.fontName, style.size)
        self.canvas.setFillColor(style.color)
        self.canvas.drawString(x, baseline, text)

    def draw_right_aligned(self, text: str, right: float, baseline: float, style: Style) -> None:
        self.draw_text(text, right - measure_text(text, style), baseline, style)

    def draw_rule(self, left: float, right: float, y: float, color: Color) -> None:
        self.canvas.setStrokeColor(color)
        self.canvas.setLineWidth(0.5)
        self.canvas.line(left, y, right, y)

    def draw_box(
        self, x: float, top: float, width: float, height: float, color: Color, radius: float = 0
    ) -> None:
        self.canvas.setFillColor(color)
        self.canvas.roundRect(x, top - height, width, height, radius, stroke=0, fill=1)

    def add_paragraph(self, text: str, style: Style, x: float = LEFT) -> None:
        """Draw `text` at the cursor and continue on the next page if necessary."""
        for line in wrap_text(text, style.font, style.size, RIGHT - x):
            self.ensure_space(style.line_height)
            self.draw_text(line, x, self.y - style.size, style)
            self.y -= style.line_height

    def add_heading(self, text: str, following_height: float) -> None:
        """Draw a section heading on the same page as the next `following_height` points."""
        self.y -= SECTION_GAP
        self.ensure_space(typography.HEADING.line_height + 6 + following_height)
        self.add_paragraph(text, typography.HEADING)
        self.y -= 6

    def add_fields(self, fields: list[Field]) -> None:
        """Draw one row of values, each under its label."""
        height = measure_fields(fields)
        self.ensure_space(height)
        x, label_baseline = LEFT, self.y - typography.LABEL.size
        for field in fields:
            self.draw_text(field.label, x, label_baseline, typography.LABEL)
            for index, line in enumerate(_wrap_field(field), start=1):
                baseline = label_baseline - index * typography.BODY.line_height
                self.draw_text(line, x, baseline, typography.BODY)
            x += field.width
        self.y -= height

    def _draw_first_header(self) -> float:
        height = 38
        self.draw_box(LEFT, HEADER_TOP, CONTENT_WIDTH, height, typography.BRAND, radius=5)
        self._draw_logo(LEFT + 14, HEADER_TOP - 10, scale=0.45, pipe_color=typography.WHITE)
        style = Style(typography.BOLD, 14, typography.WHITE)
        self.draw_text("Trenchlog", LEFT + 51, HEADER_TOP - 24, style)
        self.draw_right_aligned(self.get_text("protocol_title"), RIGHT - 14, HEADER_TOP - 24, style)
        return HEADER_TOP - height - 14

    def _draw_running_header(self) -> None:
        baseline = HEADER_TOP - 10
        self._draw_logo(LEFT, HEADER_TOP, scale=0.3, pipe_color=typography.BRAND)
        self.draw_text(
            "Trenchlog", LEFT + 25, baseline, Style(typography.BOLD, 9, typography.BRAND)
        )
        style = Style(typography.BOLD, 9)
        name = self.report.project_name.replace("\n", " ")
        first_line, *other_lines = wrap_text(name, style.font, style.size, CONTENT_WIDTH - 110)
        title = f"{first_line}…" if other_lines else first_line
        self.draw_right_aligned(title, RIGHT, baseline, style)

    def _draw_logo(self, left: float, top: float, scale: float, pipe_color: Color) -> None:
        """Two pipe ends in a coupler, on a grid of 64 by 40."""
        for x, y, width, height, color in (
            (0, 13, 30.5, 18, pipe_color),
            (33.5, 13, 30.5, 18, pipe_color),
            (13, 5, 38, 6, typography.HIGHLIGHT),
            (13, 33, 38, 6, typography.HIGHLIGHT),
            (17, 0, 5, 8, typography.HIGHLIGHT),
            (42, 0, 5, 8, typography.HIGHLIGHT),
        ):
            self.draw_box(
                left + x * scale, top - y * scale, width * scale, height * scale, color, 2 * scale
            )

    def _end_page(self) -> None:
        report = self.report
        footer = self.get_text(
            "footer",
            time=format_time(report.created_at.astimezone(report.time_zone), report.language),
            time_zone=report.time_zone.key,
        )
        self.draw_text(footer, LEFT, FOOTER_BASELINE, typography.CAPTION)
        # `save` defines this form, once the page count is known.
        self.canvas.doForm(_get_page_label_name(self.canvas.getPageNumber()))
        self.canvas.showPage()


def _get_page_label_name(page_number: int) -> str:
    return f"pageLabel{page_number}"
