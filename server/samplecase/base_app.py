"""The part of the application that services need. app.py adds the routes and pages to it."""

import os

from flask import Flask

from samplecase.config import load_config
from samplecase.database import db
from samplecase.i18n import init_i18n
from samplecase.jobs import init_jobs
from samplecase.logs import init_logs
from samplecase.mail.smtp import mail


def init_base_app(app: Flask) -> None:
    init_logs(app)
    init_jobs(app)
    init_i18n(app)
    db.init_app(app)
    mail.init_app(app)


def create_base_app() -> Flask:
    app = Flask("samplecase", static_folder=None)
    app.config.update(load_config(os.environ))
    init_base_app(app)
    return app
