from contextlib import suppress
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

from sqlalchemy import func, select, update

from samplecase.accounts.services import request_password_reset
from samplecase.database import db
from samplecase.mail.models import OutgoingEmail
from samplecase.mail.smtp import mail
from samplecase.mail.tasks import send_due_emails
from tests import factories


def queue_and_commit(*users):
    for user in users:
        request_password_reset(user.email)
    db.session.commit()


def skip_retry_delay():
    db.session.execute(update(OutgoingEmail).values(next_attempt_at=func.now()))
    db.session.commit()


def test_email_is_not_sent_after_a_rollback(salesperson, sent_emails):
    request_password_reset(salesperson.email)

    db.session.rollback()
    send_due_emails()

    assert sent_emails == []


def test_sent_email_is_not_sent_again(salesperson, sent_emails):
    queue_and_commit(salesperson)

    send_due_emails()

    assert len(sent_emails) == 1


def test_email_that_is_repeated_after_a_crash_keeps_its_message_id(salesperson, sent_emails):
    with patch.object(mail, "send", side_effect=ConnectionRefusedError):
        queue_and_commit(salesperson)
    skip_retry_delay()
    expected_header = f"Message-ID: <{db.session.scalar(select(OutgoingEmail.id))}@localhost>"

    with patch.object(db.session, "commit", side_effect=SystemExit), suppress(SystemExit):
        send_due_emails.run()
    db.session.rollback()
    send_due_emails()

    assert [expected_header in email.as_string() for email in sent_emails] == [True, True]


def test_email_is_sent_when_the_mail_server_is_back(salesperson, sent_emails):
    with patch.object(mail, "send", side_effect=ConnectionRefusedError):
        queue_and_commit(salesperson)

    skip_retry_delay()
    send_due_emails()

    assert [email.recipients for email in sent_emails] == [[salesperson.email]]


def test_failed_email_is_not_retried_at_once(salesperson, sent_emails):
    with patch.object(mail, "send", side_effect=ConnectionRefusedError):
        queue_and_commit(salesperson)

    send_due_emails()

    assert sent_emails == []


def test_failed_email_does_not_hold_back_the_next(salesperson, admin):
    with patch.object(mail, "send", side_effect=[TimeoutError, None]):
        queue_and_commit(salesperson, admin)

    assert db.session.scalars(select(OutgoingEmail.failure_count)).all() == [1]


def test_email_to_a_nonexistent_address_is_dropped(salesperson):
    refusal = SMTPRecipientsRefused({salesperson.email: (550, b"No such user")})

    with patch.object(mail, "send", side_effect=refusal):
        queue_and_commit(salesperson)

    assert db.session.scalar(select(OutgoingEmail)) is None


def test_failed_email_shows_in_the_health_check(anonymous_api, salesperson):
    with patch.object(mail, "send", side_effect=ConnectionRefusedError):
        queue_and_commit(salesperson)

    health = anonymous_api.get("/health").json

    assert (health["status"], health["mail"]) == ("degraded", "down")


def test_line_break_in_a_name_stays_inside_the_subject(company, admin, sent_emails):
    owner = factories.create_salesperson(company, name="Lin\r\nWei")

    factories.create_quotation(owner, number="LW-1")

    assert sent_emails[0].subject == "New quotation LW-1 from Lin Wei"
