import re
from datetime import date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from trenchlog.pagination import Page
from trenchlog.projects.models import ProjectStatus, Role
from trenchlog.schemas import EmptyAsNone, Name, OptionalName, OptionalText, Schema, Trimmed

MAX_ADDRESS_LENGTH = 300

# What a phone with a fixed offset reports: GMT+01:00 on Android and GMT+0100 on iOS.
WHOLE_HOUR_OFFSET = re.compile(r"GMT([+-]\d\d):?00")


@cache
def list_time_zones() -> set[str]:
    # These two files of the time zone database name no zone that a phone knows.
    return available_timezones() - {"Factory", "localtime"}


def normalize_time_zone(name: str) -> str:
    if offset := WHOLE_HOUR_OFFSET.fullmatch(name):
        # IANA's names for fixed offsets have the opposite sign.
        name = f"Etc/GMT{-int(offset[1]):+}"
    if name not in list_time_zones():
        raise ValueError("timeZone must be an IANA time zone name")
    return name


class ProjectInput(Schema):
    name: Name
    site_address: Annotated[str | None, Field(max_length=MAX_ADDRESS_LENGTH), Trimmed, EmptyAsNone]
    client_name: OptionalName
    start_date: date | None
    notes: OptionalText


class ProjectCreate(ProjectInput):
    id: UUID = Field(description="Generated on the device, which makes a retry idempotent.")
    time_zone: Annotated[str, AfterValidator(normalize_time_zone)] = Field(
        examples=["Europe/Berlin"]
    )


class Project(Schema):
    id: UUID
    name: str
    site_address: str | None
    client_name: str | None
    start_date: date | None
    notes: str | None
    time_zone: str
    status: ProjectStatus
    completed_at: datetime | None
    created_at: datetime
    role: Role = Field(description="The caller's role.")
    weld_count: int
    last_weld_at: datetime | None


class ProjectPage(Page[Project]):
    pass


class Member(Schema):
    user_id: UUID
    display_name: str | None
    email: str | None
    company: str | None
    role: Role
    added_at: datetime


class MemberPage(Page[Member]):
    pass
