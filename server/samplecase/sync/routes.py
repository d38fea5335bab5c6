from flask import Response

from samplecase.accounts.authentication import create_authenticated_blueprint, get_api_user
from samplecase.database import db
from samplecase.openapi import ACCESS_TOKEN
from samplecase.sync.cursor import parse_since
from samplecase.sync.schemas import SyncQuery, SyncResponse
from samplecase.sync.services import pull_changes

blueprint = create_authenticated_blueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncResponse)
@blueprint.doc(operation_id="pullChanges", security=ACCESS_TOKEN)
def get_changes(query: SyncQuery) -> Response:
    """Pull one page of changed rows and removals"""
    response_json = pull_changes(
        get_api_user(), parse_since(query.since), include_counts=query.include_counts
    )
    db.session.commit()
    return Response(response_json, mimetype="application/json")
