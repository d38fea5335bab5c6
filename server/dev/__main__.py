"""Development commands: python -m dev --help."""

import getpass
import json
import logging
import shutil

import click
import psycopg
from flask_migrate import upgrade
from sqlalchemy import select
from werkzeug import run_simple

from dev.app import (
    DEFAULT_PORT,
    OPENAPI_PATH,
    create_development_app,
    get_database_url,
    get_default_media_directory,
)
from dev.databases import create_database, drop_database
from dev.seed.company import seed_demo
from dev.translations import find_untranslated_messages, format_entry
from samplecase.accounts.models import Company
from samplecase.database import db
from samplecase.documents.events import init_event_server


@click.group()
def cli() -> None:
    """Run the server with development defaults."""


@cli.command("prepare")
@click.option("--seed/--no-seed", default=True, help="Add the demo company to an empty database.")
def prepare_database(seed: bool) -> None:
    """Create and migrate the database at DATABASE_URL."""
    try:
        create_database(get_database_url())
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise click.ClickException(
            f"Cannot connect to PostgreSQL ({reason}). Start it and create your role with "
            f"`sudo -u postgres createuser --createdb {getpass.getuser()}`, or set DATABASE_URL."
        ) from error
    except psycopg.errors.InsufficientPrivilege as error:
        raise click.ClickException(
            "Your PostgreSQL role cannot create databases. Grant it CREATEDB, or set DATABASE_URL."
        ) from error

    with create_development_app().app_context():
        upgrade()
        if seed and db.session.scalar(select(Company.id).limit(1)) is None:
            click.echo("Adding the demo company...")
            seed_demo()
            db.session.commit()


@cli.command("serve")
@click.option("--host", default="127.0.0.1", envvar="SERVER_HOST", show_envvar=True)
@click.option("--port", default=DEFAULT_PORT)
def serve_app(host: str, port: int) -> None:
    """Serve the API, the web pages and the Socket.IO events."""
    # The application logs each request itself.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_development_app(port)
    init_event_server(app, async_mode="threading")
    run_simple(host, port, app, threaded=True)


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker and its schedule. Requires REDIS_URL."""
    app = create_development_app()
    media_directory = app.config["MEDIA_DIRECTORY"]
    media_directory.mkdir(parents=True, exist_ok=True)
    schedule_option = f"--schedule={media_directory / 'celerybeat-schedule'}"
    app.extensions["celery"].worker_main(
        ["--quiet", "worker", "--concurrency=2", "--beat", schedule_option]
    )


@cli.command("drop")
def delete_data() -> None:
    """Drop the database at DATABASE_URL and delete its default media directory."""
    drop_database(get_database_url())
    shutil.rmtree(get_default_media_directory(), ignore_errors=True)


@cli.command("openapi")
@click.option("--check", is_flag=True, help="Write nothing, and fail when the file is stale.")
def write_openapi(check: bool) -> None:
    """Write server/openapi.json from the routes."""
    spec_json = json.dumps(create_development_app().spec, indent=2, ensure_ascii=False) + "\n"
    if not check:
        OPENAPI_PATH.write_text(spec_json, "utf-8")
    elif OPENAPI_PATH.read_text("utf-8") != spec_json:
        raise click.ClickException("server/openapi.json is stale: run `npm run generate:api`.")


@cli.command("translations")
def print_untranslated_messages() -> None:
    """Print an entry to complete for each message without a Chinese translation."""
    for message_id, path in find_untranslated_messages().items():
        click.echo(f"#: {path}\n{format_entry(message_id)}")


if __name__ == "__main__":
    cli()
