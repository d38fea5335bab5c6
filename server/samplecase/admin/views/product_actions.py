"""Dialogs that change or delete the selected products."""

from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, Response, abort, url_for
from flask_babel import ngettext

from samplecase.admin.access import get_company, lock_on_submit
from samplecase.admin.forms.base import SelectionForm
from samplecase.admin.forms.product_actions import BULK_EDIT_FORMS
from samplecase.admin.forms.products import ProductFilterForm
from samplecase.admin.lists import build_selection_condition
from samplecase.admin.responses import finish_form, render_form
from samplecase.catalog.models import Product
from samplecase.catalog.promotions import remove_from_promotions
from samplecase.catalog.queries import find_product_usage, select_product_ids
from samplecase.catalog.services import delete_products, load_product_drafts, save_products
from samplecase.database import db, matches_any
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("product_actions", __name__, url_prefix="/products/selection")


def list_selected_ids() -> Sequence[UUID]:
    selection = build_selection_condition(Product, ProductFilterForm())
    return db.session.scalars(select_product_ids(get_company().id, selection)).all()


@blueprint.route("/<action>", methods=["GET", "POST"])
def edit_selected_products(action: str) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    company_id = get_company().id
    product_ids = list_selected_ids()
    form_class = BULK_EDIT_FORMS.get(action) or abort(404)
    form = form_class(product_ids)
    if not form.validate_on_submit():
        return render_form(
            "admin/products/bulk_edit.html", form=form, product_count=len(product_ids)
        )

    drafts = load_product_drafts(company_id, matches_any(Product.id, product_ids))
    for draft in drafts:
        form.update_draft(draft)
    save_products(company_id, drafts)
    db.session.commit()
    return finish_form(ngettext("%(num)d product updated", "%(num)d products updated", len(drafts)))


@blueprint.route("/delete", methods=["GET", "POST"])
def delete_selected_products() -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    company_id = get_company().id
    product_ids = list_selected_ids()
    form = SelectionForm(product_ids)
    if not form.validate_on_submit():
        return render_form(
            "admin/products/delete.html",
            form=form,
            product_count=len(product_ids),
            only_product=db.session.get(Product, product_ids[0]) if len(product_ids) == 1 else None,
            usage=find_product_usage(company_id, product_ids),
        )

    remove_from_promotions(company_id, product_ids)
    delete_products(product_ids, company_id=company_id)
    db.session.commit()
    message = ngettext("%(num)d product deleted", "%(num)d products deleted", len(product_ids))
    return finish_form(message, next_url=url_for("admin.products.list_products"))
