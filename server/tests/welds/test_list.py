from datetime import UTC, datetime

import pytest

from tests import factories
from tests.factories import ELBOW_BARCODE, create_weld
from tests.support import list_pages

INVALID = {"status": "invalid", "invalid_reason": "Wet pipe"}


def list_ids(client, account, project, **parameters):
    pages = list_pages(client, account, f"/projects/{project.id}/welds", **parameters)
    return [item["id"] for page in pages for item in page]


def get_ids(welds):
    return [str(weld.id) for weld in welds]


@pytest.mark.parametrize("order", ["newest", "oldest"])
def test_pages_hold_each_weld_once_when_start_times_are_equal(client, project, welder, order):
    welds = [
        create_weld(project, welder, started_at=datetime(2026, 7, day, tzinfo=UTC))
        for day in (2, 1, 2, 3, 2)
    ]

    welds.sort(key=lambda weld: (weld.started_at, weld.id), reverse=order == "newest")
    assert list_ids(client, welder, project, limit=2, order=order) == get_ids(welds)


@pytest.mark.parametrize(
    ("outcome", "expected_indexes"), [("ok", [0]), ("failed", [1, 2]), ("invalid", [3, 4])]
)
def test_outcome_filter(client, project, welder, outcome, expected_indexes):
    welds = [create_weld(project, welder, result=result) for result in ("ok", "failed", "aborted")]
    welds += [create_weld(project, welder, result=result, **INVALID) for result in ("ok", "failed")]

    ids = list_ids(client, welder, project, outcome=outcome, order="oldest")

    assert ids == get_ids(welds[index] for index in expected_indexes)


@pytest.mark.parametrize(
    ("values", "parameters"),
    [
        ({"component_type": "elbow"}, {"componentType": "elbow"}),
        ({"diameter_mm": 63}, {"diameterMm": 63}),
        ({"unit_serial": "EF-2"}, {"unitSerial": "EF-2"}),
        ({"lat": None, "lng": None}, {"hasPosition": False}),
        ({"traceability_code": "LOT123456"}, {"traceabilityCode": " t123 456"}),
    ],
)
def test_column_filter(client, project, welder, values, parameters):
    create_weld(project, welder)
    expected = create_weld(project, welder, **values)

    assert list_ids(client, welder, project, **parameters) == get_ids([expected])


def test_welder_filter(client, project, manager, welder):
    create_weld(project, manager)
    expected = create_weld(project, welder)

    assert list_ids(client, welder, project, welderId=str(welder.id)) == get_ids([expected])


def test_component_filter(client, project, welder):
    create_weld(project, welder)
    expected = create_weld(project, welder, barcode=ELBOW_BARCODE)

    ids = list_ids(client, welder, project, componentId=str(expected.component_id))

    assert ids == get_ids([expected])


def test_removed_members_weld_keeps_their_name(client, project, welder, viewer):
    create_weld(project, welder)
    factories.remove_member(project, welder)

    [[weld]] = list_pages(client, viewer, f"/projects/{project.id}/welds")

    assert weld["welderName"] == "Willi Welder"


@pytest.mark.parametrize(
    ("parameters", "expected_fields"),
    [
        ({"limit": 201}, {"limit": "out_of_range"}),
        ({"cursor": "ü"}, {"cursor": "invalid"}),
        ({"cursor": "WzEsMl0="}, {"cursor": "invalid"}),
    ],
)
def test_invalid_page_parameter_is_named(client, project, viewer, parameters, expected_fields):
    path = f"/projects/{project.id}/welds"

    response = client.get(path, params=parameters, headers=viewer.headers)

    assert response.json()["fields"] == expected_fields
