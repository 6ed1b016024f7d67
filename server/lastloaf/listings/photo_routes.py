from uuid import UUID

from flask import Response, request
from werkzeug.datastructures import FileStorage

from lastloaf.accounts.authentication import get_current_user, role_required
from lastloaf.accounts.models import Role
from lastloaf.accounts.rate_limits import limit_per_account
from lastloaf.api.openapi import Blueprint
from lastloaf.api.schemas import UrlSchema
from lastloaf.listings import photos
from lastloaf.listings.photo_urls import PhotoSize, build_photo_url
from lastloaf.listings.request_schemas import PhotoUploadSchema

MAX_PHOTO_BYTES = 20 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
CACHE_CONTROL = "public, max-age=31536000, immutable"

blueprint = Blueprint("photos", __name__)


@blueprint.before_request
def allow_photo_sized_body() -> None:
    request.max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/photos")
@role_required(Role.OPERATOR)
@limit_per_account("60/minute;1000/day", per_address="300/minute")
@blueprint.arguments(PhotoUploadSchema, location="files", as_kwargs=True)
@blueprint.response(201, UrlSchema)
def upload_photo(file: FileStorage) -> dict[str, str]:
    """Upload a JPEG, PNG, WebP or HEIC photo. It expires after a day unless a listing uses it."""
    photo = photos.create_photo(get_current_user(), file.stream)
    return {"url": build_photo_url(photo.id, PhotoSize.FULL)}


@blueprint.get("/photos/<uuid:photo_id>/<any(card, full):size>.jpg")
@blueprint.doc(security=[])
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_photo(photo_id: UUID, size: str) -> Response:
    """Get a photo in the card size (at most 40 KB) or the full size."""
    content = photos.read_photo(photo_id, PhotoSize(size))
    return Response(content, mimetype="image/jpeg", headers={"Cache-Control": CACHE_CONTROL})
