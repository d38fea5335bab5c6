"""Folders, search and documents."""

from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, url_for
from werkzeug import Response

from samplecase.admin.brand_colors import build_brand_stylesheet
from samplecase.admin.forms.base import FilterForm
from samplecase.database import db, get_record
from samplecase.documents import queries
from samplecase.documents.models import Document, Folder
from samplecase.documents.pdf_pages import list_page_sizes
from samplecase.documents.responses import send_document_file, send_page_image
from samplecase.web_library.sessions import (
    create_file_token,
    find_document_by_file_token,
    get_library_user,
)
from samplecase.web_library.sign_in import is_wechat_browser

blueprint = Blueprint("pages", __name__)


def get_document(document_id: UUID) -> Document:
    return get_record(Document, document_id, company_id=get_library_user().company_id)


def build_folder_url(path: str) -> str:
    folder = queries.find_folder(get_library_user().company_id, path)
    return url_for(".show_folder", folder_id=folder.id if folder else None)


@blueprint.get("/")
@blueprint.get("/folders/<uuid:folder_id>")
def show_folder(folder_id: UUID | None = None) -> str:
    company_id = get_library_user().company_id
    folder = get_record(Folder, folder_id, company_id=company_id) if folder_id else None
    path = folder.path if folder else ""
    query = queries.select_documents_by_title(company_id).where(Document.folder == path)
    subfolders = queries.summarize_subfolders(company_id, path)
    return render_template(
        "web_library/folder.html",
        folder=folder,
        back_url=build_folder_url(folder.parent_path) if folder else None,
        enclosing_folders=queries.list_enclosing_folders(company_id, path),
        subfolders=[summary for summary in subfolders if summary.document_count],
        documents=db.session.scalars(query).all(),
        recent_documents=[] if folder else queries.list_recent_documents(company_id),
    )


@blueprint.get("/search")
def search_documents() -> str:
    company_id, search = get_library_user().company_id, FilterForm().search
    query = queries.select_documents_by_title(company_id)
    documents = db.session.scalars(query.where(queries.matches_document_search(company_id, search)))
    return render_template(
        "web_library/search.html",
        search=search,
        back_url=url_for(".show_folder"),
        documents=documents.all(),
    )


@blueprint.get("/documents/<uuid:document_id>")
def show_document(document_id: UUID) -> str:
    document = get_document(document_id)
    return render_template(
        "web_library/document.html",
        document=document,
        back_url=build_folder_url(document.folder),
        page_sizes=list_page_sizes(document),
        is_wechat_browser=is_wechat_browser(),
    )


@blueprint.get("/documents/<uuid:document_id>/pages/<int:page_number>")
def download_page_image(document_id: UUID, page_number: int) -> Response:
    return send_page_image(get_document(document_id), page_number)


@blueprint.get("/documents/<uuid:document_id>/file")
def download_document(document_id: UUID) -> Response:
    return send_document_file(get_document(document_id))


@blueprint.get("/documents/<uuid:document_id>/open")
def redirect_to_signed_link(document_id: UUID) -> Response:
    """Signs the link when it is followed, so that it cannot expire on an open page."""
    document = get_document(document_id)
    token = create_file_token(document)
    return redirect(url_for(".download_signed_file", token=token, file_name=document.file_name))


@blueprint.get("/files/<token>/<file_name>")
def download_signed_file(token: str, file_name: str) -> Response:
    """Needs no cookie: WeChat on Android hands the URL to another browser, which has none.

    file_name is ignored. Such a browser can name its download after the URL.
    """
    return send_document_file(find_document_by_file_token(token) or abort(410))


@blueprint.get("/brand.css")
def send_brand_stylesheet() -> Response:
    company = get_library_user().company
    stylesheet = build_brand_stylesheet(company.primary_color, company.button_color)
    return Response(stylesheet, mimetype="text/css")
