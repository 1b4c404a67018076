import pytest

from tests.factories import COUPLER_BARCODE, ELBOW_BARCODE, create_weld
from tests.support import list_pages


@pytest.fixture
def get_page(client, project, viewer):
    def request_page(**parameters):
        path = f"/projects/{project.id}/components"
        return client.get(path, params=parameters, headers=viewer.headers).json()

    return request_page


@pytest.fixture
def _coupler_and_elbow(project, welder):
    create_weld(project, welder, result="aborted", traceability_code="Lot-7/555666")
    create_weld(project, welder, barcode=ELBOW_BARCODE, component_type="elbow")


def test_failed_filter_finds_one_failure_among_58_identical_couplers(get_page, project, welder):
    for result in ["failed"] + ["ok"] * 57:
        create_weld(project, welder, result=result)

    [component] = get_page(outcome="failed")["items"]

    assert (component["okCount"], component["failedCount"]) == (57, 1)


def test_invalid_weld_is_neither_ok_nor_failed(get_page, project, welder):
    create_weld(project, welder, result="failed", status="invalid", invalid_reason="Test weld")

    assert get_page()["counts"] == {"all": 1, "ok": 0, "failed": 0, "invalid": 1}


@pytest.mark.usefixtures("_coupler_and_elbow")
@pytest.mark.parametrize(
    ("parameters", "expected_barcodes"),
    [
        ({"search": "9207 0631-06\n"}, [ELBOW_BARCODE]),
        ({"search": "555 666"}, [COUPLER_BARCODE]),
        ({"search": "lot-7/"}, [COUPLER_BARCODE]),
        ({"search": "%"}, []),
        ({"search": " "}, [ELBOW_BARCODE, COUPLER_BARCODE]),
        ({"search": "Winkel", "componentType": ["elbow", "tee"]}, [ELBOW_BARCODE]),
        ({"search": "555", "componentType": ["elbow"]}, [ELBOW_BARCODE, COUPLER_BARCODE]),
    ],
)
def test_search(get_page, parameters, expected_barcodes):
    assert [item["barcode"] for item in get_page(**parameters)["items"]] == expected_barcodes


@pytest.mark.usefixtures("_coupler_and_elbow")
def test_counts_ignore_the_outcome_filter(get_page):
    page = get_page(outcome="invalid")

    assert page["items"] == []
    assert page["counts"] == {"all": 2, "ok": 1, "failed": 1, "invalid": 0}


@pytest.mark.usefixtures("_coupler_and_elbow")
def test_pages_follow_barcode_order(client, project, viewer):
    pages = list_pages(client, viewer, f"/projects/{project.id}/components", limit=1)

    barcodes = [[item["barcode"] for item in page] for page in pages]
    assert barcodes == [[ELBOW_BARCODE], [COUPLER_BARCODE]]
