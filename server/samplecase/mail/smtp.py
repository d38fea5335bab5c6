"""Flask-Mail with what its own connection lacks: a certificate check and a timeout."""

import ssl
from smtplib import SMTP, SMTP_SSL

from flask import current_app
from flask_mail import Connection, Mail

# Long enough to send a large PDF, which smtplib writes in one call.
TIMEOUT_SECONDS = 300


class VerifyingConnection(Connection):
    def configure_host(self) -> SMTP:
        settings, context = self.mail, ssl.create_default_context()
        smtp = (
            SMTP_SSL(settings.server, settings.port, timeout=TIMEOUT_SECONDS, context=context)
            if settings.use_ssl
            else SMTP(settings.server, settings.port, timeout=TIMEOUT_SECONDS)
        )
        if settings.use_tls:
            smtp.starttls(context=context)
        if settings.username:
            smtp.login(settings.username, settings.password)
        return smtp


class VerifyingMail(Mail):
    def connect(self) -> Connection:
        return VerifyingConnection(current_app.extensions["mail"])


mail = VerifyingMail()
