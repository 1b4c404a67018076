"""Create committed rows through the privileged session, and build request bodies."""

from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO
from itertools import count
from uuid import UUID, uuid4

from PIL import ExifTags, Image
from sqlalchemy import delete, update

from trenchlog import storage
from trenchlog.auth.service import create_auth_session
from trenchlog.components.models import derive_component_id
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.models import Component, Invite, Membership, Photo, Project, User, Weld
from trenchlog.photos.images import verify_jpeg
from trenchlog.projects.models import ProjectStatus, Role
from trenchlog.team.models import InviteRole
from trenchlog.team.tokens import INVITE_LIFETIME, generate_invite_token, hash_invite_token
from trenchlog.welds.schemas import WeldInput

COUPLER_BARCODE = "950107321103408521803377"
ELBOW_BARCODE = "920706310633403104065539"
PROJECT_INPUT = {
    "name": "Bypass Road North",
    "siteAddress": "Łąkowa 1",
    "clientName": "Main <North> & Co",
    "startDate": "2026-07-01",
    "notes": "Line 1\nLine 2",
}

unit_weld_numbers = count(1)


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def save_row(row):
    with open_privileged_session() as session:
        session.add(row)
        session.commit()
    return row


def execute_statement(statement):
    with open_privileged_session() as session:
        session.execute(statement)
        session.commit()


def generate_email():
    return f"{uuid4().hex}@example.com"


def create_account(**overrides):
    """Create a signed-in user."""
    user = save_row(User(**{"email": generate_email(), "display_name": "Test User", **overrides}))
    with open_privileged_session() as session:
        tokens = create_auth_session(session, user.id)
        session.commit()
    return Account(user.id, user.email, tokens.access_token, tokens.refresh_token)


def add_member(project, account, role):
    save_row(Membership(project_id=project.id, user_id=account.id, role=role))


def remove_member(project, account):
    execute_statement(delete(Membership).filter_by(project_id=project.id, user_id=account.id))


def create_member(project, role, **overrides):
    account = create_account(**overrides)
    add_member(project, account, role)
    return account


def create_project(manager, **overrides):
    values = {"name": "Bypass Road North", "time_zone": "Europe/Berlin", **overrides}
    project = save_row(Project(created_by=manager.id, **values))
    add_member(project, manager, Role.MANAGER)
    return project


def complete_project(project):
    values = {"status": ProjectStatus.COMPLETED, "completed_at": get_current_time()}
    execute_statement(update(Project).filter_by(id=project.id).values(values))


def create_invite(project, email=None, token=None, **overrides):
    values = {
        "role": InviteRole.WELDER,
        "token_hash": hash_invite_token(token or generate_invite_token()),
        "invited_by": project.created_by,
        "expires_at": get_current_time() + INVITE_LIFETIME,
        **overrides,
    }
    return save_row(Invite(project_id=project.id, email=email or generate_email(), **values))


def build_weld_body(project, **overrides):
    """Return the JSON body of PUT /welds/{weldId}; `overrides` are camelCase."""
    now = get_current_time().isoformat()
    return {
        "projectId": str(project.id),
        "barcode": COUPLER_BARCODE,
        "componentType": "coupler",
        "diameterMm": 110,
        "manufacturerCode": "AG",
        "traceabilityCode": None,
        "unitSerial": "EF-20417",
        "unitWeldNo": next(unit_weld_numbers),
        "startedAt": now,
        "unitStartedAt": now,
        "durationS": 180,
        "nominalVoltageV": 39.5,
        "energyKJ": 84.125,
        "ambientTempC": 0,
        "coolingTimeS": 600,
        "result": "ok",
        "errorCode": None,
        "checklistDone": True,
        "isRecordSelected": False,
        "lat": 48.1371541,
        "lng": 11.5761244,
        "gpsAccuracyM": 4.5,
        "photoCount": 2,
        **overrides,
    }


def create_weld(project, welder, **overrides):
    """Store a weld and its component; `overrides` are column values."""
    defaults = WeldInput.model_validate(build_weld_body(project)).model_dump(by_alias=False)
    weld = Weld(**{"id": uuid4(), "welder_id": welder.id, **defaults, **overrides})
    weld.component_id = derive_component_id(project.id, weld.barcode)
    with open_privileged_session() as session:
        session.merge(
            Component(
                project_id=project.id,
                id=weld.component_id,
                barcode=weld.barcode,
                component_type=weld.component_type,
                diameter_mm=weld.diameter_mm,
                manufacturer_code=weld.manufacturer_code,
            )
        )
        session.commit()
    return save_row(weld)


def build_jpeg(width=64, height=48, orientation=1):
    """Return a JPEG whose stored pixels are red in the left half and blue in the right."""
    image = Image.new("RGB", (width, height), "blue")
    image.paste("red", (0, 0, width // 2, height))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    image.save(output, "JPEG", exif=exif)
    return output.getvalue()


def create_photo(weld, content=None):
    content = content or build_jpeg()
    width, height = verify_jpeg(content)
    photo_id = uuid4()
    storage_key = f"photos/{weld.project_id}/{photo_id}.jpg"
    storage.write_file(storage_key, content)
    return save_row(
        Photo(
            id=photo_id,
            project_id=weld.project_id,
            weld_id=weld.id,
            storage_key=storage_key,
            sha256=sha256(content).hexdigest(),
            width=width,
            height=height,
            taken_at=get_current_time(),
        )
    )
