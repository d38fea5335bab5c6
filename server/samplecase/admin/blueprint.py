"""The back office at /admin. Its guard, CSRF check and headers apply to every page blueprint."""

from apiflask import APIBlueprint
from flask import Flask
from flask_babel import get_locale
from flask_bootstrap import Bootstrap5

from samplecase import labels
from samplecase.admin.access import add_page_headers, csrf, get_admin, guard_request
from samplecase.admin.error_pages import register_error_pages
from samplecase.admin.formatting import TEMPLATE_FILTERS
from samplecase.admin.lists import build_list_url
from samplecase.admin.menu import build_menu
from samplecase.admin.views import (
    categories,
    client_fields,
    clients,
    company,
    dashboard,
    documents,
    exports,
    imports,
    library,
    media,
    pickers,
    product_actions,
    products,
    promotions,
    quotations,
    search,
    sign_in,
    tags,
    team,
)
from samplecase.i18n import LANGUAGE_NAMES

PAGE_BLUEPRINTS = (
    categories.blueprint,
    client_fields.blueprint,
    clients.blueprint,
    company.blueprint,
    dashboard.blueprint,
    documents.blueprint,
    exports.blueprint,
    imports.blueprint,
    library.blueprint,
    media.blueprint,
    pickers.blueprint,
    product_actions.blueprint,
    products.blueprint,
    promotions.blueprint,
    quotations.blueprint,
    search.blueprint,
    sign_in.blueprint,
    tags.blueprint,
    team.blueprint,
)

blueprint = APIBlueprint(
    "admin",
    __name__,
    url_prefix="/admin",
    static_folder="static",
    template_folder="templates",
    enable_openapi=False,
)
blueprint.before_request(guard_request)
blueprint.after_request(add_page_headers)
register_error_pages(blueprint)
for page_blueprint in PAGE_BLUEPRINTS:
    blueprint.register_blueprint(page_blueprint)


def init_admin(app: Flask) -> None:
    app.config.update(
        BOOTSTRAP_SERVE_LOCAL=True,
        # The API has no cookies; guard_request checks the pages.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A form that stays open for hours must still save.
        WTF_CSRF_TIME_LIMIT=None,
    )
    Bootstrap5(app)
    csrf.init_app(app)
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_env.globals.update(
        build_list_url=build_list_url,
        build_menu=build_menu,
        get_admin=get_admin,
        get_locale=get_locale,
        labels=labels,
        language_names=LANGUAGE_NAMES,
    )
    app.register_blueprint(blueprint)
