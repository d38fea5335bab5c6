from flask import Blueprint

from samplecase.mail.tasks import send_due_emails

blueprint = Blueprint("mail_commands", __name__, cli_group=None)


@blueprint.cli.command("send-emails")
def run_send_emails() -> None:
    """Send the outbox's due emails, as the Celery worker does every minute."""
    send_due_emails()
