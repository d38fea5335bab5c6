"""Resolves category paths and tag names to ids, and plans the records that do not exist yet."""

from collections import defaultdict
from functools import reduce
from uuid import UUID

from samplecase.catalog.categories import load_category_tree
from samplecase.catalog.models import Category
from samplecase.catalog.services import load_tag_names
from samplecase.database import generate_id
from samplecase.imports.new_references import NewCategory
from samplecase.imports.parsing.cells import parse_category_path
from samplecase.imports.reading.table import fold_text

CategoryPath = tuple[str, ...]


class CategoryResolver:
    def __init__(self, company_id: UUID) -> None:
        self.new_categories: list[NewCategory] = []
        self.paths_by_id: dict[UUID | None, CategoryPath] = {None: ()}
        self.ids_by_parent_and_name: dict[tuple[UUID | None, str], UUID] = {}
        self.next_sorts_by_parent: dict[UUID | None, int] = {}
        self.stored_ids_by_name: defaultdict[str, list[UUID]] = defaultdict(list)
        self.ids_by_path: dict[CategoryPath, UUID | None] = {}
        for node in load_category_tree(company_id):
            self.register_category(node.category)
            self.stored_ids_by_name[fold_text(node.category.name)].append(node.category.id)
            # A cell with the stored name "Cups / Mugs" is read as a path of two levels.
            if len(path := parse_category_path(node.category.name)) > 1:
                self.ids_by_path.setdefault(path, node.category.id)

    def register_category(self, category: Category | NewCategory) -> None:
        self.paths_by_id[category.id] = (*self.paths_by_id[category.parent_id], category.name)
        key = (category.parent_id, fold_text(category.name))
        self.ids_by_parent_and_name.setdefault(key, category.id)
        self.next_sorts_by_parent[category.parent_id] = category.sort + 1

    def resolve_child(self, parent_id: UUID | None, name: str) -> UUID:
        folded_name = fold_text(name)
        if category_id := self.ids_by_parent_and_name.get((parent_id, folded_name)):
            return category_id
        # A path can leave out its ancestors: "Mugs" finds the only stored "Drinkware > Mugs".
        if parent_id is None and len(self.stored_ids_by_name[folded_name]) == 1:
            return self.stored_ids_by_name[folded_name][0]

        sort = self.next_sorts_by_parent.get(parent_id, 0)
        category = NewCategory(generate_id(), parent_id, name, sort)
        self.new_categories.append(category)
        self.register_category(category)
        return category.id

    def resolve_path(self, path: CategoryPath) -> UUID | None:
        if path not in self.ids_by_path:
            self.ids_by_path[path] = reduce(self.resolve_child, path, None)
        return self.ids_by_path[path]


class TagResolver:
    def __init__(self, company_id: UUID) -> None:
        self.new_names: dict[UUID, str] = {}
        self.names_by_id = load_tag_names(company_id)
        self.ids_by_name = {fold_text(name): tag_id for tag_id, name in self.names_by_id.items()}

    def resolve_name(self, name: str) -> UUID:
        folded_name = fold_text(name)
        if folded_name not in self.ids_by_name:
            tag_id = self.ids_by_name[folded_name] = generate_id()
            self.names_by_id[tag_id] = self.new_names[tag_id] = name
        return self.ids_by_name[folded_name]
