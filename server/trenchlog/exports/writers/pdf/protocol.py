"""The PDF protocol: summary, weld table, remarks, signatures and an optional appendix."""

from collections.abc import Callable, Iterable, Iterator
from typing import BinaryIO, NamedTuple

from trenchlog.exports.report import PhotoFile, Report, WeldRow
from trenchlog.exports.writers.pdf import typography
from trenchlog.exports.writers.pdf.document import CONTENT_WIDTH, LEFT, RIGHT, Document, Field
from trenchlog.exports.writers.pdf.formatting import (
    EMPTY_VALUE,
    format_count,
    format_date,
    format_time,
)
from trenchlog.exports.writers.pdf.typography import Style, wrap_text
from trenchlog.exports.writers.pdf.weld_sections import add_weld_sections
from trenchlog.exports.writers.pdf.weld_table import add_weld_table

TILE_HEIGHT = 40
TILE_GAP = 8
REMARK_SUBJECT_WIDTH = 250
SIGNATURE_HEIGHT = 62
SIGNATURE_GAP = 24
SIGNATORY_KEYS = ("signatory_welder", "signatory_supervisor", "signatory_client")


class _Remark(NamedTuple):
    subject: str
    text: str


def write_protocol(output: BinaryIO, report: Report, welds: Iterable[WeldRow]) -> None:
    document = Document(output, report)
    _add_protocol(document, welds)
    document.save()


def write_protocol_with_photos(
    output: BinaryIO,
    report: Report,
    table_welds: Iterable[WeldRow],
    section_welds: Iterable[WeldRow],
    list_photos: Callable[[str], list[PhotoFile]],
) -> None:
    """The two iterables yield the same welds, so that neither pass holds them in memory."""
    document = Document(output, report)
    _add_protocol(document, table_welds)
    add_weld_sections(document, section_welds, list_photos)
    document.save()


def _add_protocol(document: Document, welds: Iterable[WeldRow]) -> None:
    invalid_remarks: list[_Remark] = []
    photo_remarks: list[_Remark] = []

    def collect_remarks() -> Iterator[WeldRow]:
        for weld in welds:
            if weld.status == "invalid":
                reason = weld.invalid_reason or EMPTY_VALUE
                invalid_remarks.append(_Remark(_describe_weld(document, weld), reason))
            if weld.received_photo_count < weld.photo_count:
                text = document.get_text(
                    "photos_received", received=weld.received_photo_count, expected=weld.photo_count
                )
                photo_remarks.append(_Remark(_describe_weld(document, weld), text))
            yield weld

    _add_summary(document)
    _add_totals(document)
    add_weld_table(document, collect_remarks())
    _add_remarks(document, document.get_text("invalid_welds_title"), invalid_remarks)
    _add_remarks(document, document.get_text("missing_photos_title"), photo_remarks)
    _add_signatures(document)


def _add_summary(document: Document) -> None:
    report = document.report
    document.add_paragraph(report.project_name.replace("\n", " "), typography.TITLE)
    document.y -= 8
    author = ", ".join(filter(None, (report.author_name, report.author_company)))
    fields = [
        (document.get_text("client"), report.client_name or EMPTY_VALUE),
        (document.get_text("site"), report.site_address or EMPTY_VALUE),
        (document.get_text("period"), _describe_period(document)),
        (document.get_text("result_filter"), document.get_text(f"filter_{report.result_filter}")),
        (document.get_text("author"), author or EMPTY_VALUE),
    ]
    # The fields align with the five tiles below them.
    width = (CONTENT_WIDTH + TILE_GAP) / len(fields)
    document.add_fields([Field(label, value, width) for label, value in fields])
    document.y -= 4


def _describe_period(document: Document) -> str:
    report = document.report
    start, end = (
        format_date(day, report.language) if day else None
        for day in (report.from_date, report.to_date)
    )
    if start and end:
        return start if start == end else f"{start} – {end}"
    if start:
        return document.get_text("period_from", date=start)
    return (
        document.get_text("period_until", date=end) if end else document.get_text("whole_project")
    )


def _add_totals(document: Document) -> None:
    totals = document.report.totals
    tiles = (
        ("column_weld_count", totals.weld_count, typography.TEXT),
        ("column_ok_count", totals.ok_count, typography.OK),
        ("column_failed_count", totals.failed_count, typography.FAILED),
        ("column_invalid_count", totals.invalid_count, typography.SECONDARY),
        ("photos", totals.received_photo_count, typography.TEXT),
    )
    step = (CONTENT_WIDTH + TILE_GAP) / len(tiles)
    for index, (key, count, color) in enumerate(tiles):
        x = LEFT + index * step
        document.draw_box(x, document.y, step - TILE_GAP, TILE_HEIGHT, typography.SURFACE, radius=5)
        document.draw_text(document.get_text(key), x + 10, document.y - 14, typography.LABEL)
        style = Style(typography.BOLD, 15, color if count else typography.SECONDARY)
        text = format_count(count, document.report.language)
        document.draw_text(text, x + 10, document.y - 31, style)
    document.y -= TILE_HEIGHT + 14


def _describe_weld(document: Document, weld: WeldRow) -> str:
    report = document.report
    name = document.get_text("weld_heading", number=weld.unit_weld_no, serial=weld.unit_serial)
    return f"{name} · {format_time(weld.started_at.astimezone(report.time_zone), report.language)}"


def _add_remarks(document: Document, title: str, remarks: list[_Remark]) -> None:
    if not remarks:
        return
    style = Style(typography.REGULAR, 8)
    document.add_heading(title, following_height=2 * style.line_height + 6)
    for subject, text in remarks:
        subject_lines = wrap_text(subject, style.font, style.size, REMARK_SUBJECT_WIDTH - 12)
        document.ensure_space(len(subject_lines) * style.line_height + 6)
        document.draw_rule(LEFT, RIGHT, document.y, typography.SEPARATOR)
        document.y -= 3
        for index, line in enumerate(subject_lines):
            baseline = document.y - style.size - index * style.line_height
            document.draw_text(line, LEFT, baseline, style)
        # The text starts beside the last line of its subject.
        document.y -= (len(subject_lines) - 1) * style.line_height
        document.add_paragraph(text, style, LEFT + REMARK_SUBJECT_WIDTH)
        document.y -= 3


def _add_signatures(document: Document) -> None:
    report = document.report
    # The block may stand alone on its page, so it states what is being signed.
    scope = document.get_text(
        "signature_scope",
        period=_describe_period(document),
        result_filter=document.get_text(f"filter_{report.result_filter}"),
        count=format_count(report.totals.weld_count, report.language),
    )
    scope_height = typography.BODY.line_height + 8
    document.add_heading(
        document.get_text("signatures_title"), following_height=scope_height + SIGNATURE_HEIGHT
    )
    document.add_paragraph(scope, typography.BODY)
    document.y -= 8
    step = (CONTENT_WIDTH + SIGNATURE_GAP) / len(SIGNATORY_KEYS)
    rule_y = document.y - SIGNATURE_HEIGHT + 12
    for index, key in enumerate(SIGNATORY_KEYS):
        x = LEFT + index * step
        document.draw_text(document.get_text(key), x, document.y - 7, typography.LABEL)
        document.draw_rule(x, x + step - SIGNATURE_GAP, rule_y, typography.TEXT)
        document.draw_text(
            document.get_text("signature_caption"), x, rule_y - 10, typography.CAPTION
        )
    document.y -= SIGNATURE_HEIGHT
