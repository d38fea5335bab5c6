from flask import Blueprint, redirect, render_template, url_for
from flask_babel import gettext as _
from werkzeug import Response

from samplecase.admin.access import get_company, lock_on_submit
from samplecase.admin.forms.base import PageForm
from samplecase.admin.forms.client_fields import FieldDefForm
from samplecase.admin.lists import OFFSETS_BY_DIRECTION
from samplecase.admin.responses import finish_form, render_form
from samplecase.clients import field_defs
from samplecase.database import db
from samplecase.queries import count_rows
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("client_fields", __name__, url_prefix="/clients/fields")


@blueprint.get("")
def list_fields() -> str:
    return render_template(
        "admin/client_fields/list.html", field_defs=get_company().client_field_defs
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<key>/edit", methods=["GET", "POST"])
def edit_field(key: str | None = None) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    company = get_company()
    field_def = field_defs.get_field_def(company, key) if key else None
    form = FieldDefForm(field_def)
    if not form.validate_on_submit():
        return render_form("admin/client_fields/form.html", form=form, field_def=field_def)

    field_defs.save_field_def(company, form.build_field_def())
    db.session.commit()
    return finish_form(_("Field saved"))


@blueprint.post("/<key>/move/<any(up, down):direction>")
def move_field(key: str, direction: str) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    company = get_company()
    field_def = field_defs.get_field_def(company, key)
    field_defs.reorder_field_def(company, field_def, OFFSETS_BY_DIRECTION[direction])
    db.session.commit()
    return redirect(url_for(".list_fields"))


@blueprint.route("/<key>/delete", methods=["GET", "POST"])
def delete_field(key: str) -> Response:
    lock_on_submit(SyncGroup.CATALOG, SyncGroup.CLIENTS)
    company = get_company()
    field_def = field_defs.get_field_def(company, key)
    if not PageForm().validate_on_submit():
        return render_form(
            "admin/client_fields/delete.html",
            field_def=field_def,
            client_count=count_rows(field_defs.select_clients_with_value(company, key)),
        )

    field_defs.delete_field_def(company, key)
    db.session.commit()
    return finish_form(_("Field deleted"))
