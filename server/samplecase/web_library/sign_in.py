"""Sign-in by password and, inside WeChat, by the openid that a password sign-in has bound."""

import logging
import secrets

from flask import Blueprint, current_app, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from werkzeug import Response

from samplecase.accounts.models import User
from samplecase.accounts.rate_limits import limit_sign_ins
from samplecase.accounts.services import InvalidCredentialsError, authenticate_user
from samplecase.admin.forms.fields import add_error
from samplecase.admin.forms.sign_in import SignInForm
from samplecase.admin.next_paths import get_next_path
from samplecase.database import db
from samplecase.web_library import wechat
from samplecase.web_library.sessions import (
    end_library_session,
    find_library_session,
    get_library_user,
    start_library_session,
)

HOME_ENDPOINT = "web_library.pages.show_folder"
STATE_SESSION_KEY = "wechat_state"
UNBOUND_OPENID_SESSION_KEY = "wechat_openid"

logger = logging.getLogger(__name__)
blueprint = Blueprint("sign_in", __name__)


def is_wechat_browser() -> bool:
    return "MicroMessenger" in request.user_agent.string


def enter_library(user: User) -> Response:
    response = redirect(get_next_path(HOME_ENDPOINT))
    start_library_session(user, response)
    db.session.commit()
    return response


def redirect_to_password_form() -> Response:
    return redirect(url_for("web_library.sign_in.sign_in", next=get_next_path(HOME_ENDPOINT)))


def redirect_to_sign_in(next_path: str | None) -> Response:
    """Inside WeChat, asks it for the visitor's openid first."""
    if not (wechat.is_wechat_configured() and is_wechat_browser()):
        return redirect(url_for("web_library.sign_in.sign_in", next=next_path))

    state = session[STATE_SESSION_KEY] = secrets.token_hex(16)
    callback_path = url_for("web_library.sign_in.finish_wechat_authorization", next=next_path)
    redirect_url = current_app.config["PUBLIC_URL"] + callback_path
    return redirect(wechat.build_authorization_url(redirect_url=redirect_url, state=state))


def render_password_form(form: SignInForm) -> str:
    has_unbound_openid = UNBOUND_OPENID_SESSION_KEY in session
    return render_template(
        "web_library/sign_in.html", form=form, has_unbound_openid=has_unbound_openid
    )


@blueprint.get("/wechat")
def finish_wechat_authorization() -> Response:
    """Ends at the password form unless the openid is bound, so a failure never loops."""
    expected_state = session.pop(STATE_SESSION_KEY, None)
    session.pop(UNBOUND_OPENID_SESSION_KEY, None)
    if expected_state is None or request.args.get("state") != expected_state:
        return redirect_to_password_form()
    try:
        openid = wechat.fetch_openid(request.args.get("code", ""))
    except wechat.WechatError as error:
        logger.warning("WeChat authorization failed: %s", error)
        return redirect_to_password_form()

    if user := wechat.find_user_by_openid(openid):
        return enter_library(user)
    session[UNBOUND_OPENID_SESSION_KEY] = openid
    return redirect_to_password_form()


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_sign_ins
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if not form.is_submitted():
        return (
            redirect(get_next_path(HOME_ENDPOINT))
            if find_library_session()
            else render_password_form(form)
        )
    if not form.validate():
        return render_password_form(form), 422
    try:
        user = authenticate_user(form.email.data, form.password.data or "")
    except InvalidCredentialsError:
        add_error(form.password, _("The email or password is not right."))
        return render_password_form(form), 401

    if openid := session.pop(UNBOUND_OPENID_SESSION_KEY, None):
        wechat.bind_openid(user, openid)
    return enter_library(user)


@blueprint.post("/sign-out")
def sign_out() -> Response:
    # With the binding in place, WeChat's next visit would sign the user in again.
    if is_wechat_browser():
        get_library_user().wechat_openid = None
    response = redirect_to_password_form()
    end_library_session(response)
    db.session.commit()
    return response
