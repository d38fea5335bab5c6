from datetime import UTC, datetime
from uuid import UUID

from flask import Blueprint, render_template, url_for
from flask_babel import gettext as _
from sqlalchemy import func
from sqlalchemy.orm import defer
from werkzeug import Response

from samplecase.admin.access import get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.base import PageForm
from samplecase.admin.forms.promotions import (
    PromotionFilterForm,
    PromotionForm,
    PromotionProductsForm,
    get_promotion_days,
)
from samplecase.admin.lists import load_page
from samplecase.admin.responses import finish_form, render_form
from samplecase.catalog.models import Promotion
from samplecase.database import db, select_records
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("promotions", __name__, url_prefix="/promotions")


@blueprint.context_processor
def provide_schedule_context() -> dict[str, object]:
    return {"now": datetime.now(UTC), "get_promotion_days": get_promotion_days}


@blueprint.get("")
def list_promotions() -> str:
    filters = PromotionFilterForm()
    query = select_records(Promotion, get_company().id)
    # A promotion can cover the whole catalog, so only the number of its products is read.
    count_query = query.with_only_columns(Promotion.id, func.cardinality(Promotion.product_ids))
    row_query = query.options(defer(Promotion.product_ids))
    return render_template(
        "admin/promotions/list.html",
        filters=filters,
        page=load_page(row_query.order_by(Promotion.end_at.desc(), Promotion.id), filters),
        product_counts=dict(db.session.execute(count_query).all()),
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:promotion_id>", methods=["GET", "POST"])
def edit_promotion(promotion_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    promotion = get_company_record(Promotion, promotion_id) if promotion_id else None
    form = PromotionForm(promotion)
    if not form.validate_on_submit():
        return render_form("admin/promotions/form.html", form=form, promotion=promotion)

    promotion = promotion or Promotion(company_id=get_company().id)
    form.update_promotion(promotion)
    db.session.add(promotion)
    db.session.commit()
    promotion_url = url_for(".edit_promotion", promotion_id=promotion.id)
    return finish_form(_("Promotion saved"), next_url=promotion_url)


@blueprint.post("/products")
def preview_products() -> str:
    """Returns the form's product list after the chosen category, tag or removal."""
    form = PromotionProductsForm()
    form.merge_product_ids()
    return render_template("admin/promotions/products.html", form=form)


@blueprint.route("/<uuid:promotion_id>/delete", methods=["GET", "POST"])
def delete_promotion(promotion_id: UUID) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    promotion = get_company_record(Promotion, promotion_id)
    if not PageForm().validate_on_submit():
        return render_form("admin/promotions/delete.html", promotion=promotion)

    promotion.deleted_at = datetime.now(UTC)
    db.session.commit()
    return finish_form(_("Promotion deleted"), next_url=url_for(".list_promotions"))
