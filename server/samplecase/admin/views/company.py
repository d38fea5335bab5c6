"""The company's branding and settings."""

from flask import Blueprint
from flask_babel import gettext as _
from werkzeug import Response

from samplecase.admin.access import get_company, lock_on_submit
from samplecase.admin.forms.company import BrandingForm, SettingsForm
from samplecase.admin.responses import finish_form, render_form
from samplecase.database import db
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("company", __name__)


def edit_company(form_class: type[BrandingForm | SettingsForm], template_name: str) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    company = get_company()
    form = form_class(company)
    if not form.validate_on_submit():
        return render_form(template_name, form=form, company=company)

    form.update_company(company)
    db.session.commit()
    return finish_form(_("Saved. The app shows the change after its next sync."))


@blueprint.route("/branding", methods=["GET", "POST"])
def edit_branding() -> Response:
    return edit_company(BrandingForm, "admin/company/branding.html")


@blueprint.route("/settings", methods=["GET", "POST"])
def edit_settings() -> Response:
    return edit_company(SettingsForm, "admin/company/settings.html")
