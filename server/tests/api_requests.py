"""The app's requests. Each takes an HTTP client from factories.create_api_client."""

import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from flask import current_app

from samplecase.clients.schemas import ClientSchema
from tests.factories import PASSWORD, PDF_BYTES


def log_in(api, email, password=PASSWORD, *, region="domestic", address="127.0.0.1"):
    body = {"email": email, "password": password, "region": region}
    return api.post("/auth/login", json=body, environ_overrides={"REMOTE_ADDR": address})


def request_password_reset(api, email):
    return api.post("/auth/password-reset", json={"email": email})


def pull_tables(api, previous_tables=None):
    """Returns the page that follows previous_tables, or the first page."""
    cursors = {name: page["cursor"] for name, page in (previous_tables or {}).items()}
    response = api.get("/sync", query_string={"since": json.dumps(cursors)})
    assert response.status_code == 200, response.json
    return response.json["tables"]


def get_row_ids(page):
    return [row["id"] for row in page["rows"]]


def build_mutation(client=None, **fields):
    """Returns an edit of client as it is stored now, or a new client."""
    if client:
        row = ClientSchema.model_validate(client).model_dump(mode="json")
    else:
        row = {
            "id": str(uuid4()),
            "name": "Lin Trading",
            "contact": "",
            "important": False,
            "active": True,
            "custom": {},
            "hiddenKeys": [],
            "notes": [],
        }
    return {**row, "mutationId": str(uuid4()), "baseUpdatedAt": row.get("updatedAt"), **fields}


def push_client(api, mutation):
    response = api.post("/clients/sync", json={"clients": [mutation]})
    assert response.status_code == 200, response.json
    return response.json["results"][0]


def post_quotation(api, submission, **fields):
    return api.post("/quotations", json=submission.model_dump(mode="json") | fields)


def put_pdf(api, quotation_id, content=PDF_BYTES, **options):
    return api.put(
        f"/quotations/{quotation_id}/pdf", data=content, content_type="application/pdf", **options
    )


def run_concurrently(functions):
    """Starts functions together, each with its own database session, and returns their results."""
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    app_contexts = [current_app.app_context() for _ in functions]
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, app_contexts))
