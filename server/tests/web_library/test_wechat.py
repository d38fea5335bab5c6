import pytest

from samplecase.accounts.passwords import set_password
from samplecase.accounts.services import deactivate_user
from tests import factories
from tests.browser import Browser
from tests.factories import PASSWORD
from tests.web_library.wechat_mock import APP_ID, APP_SECRET, OPENID_HEADER, run_wechat_mock

OPENID = "openid-of-lin"


class WechatBrowser(Browser):
    """WeChat's in-app browser, without cookies."""

    def __init__(self, wechat, openid=OPENID):
        super().__init__()
        self.wechat = wechat
        self.openid = openid
        self.http_client.environ_base["HTTP_USER_AGENT"] = "Mozilla/5.0 MicroMessenger/8.0.50"

    def get_callback_url(self, authorization_url):
        headers = {OPENID_HEADER: self.openid}
        return self.wechat.app.test_client().get(authorization_url, headers=headers).location

    def open(self, url, **options):
        is_authorization = url.startswith(self.wechat.url)
        return super().open(self.get_callback_url(url) if is_authorization else url, **options)


@pytest.fixture(autouse=True)
def wechat(app, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with run_wechat_mock() as mock:
        monkeypatch.setitem(app.config, "WECHAT_AUTHORIZATION_URL", mock.url)
        monkeypatch.setitem(app.config, "WECHAT_API_URL", mock.url)
        monkeypatch.setitem(app.config, "WECHAT_APP_ID", APP_ID)
        monkeypatch.setitem(app.config, "WECHAT_APP_SECRET", APP_SECRET)
        yield mock


@pytest.fixture
def bound_user(salesperson):
    return factories.update_record(salesperson, wechat_openid=OPENID)


def is_password_form(page):
    return page.url.startswith("/library/sign-in")


def test_one_password_sign_in_makes_later_visits_silent(wechat, salesperson):
    credentials = {"email": salesperson.email, "password": PASSWORD}
    WechatBrowser(wechat).open("/library/").submit(credentials)

    assert WechatBrowser(wechat).open("/library/search?q=mug").url == "/library/search?q=mug"


def test_wrong_password_binds_nothing(wechat, salesperson):
    credentials = {"email": salesperson.email, "password": "wrong-password"}

    WechatBrowser(wechat).open("/library/").submit(credentials)

    assert salesperson.wechat_openid is None


def test_another_wechat_account_gets_the_password_form(wechat, bound_user):
    assert is_password_form(WechatBrowser(wechat, "openid-of-a-client").open("/library/"))


def test_another_browser_is_not_sent_to_wechat(anonymous_api):
    assert anonymous_api.get("/library/").location.startswith("/library/sign-in")


def test_wechat_is_not_asked_without_credentials(app, wechat, monkeypatch):
    monkeypatch.setitem(app.config, "WECHAT_APP_ID", None)

    response = WechatBrowser(wechat).http_client.get("/library/")

    assert response.location.startswith("/library/sign-in")


def test_callback_works_only_in_the_browser_that_started_it(wechat, bound_user):
    browser, other_browser = WechatBrowser(wechat), WechatBrowser(wechat)
    callback_url = browser.get_callback_url(browser.http_client.get("/library/").location)
    other_browser.http_client.get("/library/")

    assert is_password_form(other_browser.open(callback_url))


@pytest.mark.parametrize(
    "token_response",
    [
        {"errcode": 40163, "errmsg": "code been used"},
        {"openid": "virtual-openid", "is_snapshotuser": 1},
        ("Bad gateway", 502),
        "not JSON",
    ],
    ids=["error code", "snapshot account", "HTTP error", "invalid body"],
)
def test_password_works_without_binding_when_wechat_fails(wechat, salesperson, token_response):
    wechat.token_response = token_response
    credentials = {"email": salesperson.email, "password": PASSWORD}

    page = WechatBrowser(wechat).open("/library/").submit(credentials)

    assert (page.url, salesperson.wechat_openid) == ("/library/", None)


def test_deactivated_user_is_not_signed_in_silently(wechat, bound_user):
    deactivate_user(bound_user)

    assert is_password_form(WechatBrowser(wechat).open("/library/"))


def test_password_change_ends_the_binding(wechat, bound_user):
    set_password(bound_user, "another-password")

    assert is_password_form(WechatBrowser(wechat).open("/library/"))


def test_sign_out_in_wechat_ends_the_binding(wechat, bound_user):
    WechatBrowser(wechat).open("/library/").submit()

    assert bound_user.wechat_openid is None


def test_sign_out_in_another_browser_keeps_the_binding(library_browser, bound_user):
    library_browser.open("/library/").submit()

    assert bound_user.wechat_openid == OPENID
