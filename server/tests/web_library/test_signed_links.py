from datetime import timedelta

import pytest

from samplecase.accounts.services import deactivate_user
from samplecase.documents.services import delete_documents
from samplecase.web_library import sessions
from tests import factories
from tests.browser import Browser
from tests.factories import OPEN_XML_BYTES


@pytest.fixture
def document(company):
    return factories.create_document(company, content=OPEN_XML_BYTES, file_name="箱规.xlsx")


@pytest.fixture
def signed_link(library_browser, document):
    return library_browser.http_client.get(f"/library/documents/{document.id}/open").location


def test_link_works_in_a_browser_without_cookies(signed_link):
    assert Browser().open(signed_link).response.data == OPEN_XML_BYTES


def test_expired_link_says_what_to_do(signed_link, monkeypatch):
    monkeypatch.setattr(sessions, "FILE_LINK_LIFETIME", timedelta(seconds=-1))

    page = Browser().open(signed_link)

    assert page.status_code == 410
    assert "Open the document in the library again." in page.text


def test_altered_link_is_refused(signed_link):
    assert Browser().open(signed_link.replace("/files/", "/files/A")).status_code == 410


def test_link_of_a_deactivated_user_is_refused(signed_link, salesperson):
    deactivate_user(salesperson)

    assert Browser().open(signed_link).status_code == 410


def test_link_to_a_deleted_document_is_refused(signed_link, document):
    delete_documents([document.id], company_id=document.company_id)

    assert Browser().open(signed_link).status_code == 404
