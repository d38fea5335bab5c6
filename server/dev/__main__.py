"""Development commands: python -m dev --help."""

import json

import click

from dev.app import REPOSITORY_DIRECTORY, create_development_app


@click.group()
def cli() -> None:
    """Run the server with development defaults."""


@cli.command("openapi")
def write_openapi() -> None:
    """Write server/openapi.json from the routes."""
    spec_json = json.dumps(create_development_app().spec, indent=2, ensure_ascii=False)
    (REPOSITORY_DIRECTORY / "server" / "openapi.json").write_text(f"{spec_json}\n", "utf-8")


cli()
