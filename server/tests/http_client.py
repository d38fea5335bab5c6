"""A client for a server that runs as a real process."""

import json
from urllib.parse import urlencode
from urllib.request import HTTPCookieProcessor, ProxyHandler, Request, build_opener

from bs4 import BeautifulSoup

from tests import factories
from tests.factories import PASSWORD, PDF_BYTES


class HttpClient:
    def __init__(self, port):
        self.base_url = f"http://127.0.0.1:{port}"
        self.api_headers = {"Content-Type": "application/json"}
        self.opener = build_opener(ProxyHandler({}), HTTPCookieProcessor())

    def fetch_bytes(self, method, path, body=None, headers=None):
        request = Request(self.base_url + path, body, headers or {}, method=method)
        with self.opener.open(request, timeout=60) as response:
            return response.read()

    def send_request(self, method, path, body=None):
        return json.loads(self.fetch_bytes(method, path, body, self.api_headers))

    def log_in(self, user):
        credentials = {"email": user.email, "password": PASSWORD, "region": "domestic"}
        tokens = self.send_request("POST", "/auth/login", json.dumps(credentials).encode())
        self.api_headers["Authorization"] = f"Bearer {tokens['accessToken']}"

    def submit_quotation(self, user, **options):
        self.log_in(user)
        submission = factories.build_submission(user, **options)
        self.send_request("POST", "/quotations", submission.model_dump_json().encode())
        self.send_request("PUT", f"/quotations/{submission.id}/pdf", PDF_BYTES)

    def upload_document(self, admin, file_name):
        sign_in_page = BeautifulSoup(self.fetch_bytes("GET", "/admin/sign-in"), "html.parser")
        headers = {"X-CSRFToken": sign_in_page.select_one("meta[name=csrf-token]")["content"]}
        credentials = urlencode({"email": admin.email, "password": PASSWORD})
        self.fetch_bytes("POST", "/admin/sign-in", credentials.encode(), headers)

        headers["Content-Type"] = "application/octet-stream"
        self.fetch_bytes("POST", f"/admin/library/documents?name={file_name}", PDF_BYTES, headers)
