import pytest

from tests import factories
from tests.api_requests import log_in, request_password_reset


def fail_ten_logins(api, email, *, address="192.0.2.1"):
    for _ in range(10):
        assert log_in(api, email, "wrong-password", address=address).status_code == 401


def test_login_is_limited_after_ten_failures(anonymous_api, salesperson):
    fail_ten_logins(anonymous_api, salesperson.email)

    response = log_in(anonymous_api, salesperson.email.upper(), address="192.0.2.1")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_unknown_email_is_limited_like_a_known_one(anonymous_api):
    fail_ten_logins(anonymous_api, "nobody@example.com")

    assert log_in(anonymous_api, "nobody@example.com", address="192.0.2.1").status_code == 429


def test_colleague_at_the_same_address_can_log_in(anonymous_api, company, salesperson):
    fail_ten_logins(anonymous_api, factories.create_salesperson(company).email)

    assert log_in(anonymous_api, salesperson.email, address="192.0.2.1").status_code == 200


def test_failures_at_one_address_do_not_lock_the_user_out_elsewhere(anonymous_api, salesperson):
    fail_ten_logins(anonymous_api, salesperson.email)

    assert log_in(anonymous_api, salesperson.email, address="192.0.2.2").status_code == 200


def test_failures_from_many_addresses_limit_the_email(anonymous_api, salesperson):
    for index in range(10):
        fail_ten_logins(anonymous_api, salesperson.email, address=f"192.0.2.{index}")

    assert log_in(anonymous_api, salesperson.email, address="192.0.2.99").status_code == 429


def test_successful_logins_are_not_counted(anonymous_api, salesperson):
    status_codes = {log_in(anonymous_api, salesperson.email).status_code for _ in range(12)}

    assert status_codes == {200}


@pytest.mark.parametrize("email", ["lin@example.com", "nobody@example.com"])
def test_sixth_password_reset_in_an_hour_is_limited(anonymous_api, company, email):
    factories.create_salesperson(company, email="lin@example.com")

    status_codes = [request_password_reset(anonymous_api, email).status_code for _ in range(6)]

    assert status_codes == [204, 204, 204, 204, 204, 429]
