from unittest.mock import Mock
from uuid import uuid4

from samplecase.accounts.schemas import Role
from samplecase.admin.views import dashboard
from tests.browser import Browser, build_sample_path
from tests.factories import update_record


def test_every_post_needs_a_csrf_token(app, browser):
    status_codes = {
        browser.http_client.post(build_sample_path(rule, uuid4())).status_code
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("admin.") and "POST" in rule.methods
    }

    assert status_codes == {400}


def test_demoted_administrator_loses_access(browser, admin):
    update_record(admin, role=Role.SALESPERSON)

    assert browser.open("/admin/").url.startswith("/admin/sign-in")


def test_pages_have_a_content_security_policy():
    policy = Browser().open("/admin/sign-in").response.headers["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "unsafe" not in policy


def test_unknown_address_gets_an_error_page_with_the_menu(browser):
    page = browser.open("/admin/unknown")

    assert page.status_code == 404
    assert page.get_texts("h1") == ["Page not found"]
    assert "Dashboard" in page.get_texts(".sidebar-link")


def test_unhandled_exception_gets_an_error_page(app, browser, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(dashboard, "check_setup_steps", Mock(side_effect=RuntimeError))

    page = browser.open("/admin/")

    assert (page.status_code, page.get_texts("h1")) == (500, ["Something went wrong"])
