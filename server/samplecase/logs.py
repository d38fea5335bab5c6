"""Logging with a request id. Lines name the route pattern, since a URL can contain a token."""

import logging
import re
import time
from uuid import uuid4

import psycopg
from flask import Flask, Response, g, has_request_context, request
from sqlalchemy import Engine, ExceptionContext, event

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = logging.getLogger("samplecase.requests")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


log_handler = logging.StreamHandler()
log_handler.addFilter(add_request_id)
log_handler.setFormatter(
    logging.Formatter("%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s")
)


@event.listens_for(Engine, "handle_error")
def remove_error_detail(context: ExceptionContext) -> None:
    """Keeps only a PostgreSQL error's first line: its DETAIL line quotes the failing row."""
    if isinstance(context.original_exception, psycopg.Error):
        for error in (context.original_exception, context.sqlalchemy_exception):
            if error and error.args:
                error.args = (str(error.args[0]).partition("\n")[0],)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_usable = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_usable else uuid4().hex
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "%s %s status=%d duration_ms=%d",
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        (time.perf_counter() - g.request_start_time) * 1000,
    )
    return response


def init_logs(app: Flask) -> None:
    package_logger = logging.getLogger("samplecase")
    package_logger.setLevel(logging.INFO)
    package_logger.addHandler(log_handler)
    app.before_request(start_request)
    app.after_request(log_response)
