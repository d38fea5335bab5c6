from uuid import UUID

from flask import Blueprint, Response, abort, render_template
from flask_babel import gettext as _
from flask_babel import ngettext

from samplecase.admin.access import get_admin, get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.quotations import (
    QuotationFilterForm,
    TrackingNumberForm,
    create_status_form,
)
from samplecase.admin.lists import build_selection_condition, load_page
from samplecase.admin.responses import finish_form, render_form
from samplecase.database import db, select_records
from samplecase.quotations.files import send_pdf, send_signature
from samplecase.quotations.models import Quotation, QuoteLine
from samplecase.quotations.queries import select_quotations
from samplecase.quotations.schemas import QuotationStatus
from samplecase.quotations.services import (
    STATUS_TRANSITIONS,
    change_quotation_status,
    set_tracking_number,
)
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("quotations", __name__, url_prefix="/quotations")


@blueprint.app_template_global()
def index_lines_by_sku(quotation: Quotation) -> dict[UUID, QuoteLine]:
    return {line.sku_id: line for line in quotation.lines}


@blueprint.get("")
def list_quotations() -> str:
    filters = QuotationFilterForm()
    page = load_page(select_quotations(get_company().id), filters)
    return render_template("admin/quotations/list.html", filters=filters, page=page)


def find_next_quotation(quotation: Quotation) -> Quotation | None:
    """Returns the oldest quotation that waits for the action which quotation last received."""
    previous_statuses = [old for old, new in STATUS_TRANSITIONS if new == quotation.status]
    query = select_records(Quotation, quotation.company_id).order_by(Quotation.submitted_at)
    return db.session.scalar(query.where(Quotation.status.in_(previous_statuses)).limit(1))


@blueprint.get("/<uuid:quotation_id>")
def show_quotation(quotation_id: UUID) -> str:
    quotation = get_company_record(Quotation, quotation_id)
    return render_template(
        "admin/quotations/detail.html",
        quotation=quotation,
        next_quotation=find_next_quotation(quotation),
    )


@blueprint.get("/<uuid:quotation_id>/pdf")
def download_pdf(quotation_id: UUID) -> Response:
    return send_pdf(get_company_record(Quotation, quotation_id))


@blueprint.get("/<uuid:quotation_id>/signature")
def download_signature(quotation_id: UUID) -> Response:
    return send_signature(get_company_record(Quotation, quotation_id))


def describe_status_change(status: QuotationStatus, count: int) -> str:
    if status == QuotationStatus.ACCEPTED:
        return str(ngettext("%(num)d quotation accepted", "%(num)d quotations accepted", count))
    if status == QuotationStatus.REJECTED:
        return str(ngettext("%(num)d quotation rejected", "%(num)d quotations rejected", count))
    return str(ngettext("%(num)d order shipped", "%(num)d orders shipped", count))


@blueprint.route("/mark/<any(accepted, rejected, shipped):status_name>", methods=["GET", "POST"])
def change_status(status_name: str) -> Response:
    """Changes one quotation or many. Those whose status does not allow the change are skipped."""
    lock_on_submit(SyncGroup.QUOTATIONS)
    status = QuotationStatus(status_name)
    selection = build_selection_condition(Quotation, QuotationFilterForm())
    query = select_quotations(get_company().id).where(selection)
    selected_quotations = db.session.scalars(query).all()
    quotations = [
        quotation
        for quotation in selected_quotations
        if (quotation.status, status) in STATUS_TRANSITIONS
    ]

    form = create_status_form(status, quotations)
    if quotations and form.validate_on_submit():
        for quotation in quotations:
            note = form.get_note(quotation)
            change_quotation_status(quotation.id, status, admin=get_admin(), note=note)
        db.session.commit()
        return finish_form(describe_status_change(status, len(quotations)))
    return render_form(
        "admin/quotations/change_status.html",
        form=form,
        status=status,
        quotations=quotations,
        skipped_count=len(selected_quotations) - len(quotations),
    )


@blueprint.route("/<uuid:quotation_id>/tracking-number", methods=["GET", "POST"])
def edit_tracking_number(quotation_id: UUID) -> Response:
    lock_on_submit(SyncGroup.QUOTATIONS)
    quotation = get_company_record(Quotation, quotation_id)
    if quotation.status != QuotationStatus.SHIPPED:
        abort(404)
    form = TrackingNumberForm({"tracking_number": quotation.tracking_number})
    if not form.validate_on_submit():
        return render_form("admin/quotations/tracking_number.html", form=form, quotation=quotation)

    set_tracking_number(quotation, form.tracking_number.data or None)
    db.session.commit()
    return finish_form(_("Changes saved"))
