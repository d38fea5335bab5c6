import click
from flask.cli import with_appcontext

from samplecase.mail.tasks import send_due_emails


@click.command("send-emails")
@with_appcontext
def run_send_emails() -> None:
    """Send the outbox's due emails, as the Celery worker does every minute."""
    send_due_emails()
