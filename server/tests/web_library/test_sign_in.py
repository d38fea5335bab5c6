import pytest

from samplecase.accounts.services import deactivate_user
from samplecase.web_library.sessions import COOKIE_NAME, COOKIE_PATH
from tests.browser import Browser
from tests.factories import PASSWORD


def sign_in(user, *, url="/library/", password=PASSWORD):
    return Browser().open(url).submit({"email": user.email, "password": password})


def test_sign_in_returns_to_the_requested_page(salesperson):
    assert sign_in(salesperson, url="/library/search?q=mug").url == "/library/search?q=mug"


def test_wrong_password_is_refused(salesperson):
    page = sign_in(salesperson, password="wrong-password")

    assert page.get_errors() == {"password": "The email or password is not right."}


def test_repeated_wrong_passwords_are_rate_limited(salesperson):
    pages = [sign_in(salesperson, password="wrong-password") for _ in range(11)]

    assert [page.status_code for page in pages] == [401] * 10 + [429]


def test_sign_in_needs_a_csrf_token(anonymous_api, salesperson):
    credentials = {"email": salesperson.email, "password": PASSWORD}

    assert anonymous_api.post("/library/sign-in", data=credentials).status_code == 400


@pytest.mark.parametrize("next_path", ["//other.example/library/", "/admin/"])
def test_next_page_outside_the_library_is_ignored(library_browser, next_path):
    response = library_browser.http_client.get(f"/library/sign-in?next={next_path}")

    assert response.location == "/library/"


def test_deactivated_user_loses_access(library_browser, salesperson):
    deactivate_user(salesperson)

    assert library_browser.open("/library/").url.startswith("/library/sign-in")


def test_sign_out_revokes_the_cookie_on_the_server(library_browser):
    cookie = library_browser.http_client.get_cookie(COOKIE_NAME, path=COOKIE_PATH)

    library_browser.open("/library/").submit()
    library_browser.http_client.set_cookie(COOKIE_NAME, cookie.value, path=COOKIE_PATH)

    assert library_browser.open("/library/").url.startswith("/library/sign-in")


def test_library_session_does_not_open_the_back_office(admin):
    page = sign_in(admin)

    assert page.url == "/library/"
    assert page.browser.open("/admin/").url.startswith("/admin/sign-in")


def test_password_reset_leads_back_to_the_library(salesperson):
    browser = Browser()
    reset_url = browser.open("/library/").html.select_one(".password-link")["href"]

    page = browser.open(reset_url).submit({"email": salesperson.email})

    assert page.html.select_one(".btn")["href"] == "/library/sign-in"
