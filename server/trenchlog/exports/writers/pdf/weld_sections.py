"""The appendix: a section per weld with all its data and its photos."""

import io
import math
from collections.abc import Callable, Iterable

from reportlab.lib.utils import ImageReader

from trenchlog.exports.columns import DETAIL_COLUMNS, WELD_COLUMNS, Column, Row
from trenchlog.exports.report import PhotoFile, WeldRow
from trenchlog.exports.writers.pdf import typography
from trenchlog.exports.writers.pdf.document import (
    CONTENT_WIDTH,
    LEFT,
    RIGHT,
    Document,
    Field,
    measure_fields,
    measure_paragraph,
)
from trenchlog.exports.writers.pdf.formatting import EMPTY_VALUE, create_text_reader, format_time
from trenchlog.exports.writers.pdf.typography import Style
from trenchlog.photos.images import render_upright_jpeg

GRID_UNIT = CONTENT_WIDTH / 9
# Rows of (column key, width in grid units).
FIELD_ROWS = (
    (
        ("started_at", 1),
        ("welder_name", 2),
        ("barcode", 2),
        ("traceability_code", 2),
        ("component_type", 1),
        ("diameter_mm", 1),
    ),
    (
        ("unit_started_at", 1),
        ("nominal_voltage_v", 1),
        ("duration_s", 1),
        ("energy_kj", 1),
        ("ambient_temp_c", 1),
        ("cooling_time_s", 1),
        ("error_code", 1),
        ("is_record_selected", 1),
        ("manufacturer_code", 1),
    ),
    (("checklist_done", 1), ("lat", 1), ("lng", 1), ("gps_accuracy_m", 2), ("id", 4)),
)
HEADING_HEIGHT = 26
CAPTION_HEIGHT = 13
PHOTO_GAP = 8
MAX_PHOTO_HEIGHT = 116
# At least 300 dpi at the printed size, so that a label stays legible when zoomed on a screen.
MAX_PHOTO_EDGE_PX = 640
# ReportLab holds every image in memory until it saves, so more photos share these photos' pixels.
MAX_FULL_SIZE_PHOTO_COUNT = 1500

_Reader = tuple[Column, Callable[[Row], str | None]]


def add_weld_sections(
    document: Document, welds: Iterable[WeldRow], list_photos: Callable[[str], list[PhotoFile]]
) -> None:
    readers = {
        column.key: (column, create_text_reader(column, document.report))
        for column in (*WELD_COLUMNS, *DETAIL_COLUMNS)
    }
    document.start_page()
    for weld in welds:
        photos = list_photos(weld.id)
        field_rows = [
            [_create_field(document, readers[key], weld, span) for key, span in row]
            for row in FIELD_ROWS
        ]
        remarks = _list_remarks(document, weld)
        document.ensure_space(
            HEADING_HEIGHT
            + sum(measure_fields(fields) for fields in field_rows)
            + (MAX_PHOTO_HEIGHT + CAPTION_HEIGHT if photos else 0)
            + sum(measure_paragraph(remark, typography.BODY) for remark in remarks)
        )
        _add_heading(document, weld)
        for fields in field_rows:
            document.add_fields(fields)
        _add_photos(document, photos)
        for remark in remarks:
            document.add_paragraph(remark, typography.BODY)
        document.y -= 8


def _add_heading(document: Document, weld: WeldRow) -> None:
    document.draw_box(LEFT, document.y, CONTENT_WIDTH, 20, typography.SURFACE, radius=3)
    title = document.get_text("weld_heading", number=weld.unit_weld_no, serial=weld.unit_serial)
    outcome = document.get_text(f"term_{weld.result}")
    color = typography.RESULT_COLORS[weld.result]
    if weld.status == "invalid":
        outcome, color = f"{outcome} · {document.get_text('term_invalid')}", typography.SECONDARY
    document.draw_right_aligned(
        outcome, RIGHT - 6, document.y - 13.5, Style(typography.BOLD, 10, color)
    )
    bottom = document.y - HEADING_HEIGHT
    document.y -= 3.5
    document.add_paragraph(title, Style(typography.BOLD, 10), LEFT + 6)
    document.y = bottom


def _create_field(document: Document, reader: _Reader, weld: WeldRow, span: int) -> Field:
    column, read_text = reader
    text = read_text(weld)
    value = f"{text} {column.unit}" if text else EMPTY_VALUE
    return Field(column.get_label(document.report.language), value, span * GRID_UNIT)


def get_photo_edge_px(photo_count: int) -> int:
    pixel_share = min(1, MAX_FULL_SIZE_PHOTO_COUNT / photo_count)
    return round(MAX_PHOTO_EDGE_PX * math.sqrt(pixel_share))


def _add_photos(document: Document, photos: list[PhotoFile]) -> None:
    if not photos:
        return
    edge_px = get_photo_edge_px(document.report.totals.received_photo_count)
    images = [ImageReader(io.BytesIO(render_upright_jpeg(photo.path, edge_px))) for photo in photos]
    aspect_ratios = [width / height for width, height in (image.getSize() for image in images)]
    available_width = CONTENT_WIDTH - PHOTO_GAP * (len(photos) - 1)
    height = min(MAX_PHOTO_HEIGHT, available_width / sum(aspect_ratios))
    document.ensure_space(height + CAPTION_HEIGHT)

    report = document.report
    x, bottom = LEFT, document.y - height
    for photo, image, aspect_ratio in zip(photos, images, aspect_ratios, strict=True):
        document.canvas.drawImage(image, x, bottom, height * aspect_ratio, height)
        caption = format_time(photo.taken_at.astimezone(report.time_zone), report.language)
        document.draw_text(caption, x, bottom - 9, typography.CAPTION)
        x += height * aspect_ratio + PHOTO_GAP
    document.y = bottom - CAPTION_HEIGHT


def _list_remarks(document: Document, weld: WeldRow) -> list[str]:
    remarks = [
        f"{document.get_text(key)}: {text}"
        for key, text in (
            ("column_invalid_reason", weld.invalid_reason),
            ("column_note", weld.note),
        )
        if text
    ]
    if weld.received_photo_count < weld.photo_count:
        remarks.append(
            document.get_text(
                "photos_received", received=weld.received_photo_count, expected=weld.photo_count
            )
        )
    return remarks
