"""Bearer tokens of the app. Each token names a DeviceSession, whose deletion revokes it."""

from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    create_refresh_token,
    decode_token,
    get_current_user,
    get_jwt,
    verify_jwt_in_request,
)
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from samplecase.accounts.device_sessions import create_device_session, find_session_user
from samplecase.accounts.models import User
from samplecase.accounts.schemas import TokenPair
from samplecase.error_handlers import ErrorResponse, render_service_error
from samplecase.errors import ErrorCode, ServiceError

SESSION_CLAIM = "sid"

jwt = JWTManager()


class UnauthorizedError(ServiceError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED


@jwt.user_lookup_loader
def find_token_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return find_session_user(UUID(claims[SESSION_CLAIM]))


def find_access_token_session_id(token: str) -> UUID | None:
    """Returns None unless token is a current access token whose session was not revoked."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        return None
    is_valid = claims["type"] == "access" and find_token_user({}, claims) is not None
    return UUID(claims[SESSION_CLAIM]) if is_valid else None


# The library's default for a malformed token is 422, which the app treats as a refused record.
@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.unauthorized_loader
@jwt.user_lookup_error_loader
def render_token_error(*_arguments: object) -> ErrorResponse:
    error = UnauthorizedError("the bearer token is missing, invalid, expired or revoked")
    return render_service_error(error)


def require_access_token() -> None:
    verify_jwt_in_request()


def create_authenticated_blueprint(name: str, import_name: str) -> APIBlueprint:
    """Returns a blueprint whose every route requires an access token."""
    blueprint = APIBlueprint(name, import_name)
    blueprint.before_request(require_access_token)
    return blueprint


def get_api_user() -> User:
    user: User = get_current_user()
    return user


def verify_refresh_token() -> UUID:
    """Returns the session id of the request's refresh token."""
    verify_jwt_in_request(refresh=True)
    return UUID(get_jwt()[SESSION_CLAIM])


def issue_tokens(user: User, session_id: UUID) -> TokenPair:
    """Earlier tokens of the session stay valid, so a lost response signs nobody out."""
    claims = {SESSION_CLAIM: str(session_id)}
    return TokenPair(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
    )


def start_session(user: User) -> TokenPair:
    return issue_tokens(user, create_device_session(user).id)
