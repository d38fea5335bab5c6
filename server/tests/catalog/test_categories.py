import pytest

from samplecase.catalog.categories import CategoryCycleError, set_category_parent
from samplecase.errors import NotFoundError
from tests.factories import create_category, create_company


def test_new_category_follows_its_siblings(company):
    assert [create_category(company).sort for _ in range(3)] == [0, 1, 2]


def test_category_cannot_move_under_its_descendant(company):
    root = create_category(company)
    grandchild = create_category(company, parent=create_category(company, parent=root))

    with pytest.raises(CategoryCycleError):
        set_category_parent(root, grandchild.id)


def test_category_cannot_be_its_own_parent(company):
    category = create_category(company)

    with pytest.raises(CategoryCycleError):
        set_category_parent(category, category.id)


def test_parent_from_another_company_is_refused(company):
    parent = create_category(create_company())

    with pytest.raises(NotFoundError):
        create_category(company, parent=parent)
