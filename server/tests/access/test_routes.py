import re

import pytest
from fastapi.routing import iter_route_contexts
from starlette.websockets import WebSocketDisconnect

from tests.access.route_table import NO_MEMBER, NO_TOKEN, OK, ROUTE_TABLE, SOCKET_ROUTE
from tests.access.scenario import CALLERS, Scenario
from tests.support import connect_socket, get_error
from trenchlog.projects.models import ProjectStatus

DEFAULT_PATH_VALUES = {
    "projectId": lambda scenario: scenario.project.id,
    "weldId": lambda scenario: scenario.weld.id,
    "userId": lambda scenario: scenario.other_member.id,
    "inviteId": lambda scenario: scenario.invite.id,
    "token": lambda _: "any-token",
}
OUTCOME_BY_CLOSE_CODE = {4401: NO_TOKEN, 4403: NO_MEMBER}


def request_route(client, scenario, route, build_arguments):
    method, template = route.split()
    arguments = build_arguments(scenario) if build_arguments else {}
    path_values = arguments.pop("path", {})
    for name in set(re.findall(r"{(\w+)}", template)) - set(path_values):
        path_values[name] = DEFAULT_PATH_VALUES[name](scenario)
    headers = {} if scenario.is_anonymous else scenario.account.headers
    response = client.request(method, template.format(**path_values), headers=headers, **arguments)
    return OK if response.is_success else get_error(response)


def open_socket(client, scenario):
    access_token = "" if scenario.is_anonymous else scenario.account.access_token
    with connect_socket(client, scenario.project, access_token) as socket:
        try:
            return OK if socket.receive_json() == {"type": "ready"} else None
        except WebSocketDisconnect as disconnect:
            return OUTCOME_BY_CLOSE_CODE[disconnect.code]


def test_table_lists_every_route(app):
    routes = {
        f"{method} {route.path or route.original_route.path}"
        for route in iter_route_contexts(app.routes)
        for method in (route.methods or {"WEBSOCKET"}) - {"HEAD"}
    }

    assert routes == {route for route, _, _ in ROUTE_TABLE}


@pytest.mark.parametrize("status", ProjectStatus)
@pytest.mark.parametrize(
    ("route", "rule", "build_arguments"), ROUTE_TABLE, ids=[row[0] for row in ROUTE_TABLE]
)
def test_route_follows_its_rule(client, route, rule, build_arguments, status):
    outcomes = {}
    for caller in CALLERS:
        scenario = Scenario(caller, status)
        if route == SOCKET_ROUTE:
            outcomes[caller] = open_socket(client, scenario)
        else:
            outcomes[caller] = request_route(client, scenario, route, build_arguments)

    assert outcomes == {caller: rule.get_outcome(caller, status) for caller in CALLERS}
