from sqlalchemy import text

from samplecase.database import db
from tests import factories
from tests.api_requests import build_mutation, log_in, push_client


def test_log_line_has_the_request_id_of_the_response(api, caplog):
    response = api.get("/sync")

    assert caplog.records[-1].request_id == response.headers["X-Request-Id"]
    assert caplog.messages[-1].startswith("GET /sync status=200")


def test_request_id_of_the_proxy_is_kept(api):
    response = api.get("/sync", headers={"X-Request-Id": "proxy-request-1"})

    assert response.headers["X-Request-Id"] == "proxy-request-1"


def test_malformed_request_id_is_replaced(api):
    response = api.get("/sync", headers={"X-Request-Id": "two words status=500"})

    assert response.headers["X-Request-Id"].isalnum()


def test_logs_have_no_personal_data_or_token(api, salesperson, caplog):
    tokens = log_in(api, salesperson.email).json
    push_client(api, build_mutation(name="Nordlicht Living"))
    api.get(f"/unknown/{tokens['accessToken']}")

    private_values = [salesperson.email, factories.PASSWORD, tokens["accessToken"], "Nordlicht"]
    assert len(caplog.records) == 3
    assert [value for value in private_values if value in caplog.text] == []


def test_database_error_is_logged_without_the_failing_row(
    app, api, salesperson, caplog, monkeypatch
):
    def violate_constraint(*_arguments, **_options):
        db.session.execute(text("UPDATE users SET name = NULL"))

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr("samplecase.sync.routes.pull_changes", violate_constraint)

    response = api.get("/sync")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "violates not-null constraint" in caplog.text
    assert salesperson.email not in caplog.text
