from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from tests import factories
from trenchlog.models import User

STARTED_AT = datetime(2027, 1, 11, 13, 32, 5, 250_000, tzinfo=UTC)


def test_csv_has_a_byte_order_mark_and_the_15_columns(exports, project, welder):
    weld = factories.create_weld(project, welder, unit_weld_no=1248, started_at=STARTED_AT)
    factories.create_photo(weld)

    assert exports.download_file("csv").decode().split("\r\n") == [
        "\ufeffWeld no,Date/time,Welder,Barcode,Component type,Diameter (mm),Voltage (V),"
        "Duration (s),Energy (kJ),Result,Error,Lat,Lng,Status,Photo count",
        "1248,2027-01-11T14:32:05+01:00,Willi Welder,950107321103408521803377,Coupler,110,39.5,"
        "180,84.125,OK,,48.137154,11.576124,Valid,1",
        "",
    ]


def test_csv_is_english_for_a_german_requester(exports, project, welder):
    factories.create_weld(project, welder)

    assert exports.read_rows(language="de")[0]["Component type"] == "Coupler"


def test_dsv_defaults_to_a_semicolon(exports, project, welder):
    factories.create_weld(project, welder)

    assert exports.download_file("dsv").decode("utf-8-sig").startswith("Weld no;Date/time;")


@pytest.mark.parametrize("delimiter", ["|", "\t", ".", "-", ":", "\\"])
def test_dsv_holds_the_same_values_as_csv(exports, project, welder, delimiter):
    factories.create_weld(project, welder, error_code=f"E{delimiter}21")

    assert exports.read_rows("dsv", delimiter=delimiter) == exports.read_rows("csv")


def test_negative_numbers_stay_numbers(exports, project, welder):
    factories.create_weld(project, welder, lat=-33.86882, lng=-0.00001)

    [row] = exports.read_rows()

    assert (row["Lat"], row["Lng"]) == ("-33.868820", "-0.000010")


def test_zero_is_a_value_and_null_is_empty(exports, project, welder):
    factories.create_weld(project, welder, energy_kj=0, diameter_mm=None)

    [row] = exports.read_rows()

    assert (row["Energy (kJ)"], row["Diameter (mm)"]) == ("0.000", "")


def test_rows_are_ordered_by_time(exports, project, welder):
    factories.create_weld(project, welder, unit_weld_no=1)
    factories.create_weld(project, welder, unit_weld_no=2, started_at=STARTED_AT.replace(year=2020))

    assert [row["Weld no"] for row in exports.read_rows()] == ["2", "1"]


def test_removed_member_keeps_their_name(exports, project, welder):
    factories.create_weld(project, welder)
    factories.remove_member(project, welder)

    assert exports.read_rows()[0]["Welder"] == "Willi Welder"


def test_erased_account_is_a_former_member(exports, project, welder):
    factories.create_weld(project, welder)
    factories.execute_statement(update(User).filter_by(id=welder.id).values(display_name=None))

    assert exports.read_rows()[0]["Welder"] == "Former member"
