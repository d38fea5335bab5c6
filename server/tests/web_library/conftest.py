import pytest

from tests.browser import Browser, add_library_cookie


@pytest.fixture
def library_browser(salesperson):
    """A browser in which the salesperson is signed in to the web library."""
    browser = Browser()
    add_library_cookie(browser.http_client, salesperson)
    return browser
