"""Renders every API error as {code, message, details}."""

from typing import Any

from apiflask import APIFlask, HTTPError
from flask import request

from samplecase.errors import ErrorCode, InvalidValueError, LimitExceededError, ServiceError
from samplecase.schemas import ApiError

ErrorResponse = tuple[dict[str, Any], int]

CODES_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


def render_service_error(error: ServiceError) -> ErrorResponse:
    return ApiError.from_service_error(error).model_dump(mode="json"), error.status_code


def convert_http_error(error: HTTPError) -> ApiError:
    if error.status_code == 413 and request.max_content_length:
        return ApiError.from_service_error(
            LimitExceededError("request_bytes", limit=request.max_content_length)
        )

    if error.status_code == 422 and error.detail:
        # APIFlask's detail is {location: {field: [message]}}.
        [messages_by_field] = error.detail.values()
        field, messages = next(iter(messages_by_field.items()))
        return ApiError.from_service_error(
            InvalidValueError(f"{field}: {messages[0]}", field=field)
        )

    code = CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    return ApiError(code=code, message=error.message or "", details={})


def render_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    return convert_http_error(error).model_dump(mode="json"), error.status_code, error.headers


def init_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    app.register_error_handler(ServiceError, render_service_error)
