"""Delivers the outbox. A failed email stays in it and is retried with backoff."""

import logging
from datetime import UTC, datetime, timedelta
from email.utils import parseaddr
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from celery.signals import worker_ready
from flask import current_app
from flask_mail import Message
from sqlalchemy import func, select

from samplecase.database import db
from samplecase.mail.models import OutgoingEmail
from samplecase.mail.smtp import mail
from samplecase.media.storage import resolve_path

MAX_RETRY_DELAY_MINUTES = 30

logger = logging.getLogger(__name__)


def get_sender_domain() -> str:
    _, address = parseaddr(current_app.config["MAIL_DEFAULT_SENDER"])
    return address.rpartition("@")[2].encode("idna").decode()


def build_message(email: OutgoingEmail) -> Message:
    """Every attempt has the same Message-ID and Date, by which mail systems drop a repeat."""
    message = Message(
        email.subject,
        recipients=[email.recipient],
        body=email.body,
        reply_to=email.reply_to,
        date=email.created_at.timestamp(),
    )
    message.msgId = f"<{email.id}@{get_sender_domain()}>"
    if email.pdf_path:
        message.attach(
            email.pdf_file_name, "application/pdf", resolve_path(email.pdf_path).read_bytes()
        )
    return message


def is_permanent_failure(error: Exception) -> bool:
    """Returns whether the address or the message itself was refused, so that no retry can work."""
    if isinstance(error, SMTPRecipientsRefused):
        return all(code >= 500 for code, _ in error.recipients.values())
    if isinstance(error, SMTPDataError):
        return error.smtp_code >= 500
    return isinstance(error, UnicodeError)


def deliver_email(email: OutgoingEmail) -> None:
    try:
        mail.send(build_message(email))
    except Exception as error:
        # The error's message can contain the recipient, so only its type is logged.
        logger.warning("email_id=%s was not sent: %s", email.id, type(error).__name__)
        if not is_permanent_failure(error):
            delay_minutes = min(2**email.failure_count, MAX_RETRY_DELAY_MINUTES)
            email.failure_count += 1
            email.next_attempt_at = datetime.now(UTC) + timedelta(minutes=delay_minutes)
            return
    db.session.delete(email)


@shared_task
def send_due_emails() -> None:
    # The row lock keeps concurrent runs from sending the same email.
    query = (
        select(OutgoingEmail)
        .where(OutgoingEmail.next_attempt_at <= func.now())
        .order_by(OutgoingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while email := db.session.scalar(query):
        deliver_email(email)
        db.session.commit()


@worker_ready.connect
def send_emails_at_startup(**_arguments: object) -> None:
    send_due_emails.delay()
