from flask import Blueprint, abort, render_template, request

from samplecase.admin.access import get_admin, lock_on_submit
from samplecase.admin.forms.base import FilterForm
from samplecase.admin.picker_options import OPTION_SOURCES, PickerOption
from samplecase.catalog.categories import create_category
from samplecase.catalog.tags import create_tag
from samplecase.database import db
from samplecase.sync.models import SyncGroup

MAX_OPTION_COUNT = 20

blueprint = Blueprint("pickers", __name__)


def find_exact_match(source_name: str, search: str) -> PickerOption | None:
    options = OPTION_SOURCES[source_name].search_options(get_admin().company_id, search, limit=None)
    return next((option for option in options if option.label.lower() == search.lower()), None)


@blueprint.get("/options/<source_name>")
def search_options(source_name: str) -> str:
    """With ?creatable=, the options end with an offer to create a record named like the search."""
    source = OPTION_SOURCES.get(source_name) or abort(404)
    search = FilterForm().search
    options = source.search_options(get_admin().company_id, search, limit=MAX_OPTION_COUNT + 1)
    is_new_name = "creatable" in request.args and not find_exact_match(source_name, search)
    return render_template(
        "admin/picker_options.html",
        options=options[:MAX_OPTION_COUNT],
        has_more=len(options) > MAX_OPTION_COUNT,
        new_name=search if is_new_name else None,
    )


@blueprint.post("/options/<any(categories, tags):source_name>")
def create_option(source_name: str) -> str:
    """Returns the option named like the search, after creating its record if there is none."""
    lock_on_submit(SyncGroup.CATALOG)
    name = FilterForm().search or abort(400)
    if find_exact_match(source_name, name) is None:
        create_record = create_tag if source_name == "tags" else create_category
        create_record(get_admin().company_id, name=name)
        db.session.commit()
    return render_template(
        "admin/picker_options.html", options=[find_exact_match(source_name, name)]
    )
