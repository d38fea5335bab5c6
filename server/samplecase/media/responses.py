"""File responses, shared by the API and the pages. The caller has authorized the request."""

from flask import Response, current_app, send_from_directory

from samplecase.media.models import Media
from samplecase.media.schemas import MediaSize
from samplecase.media.services import get_media_path


def send_stored_file(
    relative_path: str, content_type: str, *, download_name: str | None = None
) -> Response:
    """Sends an immutable file, honoring Range and conditional requests."""
    response = send_from_directory(
        current_app.config["MEDIA_DIRECTORY"],
        relative_path,
        mimetype=content_type,
        download_name=download_name,
        # The file name contains the content hash, so every server instance gives the same ETag.
        etag=relative_path.rpartition("/")[2],
    )
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response


def send_media(media: Media, size: MediaSize = MediaSize.ORIGINAL) -> Response:
    return send_stored_file(get_media_path(media, size), media.content_type)
