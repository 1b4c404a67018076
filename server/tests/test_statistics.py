from datetime import datetime

import pytest

from tests.factories import create_project, create_weld
from trenchlog.statistics import service

HALF_PAST_MIDNIGHT = datetime.fromisoformat("2026-07-01T00:30:00+02:00")


@pytest.fixture
def get_report(client, project, viewer):
    return lambda name: client.get(f"/projects/{project.id}/{name}", headers=viewer.headers).json()


def get_groups(groups):
    return [(group["key"], group["weldCount"], group["failedCount"]) for group in groups]


@pytest.mark.parametrize("time_zone", ["Europe/Berlin", "CET"])
def test_weld_at_half_past_midnight_counts_for_the_local_day(client, manager, time_zone):
    project = create_project(manager, time_zone=time_zone)
    create_weld(project, manager, started_at=HALF_PAST_MIDNIGHT)

    days = client.get(f"/projects/{project.id}/statistics", headers=manager.headers).json()["days"]

    assert days == [{"date": "2026-07-01", "okCount": 1, "failedCount": 0}]


def test_summary_has_seven_local_days_ending_today(get_report, project, welder, monkeypatch):
    monkeypatch.setattr(service, "get_current_time", lambda: HALF_PAST_MIDNIGHT)
    for time in ("06-24T23:59", "06-25T00:00", "07-01T00:10", "07-02T00:00"):
        create_weld(project, welder, started_at=datetime.fromisoformat(f"2026-{time}+02:00"))

    days = get_report("summary")["days"]

    assert (days[0]["date"], days[-1]["date"]) == ("2026-06-25", "2026-07-01")
    assert [day["okCount"] for day in days] == [1, 0, 0, 0, 0, 0, 1]


def test_wrong_unit_clock_does_not_move_a_weld_out_of_today(get_report, project, welder):
    create_weld(project, welder, unit_started_at=datetime.fromisoformat("2000-01-01T00:00Z"))

    assert get_report("summary")["days"][-1]["okCount"] == 1


def test_totals_count_aborted_as_failed_and_invalid_separately(get_report, project, welder):
    for result in ("ok", "failed", "aborted"):
        create_weld(project, welder, result=result, duration_s=100)
    create_weld(project, welder, status="invalid", invalid_reason="Wet pipe", duration_s=50)

    expected = {"weldCount": 4, "okCount": 1, "failedCount": 2, "invalidCount": 1}
    assert {**expected, "totalDurationS": 350}.items() <= get_report("statistics").items()


def test_groups_are_sorted_by_weld_count(get_report, project, manager, welder):
    create_weld(project, manager, component_type="unknown", diameter_mm=None)
    create_weld(project, welder, unit_serial="EF-2", result="failed")
    create_weld(project, welder)

    statistics = get_report("statistics")

    assert [group["label"] for group in statistics["byWelder"]] == ["Willi Welder", "Maria Manager"]
    assert get_groups(statistics["byWelder"]) == [(str(welder.id), 2, 1), (str(manager.id), 1, 0)]
    assert get_groups(statistics["byType"]) == [("coupler", 2, 1), ("unknown", 1, 0)]
    assert get_groups(statistics["byDiameter"]) == [("110", 2, 1), (None, 1, 0)]
    assert get_groups(statistics["byUnit"]) == [("EF-20417", 2, 0), ("EF-2", 1, 1)]


def test_empty_project_has_zero_totals(get_report):
    statistics = get_report("statistics")

    assert (statistics["weldCount"], statistics["days"], statistics["byWelder"]) == (0, [], [])
