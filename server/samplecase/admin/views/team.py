from uuid import UUID

from flask import Blueprint, render_template, request, url_for
from flask_babel import gettext as _
from sqlalchemy import select
from werkzeug import Response

from samplecase.accounts import team
from samplecase.accounts.models import User
from samplecase.accounts.passwords import PASSWORD_LINK_LIFETIME, create_password_link
from samplecase.accounts.services import create_user, deactivate_user, request_password_reset
from samplecase.admin.access import get_admin, get_company, get_company_record
from samplecase.admin.forms.base import PageForm, get_attribute_values
from samplecase.admin.forms.team import InvitationForm, MemberDeactivationForm, MemberForm
from samplecase.admin.lists import load_page
from samplecase.admin.responses import finish_form, render_form
from samplecase.clients.models import Client
from samplecase.clients.services import assign_clients
from samplecase.database import db, select_records
from samplecase.errors import InvalidValueError
from samplecase.queries import count_rows_by

blueprint = Blueprint("team", __name__, url_prefix="/team")


def lock_team_on_submit() -> None:
    if request.method == "POST":
        team.lock_team(get_company().id)


@blueprint.context_processor
def provide_password_links() -> dict[str, object]:
    return {"create_password_link": create_password_link, "link_days": PASSWORD_LINK_LIFETIME.days}


@blueprint.get("")
def list_members() -> str:
    company_id = get_company().id
    query = select_records(User, company_id).order_by(User.active.desc(), User.name, User.id)
    return render_template(
        "admin/team/list.html",
        page=load_page(query),
        client_counts=count_rows_by(select_records(Client, company_id), Client.owner_id),
    )


def choose_owner_code(form: MemberForm) -> str:
    return form.owner_code.data or team.suggest_owner_code(get_company().id, form.name.data)


@blueprint.route("/invite", methods=["GET", "POST"])
def invite_member() -> Response:
    lock_team_on_submit()
    form = InvitationForm({})
    if form.validate_on_submit():
        try:
            user = create_user(
                get_company(),
                email=form.email.data,
                name=form.name.data,
                role=form.role.data,
                owner_code=choose_owner_code(form),
                password=None,
            )
        except InvalidValueError as error:
            form.add_refusal(error)
        else:
            user.language = form.language.data
            if form.send_email.data:
                team.queue_invitation(user, get_admin())
            db.session.commit()
            message = _("Invitation sent") if form.send_email.data else _("Invitation link created")
            return finish_form(message, next_url=url_for(".edit_member", user_id=user.id))
    return render_form("admin/team/invite.html", form=form)


@blueprint.route("/<uuid:user_id>", methods=["GET", "POST"])
def edit_member(user_id: UUID) -> Response:
    lock_team_on_submit()
    user = get_company_record(User, user_id)
    form = MemberForm(get_attribute_values(user, "name", "email", "role", "owner_code"))
    if form.validate_on_submit():
        try:
            team.update_user(
                user,
                name=form.name.data,
                email=form.email.data,
                role=form.role.data,
                owner_code=choose_owner_code(form),
            )
        except InvalidValueError as error:
            db.session.rollback()
            form.add_refusal(error)
        else:
            db.session.commit()
            return finish_form(_("Changes saved"))
    return render_form("admin/team/member.html", form=form, user=user)


@blueprint.route("/<uuid:user_id>/password-link", methods=["GET", "POST"])
def send_password_link(user_id: UUID) -> Response:
    lock_team_on_submit()
    user = get_company_record(User, user_id)
    if not PageForm().validate_on_submit():
        return render_form("admin/team/password_link.html", user=user)

    if user.password_hash:
        request_password_reset(user.email)
    else:
        team.queue_invitation(user, get_admin())
    db.session.commit()
    return finish_form(_("Link sent to %(email)s", email=user.email))


@blueprint.route("/<uuid:user_id>/deactivate", methods=["GET", "POST"])
def deactivate_member(user_id: UUID) -> Response:
    lock_team_on_submit()
    user = get_company_record(User, user_id)
    if team.is_last_admin(user):
        return render_form("admin/team/last_admin.html", user=user)

    client_ids = db.session.scalars(select(Client.id).where(Client.owner_id == user.id)).all()
    form = MemberDeactivationForm(user)
    if not form.validate_on_submit():
        return render_form(
            "admin/team/deactivate.html", form=form, user=user, client_count=len(client_ids)
        )

    if form.new_owner_id.data:
        assign_clients(client_ids, owner_id=form.new_owner_id.data, company_id=user.company_id)
    deactivate_user(user)
    db.session.commit()
    return finish_form(_("%(name)s is deactivated", name=user.name))


@blueprint.route("/<uuid:user_id>/reactivate", methods=["GET", "POST"])
def reactivate_member(user_id: UUID) -> Response:
    lock_team_on_submit()
    user = get_company_record(User, user_id)
    if not PageForm().validate_on_submit():
        return render_form("admin/team/reactivate.html", user=user)

    user.active = True
    db.session.commit()
    return finish_form(_("%(name)s is active again", name=user.name))
