"""Who may use the back office, and the company to which its requests are scoped."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from flask import abort, current_app, redirect, request, url_for
from flask_wtf.csrf import CSRFProtect
from werkzeug import Response

from samplecase.accounts.browser_sessions import find_browser_user
from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import Role
from samplecase.admin.next_paths import get_requested_path
from samplecase.database import RecordT, get_record
from samplecase.limits import MAX_JSON_BYTES
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

ViewT = TypeVar("ViewT", bound=Callable[..., object])

CONTENT_SECURITY_POLICY = (
    # Bootstrap draws its check marks and arrows with data: images.
    "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; "
    "form-action 'self'; frame-ancestors 'none'"
)

csrf = CSRFProtect()
body_limits_by_view: dict[Callable[..., object], int] = {}


def accept_large_body(max_bytes: int) -> Callable[[ViewT], ViewT]:
    """Raises the request size limit of a view. Goes below the route decorator."""

    def register_view(view: ViewT) -> ViewT:
        body_limits_by_view[view] = max_bytes
        return view

    return register_view


def find_admin() -> User | None:
    user = find_browser_user()
    return user if user and user.role == Role.ADMIN else None


def get_admin() -> User:
    return find_admin() or abort(403)


def get_company() -> Company:
    return get_admin().company


def get_company_record(model: type[RecordT], record_id: UUID) -> RecordT:
    return get_record(model, record_id, company_id=get_admin().company_id)


def lock_on_submit(*groups: SyncGroup) -> None:
    """Locks groups for a POST, so that the records which the view then reads stay current."""
    if request.method == "POST":
        lock_sync_groups(get_admin().company_id, *groups)


def guard_request() -> Response | None:
    is_public = request.blueprint == "admin.sign_in" or request.endpoint == "admin.static"
    if not is_public and find_admin() is None:
        return redirect(url_for("admin.sign_in.sign_in", next=get_requested_path()))

    # The CSRF check reads the body, so the limits are set first.
    view = current_app.view_functions[str(request.endpoint)]
    request.max_content_length = body_limits_by_view.get(view)
    request.max_form_memory_size = MAX_JSON_BYTES
    csrf.protect()
    return None


def add_page_headers(response: Response) -> Response:
    # On a PDF, object-src would block the browser's own viewer.
    if response.mimetype == "text/html":
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response.headers["Referrer-Policy"] = "same-origin"
    return response
