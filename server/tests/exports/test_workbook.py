from datetime import UTC, datetime

from tests import factories
from tests.exports.support import get_cells


def test_first_sheet_has_real_numbers_and_dates(exports, project, welder):
    started_at = datetime(2027, 1, 11, 13, 32, tzinfo=UTC)
    factories.create_weld(project, welder, unit_weld_no=1248, started_at=started_at)

    assert [cell.value for cell in exports.read_workbook()["Welds"][2]] == [
        1248,
        datetime.fromisoformat("2027-01-11T14:32"),
        "Willi Welder",
        factories.COUPLER_BARCODE,
        "Coupler",
        110,
        39.5,
        180,
        84.125,
        "OK",
        None,
        48.1371541,
        11.5761244,
        "Valid",
        0,
    ]


def test_header_is_frozen_and_filters_every_row(exports, project, welder):
    for _ in range(3):
        factories.create_weld(project, welder)

    sheet = exports.read_workbook()["Welds"]

    assert (sheet.freeze_panes, sheet.auto_filter.ref) == ("B2", "A1:O4")


def test_second_sheet_has_the_remaining_fields(exports, project, welder):
    weld = factories.create_weld(project, welder, status="invalid", invalid_reason="Cut out")

    cells = get_cells(exports.read_workbook()["Details"])

    assert cells["Record ID"].value == str(weld.id)
    assert cells["Unit"].value == "EF-20417"
    assert cells["Ambient temperature (°C)"].value == 0
    assert cells["Invalid because"].value == "Cut out"


def test_third_sheet_counts_the_welds_of_each_component(exports, project, welder):
    for result in ("ok", "ok", "failed", "aborted"):
        factories.create_weld(project, welder, result=result)
    factories.create_weld(project, welder, status="invalid", invalid_reason="Cut out")
    factories.create_weld(project, welder, barcode=factories.ELBOW_BARCODE, component_type="elbow")

    assert list(exports.read_workbook()["Components"].values)[1:] == [
        (factories.COUPLER_BARCODE, "Coupler", 110, "AG", 5, 2, 2, 1),
        (factories.ELBOW_BARCODE, "Elbow", 110, "AG", 1, 1, 0, 0),
    ]


def test_workbook_uses_the_requesters_language(exports, project, welder):
    factories.create_weld(project, welder)

    sheet = exports.read_workbook(language="de")["Schweißungen"]

    assert get_cells(sheet)["Bauteil"].value == "Muffe"


def test_dates_have_the_format_of_the_requesters_language(exports, project, welder):
    factories.create_weld(project, welder)

    sheet = exports.read_workbook(language="fr")["Soudures"]

    assert sheet["B2"].number_format == "dd/mm/yyyy hh:mm:ss"


def test_each_row_has_its_own_time(exports, project, welder):
    for minute in (10, 20):
        started_at = datetime(2027, 1, 11, 13, minute, tzinfo=UTC)
        factories.create_weld(project, welder, started_at=started_at)

    sheet = exports.read_workbook()["Welds"]

    assert [sheet["B2"].value.minute, sheet["B3"].value.minute] == [10, 20]
