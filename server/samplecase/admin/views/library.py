"""The library's folders, and the actions on the documents that a folder lists."""

from uuid import UUID

from flask import Blueprint, Response, render_template, url_for
from flask_babel import gettext as _
from flask_babel import ngettext
from sqlalchemy import ColumnElement

from samplecase.admin.access import get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.base import SelectionForm
from samplecase.admin.forms.fields import add_error
from samplecase.admin.forms.library import DocumentFilterForm, FolderForm, MoveDocumentsForm
from samplecase.admin.lists import build_selection_condition, load_page
from samplecase.admin.responses import finish_form, render_form
from samplecase.catalog.queries import select_product_ids
from samplecase.database import db
from samplecase.documents import folders, queries
from samplecase.documents.models import Document, Folder
from samplecase.documents.services import delete_documents
from samplecase.errors import DuplicateValueError
from samplecase.queries import count_rows
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("library", __name__, url_prefix="/library")


def get_folder_path(folder_id: UUID | None) -> str:
    """folder_id=None stands for the library's top level."""
    return get_company_record(Folder, folder_id).path if folder_id else ""


def build_folder_url(path: str) -> str:
    folder = queries.find_folder(get_company().id, path)
    return url_for("admin.library.show_folder", folder_id=folder.id if folder else None)


def load_documents(condition: ColumnElement[bool]) -> list[Document]:
    query = queries.select_documents_by_title(get_company().id)
    return list(db.session.scalars(query.where(condition)))


def load_selected_documents(folder_path: str) -> list[Document]:
    return load_documents(build_selection_condition(Document, DocumentFilterForm(folder_path)))


def render_delete_dialog(
    form: SelectionForm, documents: list[Document], folder: Folder | None = None
) -> Response:
    is_attached = queries.has_attachment(document.id for document in documents)
    product_count = count_rows(select_product_ids(get_company().id, is_attached))
    return render_form(
        "admin/library/delete.html",
        form=form,
        folder=folder,
        documents=documents,
        product_count=product_count,
    )


@blueprint.get("")
@blueprint.get("/folders/<uuid:folder_id>")
def show_folder(folder_id: UUID | None = None) -> str:
    company_id, path = get_company().id, get_folder_path(folder_id)
    filters = DocumentFilterForm(path)
    return render_template(
        "admin/library/folder.html",
        folder_id=folder_id,
        enclosing_folders=queries.list_enclosing_folders(company_id, path),
        subfolders=[] if filters.search else queries.summarize_subfolders(company_id, path),
        recent_documents=[]
        if path or filters.search
        else queries.list_recent_documents(company_id),
        filters=filters,
        page=load_page(queries.select_documents_by_title(company_id), filters),
    )


@blueprint.get("/web-link")
def show_web_library_link() -> Response:
    return render_form("admin/library/web_link.html")


@blueprint.route("/new-folder", methods=["GET", "POST"])
@blueprint.route("/folders/<uuid:parent_id>/new-folder", methods=["GET", "POST"])
def create_folder(parent_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.DOCUMENTS)
    form = FolderForm(None, parent_path=get_folder_path(parent_id))
    if form.validate_on_submit():
        try:
            folder = folders.create_folder(
                get_company().id, name=form.name.data, parent_path=form.parent_path.data
            )
        except DuplicateValueError:
            add_error(form.name, _("This name is already in use."))
        else:
            db.session.commit()
            return finish_form(_("Folder created"), next_url=build_folder_url(folder.path))
    return render_form("admin/library/folder_form.html", form=form)


@blueprint.route("/folders/<uuid:folder_id>/edit", methods=["GET", "POST"])
def edit_folder(folder_id: UUID) -> Response:
    lock_on_submit(SyncGroup.DOCUMENTS)
    folder = get_company_record(Folder, folder_id)
    form = FolderForm(folder, parent_path=folder.parent_path)
    if form.validate_on_submit():
        try:
            folders.move_folder(folder, name=form.name.data, parent_path=form.parent_path.data)
        except DuplicateValueError:
            add_error(form.name, _("This name is already in use."))
        else:
            db.session.commit()
            return finish_form(_("Folder saved"))
    return render_form("admin/library/folder_form.html", form=form, folder=folder)


@blueprint.route("/folders/<uuid:folder_id>/delete", methods=["GET", "POST"])
def delete_folder(folder_id: UUID) -> Response:
    lock_on_submit(SyncGroup.DOCUMENTS)
    folder = get_company_record(Folder, folder_id)
    documents = load_documents(queries.is_within(Document.folder, folder.path))
    form = SelectionForm(document.id for document in documents)
    if not form.validate_on_submit():
        return render_delete_dialog(form, documents, folder)

    parent_url = build_folder_url(folder.parent_path)
    delete_documents([document.id for document in documents], company_id=folder.company_id)
    folders.delete_folder_tree(folder)
    db.session.commit()
    return finish_form(_("Folder deleted"), next_url=parent_url)


@blueprint.route("/selection/move", methods=["GET", "POST"])
@blueprint.route("/folders/<uuid:folder_id>/selection/move", methods=["GET", "POST"])
def move_selected_documents(folder_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.DOCUMENTS)
    path = get_folder_path(folder_id)
    documents = load_selected_documents(path)
    form = MoveDocumentsForm(documents, path)
    if not form.validate_on_submit():
        return render_form("admin/library/move.html", form=form, documents=documents)

    for document in documents:
        document.folder = form.folder.data
    db.session.commit()
    return finish_form(
        ngettext("%(num)d document moved", "%(num)d documents moved", len(documents))
    )


@blueprint.route("/selection/delete", methods=["GET", "POST"])
@blueprint.route("/folders/<uuid:folder_id>/selection/delete", methods=["GET", "POST"])
def delete_selected_documents(folder_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.DOCUMENTS)
    documents = load_selected_documents(get_folder_path(folder_id))
    form = SelectionForm(document.id for document in documents)
    if not form.validate_on_submit():
        return render_delete_dialog(form, documents)

    delete_documents([document.id for document in documents], company_id=get_company().id)
    db.session.commit()
    message = ngettext("%(num)d document deleted", "%(num)d documents deleted", len(documents))
    return finish_form(message, next_url=url_for(".show_folder", folder_id=folder_id))
