"""Generated projects, welds and photos."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from io import BytesIO
from itertools import count
from random import Random
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy.orm import Session

from trenchlog.auth.service import compute_session_expiry
from trenchlog.auth.tokens import TokenAudience, encode_token
from trenchlog.components.models import ComponentType
from trenchlog.database import open_privileged_session
from trenchlog.models import AuthSession, Membership, Project, User
from trenchlog.projects.models import Role
from trenchlog.welds.models import WeldResult
from trenchlog.welds.schemas import WeldInput

WELDER_COUNT = 16
PRODUCT_COUNT = 200
BATCH_COUNT = 1000
UNIT_COUNT = 4
RESULT_WEIGHTS = {WeldResult.OK: 95, WeldResult.FAILED: 4, WeldResult.ABORTED: 1}
PHOTO_SIZE_PX = (1920, 1440)
# Noise of this resolution, scaled up to PHOTO_SIZE_PX, compresses to about 400 KB.
PHOTO_NOISE_SIZE_PX = (148, 111)

random = Random(1)
unit_weld_numbers = count(1)


@dataclass(frozen=True)
class Account:
    id: UUID
    auth_session_id: UUID

    def issue_access_token(self) -> str:
        """A run on a slow machine can outlast one token."""
        return encode_token(self.id, self.auth_session_id, TokenAudience.ACCESS)


@dataclass(frozen=True)
class Site:
    project_id: UUID
    manager: Account
    welders: list[Account]


@dataclass(frozen=True)
class Product:
    barcode: str
    component_type: ComponentType
    diameter_mm: int


def generate_digits(length: int) -> str:
    return f"{random.randrange(10**length):0{length}d}"


PRODUCTS = [
    Product(
        generate_digits(24),
        random.choice(list(ComponentType)),
        random.choice([32, 63, 90, 110, 160, 225]),
    )
    for _ in range(PRODUCT_COUNT)
]
TRACEABILITY_CODES = [generate_digits(26) for _ in range(BATCH_COUNT)]


def create_account(session: Session, display_name: str) -> Account:
    user = User(email=f"{uuid4().hex}@example.com", display_name=display_name)
    session.add(user)
    session.flush()
    auth_session = AuthSession(id=uuid4(), user_id=user.id, expires_at=compute_session_expiry())
    session.add(auth_session)
    return Account(user.id, auth_session.id)


def create_site() -> Site:
    """Create a project with a signed-in manager and WELDER_COUNT signed-in welders."""
    with open_privileged_session() as session:
        manager = create_account(session, "Site Manager")
        welders = [create_account(session, f"Welder {index}") for index in range(WELDER_COUNT)]
        project = Project(name="Bypass Road", time_zone="Europe/Berlin", created_by=manager.id)
        session.add(project)
        session.flush()
        session.add(Membership(project_id=project.id, user_id=manager.id, role=Role.MANAGER))
        for welder in welders:
            session.add(Membership(project_id=project.id, user_id=welder.id, role=Role.WELDER))
        session.commit()
    return Site(project.id, manager, welders)


def generate_weld(project_id: UUID, started_at: datetime, photo_count: int = 2) -> WeldInput:
    product = random.choice(PRODUCTS)
    [result] = random.choices(list(RESULT_WEIGHTS), list(RESULT_WEIGHTS.values()))
    return WeldInput(
        project_id=project_id,
        barcode=product.barcode,
        component_type=product.component_type,
        diameter_mm=product.diameter_mm,
        manufacturer_code="AG",
        traceability_code=random.choice(TRACEABILITY_CODES),
        unit_serial=f"EF-2041{random.randrange(UNIT_COUNT)}",
        unit_weld_no=next(unit_weld_numbers),
        started_at=started_at,
        unit_started_at=started_at - timedelta(minutes=3),
        duration_s=random.randrange(40, 600),
        nominal_voltage_v=39.5,
        energy_kj=round(random.uniform(10, 300), 3),
        ambient_temp_c=round(random.uniform(-5, 35), 1),
        cooling_time_s=600,
        result=result,
        error_code=None if result is WeldResult.OK else "E21",
        checklist_done=True,
        is_record_selected=False,
        lat=random.uniform(48.1, 48.2),
        lng=random.uniform(11.5, 11.6),
        gps_accuracy_m=round(random.uniform(3, 25), 1),
        photo_count=photo_count,
    )


@cache
def render_jpeg() -> bytes:
    width, height = PHOTO_NOISE_SIZE_PX
    noise = Image.frombytes("RGB", PHOTO_NOISE_SIZE_PX, Random(1).randbytes(width * height * 3))
    output = BytesIO()
    noise.resize(PHOTO_SIZE_PX).save(output, "JPEG")
    return output.getvalue()


def generate_photo(photo_id: UUID) -> bytes:
    """Return a JPEG that is unique to `photo_id`, which it carries in a comment segment."""
    jpeg = render_jpeg()
    comment_segment = b"\xff\xfe\x00\x12" + photo_id.bytes
    return jpeg[:2] + comment_segment + jpeg[2:]
