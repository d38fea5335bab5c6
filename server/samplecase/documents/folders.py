"""Changes to the folder tree. The caller holds the documents lock."""

from itertools import accumulate
from posixpath import join as join_path
from uuid import UUID

from sqlalchemy import delete

from samplecase.database import db, select_records
from samplecase.documents.models import Document, Folder
from samplecase.documents.queries import find_folder, is_within
from samplecase.errors import DuplicateValueError, InvalidValueError


def create_missing_folders(company_id: UUID, path: str) -> None:
    """Creates the folder at path and each of its ancestors, unless they exist."""
    for ancestor_path in accumulate(path.split("/"), join_path):
        if ancestor_path and find_folder(company_id, ancestor_path) is None:
            db.session.add(Folder(company_id=company_id, path=ancestor_path))


def create_folder(company_id: UUID, *, name: str, parent_path: str) -> Folder:
    folder = Folder(company_id=company_id, path=join_path(parent_path, name))
    if find_folder(company_id, folder.path):
        raise DuplicateValueError(field="name", value=name)
    db.session.add(folder)
    db.session.flush()
    return folder


def move_folder(folder: Folder, *, name: str, parent_path: str) -> None:
    """Renames or moves folder, with everything inside it."""
    company_id, old_path, new_path = folder.company_id, folder.path, join_path(parent_path, name)
    if folder.contains_path(parent_path):
        raise InvalidValueError(f"parent_path is inside folder_id={folder.id}", field="parent_path")
    if find_folder(company_id, new_path) not in (None, folder):
        raise DuplicateValueError(field="name", value=name)

    folder_query = select_records(Folder, company_id).where(is_within(Folder.path, old_path))
    for moved_folder in db.session.scalars(folder_query):
        moved_folder.path = new_path + moved_folder.path.removeprefix(old_path)
    document_query = select_records(Document, company_id)
    for document in db.session.scalars(document_query.where(is_within(Document.folder, old_path))):
        document.folder = new_path + document.folder.removeprefix(old_path)


def delete_folder_tree(folder: Folder) -> None:
    """Deletes folder and its subfolders. The caller has deleted their documents."""
    is_in_tree = is_within(Folder.path, folder.path)
    db.session.execute(delete(Folder).where(Folder.company_id == folder.company_id, is_in_tree))
