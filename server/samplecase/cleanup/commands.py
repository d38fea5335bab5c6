import click
from flask.cli import with_appcontext

from samplecase.cleanup.tasks import delete_unused_files


@click.command("delete-unused-files")
@with_appcontext
def run_delete_unused_files() -> None:
    """Delete unused files and expired rows, as the Celery worker does every day."""
    delete_unused_files()
