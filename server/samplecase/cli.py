"""The samplecase command. Each package registers its subcommands through a blueprint."""

from typing import Any

import click
from flask import Flask
from flask.cli import FlaskGroup, NoAppException
from flask_migrate.cli import db as migration_commands  # type: ignore[import-not-found]
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from samplecase.app import BLUEPRINTS, create_app
from samplecase.config import ConfigurationError
from samplecase.errors import ServiceError


class CommandGroup(FlaskGroup):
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
    try:
        return create_app()
    except ConfigurationError as error:
        raise NoAppException(str(error)) from error


cli = CommandGroup(create_app=load_app, load_dotenv=False, help="Manage the Samplecase server.")

# Adding the commands here as well lets --help list them before the environment is set.
cli.add_command(migration_commands)
for blueprint in BLUEPRINTS:
    for command in blueprint.cli.commands.values():
        cli.add_command(command)
