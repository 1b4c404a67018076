"""Stores the sample data on standard input, in one transaction, if the database has no user."""

import sys
from datetime import datetime
from hashlib import sha256
from uuid import UUID, uuid4

from pydantic import Base64Bytes
from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchlog import storage
from trenchlog.components.models import Component, derive_component_id
from trenchlog.database import open_privileged_session
from trenchlog.photos.images import verify_jpeg
from trenchlog.photos.models import Photo
from trenchlog.projects.models import Membership, Project, ProjectStatus, Role
from trenchlog.projects.schemas import ProjectCreate
from trenchlog.schemas import Schema
from trenchlog.users.models import User
from trenchlog.users.schemas import ProfileInput
from trenchlog.welds.models import Weld, WeldHistoryEntry, WeldHistoryKind, WeldStatus
from trenchlog.welds.schemas import WeldInput

COMPONENT_FIELDS = {"project_id", "barcode", "component_type", "diameter_mm", "manufacturer_code"}


class SampleAccount(ProfileInput):
    email: str


class SampleMember(Schema):
    account: str
    role: Role


class SamplePhoto(Schema):
    id: UUID
    variant: int
    taken_at: datetime


class SampleWeld(Schema):
    id: UUID
    welder: str
    input: WeldInput
    note: str | None
    invalid_reason: str | None
    reviewed_at: datetime
    photos: list[SamplePhoto]


class SampleProject(Schema):
    input: ProjectCreate
    created_at: datetime
    completed_at: datetime | None
    members: list[SampleMember]
    welds: list[SampleWeld]


class Samples(Schema):
    accounts: dict[str, SampleAccount]
    projects: list[SampleProject]
    jpegs: list[Base64Bytes]


def store_jpeg(content: bytes) -> dict[str, object]:
    """Return the file's columns of `Photo`. All photos of one variant share the file."""
    digest = sha256(content).hexdigest()
    storage_key = f"photos/samples/{digest}.jpg"
    storage.write_file(storage_key, content)
    width, height = verify_jpeg(content)
    return {"storage_key": storage_key, "sha256": digest, "width": width, "height": height}


def add_project(session: Session, sample: SampleProject, user_ids: dict[str, UUID]) -> None:
    session.add(
        Project(
            **sample.input.model_dump(by_alias=False),
            status=ProjectStatus.COMPLETED if sample.completed_at else ProjectStatus.ACTIVE,
            completed_at=sample.completed_at,
            created_by=user_ids["manager"],
            created_at=sample.created_at,
        )
    )
    session.flush()
    session.add_all(
        Membership(
            project_id=sample.input.id,
            user_id=user_ids[member.account],
            role=member.role,
            added_at=sample.created_at,
        )
        for member in sample.members
    )
    session.add_all(
        Component(
            id=derive_component_id(sample.input.id, barcode),
            **weld.input.model_dump(by_alias=False, include=COMPONENT_FIELDS),
        )
        for barcode, weld in {weld.input.barcode: weld for weld in sample.welds}.items()
    )
    session.flush()


def build_weld(sample: SampleWeld, welder_id: UUID) -> Weld:
    return Weld(
        **sample.input.model_dump(by_alias=False),
        id=sample.id,
        component_id=derive_component_id(sample.input.project_id, sample.input.barcode),
        welder_id=welder_id,
        status=WeldStatus.INVALID if sample.invalid_reason else WeldStatus.VALID,
        invalid_reason=sample.invalid_reason,
        note=sample.note,
        created_at=sample.input.started_at,
    )


def build_history(sample: SampleWeld, actor_id: UUID) -> list[WeldHistoryEntry]:
    texts = {WeldHistoryKind.NOTE: sample.note, WeldHistoryKind.INVALIDATION: sample.invalid_reason}
    return [
        WeldHistoryEntry(
            project_id=sample.input.project_id,
            weld_id=sample.id,
            actor_id=actor_id,
            kind=kind,
            text=text,
            created_at=sample.reviewed_at,
        )
        for kind, text in texts.items()
        if text
    ]


def add_samples(session: Session, samples: Samples) -> None:
    user_ids = {name: uuid4() for name in samples.accounts}
    session.add_all(
        User(id=user_ids[name], **account.model_dump(by_alias=False))
        for name, account in samples.accounts.items()
    )
    session.flush()
    for project in samples.projects:
        add_project(session, project, user_ids)

    welds = [weld for project in samples.projects for weld in project.welds]
    session.add_all(build_weld(weld, user_ids[weld.welder]) for weld in welds)
    session.flush()

    files = [store_jpeg(content) for content in samples.jpegs]
    for weld in welds:
        session.add_all(build_history(weld, user_ids["manager"]))
        session.add_all(
            Photo(
                **files[photo.variant],
                id=photo.id,
                project_id=weld.input.project_id,
                weld_id=weld.id,
                taken_at=photo.taken_at,
            )
            for photo in weld.photos
        )


def main() -> None:
    samples = Samples.model_validate_json(sys.stdin.read())
    with open_privileged_session() as session, session.begin():
        if session.scalar(select(User.id).limit(1)) is None:
            add_samples(session, samples)


if __name__ == "__main__":
    main()
