"""The error codes of the API and the exception that services raise."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    VALIDATION_ERROR = auto()
    INVALID_CODE = auto()
    UNKNOWN_TYPE = auto()
    UNKNOWN_COUNTRY = auto()
    TAKEN_AT_IN_FUTURE = auto()
    INVALID_IMAGE = auto()
    IMAGE_DIMENSIONS_EXCEEDED = auto()
    UNAUTHORIZED = auto()
    PROFILE_REQUIRED = auto()
    ACCOUNT_BANNED = auto()
    OWN_SPOTTING = auto()
    MEMBERSHIP_REQUIRED = auto()
    NOT_FOUND = auto()
    MEMBER_NUMBER_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    DUPLICATE_VOTE = auto()
    VOTING_CLOSED = auto()
    TYPE_CHANGED = auto()
    TYPE_LOCKED = auto()
    SPOTTING_ID_CONFLICT = auto()
    MEMBER_NUMBER_LINKED = auto()
    EMAIL_REQUIRED = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_IMAGE_FORMAT = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_ERROR: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.UNKNOWN_TYPE: 400,
    ErrorCode.UNKNOWN_COUNTRY: 400,
    ErrorCode.TAKEN_AT_IN_FUTURE: 400,
    ErrorCode.INVALID_IMAGE: 400,
    ErrorCode.IMAGE_DIMENSIONS_EXCEEDED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.PROFILE_REQUIRED: 403,
    ErrorCode.ACCOUNT_BANNED: 403,
    ErrorCode.OWN_SPOTTING: 403,
    ErrorCode.MEMBERSHIP_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.MEMBER_NUMBER_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DUPLICATE_VOTE: 409,
    ErrorCode.VOTING_CLOSED: 409,
    ErrorCode.TYPE_CHANGED: 409,
    ErrorCode.TYPE_LOCKED: 409,
    ErrorCode.SPOTTING_ID_CONFLICT: 409,
    ErrorCode.MEMBER_NUMBER_LINKED: 409,
    ErrorCode.EMAIL_REQUIRED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_IMAGE_FORMAT: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """An expected failure. `message` is for developers; clients branch on `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers = headers or {}

    @property
    def status_code(self) -> int:
        return STATUS_BY_ERROR_CODE[self.code]
