"""Values from the field that commonly corrupt or break an export."""

from datetime import datetime

import pytest
from openpyxl.utils.escape import unescape

from tests import factories
from tests.exports.support import ExportClient, get_cells
from trenchlog.projects.models import Role

FIRST_OF_JULY = {"from": "2027-07-01", "to": "2027-07-01"}
NAMES = ["Jürgen Groß", "Łukasz Dvořák", "Şükrü", "Дмитрий Иванов"]
FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)", " =1+1"]
PLAIN_TEXTS = [
    "Main <North> & Co",
    "A\x1dB",
    'a "b" c',
    "a,b;c",
    "a\nb",
    "#N/A",
    "_x0041_",
    "\uffff",
]


@pytest.fixture
def welds_around_july_first(project, welder):
    times = ["06-30T23:59:59", "07-01T00:30:00", "07-01T23:59:59", "07-02T00:00:00"]
    for time in times:
        started_at = datetime.fromisoformat(f"2027-{time}+02:00")
        factories.create_weld(project, welder, started_at=started_at)


@pytest.mark.usefixtures("welds_around_july_first")
class TestLocalDay:
    def test_csv_covers_the_day_in_the_projects_time_zone(self, exports):
        assert [row["Date/time"] for row in exports.read_rows(**FIRST_OF_JULY)] == [
            "2027-07-01T00:30:00+02:00",
            "2027-07-01T23:59:59+02:00",
        ]

    def test_workbook_shows_local_time(self, exports):
        cells = get_cells(exports.read_workbook(**FIRST_OF_JULY)["Welds"])

        assert cells["Date/time (Europe/Berlin)"].value.isoformat() == "2027-07-01T00:30:00"

    def test_pdf_shows_local_time(self, exports):
        assert "2027-07-01 00:30" in exports.read_pdf_text(**FIRST_OF_JULY)


def test_barcode_with_a_leading_zero_is_text_in_the_workbook(exports, project, welder):
    factories.create_weld(project, welder, barcode="012345678901234567890123")

    cell = get_cells(exports.read_workbook()["Welds"])["Barcode"]

    assert (cell.value, cell.data_type) == ("012345678901234567890123", "s")


@pytest.mark.parametrize("name", NAMES)
def test_non_ascii_name_is_correct_in_every_format(exports, project, name):
    factories.create_weld(project, factories.create_member(project, Role.WELDER, display_name=name))

    assert exports.read_rows()[0]["Welder"] == name
    assert get_cells(exports.read_workbook()["Welds"])["Welder"].value == name
    assert name in exports.read_pdf_text()


@pytest.mark.parametrize("text", FORMULAS)
def test_formula_is_escaped_in_csv(exports, project, welder, text):
    factories.create_weld(project, welder, error_code=text)

    assert exports.read_rows()[0]["Error"] == f"'{text}"


@pytest.mark.parametrize("separator", [";", ",", "\t", "\n"])
def test_formula_after_another_separator_is_escaped_in_csv(exports, project, welder, separator):
    factories.create_weld(project, welder, error_code=f"E{separator}=1+1")

    assert exports.read_rows()[0]["Error"] == f"E{separator}'=1+1"


@pytest.mark.parametrize("text", PLAIN_TEXTS)
def test_text_is_unchanged_in_csv(exports, project, welder, text):
    factories.create_weld(project, welder, error_code=text)

    assert exports.read_rows()[0]["Error"] == text


@pytest.mark.parametrize("text", FORMULAS + PLAIN_TEXTS)
def test_text_stays_text_in_the_workbook(exports, project, welder, text):
    factories.create_weld(project, welder, error_code=text)

    cell = get_cells(exports.read_workbook()["Welds"])["Error"]

    assert (unescape(cell.value), cell.data_type) == (text, "s")


def test_markup_and_control_characters_stay_text_in_the_pdf(client, manager):
    project = factories.create_project(manager, name="Main <North> & Co")
    reason = '=1+1 <b>"a"</b> (b\\\nA\x1dB'
    factories.create_weld(project, manager, status="invalid", invalid_reason=reason)

    text = ExportClient(client, project, manager).read_pdf_text()

    assert "Main <North> & Co" in text
    assert '=1+1 <b>"a"</b> (b\\ A[U+001D]B' in text


def test_photo_with_exif_orientation_6_is_upright_in_the_pdf(exports, project, welder):
    weld = factories.create_weld(project, welder)
    factories.create_photo(weld, factories.build_jpeg(64, 48, orientation=6))

    image = exports.read_pdf(includePhotos=True).pages[-1].images[0].image

    assert image.size == (48, 64)
    # The stored left half is red, and a clockwise rotation moves it to the top.
    red, _, blue = image.getpixel((24, 8))
    assert red > blue


def test_times_at_the_limits_of_a_unit_record_are_exported(exports, project, welder):
    started_at = datetime.fromisoformat("1891-06-01T12:00:00+00:00")
    factories.create_weld(project, welder, started_at=started_at)

    assert exports.read_rows()[0]["Date/time"].startswith("1891-06-01")
    assert exports.read_workbook()["Welds"]["B2"].value.year == 1891
    assert "1891-06-01" in exports.read_pdf_text()
