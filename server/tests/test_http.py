from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests import factories
from tests.support import get_error, post_photo
from trenchlog.app import MAX_BODY_BYTES
from trenchlog.auth.codes import REQUESTS_PER_ADDRESS
from trenchlog.errors import STATUS_AND_MESSAGE, ErrorCode
from trenchlog.photos.router import MAX_UPLOAD_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_every_error_code_has_a_status():
    assert STATUS_AND_MESSAGE.keys() == set(ErrorCode)


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_weld_cannot_be_deleted(client, manager):
    response = client.delete(f"/welds/{uuid4()}", headers=manager.headers)

    assert get_error(response) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff", b"[]", b"[" * 50_000],
    ids=["empty", "truncated", "binary", "array", "nested"],
)
def test_malformed_json_is_a_client_error(client, manager, content):
    response = client.put("/me", content=content, headers=manager.headers | JSON_HEADERS)

    assert get_error(response) in {(400, "bad_request"), (422, "validation_failed")}


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_json_body_is_refused(client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/code", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "body_too_large")


def test_photo_route_has_its_own_size_limit(client, project, welder):
    weld = factories.create_weld(project, welder)

    accepted, refused = (
        post_photo(client, welder, weld.id, factories.build_jpeg().ljust(size, b"\0"))
        for size in (MAX_UPLOAD_BYTES - 1024, MAX_UPLOAD_BYTES)
    )

    assert accepted.status_code == 200
    assert get_error(refused) == (413, "body_too_large")


def test_addresses_of_one_ipv6_subnet_share_a_rate_limit(app):
    for _ in range(REQUESTS_PER_ADDRESS.rate.amount):
        REQUESTS_PER_ADDRESS.consume("2001:db8::/64")

    with TestClient(app, client=("2001:db8::17", 50000)) as client:
        response = client.post("/auth/code", json={"email": factories.generate_email()})

    assert get_error(response) == (429, "rate_limited")


def test_more_requests_than_threads_and_connections_all_succeed(client, project, viewer):
    with ThreadPoolExecutor(100) as pool:
        responses = list(
            pool.map(lambda _: client.get("/projects", headers=viewer.headers), range(100))
        )

    assert {response.status_code for response in responses} == {200}


def test_response_forbids_storing_in_the_http_cache(client, manager):
    response = client.get("/projects", headers=manager.headers)

    assert response.headers["Cache-Control"] == "no-store"
