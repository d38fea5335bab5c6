from datetime import timedelta

import pytest
from sqlalchemy import update

from samplecase.accounts.models import User
from samplecase.accounts.passwords import set_password
from samplecase.accounts.services import deactivate_user
from samplecase.database import db
from tests import factories
from tests.api_requests import log_in


@pytest.fixture
def tokens(anonymous_api, salesperson):
    return log_in(anonymous_api, salesperson.email).json


def get_sync_status(api, token):
    return api.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code


def post_token(api, path, token):
    return api.post(path, headers={"Authorization": f"Bearer {token}"})


def assert_revoked(api, tokens):
    assert get_sync_status(api, tokens["accessToken"]) == 401
    assert post_token(api, "/auth/refresh", tokens["refreshToken"]).status_code == 401


def test_login_returns_a_token_the_user_and_the_company(anonymous_api, company, salesperson):
    body = log_in(anonymous_api, salesperson.email, region="overseas").json

    assert (body["user"]["id"], body["user"]["region"]) == (str(salesperson.id), "overseas")
    assert body["company"]["name"] == company.name
    assert get_sync_status(anonymous_api, body["accessToken"]) == 200


def test_login_ignores_case_and_surrounding_spaces_in_the_email(anonymous_api, salesperson):
    assert log_in(anonymous_api, f" {salesperson.email.upper()} ").status_code == 200


def test_wrong_password_is_refused(anonymous_api, salesperson):
    response = log_in(anonymous_api, salesperson.email, "wrong-password")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(anonymous_api, salesperson):
    expected = log_in(anonymous_api, salesperson.email, "wrong-password")

    response = log_in(anonymous_api, "nobody@example.com")

    assert (response.status_code, response.json) == (expected.status_code, expected.json)


def test_invited_user_cannot_log_in_without_a_password(anonymous_api, company):
    user = factories.create_salesperson(company, password=None)

    assert log_in(anonymous_api, user.email, "").status_code == 401


def test_deactivated_user_cannot_log_in(anonymous_api, salesperson):
    deactivate_user(salesperson)

    assert log_in(anonymous_api, salesperson.email).status_code == 401


def test_reactivated_user_can_log_in(anonymous_api, salesperson):
    deactivate_user(salesperson)
    factories.update_record(salesperson, active=True)

    assert log_in(anonymous_api, salesperson.email).status_code == 200


def test_refresh_returns_a_valid_access_token(anonymous_api, tokens):
    new_tokens = post_token(anonymous_api, "/auth/refresh", tokens["refreshToken"]).json

    assert get_sync_status(anonymous_api, new_tokens["accessToken"]) == 200


def test_refresh_can_be_repeated_after_a_lost_response(anonymous_api, tokens):
    post_token(anonymous_api, "/auth/refresh", tokens["refreshToken"])

    assert post_token(anonymous_api, "/auth/refresh", tokens["refreshToken"]).status_code == 200


def test_token_types_are_not_interchangeable(anonymous_api, tokens):
    assert get_sync_status(anonymous_api, tokens["refreshToken"]) == 401
    assert post_token(anonymous_api, "/auth/refresh", tokens["accessToken"]).status_code == 401


def test_malformed_token_gets_401(anonymous_api):
    assert get_sync_status(anonymous_api, "not-a-token") == 401


def test_expired_token_gets_401(app, anonymous_api, salesperson, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(minutes=-5))
    tokens = log_in(anonymous_api, salesperson.email).json

    assert get_sync_status(anonymous_api, tokens["accessToken"]) == 401


def test_logout_revokes_refreshed_tokens_too(anonymous_api, tokens):
    new_tokens = post_token(anonymous_api, "/auth/refresh", tokens["refreshToken"]).json

    post_token(anonymous_api, "/auth/logout", new_tokens["refreshToken"])

    assert_revoked(anonymous_api, tokens)
    assert_revoked(anonymous_api, new_tokens)


def test_logout_keeps_another_device_signed_in(anonymous_api, api, tokens):
    post_token(anonymous_api, "/auth/logout", tokens["refreshToken"])

    assert api.get("/sync").status_code == 200


def test_password_change_revokes_tokens(anonymous_api, salesperson, tokens):
    set_password(salesperson, "another-password")

    assert_revoked(anonymous_api, tokens)


def test_tokens_stay_revoked_after_reactivation(anonymous_api, salesperson, tokens):
    deactivate_user(salesperson)
    factories.update_record(salesperson, active=True)

    assert_revoked(anonymous_api, tokens)


def test_password_change_during_a_login_refuses_that_login(anonymous_api, salesperson, monkeypatch):
    def verify_while_password_changes(*_arguments):
        with db.engine.begin() as connection:
            connection.execute(update(User).values(password_hash="changed"))
        return True

    monkeypatch.setattr(
        "samplecase.accounts.services.verify_password", verify_while_password_changes
    )

    assert log_in(anonymous_api, salesperson.email).status_code == 401
