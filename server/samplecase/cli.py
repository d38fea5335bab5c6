"""The samplecase command. Each package registers its subcommands through a blueprint."""

from typing import Any

import click
from flask import Flask
from flask.cli import FlaskGroup

from samplecase.app import create_app
from samplecase.config import ConfigurationError
from samplecase.errors import ServiceError


class CommandGroup(FlaskGroup):
    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ServiceError as error:
            raise click.ClickException(str(error)) from error


def load_app() -> Flask:
    try:
        return create_app()
    except ConfigurationError as error:
        raise SystemExit(f"Error: {error}") from error


cli = CommandGroup(create_app=load_app, load_dotenv=False, help="Manage the Samplecase server.")
