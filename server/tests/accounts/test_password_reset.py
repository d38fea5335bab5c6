import re
from datetime import timedelta

import pytest

from samplecase.accounts import passwords
from samplecase.accounts.passwords import (
    create_password_link,
    find_user_by_password_token,
    set_password,
)
from samplecase.accounts.schemas import Language
from samplecase.accounts.services import deactivate_user
from samplecase.errors import InvalidValueError
from tests import factories
from tests.api_requests import request_password_reset


def extract_token(text):
    return re.search(r"http://localhost/admin/password/(\S+)", text)[1]


def test_reset_emails_a_link_for_the_user(anonymous_api, salesperson, sent_emails):
    response = request_password_reset(anonymous_api, salesperson.email)

    [email] = sent_emails
    assert response.status_code == 204
    assert email.recipients == [salesperson.email]
    assert find_user_by_password_token(extract_token(email.body)) == salesperson


def test_reset_email_is_in_the_language_of_the_user(anonymous_api, salesperson, sent_emails):
    factories.update_record(salesperson, language=Language.CHINESE)

    request_password_reset(anonymous_api, salesperson.email)

    assert sent_emails[0].subject == "设置新的 Samplecase 密码"


def test_reset_does_not_reveal_an_unknown_email(anonymous_api, sent_emails):
    response = request_password_reset(anonymous_api, "nobody@example.com")

    assert (response.status_code, sent_emails) == (204, [])


def test_deactivated_user_gets_no_link(anonymous_api, salesperson, sent_emails):
    deactivate_user(salesperson)

    request_password_reset(anonymous_api, salesperson.email)

    assert sent_emails == []


def test_link_is_invalid_after_the_password_is_set(salesperson):
    token = extract_token(create_password_link(salesperson))

    set_password(salesperson, "another-password")

    assert find_user_by_password_token(token) is None


def test_link_expires(salesperson, monkeypatch):
    monkeypatch.setattr(passwords, "PASSWORD_LINK_LIFETIME", timedelta(seconds=-1))

    assert find_user_by_password_token(extract_token(create_password_link(salesperson))) is None


def test_short_password_is_refused(salesperson):
    with pytest.raises(InvalidValueError, match="8 to 1024 characters"):
        set_password(salesperson, "1234567")
