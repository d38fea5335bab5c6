"""A client for a server that runs as a real process."""

import requests
from bs4 import BeautifulSoup

from tests import factories
from tests.factories import PASSWORD, PDF_BYTES


class HttpClient:
    def __init__(self, port):
        self.base_url = f"http://127.0.0.1:{port}"
        self.session = requests.Session()
        self.session.trust_env = False

    def send_request(self, method, path, **options):
        response = self.session.request(method, self.base_url + path, timeout=60, **options)
        response.raise_for_status()
        return response

    def fetch_json(self, path):
        return self.send_request("GET", path).json()

    def log_in(self, user):
        credentials = {"email": user.email, "password": PASSWORD, "region": "domestic"}
        tokens = self.send_request("POST", "/auth/login", json=credentials).json()
        self.session.headers["Authorization"] = f"Bearer {tokens['accessToken']}"

    def submit_quotation(self, user, **options):
        self.log_in(user)
        submission = factories.build_submission(user, **options)
        self.send_request("POST", "/quotations", json=submission.model_dump(mode="json"))
        self.send_request("PUT", f"/quotations/{submission.id}/pdf", data=PDF_BYTES)

    def upload_document(self, admin, file_name):
        page = BeautifulSoup(self.send_request("GET", "/admin/sign-in").text, "html.parser")
        self.session.headers["X-CSRFToken"] = page.select_one("meta[name=csrf-token]")["content"]
        credentials = {"email": admin.email, "password": PASSWORD}
        self.send_request("POST", "/admin/sign-in", data=credentials)
        self.send_request("POST", f"/admin/library/documents?name={file_name}", data=PDF_BYTES)
