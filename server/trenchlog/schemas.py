"""The base model and the field types that several packages share."""

import re
from datetime import UTC, datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 2000
MAX_EMAIL_LENGTH = 254

SURROGATE = re.compile(r"[\ud800-\udfff]")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def make_storable(value: object) -> object:
    """PostgreSQL cannot store U+0000 or a lone surrogate, and a saved weld cannot be edited."""
    if not isinstance(value, str):
        return value
    return SURROGATE.sub("\N{REPLACEMENT CHARACTER}", value.replace("\0", ""))


def clean_text(value: object) -> object:
    value = make_storable(value)
    return value.strip() if isinstance(value, str) else value


def clean_line(value: object) -> object:
    value = make_storable(value)
    return " ".join(value.split()) if isinstance(value, str) else value


def convert_empty_to_none(value: str | None) -> str | None:
    return value or None


def normalize_email(value: str) -> str:
    address = validate_email(
        value, check_deliverability=False, allow_smtputf8=False, allow_display_name=True
    )
    if "=?" in address.local_part:
        # The To header would decode it as an encoded word (RFC 2047), to another recipient.
        raise ValueError('the local part must not contain "=?"')
    return f"{address.local_part}@{address.ascii_domain}".lower()


Storable = BeforeValidator(make_storable)
Trimmed = BeforeValidator(clean_text)
SingleLine = BeforeValidator(clean_line)
EmptyAsNone = AfterValidator(convert_empty_to_none)

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SingleLine]
OptionalName = Annotated[str | None, Field(max_length=MAX_NAME_LENGTH), SingleLine, EmptyAsNone]
Text = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH), Trimmed]
OptionalText = Annotated[str | None, Field(max_length=MAX_TEXT_LENGTH), Trimmed, EmptyAsNone]
Email = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_EMAIL_LENGTH),
    Field(json_schema_extra={"format": "email"}),
    Trimmed,
    AfterValidator(normalize_email),
]

# A unit reports a record's age and its own clock as 32-bit seconds, which spans 136 years in
# either direction. The bounds keep time zone conversions inside the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1800, 1, 1, tzinfo=UTC), le=datetime(2300, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
