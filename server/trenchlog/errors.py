import logging
from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    VALIDATION_FAILED = "validation_failed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    INVALID_TOKEN = "invalid_token"
    INVALID_LINK = "invalid_link"
    NOT_A_MEMBER = "not_a_member"
    ROLE_NOT_ALLOWED = "role_not_allowed"
    PROJECT_COMPLETED = "project_completed"
    PROJECT_CONFLICT = "project_conflict"
    LAST_MANAGER = "last_manager"
    ALREADY_A_MEMBER = "already_a_member"
    INVITE_WRONG_ACCOUNT = "invite_wrong_account"
    INVITE_ALREADY_ACCEPTED = "invite_already_accepted"
    INVITE_REVOKED = "invite_revoked"
    INVITE_EXPIRED = "invite_expired"
    INVALID_SUCCESSOR = "invalid_successor"
    WELD_CONFLICT = "weld_conflict"
    DUPLICATE_UNIT_RECORD = "duplicate_unit_record"
    WELD_ALREADY_INVALID = "weld_already_invalid"
    NOT_WELD_AUTHOR = "not_weld_author"
    PHOTO_CONFLICT = "photo_conflict"
    PHOTO_LIMIT_REACHED = "photo_limit_reached"
    DATE_RANGE_REVERSED = "date_range_reversed"
    INVALID_DELIMITER = "invalid_delimiter"
    EXPORT_TOO_LARGE = "export_too_large"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"


STATUS_AND_MESSAGE: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.BAD_REQUEST: (400, "The request body cannot be parsed."),
    ErrorCode.VALIDATION_FAILED: (422, "The request has invalid fields."),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The route does not support this method."),
    ErrorCode.BODY_TOO_LARGE: (413, "The request body exceeds the route's size limit."),
    ErrorCode.RATE_LIMITED: (429, "The rate limit is exceeded; see the Retry-After header."),
    ErrorCode.INTERNAL_ERROR: (500, "The server failed to process the request."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "The database, Redis or file storage is unavailable."),
    ErrorCode.MAIL_UNAVAILABLE: (503, "The SMTP server did not accept the message."),
    ErrorCode.INVALID_CODE: (400, "The sign-in code is incorrect."),
    ErrorCode.CODE_EXPIRED: (400, "The sign-in code is expired, used or out of attempts."),
    ErrorCode.INVALID_TOKEN: (401, "The token is missing, invalid, expired or revoked."),
    ErrorCode.INVALID_LINK: (403, "The signed link is invalid or expired."),
    ErrorCode.NOT_A_MEMBER: (403, "The user is not a member of the project."),
    ErrorCode.ROLE_NOT_ALLOWED: (403, "The user's role does not permit this operation."),
    ErrorCode.PROJECT_COMPLETED: (409, "The project is completed and read-only."),
    ErrorCode.PROJECT_CONFLICT: (409, "The project id is already in use."),
    ErrorCode.LAST_MANAGER: (409, "The project would have no manager left."),
    ErrorCode.ALREADY_A_MEMBER: (409, "The email belongs to a member of the project."),
    ErrorCode.INVITE_WRONG_ACCOUNT: (403, "The invite is addressed to another email."),
    ErrorCode.INVITE_ALREADY_ACCEPTED: (409, "The invite is already accepted."),
    ErrorCode.INVITE_REVOKED: (409, "The invite is revoked."),
    ErrorCode.INVITE_EXPIRED: (409, "The invite is expired."),
    ErrorCode.INVALID_SUCCESSOR: (409, "The successor is not a candidate for the project."),
    ErrorCode.WELD_CONFLICT: (409, "The weld id exists with other values or another author."),
    ErrorCode.DUPLICATE_UNIT_RECORD: (409, "The unit record is stored under another weld id."),
    ErrorCode.WELD_ALREADY_INVALID: (409, "The weld is already invalid for another reason."),
    ErrorCode.NOT_WELD_AUTHOR: (403, "Only the author of a weld can add its photos."),
    ErrorCode.PHOTO_CONFLICT: (409, "The photo id exists with another file or weld."),
    ErrorCode.PHOTO_LIMIT_REACHED: (409, "The weld already has photoCount photos."),
    ErrorCode.DATE_RANGE_REVERSED: (422, "The date `from` is later than the date `to`."),
    ErrorCode.INVALID_DELIMITER: (
        422,
        "The delimiter must be a tab or one ASCII punctuation character other than a quote.",
    ),
    ErrorCode.EXPORT_TOO_LARGE: (422, "The export exceeds the weld limit; narrow the dates."),
    ErrorCode.INVALID_IMAGE: (422, "The file is not a complete JPEG image."),
    ErrorCode.IMAGE_TOO_LARGE: (422, "The image exceeds the pixel limit."),
}


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    INVALID = "invalid"


FIELD_ERROR_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}

ERROR_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] = Field(default_factory=dict)


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        *,
        fields: dict[str, FieldErrorCode] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.fields = fields or {}
        self.headers = headers

    def build_response(self) -> JSONResponse:
        status_code, message = STATUS_AND_MESSAGE[self.code]
        body = ErrorResponse(code=self.code, message=message, fields=self.fields)
        return JSONResponse(body.model_dump(exclude_defaults=True), status_code, self.headers)


def build_field_error(field_name: str, code: FieldErrorCode = FieldErrorCode.INVALID) -> ApiError:
    return ApiError(ErrorCode.VALIDATION_FAILED, fields={field_name: code})


def get_field_error_code(issue: Mapping[str, Any]) -> FieldErrorCode:
    if issue["type"] == "string_too_short" and issue["ctx"]["min_length"] == 1:
        return FieldErrorCode.REQUIRED
    return FIELD_ERROR_BY_PYDANTIC_TYPE.get(issue["type"], FieldErrorCode.INVALID)


def get_field_name(issue: Mapping[str, Any]) -> str:
    """Return the top-level field, or the request part ("body") if no field is at fault."""
    names: list[str] = [part for part in issue["loc"][:2] if isinstance(part, str)]
    return names[-1]


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {get_field_name(issue): get_field_error_code(issue) for issue in error.errors()}
        return ApiError(ErrorCode.VALIDATION_FAILED, fields=fields).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return ApiError(code, headers=error.headers).build_response()

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    @app.exception_handler(OSError)
    async def handle_unavailable_service(_: Request, error: Exception) -> JSONResponse:
        logger.error("Backing service failed: %s: %s", type(error).__name__, error)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE).build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and the ASGI server logs it.
        return ApiError(ErrorCode.INTERNAL_ERROR).build_response()
