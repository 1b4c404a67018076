import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode
from websockets.sync.client import connect

from tests import factories
from tests.api_process import run_api_process
from tests.factories import build_weld_body
from tests.support import generate_client_address, get_error, post_photo, put_weld
from trenchlog.auth.codes import REQUESTS_PER_ADDRESS
from trenchlog.cli import MAX_SOCKET_MESSAGE_BYTES

RECEIVE_TIMEOUT_S = 30


@pytest.fixture(scope="module")
def first_api(tmp_path_factory):
    with run_api_process(tmp_path_factory.mktemp("logs")) as api:
        yield api


@pytest.fixture(scope="module")
def second_api(tmp_path_factory):
    """Trusts only a proxy address that the tests do not connect from."""
    with run_api_process(tmp_path_factory.mktemp("logs"), FORWARDED_ALLOW_IPS="192.0.2.1") as api:
        yield api


@pytest.fixture
def exhausted_address():
    address = generate_client_address()
    for _ in range(REQUESTS_PER_ADDRESS.rate.amount):
        REQUESTS_PER_ADDRESS.consume(address)
    return address


@contextmanager
def connect_socket(api, project, account):
    with connect(f"{api.socket_url}/projects/{project.id}/live", proxy=None) as socket:
        socket.send(json.dumps({"accessToken": account.access_token}))
        yield socket


def receive_event(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_S))


def request_code(api, email=None, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    body = {"email": email or factories.generate_email()}
    return api.http.post("/auth/code", json=body, headers=headers)


def test_event_crosses_two_processes(first_api, second_api, project, welder, viewer):
    with connect_socket(second_api, project, viewer) as socket:
        assert receive_event(socket) == {"type": "ready"}

        weld = put_weld(first_api.http, welder, build_weld_body(project)).json()

        assert receive_event(socket) == {"type": "weld", "weld": weld}


def test_non_member_is_refused_on_the_socket(first_api, project, outsider):
    with (
        connect_socket(first_api, project, outsider) as socket,
        pytest.raises(ConnectionClosed) as closed,
    ):
        receive_event(socket)

    assert closed.value.rcvd.code == 4403


def test_oversized_socket_message_is_refused(first_api, project, viewer):
    with connect_socket(first_api, project, viewer) as socket:
        receive_event(socket)

        socket.send(" " * (MAX_SOCKET_MESSAGE_BYTES + 1))

        with pytest.raises(ConnectionClosed) as closed:
            receive_event(socket)

    assert closed.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG


def test_rate_limit_holds_across_processes(first_api, second_api):
    email = factories.generate_email()

    responses = [request_code(api, email) for api in [first_api, second_api] * 3]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_clients_behind_a_trusted_proxy_have_separate_limits(first_api, exhausted_address):
    assert request_code(first_api, forwarded_for=exhausted_address).status_code == 429
    assert request_code(first_api, forwarded_for=generate_client_address()).status_code == 204


def test_client_cannot_evade_the_limit_with_its_own_forwarded_header(first_api, exhausted_address):
    forwarded_for = f"{generate_client_address()}, {exhausted_address}"

    assert request_code(first_api, forwarded_for=forwarded_for).status_code == 429


def test_forwarded_header_of_an_untrusted_peer_is_ignored(second_api, exhausted_address):
    assert request_code(second_api, forwarded_for=exhausted_address).status_code == 204


def test_log_holds_no_code_token_url_or_email(tmp_path, mailbox, project, welder):
    with run_api_process(tmp_path) as api:
        request_code(api, welder.email)
        code = mailbox.get_last_code()
        api.http.post("/auth/session", json={"email": welder.email, "code": code})
        api.http.post("/auth/refresh", json={"refreshToken": welder.refresh_token})
        photo = post_photo(api.http, welder, factories.create_weld(project, welder).id).json()
        api.http.get(photo["url"])
        api.http.get(photo["url"].replace("/photos/", "/unknown/"))
        with connect_socket(api, project, welder) as socket:
            receive_event(socket)

    log = api.log_path.read_text()
    assert "GET /photos/original 200" in log
    assert code not in log.split()
    link_token = photo["url"].partition("token=")[2]
    socket_path = f"/projects/{project.id}/live"
    for secret in (
        welder.email,
        welder.access_token,
        welder.refresh_token,
        link_token,
        socket_path,
    ):
        assert secret not in log


def test_uploads_keep_working_while_redis_is_down(tmp_path, refusing_port, project, welder):
    with run_api_process(tmp_path, REDIS_URL=f"redis://127.0.0.1:{refusing_port}") as api:
        weld = put_weld(api.http, welder, build_weld_body(project)).json()

        assert post_photo(api.http, welder, weld["id"]).status_code == 200
        assert api.http.get("/health").json() == {"status": "degraded"}
        assert get_error(request_code(api)) == (503, "service_unavailable")


def test_upload_gets_503_while_postgresql_is_down(tmp_path, refusing_port, project, welder):
    with run_api_process(tmp_path, DATABASE_URL=f"postgresql://127.0.0.1:{refusing_port}") as api:
        response = put_weld(api.http, welder, build_weld_body(project))

    assert get_error(response) == (503, "service_unavailable")
