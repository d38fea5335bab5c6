from flask import Blueprint, abort, render_template

from samplecase.admin.access import get_admin
from samplecase.admin.forms.base import FilterForm
from samplecase.admin.picker_options import OPTION_SOURCES

MAX_OPTION_COUNT = 20

blueprint = Blueprint("pickers", __name__)


@blueprint.get("/options/<source_name>")
def search_options(source_name: str) -> str:
    source = OPTION_SOURCES.get(source_name) or abort(404)
    options = source.search_options(
        get_admin().company_id, FilterForm().search, limit=MAX_OPTION_COUNT + 1
    )
    return render_template(
        "admin/picker_options.html",
        options=options[:MAX_OPTION_COUNT],
        has_more=len(options) > MAX_OPTION_COUNT,
    )
