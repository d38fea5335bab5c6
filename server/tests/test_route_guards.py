"""Requests every route in the URL map with every record id of one company.

A new route is covered without a change here. It fails until it has a guard or is listed below.
"""

from urllib.parse import urlsplit

import pytest
from sqlalchemy import select, true

from samplecase.admin.access import csrf
from samplecase.database import Base, db
from samplecase.exports.models import ExportKind
from samplecase.exports.services import start_export
from samplecase.imports.jobs.services import create_job
from tests import factories
from tests.browser import add_library_cookie, add_session_cookie, build_sample_path

COMPANY_MARKER = "CompanyConfidential"
OWNER_MARKER = "OwnerConfidential"

PUBLIC_ENDPOINTS = {
    "admin.sign_in.change_language",
    "admin.sign_in.choose_password",
    "admin.sign_in.send_password_link",
    "admin.sign_in.sign_in",
    "admin.sign_in.sign_out",
    "auth.log_in",
    "auth.send_password_link",
    "health.get_health",
    "web_library.pages.download_signed_file",
    "web_library.sign_in.finish_wechat_authorization",
    "web_library.sign_in.sign_in",
}
# These answer any salesperson of the company, with nothing of another salesperson.
SALESPERSON_ENDPOINTS = {
    "clients.sync_clients",
    "media.download_media",
    "quotations.create_quotation",
    "sync.get_changes",
    "web_library.pages.download_document",
    "web_library.pages.redirect_to_signed_link",
    "web_library.pages.search_documents",
    "web_library.pages.send_brand_stylesheet",
    "web_library.pages.show_document",
    "web_library.pages.show_folder",
}


def read_all_rows():
    return [
        dict(row)
        for table in Base.metadata.tables.values()
        if "id" in table.columns
        for row in db.session.execute(select(table)).mappings()
    ]


@pytest.fixture
def protected_rows(app, company, salesperson, monkeypatch):
    """One record of each kind in company. The client and the quotation belong to salesperson."""
    # A CSRF refusal would hide a missing guard.
    monkeypatch.setattr(csrf, "protect", lambda: None)
    factories.create_admin(company, name=COMPANY_MARKER)
    factories.create_category(company, name=COMPANY_MARKER)
    factories.create_tag(company, name=COMPANY_MARKER)
    factories.create_promotion(company, name=COMPANY_MARKER)
    factories.create_document(company, title=COMPANY_MARKER, folder=COMPANY_MARKER)
    factories.update_record(create_job(salesperson), file_name=COMPANY_MARKER, status="importing")
    image = factories.create_image(company)
    product = factories.create_product(company, name=COMPANY_MARKER, image_ids=[image.id])
    factories.create_quotation(
        salesperson,
        client=factories.create_client(salesperson, name=OWNER_MARKER),
        lines=[factories.build_quote_line(product.skus[0])],
        pdf=factories.PDF_BYTES,
    )
    factories.commit_record(start_export(salesperson, ExportKind.CLIENTS, true()))
    return read_all_rows()


def has_id_argument(rule):
    return "<uuid:" in rule.rule


def create_http_client(app, user):
    """Returns a client with all of the user's credentials: an access token and both cookies."""
    if user is None:
        return app.test_client()
    http_client = factories.create_api_client(user)
    add_session_cookie(http_client, user)
    add_library_cookie(http_client, user)
    return http_client


def request_every_route(app, rows, user):
    """Yields (rule, response). The client is new for each route, since a route can sign it out."""
    for rule in app.url_map.iter_rules():
        http_client = create_http_client(app, user)
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            for path in {build_sample_path(rule, row["id"]) for row in rows}:
                yield rule, http_client.open(path, method=method)


def is_refused(app, response):
    if response.status_code in (302, 303):
        endpoint, _ = app.url_map.bind("localhost").match(urlsplit(response.location).path)
        return endpoint in PUBLIC_ENDPOINTS
    return response.status_code in (401, 403, 404)


def assert_unchanged(rows):
    current_rows = read_all_rows()
    assert [row for row in rows if row not in current_rows] == []


def test_anonymous_request_reaches_only_public_routes(app, protected_rows):
    for rule, response in request_every_route(app, protected_rows, user=None):
        assert rule.endpoint in PUBLIC_ENDPOINTS or is_refused(app, response), rule

    assert_unchanged(protected_rows)


def test_salesperson_reaches_no_administration_and_nothing_of_a_colleague(
    app, company, protected_rows
):
    allowed_endpoints = PUBLIC_ENDPOINTS | SALESPERSON_ENDPOINTS
    colleague = factories.create_salesperson(company)

    for rule, response in request_every_route(app, protected_rows, colleague):
        assert rule.endpoint in allowed_endpoints or is_refused(app, response), rule
        assert OWNER_MARKER.encode() not in response.data, rule

    assert_unchanged(protected_rows)


def test_administrator_reaches_nothing_of_another_company(app, protected_rows):
    other_admin = factories.create_admin(factories.create_company())

    for rule, response in request_every_route(app, protected_rows, other_admin):
        assert not has_id_argument(rule) or is_refused(app, response), rule
        assert COMPANY_MARKER.encode() not in response.data, rule
        assert OWNER_MARKER.encode() not in response.data, rule

    assert_unchanged(protected_rows)
