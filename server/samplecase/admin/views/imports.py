"""The import's pages: upload, match columns, review, progress and result."""

from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request, send_file, url_for
from sqlalchemy.orm import selectinload
from werkzeug import Response

from samplecase.admin.access import accept_large_body, get_admin, get_company, get_company_record
from samplecase.admin.forms.fields import clean_form_text
from samplecase.admin.forms.imports import ColumnsForm
from samplecase.admin.lists import slice_page
from samplecase.admin.picker_options import list_currency_options
from samplecase.admin.responses import render_form, send_sheets
from samplecase.database import db, select_records
from samplecase.imports import messages
from samplecase.imports.export import build_template_sheet
from samplecase.imports.jobs import files, services
from samplecase.imports.models import ImportJob, ImportStatus
from samplecase.limits import (
    MAX_FILE_BYTES,
    MAX_IMPORT_BYTES,
    MAX_IMPORT_ROWS,
    MEGABYTE,
    MULTIPART_OVERHEAD_BYTES,
)
from samplecase.spreadsheets import XLSX_CONTENT_TYPE

RECENT_JOB_COUNT = 10

blueprint = Blueprint("imports", __name__, url_prefix="/imports")
for template_filter in (
    messages.describe_failure,
    messages.describe_problem,
    messages.describe_unused_photo,
    messages.translate_column_label,
    messages.translate_header,
):
    blueprint.add_app_template_filter(template_filter)


@blueprint.context_processor
def provide_limits() -> dict[str, int]:
    return {
        "max_spreadsheet_megabytes": MAX_IMPORT_BYTES // MEGABYTE,
        "max_archive_megabytes": MAX_FILE_BYTES // MEGABYTE,
        "max_row_count": MAX_IMPORT_ROWS,
    }


def get_job(job_id: UUID) -> ImportJob:
    job = get_company_record(ImportJob, job_id)
    services.fail_if_abandoned(job)
    db.session.commit()
    if request.method == "POST":
        # A second click waits for the first, and then sees the new status.
        db.session.refresh(job, with_for_update=True)
    return job


def redirect_to_job(job: ImportJob) -> Response:
    db.session.commit()
    return redirect(url_for(".show_job", job_id=job.id))


@blueprint.get("")
def show_upload() -> str:
    query = (
        select_records(ImportJob, get_admin().company_id)
        .where(ImportJob.status != ImportStatus.UPLOADING)
        .options(selectinload(ImportJob.creator))
        .order_by(ImportJob.id.desc())
        .limit(RECENT_JOB_COUNT)
    )
    for job in db.session.scalars(query).all():
        services.fail_if_abandoned(job)
    db.session.commit()
    return render_template("admin/imports/upload.html", jobs=db.session.scalars(query).all())


@blueprint.post("")
@accept_large_body(MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES)
def create_job() -> Response:
    """The page's script then uploads the photos one by one, and posts to start_check."""
    file = request.files.get("file")
    job = services.create_job(get_admin())
    if file:
        services.attach_spreadsheet(job, clean_form_text(file.filename), file.stream)
    db.session.commit()
    return Response(status=201, headers={"Location": url_for(".show_job", job_id=job.id)})


@blueprint.post("/<uuid:job_id>/photos")
@accept_large_body(MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_photo_file(job_id: UUID) -> Response:
    job = get_job(job_id)
    if not job.is_editable:
        abort(409)
    file = request.files["file"]
    services.attach_photo_file(job, clean_form_text(file.filename), file.stream)
    return Response(status=204)


@blueprint.post("/<uuid:job_id>/check")
def start_check(job_id: UUID) -> Response:
    job = get_job(job_id)
    if job.is_editable:
        services.start_check(job)
    return redirect_to_job(job)


@blueprint.get("/<uuid:job_id>")
def show_job(job_id: UUID) -> Response | str:
    job = get_job(job_id)
    match job.status:
        case ImportStatus.UPLOADING:
            return redirect(url_for(".show_upload"))
        case ImportStatus.MATCHING:
            return redirect(url_for(".match_columns", job_id=job.id))
        case ImportStatus.REVIEWED | ImportStatus.DONE:
            return render_template("admin/imports/report.html", job=job, report=job.report)
        case ImportStatus.FAILED:
            return render_template("admin/imports/failure.html", job=job)
        case _:
            return render_template("admin/imports/running.html", job=job)


@blueprint.get("/<uuid:job_id>/progress")
def show_progress(job_id: UUID) -> Response | str:
    """Answers 204 once the job has stopped running."""
    job = get_job(job_id)
    if not job.is_running:
        return Response(status=204)
    return render_template("admin/imports/progress.html", job=job)


@blueprint.route("/<uuid:job_id>/columns", methods=["GET", "POST"])
def match_columns(job_id: UUID) -> Response:
    job = get_job(job_id)
    if not job.is_editable or job.preview is None:
        return redirect_to_job(job)
    form = ColumnsForm(job, job.preview, get_company().base_currency)
    if form.is_outdated():
        return redirect_to_job(job)

    if form.validate_on_submit():
        mapping = None if form.needs_new_preview() else form.parse_mapping()
        if mapping or form.needs_new_preview():
            job.read_options, job.column_mapping = form.build_read_options(), mapping
            services.start_check(job)
            return redirect_to_job(job)
    currencies = list_currency_options(job.company_id)
    return render_form("admin/imports/columns.html", job=job, form=form, currencies=currencies)


@blueprint.post("/<uuid:job_id>/confirm")
def confirm_import(job_id: UUID) -> Response:
    job = get_job(job_id)
    if job.status == ImportStatus.REVIEWED:
        services.enqueue_step(job, ImportStatus.IMPORTING)
    return redirect_to_job(job)


@blueprint.get(
    "/<uuid:job_id>/"
    "<any(problems, changes, new_products, unused_photos, products_without_photo):list_name>"
)
def show_report_list(job_id: UUID, list_name: str) -> Response | str:
    job = get_job(job_id)
    if job.report is None:
        return redirect_to_job(job)
    page = slice_page(getattr(job.report, list_name))
    return render_template(
        "admin/imports/report_list.html", job=job, list_name=list_name, page=page
    )


@blueprint.get("/<uuid:job_id>/problem-rows")
def download_problem_rows(job_id: UUID) -> Response:
    job = get_job(job_id)
    if job.report is None or not job.report.problems:
        abort(404)
    return send_file(
        files.resolve_job_path(job, files.PROBLEM_ROWS), XLSX_CONTENT_TYPE, as_attachment=True
    )


@blueprint.get("/template")
def download_template() -> Response:
    return send_sheets("product-template", [build_template_sheet(get_company())])
