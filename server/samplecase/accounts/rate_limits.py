"""Rate limits that the app's and the browser's sign-in and password reset views share."""

from collections.abc import Callable
from hashlib import sha256
from typing import ParamSpec, TypeVar

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug import Response

from samplecase.accounts.services import normalize_email

P = ParamSpec("P")
R = TypeVar("R")

limiter = Limiter(get_remote_address)


def get_email_key() -> str:
    """Returns a hash of the submitted email, since the limiter stores and logs its keys."""
    body = request.form or request.get_json(force=True, silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return sha256(normalize_email(str(email)).encode()).hexdigest()


def get_email_and_address_key() -> str:
    return f"{get_email_key()}:{get_remote_address()}"


# The limit for one address is high, because a whole team can be behind it. The limit for one email
# is above the limit for the pair, so that one address cannot lock a user out.
SIGN_IN_LIMITS = (
    ("10 per 15 minutes", get_email_and_address_key),
    ("100 per hour", get_email_key),
    ("300 per 15 minutes", get_remote_address),
)
PASSWORD_RESET_LIMITS = (
    ("5 per hour", get_email_key),
    ("100 per hour", get_remote_address),
)


def is_refused_sign_in(response: Response) -> bool:
    return response.status_code == 401


def limit_sign_ins(view: Callable[P, R]) -> Callable[P, R]:
    """Limits the POST requests that view answers with 401. A successful sign-in is not counted."""
    for rate, get_key in SIGN_IN_LIMITS:
        view = limiter.shared_limit(
            rate, "sign-in", key_func=get_key, methods=["POST"], deduct_when=is_refused_sign_in
        )(view)
    return view


def limit_password_resets(view: Callable[P, R]) -> Callable[P, R]:
    for rate, get_key in PASSWORD_RESET_LIMITS:
        view = limiter.shared_limit(rate, "password-reset", key_func=get_key, methods=["POST"])(
            view
        )
    return view
