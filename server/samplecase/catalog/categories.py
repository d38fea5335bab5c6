"""Reads and changes the category tree."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select, update

from samplecase.catalog.models import Category, Product
from samplecase.database import db, get_record, matches_any, select_records
from samplecase.errors import InvalidValueError
from samplecase.ordering import move_item
from samplecase.queries import count_rows_by
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup


class CategoryCycleError(InvalidValueError):
    pass


@dataclass(frozen=True)
class CategoryNode:
    category: Category
    ancestor_names: tuple[str, ...]
    is_first_child: bool
    is_last_child: bool
    has_children: bool


def load_children_by_parent(company_id: UUID) -> defaultdict[UUID | None, list[Category]]:
    children_by_parent: defaultdict[UUID | None, list[Category]] = defaultdict(list)
    query = select_records(Category, company_id).order_by(Category.sort, Category.id)
    for category in db.session.scalars(query):
        children_by_parent[category.parent_id].append(category)
    return children_by_parent


def load_category_tree(company_id: UUID) -> list[CategoryNode]:
    """Returns every category in depth-first order. Iterative, because depth has no limit."""
    children_by_parent = load_children_by_parent(company_id)

    def build_nodes(parent_id: UUID | None, ancestor_names: tuple[str, ...]) -> list[CategoryNode]:
        children = children_by_parent[parent_id]
        return [
            CategoryNode(
                child,
                ancestor_names,
                is_first_child=child is children[0],
                is_last_child=child is children[-1],
                has_children=bool(children_by_parent[child.id]),
            )
            for child in children
        ]

    nodes = []
    stack = build_nodes(None, ())[::-1]
    while stack:
        node = stack.pop()
        nodes.append(node)
        stack += build_nodes(node.category.id, (*node.ancestor_names, node.category.name))[::-1]
    return nodes


def find_subtree_ids(company_id: UUID, root_ids: Iterable[UUID]) -> set[UUID]:
    """Returns root_ids and the ids of all their descendants."""
    ids = select_records(Category, company_id).with_only_columns(Category.id)
    subtree = ids.where(matches_any(Category.id, root_ids)).cte(recursive=True)
    children = ids.join(subtree, Category.parent_id == subtree.c.id)
    return set(db.session.scalars(select(subtree.union(children))))


def find_path_ids(nodes: Sequence[CategoryNode], category_id: UUID | None) -> set[UUID | None]:
    """Returns category_id and the ids of its ancestors, with None for the top level."""
    path_ids = {None, category_id}
    for node in reversed(nodes):
        if node.category.id in path_ids:
            path_ids.add(node.category.parent_id)
    return path_ids


def count_subtree_products(company_id: UUID, nodes: Sequence[CategoryNode]) -> Counter[UUID | None]:
    """Returns the number of products in each category of the tree and its descendants."""
    counts = Counter(count_rows_by(select_records(Product, company_id), Product.category_id))
    for node in reversed(nodes):
        counts[node.category.parent_id] += counts[node.category.id]
    return counts


def set_category_parent(category: Category, parent_id: UUID | None) -> None:
    """Moves category to the end of parent_id's children. The caller holds the catalog lock."""
    ancestor_id = parent_id
    while ancestor_id is not None:
        if ancestor_id == category.id:
            raise CategoryCycleError(
                f"parent_id={parent_id} is category_id={category.id} or its descendant",
                field="parent_id",
            )
        ancestor_id = get_record(Category, ancestor_id, company_id=category.company_id).parent_id

    next_sort_query = select(func.coalesce(func.max(Category.sort) + 1, 0)).where(
        Category.company_id == category.company_id, Category.parent_id == parent_id
    )
    category.sort = db.session.scalars(next_sort_query).one()
    category.parent_id = parent_id


def create_category(company_id: UUID, *, name: str, parent_id: UUID | None = None) -> Category:
    """Adds a category after its siblings."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    category = Category(company_id=company_id, name=name)
    set_category_parent(category, parent_id)
    db.session.add(category)
    db.session.flush()
    return category


def update_category(category: Category, *, name: str, parent_id: UUID | None) -> None:
    lock_sync_groups(category.company_id, SyncGroup.CATALOG)
    if parent_id != category.parent_id:
        set_category_parent(category, parent_id)
    category.name = name


def reorder_category(category: Category, offset: int) -> None:
    """Moves category by offset positions among its siblings."""
    lock_sync_groups(category.company_id, SyncGroup.CATALOG)
    siblings = load_children_by_parent(category.company_id)[category.parent_id]
    for index, sibling in enumerate(move_item(siblings, category, offset)):
        sibling.sort = index


def delete_category(category: Category) -> None:
    """Deletes category and moves its products and subcategories to its parent."""
    lock_sync_groups(category.company_id, SyncGroup.CATALOG)
    for child in load_children_by_parent(category.company_id)[category.id]:
        set_category_parent(child, category.parent_id)
    db.session.execute(
        update(Product)
        .where(Product.category_id == category.id, Product.deleted_at.is_(None))
        .values(category_id=category.parent_id)
    )
    category.deleted_at = datetime.now(UTC)
