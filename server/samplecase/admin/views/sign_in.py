"""The pages that need no sign-in."""

from flask import Blueprint, abort, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from werkzeug import Response

from samplecase.accounts.browser_sessions import (
    end_browser_session,
    find_browser_user,
    start_browser_session,
)
from samplecase.accounts.models import User
from samplecase.accounts.passwords import find_user_by_password_token, set_password
from samplecase.accounts.rate_limits import limit_password_resets, limit_sign_ins
from samplecase.accounts.schemas import Language, Role
from samplecase.accounts.services import (
    InvalidCredentialsError,
    authenticate_user,
    request_password_reset,
)
from samplecase.admin.forms.fields import add_error
from samplecase.admin.forms.sign_in import EmailForm, NewPasswordForm, SignInForm
from samplecase.admin.menu import HOME_ENDPOINT
from samplecase.admin.next_paths import get_next_path
from samplecase.admin.responses import render_form
from samplecase.database import db
from samplecase.i18n import LANGUAGE_SESSION_KEY

blueprint = Blueprint("sign_in", __name__)


def enter_back_office(admin: User) -> Response:
    admin.language = Language(session.pop(LANGUAGE_SESSION_KEY, admin.language))
    start_browser_session(admin)
    db.session.commit()
    return redirect(get_next_path(HOME_ENDPOINT))


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_sign_ins
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        try:
            user = authenticate_user(form.email.data, form.password.data or "")
        except InvalidCredentialsError:
            add_error(form.password, _("The email or password is not right."))
            return render_template("admin/sign_in/sign_in.html", form=form), 401
        if user.role == Role.ADMIN:
            return enter_back_office(user)
        add_error(form.email, _("The back office is for administrators. Sign in to the app."))
    return render_form("admin/sign_in/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> Response:
    end_browser_session()
    db.session.commit()
    return redirect(url_for(".sign_in"))


@blueprint.route("/forgot-password", methods=["GET", "POST"])
@limit_password_resets
def send_password_link() -> ResponseReturnValue:
    """With ?site=library, the pages link back to the web library's sign-in."""
    is_library = request.args.get("site") == "library"
    sign_in_url = url_for("web_library.sign_in.sign_in" if is_library else ".sign_in")
    form = EmailForm()
    if form.validate_on_submit():
        request_password_reset(form.email.data)
        db.session.commit()
        return render_template(
            "admin/sign_in/link_sent.html", email=form.email.data, link_url=sign_in_url
        )
    return render_form("admin/sign_in/forgot_password.html", form=form, sign_in_url=sign_in_url)


@blueprint.route("/password/<token>", methods=["GET", "POST"])
def choose_password(token: str) -> ResponseReturnValue:
    """Serves invitations and password resets, for both roles."""
    user = find_user_by_password_token(token)
    if user is None:
        return render_template("admin/sign_in/link_expired.html"), 410

    form = NewPasswordForm()
    if not form.validate_on_submit():
        return render_form("admin/sign_in/choose_password.html", form=form, user=user)

    set_password(user, form.password.data or "")
    if user.role == Role.ADMIN:
        flash(_("Your password is set"))
        return enter_back_office(user)
    db.session.commit()
    return render_template("admin/sign_in/password_set.html", user=user)


@blueprint.post("/language")
def change_language() -> Response:
    language = request.form.get("language", type=Language) or abort(400)
    if user := find_browser_user():
        user.language = language
        db.session.commit()
    else:
        session[LANGUAGE_SESSION_KEY] = language
    return redirect(get_next_path(HOME_ENDPOINT))
