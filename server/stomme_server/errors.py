from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any

from stomme_server.schemas import ResponseModel


class ErrorCode(StrEnum):
    MALFORMED_BODY = "malformed_body"
    INVALID_TOKEN = "invalid_token"
    WRONG_HOME = "wrong_home"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    INVITER_REQUIRED = "inviter_required"
    INVITER_CANNOT_LEAVE = "inviter_cannot_leave"
    MEMBER_LIMIT_REACHED = "member_limit_reached"
    RECORD_QUOTA_EXCEEDED = "record_quota_exceeded"
    FILE_QUOTA_EXCEEDED = "file_quota_exceeded"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    TOO_MANY_RECORDS = "too_many_records"
    INVALID_REQUEST = "invalid_request"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    TOO_MANY_HOMES = "too_many_homes"
    DATABASE_UNAVAILABLE = "database_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"


# The app makes its copy read-only on 401 and 403, so both mean only "no access to this home".
# A request that the caller's role does not allow is therefore a 409.
STATUS_BY_CODE = {
    ErrorCode.MALFORMED_BODY: 400,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.WRONG_HOME: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.INVITER_REQUIRED: 409,
    ErrorCode.INVITER_CANNOT_LEAVE: 409,
    ErrorCode.MEMBER_LIMIT_REACHED: 409,
    ErrorCode.RECORD_QUOTA_EXCEEDED: 409,
    ErrorCode.FILE_QUOTA_EXCEEDED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_RECORDS: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.CHECKSUM_MISMATCH: 422,
    ErrorCode.TOO_MANY_HOMES: 429,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
}


class ErrorResponse(ResponseModel):
    """`code` is stable. `message` is for developers and can change."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_TOKEN,
            "The token is missing, unknown, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Returns a route's OpenAPI `responses` for `codes`."""
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Names the first invalid field and the rule that it breaks, without its value."""
    location = ".".join(str(part) for part in errors[0]["loc"])
    return f"{location}: {errors[0]['msg']}"[:200]
