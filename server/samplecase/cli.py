"""The samplecase command. It imports only the subcommand that runs, which halves its start-up."""

import gc
from typing import Any

import click
from flask import Flask
from flask.cli import FlaskGroup, NoAppException
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from werkzeug.utils import import_string

from samplecase.config import ConfigurationError
from samplecase.errors import ServiceError
from samplecase.garbage_collection import defer_garbage_collection

# These run in the base application. The others, such as run and db, get the whole one.
SERVICE_COMMAND_PATHS = {
    "create-company": "samplecase.accounts.commands:run_create_company",
    "create-user": "samplecase.accounts.commands:run_create_user",
    "delete-unused-files": "samplecase.cleanup.commands:run_delete_unused_files",
    "export-products": "samplecase.imports.commands:run_export_products",
    "import-products": "samplecase.imports.commands:run_import_products",
    "send-emails": "samplecase.mail.commands:run_send_emails",
}
COMMAND_PATHS = {**SERVICE_COMMAND_PATHS, "db": "flask_migrate.cli:db"}


def import_object(path: str) -> Any:
    """Keeps the imported modules' objects, which live until exit, out of garbage collection."""
    with defer_garbage_collection():
        imported_object = import_string(path)
        gc.freeze()
    return imported_object


class CommandGroup(FlaskGroup):
    def list_commands(self, ctx: click.Context) -> list[str]:
        return sorted({*self.commands, *COMMAND_PATHS})

    def get_command(self, ctx: click.Context, name: str) -> click.Command | None:
        if name not in COMMAND_PATHS:
            return super().get_command(ctx, name)
        command: click.Command = import_object(COMMAND_PATHS[name])
        return command

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ServiceError as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            raise click.ClickException(f"DATABASE_URL cannot be used: {error.orig}") from error
        except ProgrammingError as error:
            if isinstance(error.orig, UndefinedTable | UndefinedColumn):
                raise click.ClickException(f"{error.orig}. Run: samplecase db upgrade") from error
            raise


def load_app() -> Flask:
    command_name = click.get_current_context().find_root().invoked_subcommand
    factory_path = (
        "samplecase.base_app:create_base_app"
        if command_name in SERVICE_COMMAND_PATHS
        else "samplecase.app:create_app"
    )
    try:
        app: Flask = import_object(factory_path)()
    except ConfigurationError as error:
        raise NoAppException(str(error)) from error
    return app


cli = CommandGroup(create_app=load_app, load_dotenv=False, help="Manage the Samplecase server.")
