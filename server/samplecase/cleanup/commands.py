from flask import Blueprint

from samplecase.cleanup.tasks import delete_unused_files

blueprint = Blueprint("cleanup_commands", __name__, cli_group=None)


@blueprint.cli.command("delete-unused-files")
def run_delete_unused_files() -> None:
    """Delete old imports, exports and unused media, as the Celery worker does every day."""
    delete_unused_files()
