"""Errors that service functions raise. The API maps each to its status_code and code."""

from enum import StrEnum

from pydantic import JsonValue


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    CLIENT_NOT_FOUND = "client_not_found"
    DISCOUNT_NOT_ALLOWED = "discount_not_allowed"
    FORBIDDEN = "forbidden"
    INTERNAL_ERROR = "internal_error"
    INVALID_CREDENTIALS = "invalid_credentials"
    LIMIT_EXCEEDED = "limit_exceeded"
    NOT_FOUND = "not_found"
    NUMBER_TAKEN = "number_taken"
    RATE_LIMITED = "rate_limited"
    SKU_NOT_FOUND = "sku_not_found"
    TOTALS_MISMATCH = "totals_mismatch"
    UNAUTHORIZED = "unauthorized"
    UNSUPPORTED_FILE = "unsupported_file"
    VALIDATION_FAILED = "validation_failed"


class ServiceError(Exception):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED

    def __init__(self, message: str, **details: JsonValue) -> None:
        super().__init__(message)
        self.details = details


class NotFoundError(ServiceError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class InvalidValueError(ServiceError):
    """The value of one field is refused."""

    def __init__(self, message: str, *, field: str) -> None:
        super().__init__(message, field=field)
        self.field = field


class DuplicateValueError(InvalidValueError):
    """Another record has the same value in a unique field."""

    def __init__(self, *, field: str, value: str) -> None:
        super().__init__(f"{field}={value!r} is already in use", field=field)
        self.value = value


class LimitExceededError(ServiceError):
    code = ErrorCode.LIMIT_EXCEEDED

    def __init__(self, name: str, *, limit: int) -> None:
        super().__init__(f"{name} must be at most {limit}", name=name, limit=limit)
        self.name = name
        self.limit = limit


class IncompleteUploadError(ServiceError):
    status_code = 400
    code = ErrorCode.BAD_REQUEST


class UnsupportedFileError(ServiceError):
    code = ErrorCode.UNSUPPORTED_FILE
