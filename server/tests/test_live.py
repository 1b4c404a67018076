import asyncio

import pytest

from tests import factories
from tests.factories import PROJECT_INPUT, build_weld_body
from tests.support import connect_socket, post_photo, put_weld, receive_close_code
from trenchlog.config import get_settings
from trenchlog.live import hub, router
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import ProjectEvent, TeamEvent


@pytest.fixture
def socket(client, project, viewer):
    with connect_socket(client, project, viewer.access_token) as connected:
        assert connected.receive_json() == {"type": "ready"}
        yield connected


@pytest.fixture
def _short_heartbeat(monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_S", 0.02)


def test_new_weld_is_delivered(client, socket, project, welder):
    weld = put_weld(client, welder, build_weld_body(project)).json()

    assert socket.receive_json() == {"type": "weld", "weld": weld}


def test_arriving_photo_is_delivered(client, socket, project, welder):
    post_photo(client, welder, factories.create_weld(project, welder).id)

    assert socket.receive_json()["weld"]["receivedPhotoCount"] == 1


def test_invalidation_is_delivered(client, socket, project, manager):
    weld = factories.create_weld(project, manager)

    client.post(f"/welds/{weld.id}/invalidation", json={"reason": "Wet"}, headers=manager.headers)

    assert socket.receive_json()["weld"]["status"] == "invalid"


def test_project_edit_is_delivered(client, socket, project, manager):
    client.put(f"/projects/{project.id}", json=PROJECT_INPUT, headers=manager.headers)

    assert socket.receive_json() == {"type": "project"}


def test_another_projects_event_is_not_delivered(socket, project, outsider):
    publish_event(factories.create_project(outsider).id, ProjectEvent())
    publish_event(project.id, TeamEvent())

    assert socket.receive_json() == {"type": "team"}


def test_removal_closes_the_socket_before_later_events(socket, project, viewer):
    factories.remove_member(project, viewer)

    publish_event(project.id, TeamEvent())
    publish_event(project.id, ProjectEvent())

    assert receive_close_code(socket) == 4403


@pytest.mark.usefixtures("_short_heartbeat")
def test_removal_closes_the_socket_when_the_team_event_is_lost(socket, project, viewer):
    factories.remove_member(project, viewer)

    assert receive_close_code(socket) == 4403


@pytest.mark.usefixtures("_short_heartbeat")
def test_sign_out_closes_the_socket(client, socket, viewer):
    client.post("/auth/sign-out", json={"refreshToken": viewer.refresh_token})

    assert receive_close_code(socket) == 4401


@pytest.mark.usefixtures("_short_heartbeat")
def test_token_expiry_closes_the_socket(socket, monkeypatch):
    later = router.get_current_time().replace(year=2200, day=1)
    monkeypatch.setattr(router, "get_current_time", lambda: later)

    assert receive_close_code(socket) == 4401


def test_non_member_is_refused(client, project, outsider):
    with connect_socket(client, project, outsider.access_token) as socket:
        assert receive_close_code(socket) == 4403


def test_refresh_token_is_refused(client, project, viewer):
    with connect_socket(client, project, viewer.refresh_token) as socket:
        assert receive_close_code(socket) == 4401


def test_binary_first_message_is_refused(client, project):
    with client.websocket_connect(f"/projects/{project.id}/live") as socket:
        socket.send_bytes(b"\xff")

        assert receive_close_code(socket) == 4401


def test_silent_client_is_closed(client, project, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_S", 0.01)

    with client.websocket_connect(f"/projects/{project.id}/live") as socket:
        assert receive_close_code(socket) == 4401


def test_socket_is_never_ready_without_redis(client, project, viewer, refusing_port, monkeypatch):
    monkeypatch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{refusing_port}")
    monkeypatch.setattr(hub, "SUBSCRIBE_TIMEOUT_S", 0.1)

    with connect_socket(client, project, viewer.access_token) as socket:
        assert receive_close_code(socket) == 1013


def test_ended_subscription_closes_the_socket(client, app, socket):
    client.portal.call(app.state.live_hub.close)

    assert receive_close_code(socket) == 1013


def test_listener_that_falls_behind_is_interrupted():
    listener = hub.Listener()
    for _ in range(hub.MAX_QUEUED_EVENTS + 1):
        listener.deliver("{}")

    with pytest.raises(hub.EventsLostError):
        asyncio.run(listener.receive_event())
