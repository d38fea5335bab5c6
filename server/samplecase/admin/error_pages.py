from typing import NoReturn

from flask import Blueprint, abort, render_template, request
from flask_babel import gettext as _
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

from samplecase.admin.access import find_admin
from samplecase.database import db
from samplecase.errors import ServiceError
from samplecase.limits import MEGABYTE


def get_status_code(error: HTTPException | ServiceError) -> int:
    return error.status_code if isinstance(error, ServiceError) else error.code or 500


def describe_error(error: HTTPException | ServiceError) -> tuple[str, str]:
    """Returns the title and the advice."""
    if isinstance(error, CSRFError):
        return _("This form has expired"), _("Reload the page and try again.")
    match get_status_code(error):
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


def refuse_file(advice: str) -> tuple[str, int]:
    return render_error_page(422, _("This file cannot be used"), advice)


def handle_error(error: HTTPException | ServiceError) -> tuple[str, int]:
    return render_error_page(get_status_code(error), *describe_error(error))


def refuse_unknown_path(path: str) -> NoReturn:
    abort(404)


def register_error_pages(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(HTTPException, handle_error)
    blueprint.register_error_handler(ServiceError, handle_error)
    # A blueprint's handlers see only the requests that match one of its routes.
    blueprint.add_url_rule("/<path:path>", view_func=refuse_unknown_path)
