"""Images, music and the brand stylesheet."""

from uuid import UUID

from flask import Blueprint, Response, abort, render_template, request
from flask.typing import ResponseReturnValue
from flask_babel import gettext as _
from wtforms import Form

from samplecase.admin.access import accept_large_body, get_admin, get_company_record
from samplecase.admin.brand_colors import build_brand_stylesheet
from samplecase.admin.error_pages import refuse_file
from samplecase.admin.forms.fields import ColorField
from samplecase.database import db
from samplecase.errors import LimitExceededError, UnsupportedFileError
from samplecase.limits import MAX_AUDIO_BYTES, MAX_IMAGE_BYTES, MEGABYTE, MULTIPART_OVERHEAD_BYTES
from samplecase.media.models import Media, MediaKind
from samplecase.media.responses import send_media
from samplecase.media.schemas import MediaSize
from samplecase.media.services import prepare_audio, prepare_image, save_media

blueprint = Blueprint("media", __name__)


class BrandColorsForm(Form):
    primary_color = ColorField()
    button_color = ColorField()


@blueprint.get("/media/<uuid:media_id>")
def download_media(media_id: UUID) -> Response:
    size = request.args.get("size", MediaSize.ORIGINAL, type=MediaSize)
    return send_media(get_company_record(Media, media_id), size)


def describe_refusal(error: LimitExceededError | UnsupportedFileError, kind: str) -> str:
    if isinstance(error, UnsupportedFileError):
        if kind == MediaKind.AUDIO:
            return str(_("Choose an MP3, M4A, AAC or WAV file."))
        return str(_("Choose a JPEG, PNG or WebP picture."))
    if error.name == "image_pixels":
        return str(_("The limit is %(limit)d megapixels.", limit=error.limit // 1_000_000))
    return str(_("The limit is %(limit)d MB.", limit=error.limit // MEGABYTE))


@blueprint.post("/media/<any(image, audio):kind>")
@accept_large_body(max(MAX_IMAGE_BYTES, MAX_AUDIO_BYTES) + MULTIPART_OVERHEAD_BYTES)
def upload_media(kind: str) -> ResponseReturnValue:
    """Stores one file and returns its item for the uploader of the field that ?field= names."""
    company_id = get_admin().company_id
    file = request.files["file"]
    try:
        if kind == MediaKind.AUDIO:
            prepared_media = prepare_audio(company_id, file.stream, file_name=file.filename or "")
        else:
            prepared_media = prepare_image(company_id, file.stream)
    except (LimitExceededError, UnsupportedFileError) as error:
        return refuse_file(describe_refusal(error, kind))

    [media] = save_media(company_id, [prepared_media])
    db.session.commit()
    return render_template("admin/media_item.html", media=media, field_name=request.args["field"])


@blueprint.get("/brand.css")
def send_brand_stylesheet() -> Response:
    """The colors come from the URL, so that the branding page can preview unsaved ones."""
    form = BrandColorsForm(request.args)
    if not form.validate():
        abort(404)
    stylesheet = build_brand_stylesheet(form.primary_color.data, form.button_color.data)
    headers = {"Cache-Control": "private, max-age=86400"}
    return Response(stylesheet, mimetype="text/css", headers=headers)
