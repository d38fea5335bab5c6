"""The tag dialogs of the "Categories and tags" page."""

from uuid import UUID

from flask import Blueprint, Response
from flask_babel import gettext as _

from samplecase.admin.access import get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.base import PageForm
from samplecase.admin.forms.categories import TagForm
from samplecase.admin.responses import finish_form, render_form
from samplecase.catalog import tags
from samplecase.catalog.models import Tag
from samplecase.catalog.queries import count_products_by_tag
from samplecase.database import db
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("tags", __name__, url_prefix="/categories/tags")


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:tag_id>", methods=["GET", "POST"])
def edit_tag(tag_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    tag = get_company_record(Tag, tag_id) if tag_id else None
    form = TagForm(tag)
    if not form.validate_on_submit():
        return render_form("admin/tags/form.html", form=form, tag=tag)

    name, color = form.name.data, form.color.data.upper()
    if tag:
        tags.update_tag(tag, name=name, color=color)
    else:
        tags.create_tag(get_company().id, name=name, color=color)
    db.session.commit()
    return finish_form(_("Tag saved"))


@blueprint.route("/<uuid:tag_id>/delete", methods=["GET", "POST"])
def delete_tag(tag_id: UUID) -> Response:
    lock_on_submit(SyncGroup.CATALOG)
    tag = get_company_record(Tag, tag_id)
    if not PageForm().validate_on_submit():
        product_count = count_products_by_tag(tag.company_id).get(tag.id, 0)
        return render_form("admin/tags/delete.html", tag=tag, product_count=product_count)

    tags.delete_tag(tag)
    db.session.commit()
    return finish_form(_("Tag deleted"))
