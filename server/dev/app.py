"""The application with development defaults. Email is printed instead of sent."""

import os
from pathlib import Path

from apiflask import APIFlask
from flask import Flask
from flask_mail import Message, email_dispatched
from sqlalchemy import make_url

from samplecase.app import create_app
from samplecase.config import load_config

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
OPENAPI_PATH = REPOSITORY_DIRECTORY / "server" / "openapi.json"
DEFAULT_PORT = 8000


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///samplecase_dev"


def get_default_media_directory() -> Path:
    return REPOSITORY_DIRECTORY / ".data" / "media" / str(make_url(get_database_url()).database)


def print_email(_app: Flask, message: Message) -> None:
    lines = [f"To: {message.recipients[0]}", f"Subject: {message.subject}"]
    lines += [f"Attachment: {attachment.filename}" for attachment in message.attachments]
    print("", *lines, "", message.body, sep="\n", flush=True)


def create_development_app(port: int = DEFAULT_PORT) -> APIFlask:
    defaults = {
        "SECRET_KEY": "development-only-secret-key-for-samplecase",
        "MEDIA_DIRECTORY": str(get_default_media_directory()),
        "PUBLIC_URL": f"http://localhost:{port}",
    }
    config = load_config({**defaults, **os.environ, "DATABASE_URL": get_database_url()})
    app = create_app(
        {
            **config,
            "MAIL_SUPPRESS_SEND": "MAIL_SERVER" not in os.environ,
            "TEMPLATES_AUTO_RELOAD": True,
        }
    )
    email_dispatched.connect(print_email, app)
    return app
