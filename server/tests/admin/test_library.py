import pytest

from samplecase.documents.queries import find_folder, list_folders
from tests import factories
from tests.api_requests import pull_tables


def get_folder_url(company, path):
    return f"/admin/library/folders/{find_folder(company.id, path).id}"


def list_folder_paths(company):
    return [folder.path for folder in list_folders(company.id)]


@pytest.fixture
def document(company):
    return factories.create_document(company, title="Pitch", folder="Sales/Hotels")


def test_empty_library_says_what_to_do(browser):
    assert browser.open("/admin/library").get_texts(".empty-state h2") == ["No documents yet"]


def test_folder_card_counts_the_documents_of_its_subfolders(browser, company, document):
    factories.create_document(company, folder="Sales")
    factories.create_document(company, folder="Sales kit")

    cards = browser.open("/admin/library").get_texts(".folder-card")

    assert cards == ["Sales 2 documents", "Sales kit 1 document"]


def test_top_level_lists_the_latest_documents_of_all_folders(browser, company, document):
    factories.create_document(company, title="Lookbook", folder="Fairs")

    assert browser.open("/admin/library").get_texts(".row-link") == ["Lookbook", "Pitch"]


def test_folder_lists_only_its_own_documents(browser, company, document):
    factories.create_document(company, title="Lookbook", folder="Sales")

    assert browser.open(get_folder_url(company, "Sales")).get_texts(".row-link") == ["Lookbook"]


@pytest.mark.parametrize("search", ["价格", "jiage", "hotels 表"])
def test_search_covers_every_folder(browser, company, document, search):
    factories.create_document(company, title="价格表", folder="Sales/Hotels")

    assert browser.open(f"/admin/library?q={search}").get_texts(".row-link") == ["价格表"]


def test_new_folder_is_created_inside_the_open_one(browser, company, document):
    browser.open(f"{get_folder_url(company, 'Sales')}/new-folder").submit({"name": "Fairs"})

    assert list_folder_paths(company) == ["Sales", "Sales/Fairs", "Sales/Hotels"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Sales", "This name is already in use."), ("A/B", "Use a name without a slash (/).")],
)
def test_invalid_folder_name_is_refused(browser, document, name, expected):
    page = browser.open("/admin/library/new-folder").submit({"name": name})

    assert page.get_errors() == {"name": expected}


def test_renamed_folder_reaches_the_device_without_a_new_version(browser, api, company, document):
    first_tables = pull_tables(api)

    browser.open(f"{get_folder_url(company, 'Sales')}/edit").submit({"name": "Selling"})

    [row] = pull_tables(api, first_tables)["documents"]["rows"]
    assert (row["folder"], row["version"]) == ("Selling/Hotels", 1)


def test_moved_folder_takes_its_subfolders_along(browser, company, document):
    factories.create_document(company, folder="Sales kit")

    browser.open(f"{get_folder_url(company, 'Sales')}/edit").submit({"parent_path": "Sales kit"})

    assert list_folder_paths(company) == ["Sales kit", "Sales kit/Sales", "Sales kit/Sales/Hotels"]


def test_folder_cannot_move_into_its_subfolder(browser, company, document):
    dialog = browser.open(f"{get_folder_url(company, 'Sales')}/edit")

    assert dialog.submit({"parent_path": "Sales/Hotels"}).get_errors().keys() == {"parent_path"}


def test_folder_deletion_removes_only_its_own_tree(browser, api, company, document):
    factories.create_document(company, folder="Sales kit")
    first_tables = pull_tables(api)

    browser.open(f"{get_folder_url(company, 'Sales')}/delete").submit()

    assert pull_tables(api, first_tables)["documents"]["removedIds"] == [str(document.id)]
    assert list_folder_paths(company) == ["Sales kit"]


@pytest.mark.parametrize("action", ["edit", "delete"])
def test_same_path_in_another_company_is_untouched(browser, company, document, action):
    other_company = factories.create_company()
    other_document = factories.create_document(other_company, folder="Sales")

    browser.open(f"{get_folder_url(company, 'Sales')}/{action}").submit({"name": "Selling"})

    assert (other_document.folder, other_document.deleted_at) == ("Sales", None)
    assert list_folder_paths(other_company) == ["Sales"]


def test_only_selected_documents_move(browser, company, document):
    other_document = factories.create_document(company, folder="Sales/Hotels")

    browser.open(f"/admin/library/selection/move?id={document.id}").submit({"folder": ""})

    assert (document.folder, other_document.folder) == ("", "Sales/Hotels")


def test_selecting_all_stays_within_the_folder(browser, company, document):
    listed_document = factories.create_document(company, folder="Sales")

    browser.open(f"{get_folder_url(company, 'Sales')}/selection/delete?all=1").submit()

    assert listed_document.deleted_at is not None
    assert document.deleted_at is None


def test_deletion_warns_of_attachments(browser, company, document):
    factories.create_product(company, attachment_ids=[document.id])

    dialog = browser.open(f"/admin/library/selection/delete?id={document.id}")

    assert dialog.get_texts("h2") == ["Delete Pitch?"]
    assert "1 product loses an attachment." in dialog.text


def test_empty_folder_can_be_deleted(browser, company):
    browser.open("/admin/library/new-folder").submit({"name": "Fairs"})

    browser.open(f"{get_folder_url(company, 'Fairs')}/delete").submit()

    assert list_folder_paths(company) == []


def test_folder_deletion_spares_a_document_added_after_the_dialog_opened(
    browser, company, document
):
    dialog = browser.open(f"{get_folder_url(company, 'Sales')}/delete")
    later_document = factories.create_document(company, folder="Sales")

    dialog.submit()

    assert later_document.deleted_at is None
