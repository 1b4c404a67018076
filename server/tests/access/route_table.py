"""Who may call each route. A new route needs a row in ROUTE_TABLE."""

from dataclasses import dataclass
from uuid import uuid4

from tests import factories
from tests.access.scenario import CALLERS
from tests.factories import PROJECT_INPUT
from trenchlog.auth.codes import issue_code
from trenchlog.database import get_current_time
from trenchlog.exports.service import DOWNLOAD_PATH
from trenchlog.models import ExportJob
from trenchlog.projects.models import ProjectStatus

OK = "allowed"
NO_TOKEN = (401, "invalid_token")
NO_MEMBER = (403, "not_a_member")
NO_ROLE = (403, "role_not_allowed")
NO_LINK = (403, "invalid_link")
NOT_RECIPIENT = (403, "invite_wrong_account")
READ_ONLY = (409, "project_completed")

SOCKET_ROUTE = "WEBSOCKET /projects/{projectId}/live"


@dataclass(frozen=True)
class Rule:
    """The outcomes in the order of CALLERS. Without `completed`, the status does not matter."""

    active: tuple
    completed: tuple | None = None

    def get_outcome(self, caller, status):
        is_distinct = status is ProjectStatus.COMPLETED and self.completed
        return (self.completed if is_distinct else self.active)[CALLERS.index(caller)]


PUBLIC = Rule((OK, OK, OK, OK, OK))
SIGNED_LINK = Rule((NO_LINK, NO_LINK, NO_LINK, NO_LINK, NO_LINK))
SIGNED_IN = Rule((OK, OK, OK, OK, NO_TOKEN))
RECIPIENT = Rule((NOT_RECIPIENT, NOT_RECIPIENT, NOT_RECIPIENT, NOT_RECIPIENT, NO_TOKEN))
MEMBER = Rule((OK, OK, OK, NO_MEMBER, NO_TOKEN))
MANAGER = Rule((OK, NO_ROLE, NO_ROLE, NO_MEMBER, NO_TOKEN))
MEMBER_WRITE = Rule(
    (OK, OK, OK, NO_MEMBER, NO_TOKEN),
    (READ_ONLY, READ_ONLY, READ_ONLY, NO_MEMBER, NO_TOKEN),
)
WELDER_WRITE = Rule(
    (OK, OK, NO_ROLE, NO_MEMBER, NO_TOKEN),
    (READ_ONLY, READ_ONLY, NO_ROLE, NO_MEMBER, NO_TOKEN),
)
MANAGER_WRITE = Rule(
    (OK, NO_ROLE, NO_ROLE, NO_MEMBER, NO_TOKEN),
    (READ_ONLY, NO_ROLE, NO_ROLE, NO_MEMBER, NO_TOKEN),
)


def send_json(**body):
    return lambda _: {"json": body}


def build_code_request(scenario):
    return {"json": {"email": scenario.account.email}}


def build_sign_in(scenario):
    email = scenario.account.email
    return {"json": {"email": email, "code": issue_code(email, email)}}


def build_refresh_token(scenario):
    return {"json": {"refreshToken": scenario.account.refresh_token}}


def build_new_project(_):
    return {"json": PROJECT_INPUT | {"id": str(uuid4()), "timeZone": "Europe/Berlin"}}


def build_new_weld(scenario):
    return {"path": {"weldId": uuid4()}, "json": factories.build_weld_body(scenario.project)}


def build_photo(_):
    return {
        "data": {"id": str(uuid4()), "takenAt": get_current_time().isoformat()},
        "files": {"file": ("photo.jpg", factories.build_jpeg(), "image/jpeg")},
    }


def build_unsigned_link(scenario):
    return {"params": {"token": str(scenario.weld.id)}}


def build_own_membership(scenario):
    return {"path": {"userId": scenario.account.id}}


def build_invite_lookup(scenario):
    token = uuid4().hex
    factories.create_invite(scenario.project, token=token)
    return {"json": {"token": token}}


