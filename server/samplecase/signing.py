"""Values that SECRET_KEY signs, for links and cookies. Each purpose has its own salt."""

from datetime import timedelta
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from pydantic import JsonValue


def create_serializer(salt: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt=salt)


def sign_value(value: JsonValue, *, salt: str) -> str:
    return create_serializer(salt).dumps(value)


def load_signed_value(token: str, *, salt: str, max_age: timedelta) -> Any:
    """Returns None when token is invalid or older than max_age."""
    try:
        return create_serializer(salt).loads(token, max_age=int(max_age.total_seconds()))
    except BadData:
        return None
