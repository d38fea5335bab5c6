"""The lists' exports. A small one downloads at once; a large one is a job with its own page."""

from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, url_for
from sqlalchemy import ColumnElement
from werkzeug import Response

from samplecase.admin.access import get_admin, get_company, get_company_record
from samplecase.admin.forms.base import FilterForm
from samplecase.admin.forms.clients import ClientFilterForm
from samplecase.admin.forms.products import ProductFilterForm
from samplecase.admin.forms.quotations import QuotationFilterForm
from samplecase.admin.lists import build_selection_condition
from samplecase.admin.responses import send_sheets, send_workbook
from samplecase.database import db, matches_any
from samplecase.exports.models import MODELS_BY_KIND, ExportJob, ExportKind, ExportStatus
from samplecase.exports.services import start_export
from samplecase.exports.sheets import build_sheets, count_sheet_rows
from samplecase.media.storage import resolve_path

MAX_IMMEDIATE_ROWS = 5_000
FILTER_FORMS_BY_KIND: dict[ExportKind, type[FilterForm]] = {
    ExportKind.CLIENTS: ClientFilterForm,
    ExportKind.PRODUCTS: ProductFilterForm,
    ExportKind.QUOTATIONS: QuotationFilterForm,
}

blueprint = Blueprint("exports", __name__)


def redirect_to_new_job(kind: ExportKind, selection: ColumnElement[bool]) -> Response:
    job = start_export(get_admin(), kind, selection)
    db.session.commit()
    return redirect(url_for(".show_job", job_id=job.id))


@blueprint.get("/<any(clients, products, quotations):list_name>/export")
def export_list(list_name: str) -> Response:
    kind, company = ExportKind(list_name), get_company()
    selection = build_selection_condition(MODELS_BY_KIND[kind], FILTER_FORMS_BY_KIND[kind]())
    if count_sheet_rows(kind, company, selection) <= MAX_IMMEDIATE_ROWS:
        return send_sheets(kind, build_sheets(kind, company, selection))
    return redirect_to_new_job(kind, selection)


@blueprint.post("/exports/<uuid:job_id>/retry")
def retry_job(job_id: UUID) -> Response:
    job = get_company_record(ExportJob, job_id)
    return redirect_to_new_job(job.kind, matches_any(MODELS_BY_KIND[job.kind].id, job.record_ids))


@blueprint.get("/exports/<uuid:job_id>")
def show_job(job_id: UUID) -> str:
    return render_template("admin/exports/job.html", job=get_company_record(ExportJob, job_id))


@blueprint.get("/exports/<uuid:job_id>/progress")
def show_progress(job_id: UUID) -> Response | str:
    """Answers 204 once the job has stopped running."""
    if not get_company_record(ExportJob, job_id).is_running:
        return Response(status=204)
    return render_template("admin/exports/progress.html")


@blueprint.get("/exports/<uuid:job_id>/file")
def download_workbook(job_id: UUID) -> Response:
    job = get_company_record(ExportJob, job_id)
    if job.status != ExportStatus.DONE:
        abort(404)
    return send_workbook(job.kind, resolve_path(job.workbook_path))
