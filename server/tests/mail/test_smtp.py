import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from samplecase.mail.smtp import mail
from tests.processes import get_port, reserve_port


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
        "-subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture(autouse=True, params=["starttls", "tls"])
def self_signed_server(request, app, certificate_directory, monkeypatch):
    uses_starttls = request.param == "starttls"
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    with reserve_port() as smtp_socket:
        port = get_port(smtp_socket)
    settings = {
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": port,
        "MAIL_USE_TLS": uses_starttls,
        "MAIL_USE_SSL": not uses_starttls,
    }
    monkeypatch.setitem(app.extensions, "mail", mail.init_mail(settings))

    tls_option = {"tls_context" if uses_starttls else "ssl_context": context}
    server = Controller(Sink(), hostname="127.0.0.1", port=port, **tls_option)
    server.start()
    yield
    server.stop()


def test_server_with_an_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError), mail.connect():
        pass


def test_server_with_a_trusted_certificate_is_used(certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))

    with mail.connect() as connection:
        assert isinstance(connection.host.sock, ssl.SSLSocket)
