from uuid import UUID

from flask import Blueprint, render_template, request, url_for
from flask_babel import gettext as _
from sqlalchemy.orm import selectinload
from werkzeug import Response

from samplecase.admin.access import get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.product_actions import BULK_EDIT_FORMS
from samplecase.admin.forms.products import ProductFilterForm, ProductForm
from samplecase.admin.lists import load_page
from samplecase.admin.responses import finish_form, render_form
from samplecase.admin.sku_grid.combinations import (
    copy_prices,
    count_missing_combinations,
    update_combinations,
)
from samplecase.admin.sku_grid.validation import parse_skus
from samplecase.catalog.models import Product, Sku
from samplecase.catalog.services import save_products
from samplecase.database import db, matches_any, select_records
from samplecase.errors import DuplicateValueError
from samplecase.queries import count_rows_by
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("products", __name__, url_prefix="/products")
blueprint.add_app_template_global(count_missing_combinations)


@blueprint.get("")
def list_products() -> str:
    company = get_company()
    filters = ProductFilterForm()
    query = (
        select_records(Product, company.id)
        .options(selectinload(Product.category))
        .order_by(filters.build_order(), Product.id)
    )
    page = load_page(query, filters)
    sku_query = select_records(Sku, company.id).where(
        matches_any(Sku.product_id, (product.id for product in page.rows))
    )
    return render_template(
        "admin/products/list.html",
        company=company,
        filters=filters,
        page=page,
        sku_counts=count_rows_by(sku_query, Sku.product_id),
        bulk_edit_forms=BULK_EDIT_FORMS,
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:product_id>", methods=["GET", "POST"])
def edit_product(product_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    product = get_company_record(Product, product_id) if product_id else None
    form = ProductForm(product)
    if (
        not form.is_submitted()
        and not product
        and (source_id := request.args.get("copy", type=UUID))
    ):
        form.copy_product(get_company_record(Product, source_id))
    if form.is_submitted() and (draft := form.parse_draft()):
        try:
            save_products(get_company().id, [draft])
        except DuplicateValueError as error:
            form.add_refusal(error)
        else:
            db.session.commit()
            product_url = url_for(".edit_product", product_id=draft.id)
            return finish_form(_("Product saved"), next_url=product_url)
    return render_form("admin/products/form.html", form=form, product=product)


@blueprint.post("/new/skus")
@blueprint.post("/<uuid:product_id>/skus")
def preview_skus(product_id: UUID | None = None) -> str:
    """Returns the SKU table for the editor's unsaved content, after the optional ?action=."""
    form = ProductForm(get_company_record(Product, product_id) if product_id else None)
    match request.args.get("action"):
        case "restore":
            update_combinations(form.grid, restore_missing=True)
        case "copy-prices":
            for sku in form.grid.skus[1:]:
                copy_prices(form.grid.skus[0], sku)
    if "was_refused" in request.form:
        parse_skus(form.grid, product_name=form.name.data, product_code=form.code.data)
    return render_template("admin/products/sku_grid.html", form=form)