def build_own_export(scenario):
    job = ExportJob(
        project_id=scenario.project.id,
        requested_by=scenario.account.id,
        format="csv",
        result_filter="all",
        include_photos=False,
        language="en",
        file_name="welds.csv",
        state="failed",
        deadline_at=get_current_time(),
    )
    return {"path": {"exportId": factories.save_row(job).id}}


# Each row: the route, its rule, and a function that returns the request's arguments, if any.
ROUTE_TABLE = [
    ("GET /health", PUBLIC, None),
    ("GET /openapi.json", PUBLIC, None),
    ("GET /invite/{token}", PUBLIC, None),
    ("POST /auth/code", PUBLIC, build_code_request),
    ("POST /auth/session", PUBLIC, build_sign_in),
    ("POST /auth/refresh", PUBLIC, build_refresh_token),
    ("POST /auth/sign-out", PUBLIC, build_refresh_token),
    ("GET /photos/original", SIGNED_LINK, build_unsigned_link),
    ("GET /photos/thumbnail", SIGNED_LINK, build_unsigned_link),
    (f"GET {DOWNLOAD_PATH}", SIGNED_LINK, build_unsigned_link),
    ("GET /me", SIGNED_IN, None),
    ("PUT /me", SIGNED_IN, send_json(displayName="Ann", company=None, canCreateProjects=True)),
    ("GET /me/invites", SIGNED_IN, None),
    ("POST /me/invites/lookup", RECIPIENT, build_invite_lookup),
    ("POST /me/invites/{inviteId}/acceptance", RECIPIENT, None),
    ("GET /me/deletion-check", SIGNED_IN, None),
    ("POST /me/deletion-request", SIGNED_IN, send_json(successors={})),
    ("DELETE /me/deletion-request", SIGNED_IN, None),
    ("GET /projects", SIGNED_IN, None),
    ("POST /projects", SIGNED_IN, build_new_project),
    ("GET /projects/{projectId}", MEMBER, None),
    ("PUT /projects/{projectId}", MANAGER_WRITE, send_json(**PROJECT_INPUT)),
    ("GET /projects/{projectId}/completion-check", MANAGER, None),
    ("POST /projects/{projectId}/completion", MANAGER_WRITE, None),
    ("DELETE /projects/{projectId}/completion", MANAGER, None),
    ("GET /projects/{projectId}/members", MEMBER, None),
    ("PUT /projects/{projectId}/members/{userId}", MANAGER_WRITE, send_json(role="viewer")),
    ("DELETE /projects/{projectId}/members/{userId}", MANAGER_WRITE, None),
    ("DELETE /projects/{projectId}/members/{userId}", MEMBER_WRITE, build_own_membership),
    ("GET /projects/{projectId}/invites", MANAGER, None),
    (
        "POST /projects/{projectId}/invites",
        MANAGER_WRITE,
        send_json(email="new@example.com", role="viewer"),
    ),
    ("DELETE /projects/{projectId}/invites/{inviteId}", MANAGER_WRITE, None),
    ("GET /projects/{projectId}/welds", MEMBER, None),
    ("GET /projects/{projectId}/components", MEMBER, None),
    ("GET /projects/{projectId}/pins", MEMBER, None),
    ("GET /projects/{projectId}/summary", MEMBER, None),
    ("GET /projects/{projectId}/statistics", MEMBER, None),
    ("GET /projects/{projectId}/export-count", MEMBER, None),
    ("POST /projects/{projectId}/exports", MEMBER, send_json(format="csv")),
    ("GET /projects/{projectId}/exports/{exportId}", MEMBER, build_own_export),
    (SOCKET_ROUTE, MEMBER, None),
    ("PUT /welds/{weldId}", WELDER_WRITE, build_new_weld),
    ("GET /welds/{weldId}", MEMBER, None),
    ("POST /welds/{weldId}/photos", WELDER_WRITE, build_photo),
    ("POST /welds/{weldId}/notes", MANAGER_WRITE, send_json(text="Checked")),
    ("POST /welds/{weldId}/invalidation", MANAGER_WRITE, send_json(reason="Wet pipe")),
]
