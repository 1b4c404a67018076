import re
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from trenchlog.schemas import Email, Schema
from trenchlog.users.schemas import User

CODE_LENGTH = 6


def remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


Token = Annotated[str, StringConstraints(max_length=1000)]


class CodeRequest(Schema):
    email: Email


class SignInInput(Schema):
    email: Email
    code: Annotated[
        str,
        StringConstraints(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"),
        BeforeValidator(remove_separators),
    ]


class RefreshTokenInput(Schema):
    refresh_token: Token


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    user: User
