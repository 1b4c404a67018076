from datetime import date

import pytest
from sqlalchemy import func, select

from tests import factories
from tests.exports.support import ExportClient
from tests.support import get_error
from trenchlog.database import open_user_session
from trenchlog.exports import service, tasks
from trenchlog.exports.models import ExportFormat, ExportJob
from trenchlog.rate_limits import RateLimit

REVERSED_RANGE = {"from": "2027-01-11", "to": "2027-01-04"}


pytestmark = pytest.mark.usefixtures("weld")


def test_empty_range_returns_204(exports):
    response = exports.request_job(to="2020-01-01")

    assert (response.status_code, response.content) == (204, b"")


def test_viewer_exports_a_completed_project(client, project, viewer):
    factories.complete_project(project)

    assert len(ExportClient(client, project, viewer).read_rows()) == 1


def test_export_holds_no_weld_of_the_requesters_other_project(exports, manager):
    factories.create_weld(factories.create_project(manager), manager)

    assert len(exports.read_rows()) == 1


@pytest.mark.parametrize(
    ("result_filter", "expected_rows"),
    [
        ("ok", [("OK", "Valid"), ("OK", "Invalid")]),
        ("failed", [("Failed", "Valid"), ("Aborted", "Valid")]),
    ],
)
def test_result_filter_applies_to_count_and_file(
    exports, project, welder, result_filter, expected_rows
):
    factories.create_weld(project, welder, status="invalid", invalid_reason="Cut out")
    factories.create_weld(project, welder, result="failed")
    factories.create_weld(project, welder, result="aborted")

    rows = exports.read_rows(resultFilter=result_filter)

    assert [(row["Result"], row["Status"]) for row in rows] == expected_rows
    assert exports.count_welds(resultFilter=result_filter).json()["weldCount"] == 2


def test_count_applies_the_dates(exports):
    assert exports.count_welds(**{"from": "2200-01-01"}).json()["weldCount"] == 0


def test_reversed_range_is_refused(exports):
    assert get_error(exports.request_job(**REVERSED_RANGE)) == (422, "date_range_reversed")
    assert get_error(exports.count_welds(**REVERSED_RANGE)) == (422, "date_range_reversed")


def test_date_beyond_the_calendar_is_refused(exports):
    assert exports.request_job(to="9999-12-31").json()["fields"] == {"to": "out_of_range"}


@pytest.mark.parametrize("delimiter", ["", '"', "'", "a", "7", "\n", "\r", " ", "||", "\0"])
def test_unusable_delimiter_is_refused(exports, delimiter):
    response = exports.request_job("dsv", delimiter=delimiter)

    assert get_error(response) == (422, "invalid_delimiter")


def test_export_past_the_weld_limit_is_refused(exports, project, welder, monkeypatch):
    monkeypatch.setattr(service, "MAX_WELD_COUNT", 1)
    factories.create_weld(project, welder)

    assert get_error(exports.request_job()) == (422, "export_too_large")


def test_lower_weld_limit_applies_only_to_a_pdf_with_photos(exports, monkeypatch):
    monkeypatch.setattr(service, "MAX_WELD_COUNT_WITH_PHOTOS", 0)

    assert get_error(exports.request_job("pdf", includePhotos=True)) == (422, "export_too_large")
    assert exports.request_job("xls", includePhotos=True).status_code == 202


def test_requests_are_rate_limited(exports, monkeypatch):
    monkeypatch.setattr(service, "EXPORTS_PER_USER", RateLimit("export", "1 per hour"))
    exports.request_job()

    assert get_error(exports.request_job()) == (429, "rate_limited")


def test_outsider_can_neither_count_nor_export(client, project, outsider):
    exports = ExportClient(client, project, outsider)

    assert get_error(exports.count_welds()) == (403, "not_a_member")
    assert get_error(exports.request_job()) == (403, "not_a_member")


def test_database_hides_a_job_from_other_members(exports, viewer):
    exports.request_job()

    with open_user_session(viewer.id) as session:
        assert session.scalar(select(func.count()).select_from(ExportJob)) == 0


def test_download_is_an_attachment_named_after_project_and_dates(client, exports):
    job = exports.complete_job("xls", **{"from": "2020-01-04", "to": "2200-01-11"})

    disposition = client.get(job["url"]).headers["content-disposition"]

    assert job["fileName"] == "Bypass-Road-North_2020-01-04_2200-01-11.xlsx"
    assert disposition == f'attachment; filename="{job["fileName"]}"'


@pytest.mark.parametrize(
    ("project_name", "expected_prefix"),
    [("../B28: Süd/Ost", "B28-Süd-Ost"), ("???", "Trenchlog"), ("x" * 120, "x" * 50)],
)
def test_file_name_is_one_short_path_segment(project_name, expected_prefix):
    day = date(2027, 1, 11)

    file_name = service.build_file_name(project_name, day, day, ExportFormat.PDF)

    assert file_name == f"{expected_prefix}_2027-01-11.pdf"


def test_altered_link_is_refused(client, exports):
    url = exports.complete_job()["url"]

    assert get_error(client.get(url.replace("token=", "token=x"))) == (403, "invalid_link")


def test_link_stops_working_when_its_requester_is_removed(client, project, viewer):
    url = ExportClient(client, project, viewer).complete_job()["url"]
    factories.remove_member(project, viewer)

    assert get_error(client.get(url)) == (403, "invalid_link")


def test_link_to_a_file_that_a_restore_left_out_is_not_found(client, exports):
    job = exports.complete_job()
    tasks.delete_job_files(job["id"])

    assert get_error(client.get(job["url"])) == (404, "not_found")
