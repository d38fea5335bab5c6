"""Password hashes, credential revocation and one-time password links."""

from datetime import timedelta
from uuid import UUID

from flask import current_app
from passlib.context import CryptContext
from sqlalchemy import delete

from samplecase.accounts.models import DeviceSession, User
from samplecase.database import db
from samplecase.errors import InvalidValueError
from samplecase.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from samplecase.signing import load_signed_value, sign_value

PASSWORD_LINK_SALT = "password-link"
PASSWORD_LINK_LIFETIME = timedelta(days=3)

password_context = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidValueError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
            field="password",
        )
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long for password_hash=None, so that timing does not reveal which emails exist."""
    return len(password) <= MAX_PASSWORD_LENGTH and password_context.verify(password, password_hash)


def revoke_credentials(user: User) -> None:
    """Invalidates the user's app tokens, cookies, password links and WeChat binding."""
    user.credentials_version += 1
    user.wechat_openid = None
    db.session.execute(delete(DeviceSession).where(DeviceSession.user_id == user.id))


def set_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_credentials(user)


def create_password_link(user: User) -> str:
    """Returns the address of the page on which the user sets a password, once."""
    token = sign_value([user.id.hex, user.credentials_version], salt=PASSWORD_LINK_SALT)
    return f"{current_app.config['PUBLIC_URL']}/admin/password/{token}"


def find_user_by_password_token(token: str) -> User | None:
    """Returns None when token is invalid, expired or used, or its user is deactivated."""
    value = load_signed_value(token, salt=PASSWORD_LINK_SALT, max_age=PASSWORD_LINK_LIFETIME)
    if value is None:
        return None

    user_id, credentials_version = value
    user = db.session.get(User, UUID(user_id))
    if user and user.active and user.credentials_version == credentials_version:
        return user
    return None
