from typing import Literal

from pydantic import RootModel

from trenchlog.auth.schemas import Token
from trenchlog.schemas import Schema
from trenchlog.welds.schemas import Weld


class LiveAuthentication(Schema):
    """The client's first and only message on the WebSocket."""

    access_token: Token


class ReadyEvent(Schema):
    """Every change committed after this event is delivered."""

    type: Literal["ready"] = "ready"


class WeldEvent(Schema):
    type: Literal["weld"] = "weld"
    weld: Weld


class ProjectEvent(Schema):
    type: Literal["project"] = "project"


class TeamEvent(Schema):
    type: Literal["team"] = "team"


class HeartbeatEvent(Schema):
    type: Literal["heartbeat"] = "heartbeat"


class LiveEvent(RootModel[ReadyEvent | WeldEvent | ProjectEvent | TeamEvent | HeartbeatEvent]):
    """A server message on the WebSocket /projects/{projectId}/live."""
