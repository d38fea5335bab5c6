"""An HTTP client that reads pages and submits their forms as a browser would."""

import re
from contextlib import contextmanager
from io import BytesIO

from bs4 import BeautifulSoup
from flask import current_app, session
from openpyxl import load_workbook
from sqlalchemy import event

from dev.html_forms import read_form_values
from samplecase.accounts.browser_sessions import start_browser_session
from samplecase.database import db
from samplecase.web_library import sessions as library_sessions
from tests.factories import PASSWORD


def get_text(element):
    return " ".join(element.get_text(" ").split())


class Page:
    def __init__(self, browser, response):
        self.browser = browser
        self.response = response
        self.status_code = response.status_code
        self.url = response.request.full_path.removesuffix("?")
        is_html = response.mimetype == "text/html"
        self.html = BeautifulSoup(response.text if is_html else "", "html.parser")
        self.text = get_text(self.html)

    def get_texts(self, selector):
        return [get_text(element) for element in self.html.select(selector)]

    def get_form(self):
        return self.html.select_one("main form[method=post]") or self.html.form

    def get_form_values(self):
        return read_form_values(self.get_form())

    def get_errors(self):
        """Returns the error message of each refused field by the id of its input."""
        return {
            element["id"].removesuffix("-message"): get_text(element)
            for element in self.html.select(".field-error[id]")
        }

    def submit(self, changes=None, *, url=None):
        """Posts the page's main form. A change to None removes the field, like unchecking it."""
        values = self.get_form_values().to_dict(flat=False) | (changes or {})
        data = {name: value for name, value in values.items() if value is not None}
        form = self.get_form()
        page = self.browser.send_request("POST", url or form.get("action", self.url), data=data)
        if page.status_code == 204 and form["id"] == "page-form":
            return self.browser.open(page.response.location or self.url)
        return page


class Browser:
    def __init__(self):
        self.http_client = current_app.test_client()

    def send_request(self, method, url, **options):
        response = self.http_client.open(url, method=method, follow_redirects=False, **options)
        if response.status_code == 302:
            return self.open(response.location)
        return Page(self, response)

    def open(self, url, **options):
        return self.send_request("GET", url, **options)

    def post(self, url, data=None, **options):
        """Posts with a valid CSRF token, as the pages' scripts do."""
        token = self.open("/admin/sign-in").html.select_one("meta[name=csrf-token]")["content"]
        return self.send_request("POST", url, data=data, headers={"X-CSRFToken": token}, **options)

    def sign_in(self, user, password=PASSWORD):
        return self.open("/admin/sign-in").submit({"email": user.email, "password": password})

    def download_workbook(self, url):
        return load_workbook(BytesIO(self.open(url).response.data))

    def count_queries(self, url):
        with record_statements() as statements:
            assert self.open(url).status_code == 200
        return len(statements)


def add_session_cookie(http_client, user):
    """Signs in a user of either role without the sign-in page."""
    with current_app.app_context(), current_app.test_request_context():
        start_browser_session(user)
        db.session.commit()
        session_values = dict(session)
    with http_client.session_transaction() as client_session:
        client_session.update(session_values)


def add_library_cookie(http_client, user):
    value = library_sessions.create_cookie_value(user)
    http_client.set_cookie(library_sessions.COOKIE_NAME, value, path=library_sessions.COOKIE_PATH)


def create_browser(user):
    browser = Browser()
    add_session_cookie(browser.http_client, user)
    return browser


def build_sample_path(rule, record_id):
    """Fills rule's arguments: ids with record_id, choices with the first option, others with 1."""
    path = re.sub(r"<uuid:\w+>", str(record_id), rule.rule)
    path = re.sub(r"<any\((\w+).*?>", r"\1", path)
    return re.sub(r"<.*?>", "1", path)


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
