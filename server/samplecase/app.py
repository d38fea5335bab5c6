"""The application factory."""

import gc
import os
from collections.abc import Mapping
from importlib.metadata import version
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import Response, request
from flask.json.provider import DefaultJSONProvider
from flask_compress import Compress
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from samplecase.accounts import routes as account_routes
from samplecase.accounts.authentication import jwt
from samplecase.accounts.browser_sessions import login_manager
from samplecase.accounts.rate_limits import limiter
from samplecase.admin.blueprint import init_admin
from samplecase.base_app import init_base_app
from samplecase.clients import routes as client_routes
from samplecase.config import load_config
from samplecase.database import db
from samplecase.documents.events import init_event_publisher
from samplecase.error_handlers import init_error_handlers
from samplecase.health import routes as health_routes
from samplecase.media import routes as media_routes
from samplecase.openapi import init_openapi
from samplecase.quotations import routes as quotation_routes
from samplecase.sync import routes as sync_routes
from samplecase.web_library.blueprint import blueprint as web_library_blueprint

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"

BLUEPRINTS = (
    account_routes.blueprint,
    sync_routes.blueprint,
    client_routes.blueprint,
    quotation_routes.blueprint,
    media_routes.blueprint,
    health_routes.blueprint,
    web_library_blueprint,
)


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask answers a ValueError with 400.
            raise ValueError("the JSON document is nested too deeply") from error


class SamplecaseApp(APIFlask):
    json_provider_class = JsonProvider

    def log_exception(self, exc_info: Any) -> None:
        # Flask's own message has the request's path, which can contain a token.
        self.logger.error("Exception on %s %s", request.method, request.url_rule, exc_info=exc_info)


def add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_app(config: Mapping[str, Any] | None = None) -> APIFlask:
    """config defaults to load_config(os.environ)."""
    app = SamplecaseApp(
        "samplecase",
        title="Samplecase API",
        version=version("samplecase"),
        spec_path=None,
        docs_path=None,
        # Bootstrap-Flask serves its files under this path.
        static_url_path="/static",
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(config or load_config(os.environ))
    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    init_base_app(app)
    init_error_handlers(app)
    init_openapi(app)
    init_event_publisher(app)
    init_admin(app)
    jwt.init_app(app)
    limiter.init_app(app)
    login_manager.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    app.after_request(add_security_headers)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    # Otherwise each full collection pauses a request to rescan the modules' objects.
    gc.freeze()
    return app
