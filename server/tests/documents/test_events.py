from datetime import timedelta
from io import BytesIO

import pytest
from flask import current_app

from samplecase.accounts.authentication import start_session
from samplecase.accounts.passwords import set_password
from samplecase.accounts.services import deactivate_user
from samplecase.database import db
from samplecase.documents.events import init_event_server
from samplecase.documents.services import create_document, store_document_file
from tests import factories
from tests.factories import PDF_BYTES, commit_record


@pytest.fixture(autouse=True)
def event_server(app):
    wsgi_app, publisher = app.wsgi_app, app.extensions["socketio"]
    init_event_server(app, async_mode="threading")
    yield
    app.wsgi_app, app.extensions["socketio"] = wsgi_app, publisher


def connect_socket(auth):
    return current_app.extensions["socketio"].test_client(current_app, auth=auth)


def connect_user(user):
    return connect_socket({"token": commit_record(start_session(user)).access_token})


def read_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


def test_new_document_sends_one_event(company, salesperson):
    socket = connect_user(salesperson)

    document = factories.create_document(company)

    expected = {"type": "document_new", "documentId": str(document.id)}
    assert read_events(socket) == [("document", expected)]


def test_new_version_sends_one_event(company, salesperson):
    document = factories.create_document(company)
    socket = connect_user(salesperson)

    factories.replace_document_file(document, b"%PDF-1.7 second version")

    expected = {"type": "document_updated", "documentId": str(document.id)}
    assert read_events(socket) == [("document", expected)]


def test_unchanged_file_sends_no_event(company, salesperson):
    document = factories.create_document(company)
    socket = connect_user(salesperson)

    factories.replace_document_file(document, PDF_BYTES)

    assert read_events(socket) == []


def test_event_is_not_sent_before_the_commit(company, salesperson):
    socket = connect_user(salesperson)

    create_document(store_document_file(company.id, BytesIO(PDF_BYTES), "Price list.pdf"))

    assert read_events(socket) == []


def test_event_does_not_reach_another_company(company, salesperson):
    own_socket = connect_user(salesperson)
    other_socket = connect_user(factories.create_salesperson(factories.create_company()))

    factories.create_document(company)

    assert (len(read_events(own_socket)), len(read_events(other_socket))) == (1, 0)


def test_event_of_a_company_without_sessions_is_not_broadcast(salesperson):
    socket = connect_user(salesperson)

    factories.create_document(factories.create_company())

    assert read_events(socket) == []


@pytest.mark.parametrize(
    "revoke_access",
    [deactivate_user, lambda user: set_password(user, "another-password")],
    ids=["deactivation", "password change"],
)
def test_open_socket_of_a_revoked_session_gets_no_event(company, salesperson, revoke_access):
    socket = connect_user(salesperson)
    connect_user(factories.create_salesperson(company))
    revoke_access(salesperson)

    factories.create_document(company)

    assert read_events(socket) == []


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": None}, {"token": "not-a-token"}])
def test_socket_without_a_valid_token_is_refused(auth):
    assert not connect_socket(auth).is_connected()


def test_refresh_token_is_refused(salesperson):
    tokens = commit_record(start_session(salesperson))

    assert not connect_socket({"token": tokens.refresh_token}).is_connected()


def test_expired_token_is_refused(app, salesperson, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(hours=-1))

    assert not connect_user(salesperson).is_connected()


def test_token_of_a_deactivated_user_is_refused(salesperson):
    tokens = start_session(salesperson)
    deactivate_user(salesperson)
    db.session.commit()

    assert not connect_socket({"token": tokens.access_token}).is_connected()
