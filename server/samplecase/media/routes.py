from uuid import UUID

from flask import Response

from samplecase.accounts.authentication import create_authenticated_blueprint, get_api_user
from samplecase.database import get_record
from samplecase.media.models import Media
from samplecase.media.responses import send_media
from samplecase.media.schemas import MediaQuery
from samplecase.openapi import ACCESS_TOKEN, describe_download

blueprint = create_authenticated_blueprint("media", __name__)


@blueprint.get("/media/<uuid:id>")
@blueprint.input(MediaQuery, location="query", arg_name="query")
@blueprint.doc(
    operation_id="downloadMedia",
    security=ACCESS_TOKEN,
    responses=describe_download("*/*", "The file"),
)
def download_media(id: UUID, query: MediaQuery) -> Response:
    """Download an image, a branding file or a document

    A request with a Range header gets 206 and those bytes.
    """
    media = get_record(Media, id, company_id=get_api_user().company_id)
    return send_media(media, query.size)
