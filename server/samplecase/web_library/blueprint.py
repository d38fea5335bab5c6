"""The web library at /library: the documents for a phone's browser, such as WeChat's."""

from apiflask import APIBlueprint
from flask import render_template, request
from flask_babel import gettext as _
from flask_wtf.csrf import CSRFError
from werkzeug import Response
from werkzeug.exceptions import Gone, HTTPException

from samplecase.admin.access import add_page_headers, csrf
from samplecase.admin.error_pages import describe_status, refuse_unknown_path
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
        next_path = request.full_path.removesuffix("?") if request.method == "GET" else None
        return sign_in.redirect_to_sign_in(next_path)
    csrf.protect()
    return None


def render_error_page(error: HTTPException | ServiceError) -> tuple[str, int]:
    status_code = error.status_code if isinstance(error, ServiceError) else error.code or 500
    if isinstance(error, Gone):
        title, advice = _("This link no longer works"), _("Open the document in the library again.")
    elif isinstance(error, CSRFError):
        title, advice = _("This form has expired"), _("Reload the page and try again.")
    else:
        title, advice = describe_status(status_code)
    return render_template("web_library/error.html", title=title, advice=advice), status_code


blueprint.before_request(guard_request)
blueprint.after_request(add_page_headers)
blueprint.register_error_handler(HTTPException, render_error_page)
blueprint.register_error_handler(ServiceError, render_error_page)
blueprint.add_url_rule("/<path:path>", view_func=refuse_unknown_path)
blueprint.add_app_template_global(get_library_user)
blueprint.register_blueprint(pages.blueprint)
blueprint.register_blueprint(sign_in.blueprint)
