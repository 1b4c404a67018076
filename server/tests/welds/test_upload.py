import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from tests import factories
from tests.factories import build_weld_body
from tests.support import get_error, put_weld
from trenchlog.database import RestrictedSession


def list_welds(client, account, project):
    return client.get(f"/projects/{project.id}/welds", headers=account.headers).json()["items"]


def test_response_equals_the_stored_weld(client, project, welder, viewer):
    weld = put_weld(client, welder, build_weld_body(project)).json()

    assert list_welds(client, viewer, project) == [weld]
    assert (weld["welderName"], weld["ambientTempC"]) == ("Willi Welder", 0)


def test_same_barcode_reuses_the_component(client, project, welder):
    welds = [put_weld(client, welder, build_weld_body(project)).json() for _ in range(2)]

    assert welds[0]["componentId"] == welds[1]["componentId"]


def test_repeat_after_a_lost_response_stores_one_weld(client, project, welder):
    weld_id, body = uuid4(), build_weld_body(project, startedAt="2026-07-01T00:30:00.123+02:00")

    responses = [put_weld(client, welder, body, weld_id).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert list_welds(client, welder, project) == [responses[0]]


def test_concurrent_repeats_store_one_weld(client, project, welder):
    weld_id, body = uuid4(), build_weld_body(project)

    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(lambda _: put_weld(client, welder, body, weld_id), range(8)))

    assert {response.status_code for response in responses} == {200}
    assert len(list_welds(client, welder, project)) == 1


def test_repeat_succeeds_after_completion_and_keeps_the_review(client, project, manager, welder):
    weld_id, body = uuid4(), build_weld_body(project)
    put_weld(client, welder, body, weld_id)
    client.post(f"/welds/{weld_id}/notes", json={"text": "Checked"}, headers=manager.headers)
    client.post(f"/welds/{weld_id}/invalidation", json={"reason": "Wet"}, headers=manager.headers)
    factories.complete_project(project)

    weld = put_weld(client, welder, body, weld_id).json()

    assert (weld["note"], weld["status"], weld["invalidReason"]) == ("Checked", "invalid", "Wet")


def test_repeat_with_other_values_conflicts(client, project, welder):
    weld_id, body = uuid4(), build_weld_body(project, result="failed")
    put_weld(client, welder, body, weld_id)

    response = put_weld(client, welder, {**body, "result": "ok"}, weld_id)

    assert get_error(response) == (409, "weld_conflict")


def test_repeat_by_another_author_conflicts(client, project, manager, welder):
    weld_id, body = uuid4(), build_weld_body(project)
    put_weld(client, welder, body, weld_id)

    assert get_error(put_weld(client, manager, body, weld_id)) == (409, "weld_conflict")


def test_id_of_another_projects_weld_conflicts(client, project, welder, outsider):
    hidden_weld = factories.create_weld(factories.create_project(outsider), outsider)

    response = put_weld(client, welder, build_weld_body(project), hidden_weld.id)

    assert get_error(response) == (409, "weld_conflict")


def test_second_id_for_one_unit_record_conflicts(client, project, welder):
    body = build_weld_body(project)
    put_weld(client, welder, body)

    assert get_error(put_weld(client, welder, body)) == (409, "duplicate_unit_record")


def test_weld_number_can_recur_after_a_counter_reset(client, project, welder):
    put_weld(client, welder, build_weld_body(project, unitWeldNo=1))

    assert put_weld(client, welder, build_weld_body(project, unitWeldNo=1)).status_code == 200


def test_viewer_cannot_create_weld(client, project, viewer):
    response = put_weld(client, viewer, build_weld_body(project))

    assert get_error(response) == (403, "role_not_allowed")


def test_removed_welder_cannot_create_weld(client, project, welder):
    factories.remove_member(project, welder)

    assert get_error(put_weld(client, welder, build_weld_body(project))) == (403, "not_a_member")


def test_completed_project_rejects_a_new_weld(client, project, welder):
    factories.complete_project(project)

    response = put_weld(client, welder, build_weld_body(project))

    assert get_error(response) == (409, "project_completed")


@pytest.mark.parametrize(
    "values",
    [
        {
            "unitWeldNo": 2**32 - 1,
            "unitStartedAt": "2106-02-07T06:28:15Z",
            "durationS": 65535,
            "coolingTimeS": 65535,
            "nominalVoltageV": 6553.5,
            "energyKJ": 4294967.295,
            "ambientTempC": 3276.7,
            "errorCode": "~" * 16,
            "unitSerial": "S" * 32,
        },
        {
            "unitWeldNo": 0,
            "unitStartedAt": "1970-01-01T00:00:00Z",
            "startedAt": "1889-12-01T00:00:00Z",
            "durationS": 0,
            "nominalVoltageV": 0,
            "energyKJ": None,
            "ambientTempC": -3276.8,
            "unitSerial": " ",
        },
    ],
    ids=["maximum", "minimum"],
)
def test_stores_the_extreme_values_of_the_unit_profile(client, project, welder, values):
    put_weld(client, welder, build_weld_body(project, **values))

    [weld] = list_welds(client, welder, project)
    assert {name: weld[name] for name in values} == values


def test_traceability_code_keeps_every_character_except_nul(client, project, welder):
    put_weld(client, welder, build_weld_body(project, traceabilityCode="A\x1d=1+1\0<b>\n"))

    assert list_welds(client, welder, project)[0]["traceabilityCode"] == "A\x1d=1+1<b>\n"


def test_half_of_a_surrogate_pair_is_replaced_instead_of_refusing_the_weld(client, project, welder):
    content = json.dumps(build_weld_body(project, traceabilityCode="Lot \ud83d"))
    headers = {**welder.headers, "Content-Type": "application/json"}

    response = client.put(f"/welds/{uuid4()}", content=content, headers=headers)

    assert response.json()["traceabilityCode"] == "Lot \N{REPLACEMENT CHARACTER}"


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"barcode": "1" * 23}, {"barcode": "too_short"}),
        ({"barcode": "1" * 41}, {"barcode": "too_long"}),
        ({"photoCount": 0}, {"photoCount": "out_of_range"}),
        ({"photoCount": 6}, {"photoCount": "out_of_range"}),
        ({"checklistDone": False}, {"checklistDone": "invalid"}),
        ({"lat": None}, {"lng": "invalid"}),
        ({"gpsAccuracyM": "NaN"}, {"gpsAccuracyM": "invalid"}),
        ({"startedAt": "2026-07-01T00:30:00"}, {"startedAt": "invalid"}),
        ({"startedAt": "0001-01-01T00:00:00+12:00"}, {"startedAt": "out_of_range"}),
    ],
)
def test_invalid_value_names_its_field(client, project, welder, values, expected_fields):
    response = put_weld(client, welder, build_weld_body(project, **values))

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


def test_failed_commit_is_not_acknowledged(client, project, welder, monkeypatch):
    def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(RestrictedSession, "commit", fail_commit)

    response = put_weld(client, welder, build_weld_body(project))

    assert get_error(response) == (503, "service_unavailable")
    assert list_welds(client, welder, project) == []
