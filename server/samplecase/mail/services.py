from collections.abc import Mapping

from flask import current_app

from samplecase.accounts.schemas import Language
from samplecase.database import db
from samplecase.jobs import enqueue_after_commit
from samplecase.mail.models import OutgoingEmail
from samplecase.mail.tasks import send_due_emails


def queue_email(
    template_name: str,
    *,
    recipient: str,
    language: Language,
    context: Mapping[str, object],
    reply_to: str | None = None,
    pdf_path: str | None = None,
    pdf_file_name: str | None = None,
) -> None:
    """Adds an email to the outbox in the current transaction. Delivery follows the commit.

    The first paragraph of templates/email/<language>/<template_name>.txt is the subject.
    """
    template = current_app.jinja_env.get_template(f"email/{language}/{template_name}.txt")
    subject, _, body = template.render(context).partition("\n\n")
    email = OutgoingEmail(
        recipient=recipient,
        reply_to=reply_to,
        subject=" ".join(subject.split()),
        body=body,
        pdf_path=pdf_path,
        pdf_file_name=pdf_file_name,
    )
    db.session.add(email)
    enqueue_after_commit(send_due_emails)
