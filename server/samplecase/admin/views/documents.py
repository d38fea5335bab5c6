"""One document of the library: its page, its files and its uploads.

An upload's request body is the file itself and ?name= is its name. It streams straight into the
media directory, where a multipart body would be spooled to the system's temporary directory first.
"""

from uuid import UUID

from flask import Blueprint, request
from flask_babel import gettext as _
from werkzeug import Response

from samplecase.admin.access import (
    accept_large_body,
    get_company,
    get_company_record,
    lock_on_submit,
)
from samplecase.admin.error_pages import refuse_file
from samplecase.admin.forms.fields import clean_form_text
from samplecase.admin.forms.library import DocumentForm
from samplecase.admin.responses import finish_form, render_form
from samplecase.admin.views.library import get_folder_path
from samplecase.database import db
from samplecase.documents import services
from samplecase.documents.file_types import FILE_TYPES, ContentMismatchError
from samplecase.documents.models import Document
from samplecase.documents.pdf_pages import list_page_sizes
from samplecase.documents.queries import find_folder
from samplecase.documents.responses import send_document_file, send_page_image
from samplecase.errors import UnsupportedFileError
from samplecase.limits import MAX_FILE_BYTES, MEGABYTE
from samplecase.sync.models import SyncGroup

MAX_FILE_NAME_LENGTH = 255

blueprint = Blueprint("documents", __name__, url_prefix="/library")


@blueprint.app_template_global()
def get_document_upload_rules() -> dict[str, object]:
    return {
        "accept": ",".join(f".{extension}" for extension in FILE_TYPES),
        "type_message": describe_accepted_types(),
        "max_bytes": MAX_FILE_BYTES,
        "size_message": _("The limit is %(limit)d MB.", limit=MAX_FILE_BYTES // MEGABYTE),
    }


def describe_accepted_types() -> str:
    return str(_("Choose a PDF, Word, Excel, PowerPoint, JPEG, PNG, WebP, MP4 or MOV file."))


@blueprint.errorhandler(UnsupportedFileError)
def refuse_unsupported_file(error: UnsupportedFileError) -> tuple[str, int]:
    if isinstance(error, ContentMismatchError):
        return refuse_file(_("This file is damaged, or not of the type that its name says."))
    return refuse_file(describe_accepted_types())


def get_uploaded_file_name() -> str:
    return clean_form_text(request.args["name"])[-MAX_FILE_NAME_LENGTH:]


@blueprint.post("/documents")
@blueprint.post("/folders/<uuid:folder_id>/documents")
@accept_large_body(MAX_FILE_BYTES)
def upload_document(folder_id: UUID | None = None) -> tuple[str, int]:
    # Raises NotFoundError for an unknown folder_id before the body is read.
    get_folder_path(folder_id)
    file = services.store_document_file(
        get_company().id, request.stream, get_uploaded_file_name(), request.content_length
    )
    # Read again, because the folder can be renamed during a long upload.
    folder_path = get_folder_path(folder_id)
    if services.is_file_in_folder(file, folder_path):
        return refuse_file(_("This file is already in this folder."))
    services.create_document(file, folder=folder_path)
    db.session.commit()
    return "", 204


@blueprint.post("/documents/<uuid:document_id>/versions")
@accept_large_body(MAX_FILE_BYTES)
def upload_version(document_id: UUID) -> tuple[str, int]:
    document = get_company_record(Document, document_id)
    is_new_version = services.replace_document_file(
        document.id,
        request.stream,
        company_id=document.company_id,
        file_name=get_uploaded_file_name(),
        expected_size=request.content_length,
    )
    if not is_new_version:
        return refuse_file(_("This file is the same as the current version."))
    db.session.commit()
    return "", 204


@blueprint.route("/documents/<uuid:document_id>", methods=["GET", "POST"])
def edit_document(document_id: UUID) -> Response:
    lock_on_submit(SyncGroup.CATALOG, SyncGroup.DOCUMENTS)
    document = get_company_record(Document, document_id)
    form = DocumentForm(document)
    if not form.validate_on_submit():
        return render_form(
            "admin/library/document.html",
            form=form,
            document=document,
            folder=find_folder(document.company_id, document.folder),
            page_sizes=list_page_sizes(document),
        )

    document.title = form.title.data
    document.folder = form.folder.data
    services.set_attached_products(document, form.product_ids.data)
    db.session.commit()
    return finish_form(_("Document saved"))


@blueprint.get("/documents/<uuid:document_id>/file")
def download_document(document_id: UUID) -> Response:
    return send_document_file(get_company_record(Document, document_id))


@blueprint.get("/documents/<uuid:document_id>/first-page")
def download_first_page(document_id: UUID) -> Response:
    return send_page_image(get_company_record(Document, document_id), page_number=1)
