from uuid import UUID

from flask import Blueprint, redirect, render_template, request, url_for
from flask_babel import gettext as _
from werkzeug import Response

from samplecase.admin.access import get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.base import PageForm
from samplecase.admin.forms.categories import CategoryForm
from samplecase.admin.forms.fields import add_error
from samplecase.admin.lists import OFFSETS_BY_DIRECTION
from samplecase.admin.responses import finish_form, render_form
from samplecase.catalog import categories
from samplecase.catalog.models import Category, Product, Tag
from samplecase.catalog.queries import count_products_by_tag
from samplecase.database import db, select_records
from samplecase.queries import count_rows
from samplecase.sync.models import SyncGroup

MAX_EXPANDED_TREE_SIZE = 100

blueprint = Blueprint("categories", __name__, url_prefix="/categories")


@blueprint.get("")
def list_categories() -> str:
    """A large tree shows only its top level and the branch that leads to ?open=."""
    company_id = get_company().id
    nodes = categories.load_category_tree(company_id)
    is_collapsible = len(nodes) > MAX_EXPANDED_TREE_SIZE
    open_ids = categories.find_path_ids(nodes, request.args.get("open", type=UUID))
    return render_template(
        "admin/categories/list.html",
        nodes=[node for node in nodes if not is_collapsible or node.category.parent_id in open_ids],
        is_collapsible=is_collapsible,
        open_ids=open_ids,
        category_product_counts=categories.count_subtree_products(company_id, nodes),
        tags=db.session.scalars(select_records(Tag, company_id).order_by(Tag.name)).all(),
        tag_product_counts=count_products_by_tag(company_id),
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:category_id>", methods=["GET", "POST"])
def edit_category(category_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    category = get_company_record(Category, category_id) if category_id else None
    form = CategoryForm(category)
    if category is None and not form.is_submitted():
        form.parent_id.data = request.args.getlist("parent", type=UUID)

    if form.validate_on_submit():
        name, parent_id = form.name.data, form.parent_id.first_id
        try:
            if category:
                categories.update_category(category, name=name, parent_id=parent_id)
            else:
                categories.create_category(get_company().id, name=name, parent_id=parent_id)
        except categories.CategoryCycleError:
            add_error(form.parent_id, _("Choose a category that is not inside this one."))
        else:
            db.session.commit()
            return finish_form(_("Category saved"))
    return render_form("admin/categories/form.html", form=form, category=category)


@blueprint.post("/<uuid:category_id>/move/<any(up, down):direction>")
def move_category(category_id: UUID, direction: str) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    category = get_company_record(Category, category_id)
    categories.reorder_category(category, OFFSETS_BY_DIRECTION[direction])
    db.session.commit()
    return redirect(url_for(".list_categories", open=category.parent_id, _anchor=str(category_id)))


@blueprint.route("/<uuid:category_id>/delete", methods=["GET", "POST"])
def delete_category(category_id: UUID) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    category = get_company_record(Category, category_id)
    if not PageForm().validate_on_submit():
        product_query = select_records(Product, category.company_id)
        return render_form(
            "admin/categories/delete.html",
            category=category,
            parent=get_company_record(Category, category.parent_id) if category.parent_id else None,
            children=categories.load_children_by_parent(category.company_id)[category.id],
            product_count=count_rows(product_query.where(Product.category_id == category.id)),
        )

    categories.delete_category(category)
    db.session.commit()
    return finish_form(_("Category deleted"))
