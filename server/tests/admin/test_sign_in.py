import re

import pytest

from samplecase.accounts.passwords import create_password_link
from tests.browser import Browser
from tests.factories import PASSWORD

NEW_PASSWORD = "a-new-password"


def test_sign_in_returns_to_the_requested_page(admin):
    sign_in_page = Browser().open("/admin/?currency=USD")

    page = sign_in_page.submit({"email": admin.email, "password": PASSWORD})

    assert page.url == "/admin/?currency=USD"


@pytest.mark.parametrize("next_url", ["https://example.com/admin/", "//example.com", "/health"])
def test_sign_in_never_leaves_the_back_office(admin, next_url):
    sign_in_page = Browser().open(f"/admin/sign-in?next={next_url}")

    assert sign_in_page.submit({"email": admin.email, "password": PASSWORD}).url == "/admin/"


def test_wrong_password_is_refused_and_keeps_the_email(admin):
    page = Browser().sign_in(admin, password="wrong-password")

    assert page.get_errors() == {"password": "The email or password is not right."}
    assert page.get_form_values()["email"] == admin.email


def test_repeated_wrong_passwords_are_rate_limited(admin):
    browser = Browser()
    for _attempt in range(10):
        browser.sign_in(admin, password="wrong-password")

    assert browser.sign_in(admin).get_texts("h1") == ["Too many attempts"]


def test_salesperson_is_directed_to_the_app(salesperson):
    assert "Sign in to the app" in Browser().sign_in(salesperson).get_errors()["email"]


def test_sign_out_revokes_a_copy_of_the_cookie(browser):
    other_browser = Browser()
    other_browser.http_client.set_cookie("session", browser.http_client.get_cookie("session").value)

    browser.post("/admin/sign-out")

    assert other_browser.open("/admin/").url.startswith("/admin/sign-in")


def test_emailed_link_sets_a_new_password(admin, sent_emails):
    Browser().open("/admin/forgot-password").submit({"email": admin.email})
    link = re.search(r"http\S+", sent_emails[0].body)[0]

    Browser().open(link).submit({"password": NEW_PASSWORD})

    assert Browser().sign_in(admin, NEW_PASSWORD).url == "/admin/"


def test_password_link_works_once(salesperson):
    link = create_password_link(salesperson)
    Browser().open(link).submit({"password": NEW_PASSWORD})

    assert Browser().open(link).status_code == 410


def test_short_password_is_refused(salesperson):
    page = Browser().open(create_password_link(salesperson)).submit({"password": "short"})

    assert page.get_errors() == {"password": "Use at least 8 characters."}


def test_new_password_signs_other_browsers_out(browser, admin):
    Browser().open(create_password_link(admin)).submit({"password": NEW_PASSWORD})

    assert browser.open("/admin/").url.startswith("/admin/sign-in")


def test_sign_in_page_follows_the_browser_language():
    page = Browser().open("/admin/sign-in", headers={"Accept-Language": "zh-CN,zh;q=0.9"})

    assert page.get_texts("h1") == ["登录管理后台"]


def test_chosen_language_is_stored_on_the_account(browser, admin):
    browser.post("/admin/language", {"language": "zh"})

    assert "概览" in Browser().sign_in(admin).get_texts(".sidebar-link")
