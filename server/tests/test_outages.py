"""Runs gunicorn and the Celery worker while Redis and the mail server are down, then back."""

from contextlib import contextmanager

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from tests.factories import PDF_BYTES
from tests.http_client import HttpClient
from tests.processes import (
    get_port,
    requires_redis,
    reserve_port,
    run_gunicorn,
    run_worker,
    wait_until,
)


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture(scope="module")
def server_without_redis_or_mail(environment):
    with reserve_port() as refusing_socket:
        settings = {
            "REDIS_URL": f"redis://127.0.0.1:{get_port(refusing_socket)}",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(get_port(refusing_socket)),
        }
        with run_gunicorn(["samplecase.app:create_app()"], environment | settings) as port:
            yield HttpClient(port)


@contextmanager
def run_worker_with_mail_server(environment, working_directory):
    with reserve_port() as smtp_socket:
        smtp_port = get_port(smtp_socket)
    settings = {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": str(smtp_port)}
    inbox = Inbox()
    smtp_server = Controller(inbox, hostname="127.0.0.1", port=smtp_port)
    smtp_server.start()
    try:
        with run_worker(environment | settings, "--beat", cwd=working_directory):
            yield inbox
    finally:
        smtp_server.stop()


def test_login_submission_and_sync_work(server_without_redis_or_mail, admin, salesperson):
    server_without_redis_or_mail.submit_quotation(salesperson)

    tables = server_without_redis_or_mail.fetch_json("/sync")["tables"]

    assert [row["status"] for row in tables["quotations"]["rows"]] == ["submitted"]


def test_uploaded_document_reaches_the_device_by_sync(server_without_redis_or_mail, admin):
    server_without_redis_or_mail.upload_document(admin, "Lookbook.pdf")

    server_without_redis_or_mail.log_in(admin)
    tables = server_without_redis_or_mail.fetch_json("/sync")["tables"]

    assert [row["title"] for row in tables["documents"]["rows"]] == ["Lookbook"]


def test_health_check_names_redis(server_without_redis_or_mail):
    health = server_without_redis_or_mail.fetch_json("/health")

    assert (health["status"], health["database"], health["redis"]) == ("degraded", "ok", "down")


@requires_redis
def test_worker_sends_the_emails_of_the_outage(
    server_without_redis_or_mail, environment, admin, salesperson, tmp_path
):
    server_without_redis_or_mail.submit_quotation(
        salesperson, copy_recipient_email="buyer@example.com"
    )

    with run_worker_with_mail_server(environment, tmp_path) as inbox:
        wait_until(lambda: len(inbox.messages) == 2)

    messages = {message["To"]: message for message in inbox.messages}
    assert set(messages) == {admin.email, "buyer@example.com"}
    assert messages["buyer@example.com"].get_payload(1).get_payload(decode=True) == PDF_BYTES
