from typing import NoReturn

from flask import Blueprint, abort, render_template, request
from flask_babel import gettext as _
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

from samplecase.admin.access import find_admin
from samplecase.database import db
from samplecase.errors import ServiceError
from samplecase.limits import MEGABYTE


def describe_status(status_code: int) -> tuple[str, str]:
    """Returns the title and the advice for status_code."""
    match status_code:
        case 404 | 405:
            return _("Page not found"), _("It may have been deleted, or the address is mistyped.")
        case 413:
            limit = (request.max_content_length or 0) // MEGABYTE
            return _("That is too large"), _("The limit is %(limit)d MB.", limit=limit)
        case 429:
            return _("Too many attempts"), _("Wait a while, then try again.")
        case _:
            return _("Something went wrong"), _("Go back and try again.")


def render_error_page(status_code: int, title: str, advice: str) -> tuple[str, int]:
    # The page reads the user and the menu, which a failed transaction would refuse.
    db.session.rollback()
    has_menu = find_admin() is not None
    page = render_template("admin/error.html", title=title, advice=advice, has_menu=has_menu)
    return page, status_code


def render_http_error(error: HTTPException) -> tuple[str, int]:
    status_code = error.code or 500
    return render_error_page(status_code, *describe_status(status_code))


def render_service_error(error: ServiceError) -> tuple[str, int]:
    return render_error_page(error.status_code, *describe_status(error.status_code))


def render_csrf_error(_error: Exception) -> tuple[str, int]:
    return render_error_page(400, _("This form has expired"), _("Reload the page and try again."))


def refuse_unknown_path(path: str) -> NoReturn:
    abort(404)


def register_error_pages(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(HTTPException, render_http_error)
    blueprint.register_error_handler(ServiceError, render_service_error)
    blueprint.register_error_handler(CSRFError, render_csrf_error)
    # A blueprint's handlers see only the requests that match one of its routes.
    blueprint.add_url_rule("/<path:path>", view_func=refuse_unknown_path)
