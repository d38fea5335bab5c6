from apiflask import APIBlueprint, EmptySchema

from samplecase.accounts.authentication import (
    get_api_user,
    issue_tokens,
    start_session,
    verify_refresh_token,
)
from samplecase.accounts.device_sessions import end_session, renew_session
from samplecase.accounts.rate_limits import limit_password_resets, limit_sign_ins
from samplecase.accounts.schemas import (
    CompanySchema,
    LoginRequest,
    LoginResponse,
    PasswordResetRequest,
    TokenPair,
    UserSchema,
)
from samplecase.accounts.services import authenticate_user, request_password_reset
from samplecase.database import db
from samplecase.openapi import REFRESH_TOKEN

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/login")
@limit_sign_ins
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(LoginResponse)
@blueprint.doc(operation_id="logIn", responses=[401, 429])
def log_in(body: LoginRequest) -> LoginResponse:
    """Start a session"""
    user = authenticate_user(body.email, body.password)
    user.region = body.region
    tokens = start_session(user)
    db.session.commit()
    return LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=UserSchema.model_validate(user),
        company=CompanySchema.model_validate(user.company),
    )


@blueprint.post("/refresh")
@blueprint.output(TokenPair)
@blueprint.doc(operation_id="refreshTokens", security=REFRESH_TOKEN)
def refresh_tokens() -> TokenPair:
    """Renew both tokens"""
    session_id = verify_refresh_token()
    renew_session(session_id)
    db.session.commit()
    return issue_tokens(get_api_user(), session_id)


@blueprint.post("/logout")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="logOut", security=REFRESH_TOKEN)
def log_out() -> str:
    """Revoke every token of the session"""
    end_session(verify_refresh_token())
    db.session.commit()
    return ""


@blueprint.post("/password-reset")
@limit_password_resets
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="requestPasswordReset", responses=[429])
def send_password_link(body: PasswordResetRequest) -> str:
    """Email a password link

    The response is the same whether or not the email belongs to a user.
    """
    request_password_reset(body.email)
    db.session.commit()
    return ""
