import pytest

from tests import factories
from tests.exports.support import ExportClient, extract_text
from trenchlog.exports.texts import CATALOGUE
from trenchlog.exports.writers.pdf import typography, weld_sections, weld_table
from trenchlog.exports.writers.pdf.formatting import format_count
from trenchlog.exports.writers.pdf.typography import measure_text, wrap_text


def test_first_page_names_project_client_and_filter(client, manager):
    project = factories.create_project(manager, client_name="Stadtwerke Tübingen")
    factories.create_weld(project, manager)

    text = ExportClient(client, project, manager).read_pdf_text(
        resultFilter="ok", **{"from": "2020-01-04", "to": "2200-01-11"}
    )

    assert "Bypass Road North Client Stadtwerke Tübingen" in text
    assert "Dates 2020-01-04 – 2200-01-11 Results OK only" in text


def test_totals_count_aborted_as_failed_and_invalid_as_neither(exports, project, welder):
    for result in ("ok", "failed", "aborted"):
        factories.create_weld(project, welder, result=result)
    factories.create_weld(project, welder, status="invalid", invalid_reason="Cut out")

    assert "Welds 4 OK 1 Failed or aborted 2 Invalid 1 Photos 0" in exports.read_pdf_text()


def test_row_has_the_unit_serial_beside_the_weld_number(exports, project, welder):
    factories.create_weld(project, welder, unit_weld_no=1248)

    text = exports.read_pdf_text()

    assert "1248 EF-20417" in text
    assert "Coupler 110 39.5 180 84.125 OK 48.137154 11.576124 Valid 0" in text


def test_every_page_is_numbered_and_no_weld_is_lost_at_a_page_break(exports, project, welder):
    for number in range(1000, 1060):
        factories.create_weld(project, welder, unit_weld_no=number, photo_count=0)

    pages = exports.read_pdf().pages

    assert len(pages) == 3
    for page_number, page in enumerate(pages, start=1):
        assert f"Page {page_number} of 3" in extract_text(page)
    assert extract_text(*pages).count(" EF-20417 ") == 60


def test_protocol_ends_with_signature_lines(exports, project, welder):
    factories.create_weld(project, welder)

    assert exports.read_pdf_text().count("Name, date and signature") == 3


def test_reason_longer_than_a_page_is_printed_completely(exports, project, welder):
    reason = "\n".join(f"line{number}" for number in range(150))
    factories.create_weld(project, welder, status="invalid", invalid_reason=reason)

    words = exports.read_pdf_text().split()

    assert [word for word in words if word.startswith("line")] == reason.split()


def test_missing_photos_are_named(exports, project, welder):
    factories.create_photo(factories.create_weld(project, welder, unit_weld_no=7, photo_count=2))

    remarks = exports.read_pdf_text().partition("Missing photos")[2]

    assert remarks.startswith(" Weld 7 · Unit EF-20417")
    assert "Photos received: 1 of 2" in remarks


def test_photos_are_left_out_unless_requested(exports, project, welder):
    factories.create_photo(factories.create_weld(project, welder))

    assert [len(page.images) for page in exports.read_pdf().pages] == [0]


def test_section_with_photos_has_the_remaining_unit_data(exports, project, welder):
    factories.create_photo(factories.create_weld(project, welder, note="Repaired"))

    page = exports.read_pdf(includePhotos=True).pages[-1]

    assert len(page.images) == 1
    assert "Ambient temperature 0.0 °C Cooling time 600 s" in extract_text(page)
    assert "Note: Repaired" in extract_text(page)


@pytest.mark.parametrize(("photo_count", "expected_edge_px"), [(1, 640), (1500, 640), (6000, 320)])
def test_photos_shrink_so_that_their_pixel_total_is_bounded(photo_count, expected_edge_px):
    assert weld_sections.get_photo_edge_px(photo_count) == expected_edge_px


def test_protocol_uses_the_requesters_words_and_decimal_symbol(exports, project, welder):
    factories.create_weld(project, welder)

    assert "Muffe 110 39,5 180 84,125 OK" in exports.read_pdf_text(language="de")


def test_character_without_a_glyph_is_printed_as_its_code_point():
    assert wrap_text("Wang 王", typography.REGULAR, 9, 200) == ("Wang [U+738B]",)


def test_long_word_wraps_within_the_width():
    lines = wrap_text("Schmidt-" + "W" * 40, typography.REGULAR, 9, 50)

    assert "".join(lines) == "Schmidt-" + "W" * 40
    assert all(typography.REGULAR.stringWidth(line, 9) <= 50 for line in lines)


@pytest.mark.parametrize("language", CATALOGUE.messages)
def test_no_word_of_a_table_header_is_wider_than_its_column(language):
    overflowing_words = [
        word
        for key, width in weld_table.COLUMN_WIDTHS.items()
        for word in CATALOGUE.get_text(language, f"table_{key}").replace("-", "- ").split()
        if measure_text(word, weld_table.HEADER_STYLE) > width - 2 * weld_table.PADDING
    ]

    assert overflowing_words == []


@pytest.mark.parametrize("language", CATALOGUE.messages)
def test_font_has_the_glyphs_of_all_messages_and_grouped_numbers(language):
    text = "".join([*CATALOGUE.messages[language].values(), format_count(10_000, language)])

    assert "[U+" not in "".join(wrap_text(text, typography.REGULAR, 9, 200))
