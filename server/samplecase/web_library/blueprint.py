"""The web library at /library: the documents for a phone's browser, such as WeChat's."""

from apiflask import APIBlueprint
from flask import render_template, request
from flask_babel import gettext as _
from werkzeug import Response
from werkzeug.exceptions import Gone, HTTPException

from samplecase.admin.access import add_page_headers, csrf
from samplecase.admin.error_pages import describe_error, get_status_code, refuse_unknown_path
from samplecase.admin.next_paths import get_requested_path
from samplecase.errors import ServiceError
from samplecase.web_library import pages, sign_in
from samplecase.web_library.sessions import find_library_session, get_library_user

PUBLIC_ENDPOINTS = {
    "web_library.pages.download_signed_file",
    "web_library.sign_in.finish_wechat_authorization",
    "web_library.sign_in.sign_in",
    "web_library.static",
}

blueprint = APIBlueprint(
    "web_library",
    __name__,
    url_prefix="/library",
    static_folder="static",
    template_folder="templates",
    enable_openapi=False,
)


def guard_request() -> Response | None:
    if request.endpoint not in PUBLIC_ENDPOINTS and find_library_session() is None:
        return sign_in.redirect_to_sign_in(get_requested_path())
    csrf.protect()
    return None


def handle_error(error: HTTPException | ServiceError) -> tuple[str, int]:
    if isinstance(error, Gone):
        title, advice = _("This link no longer works"), _("Open the document in the library again.")
    else:
        title, advice = describe_error(error)
    page = render_template("web_library/error.html", title=title, advice=advice)
    return page, get_status_code(error)


blueprint.before_request(guard_request)
blueprint.after_request(add_page_headers)
blueprint.register_error_handler(HTTPException, handle_error)
blueprint.register_error_handler(ServiceError, handle_error)
blueprint.add_url_rule("/<path:path>", view_func=refuse_unknown_path)
blueprint.add_app_template_global(get_library_user)
blueprint.register_blueprint(pages.blueprint)
blueprint.register_blueprint(sign_in.blueprint)
