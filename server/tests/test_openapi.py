"""Checks openapi.json against the application, which Schemathesis calls in process."""

import pytest
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.app import OPENAPI_PATH
from samplecase.accounts.authentication import start_session
from tests import factories

schemathesis.openapi.media_type("application/pdf", strategies.binary())
schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def tokens(salesperson):
    factories.create_quotation(salesperson)
    return factories.commit_record(start_session(salesperson))


# The operations share one node id, so pytest-xdist skips them with --dist=loadfile or loadscope.
@schema.parametrize()
def test_generated_request_gets_a_documented_body_and_no_server_error(case, app, tokens):
    token = tokens.refresh_token if case.path.startswith("/auth/") else tokens.access_token
    case.operation.app = case.operation.schema.app = app

    case.call_and_validate(
        # The in-process transport does not decompress responses.
        headers={"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"},
        checks=[not_a_server_error, response_schema_conformance],
    )
