"""The life cycle of a photo: upload, use by a listing, expiry and deletion."""

from collections.abc import Collection
from datetime import timedelta
from threading import BoundedSemaphore
from typing import IO
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from lastloaf.accounts.locks import lock_acting_user
from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.errors import (
    ApiError,
    InvalidFieldError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
)
from lastloaf.gateways import get_gateways
from lastloaf.listings.image_processing import (
    EncodedImage,
    ImageTooLargeError,
    UnsupportedImageError,
    encode_image,
)
from lastloaf.listings.models import Photo
from lastloaf.listings.photo_urls import PhotoSize
from lastloaf.native_threads import run_in_thread
from lastloaf.transactions import end_read_transaction

UNUSED_PHOTO_LIFETIME = timedelta(days=1)
DELETION_BATCH_SIZE = 200

# Decoding the largest accepted image takes hundreds of megabytes, so uploads are serialized.
decoder_semaphore = BoundedSemaphore(1)


def create_photo(owner: User, file: IO[bytes]) -> Photo:
    """Store `file` in both sizes. It expires unless a listing uses it."""
    end_read_transaction()
    image = run_in_decoder_thread(file)
    lock_acting_user(owner.id)
    photo = Photo(owner_id=owner.id, expires_at=get_current_time() + UNUSED_PHOTO_LIFETIME)
    db.session.add(photo)
    # The row comes first, so a crash leaves no file that the cleanup cannot find.
    db.session.commit()
    storage = get_gateways().photo_storage
    storage.save(build_file_name(photo.id, PhotoSize.CARD), image.card)
    storage.save(build_file_name(photo.id, PhotoSize.FULL), image.full)
    return photo


def run_in_decoder_thread(file: IO[bytes]) -> EncodedImage:
    # gevent prints an exception that leaves its thread, so an expected one is returned instead.
    def encode_or_refuse() -> EncodedImage | ApiError:
        try:
            return encode_image(file)
        except ImageTooLargeError as error:
            return PayloadTooLargeError(str(error), code="photoTooLarge")
        except UnsupportedImageError as error:
            return InvalidInputError(str(error), code="unsupportedPhoto")

    with decoder_semaphore:
        result = run_in_thread(encode_or_refuse)
    if isinstance(result, ApiError):
        raise result
    return result


def read_photo(photo_id: UUID, size: PhotoSize) -> bytes:
    content = get_gateways().photo_storage.read(build_file_name(photo_id, size))
    if content is None:
        raise NotFoundError(f"photo {photo_id} does not exist")
    return content


def attach_photos(owner_id: UUID | None, photo_ids: Collection[UUID]) -> None:
    """Keep the photos until the owner's account is deleted. The caller commits."""
    if not photo_ids:
        return
    is_unexpired = or_(Photo.expires_at.is_(None), Photo.expires_at > get_current_time())
    attached_ids = db.session.scalars(
        update(Photo)
        .where(Photo.id.in_(photo_ids), Photo.owner_id == owner_id, is_unexpired)
        .values(expires_at=None)
        .returning(Photo.id)
    )
    if unknown_ids := set(photo_ids) - set(attached_ids):
        message = f"photoUrls has unknown photos: {', '.join(sorted(map(str, unknown_ids)))}"
        raise InvalidFieldError("photoUrls", "unknownPhoto", message)


def expire_photos(owner: User) -> None:
    """Hand all of the owner's photos to delete_expired_photos. The caller commits."""
    db.session.execute(
        update(Photo).where(Photo.owner_id == owner.id).values(expires_at=get_current_time())
    )


def delete_expired_photos() -> None:
    """Delete files before their rows, so that an interrupted run is completed by the next."""
    storage = get_gateways().photo_storage
    statement = select(Photo.id).where(Photo.expires_at <= get_current_time())
    while photo_ids := db.session.scalars(
        statement.limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)
    ).all():
        for photo_id in photo_ids:
            for size in PhotoSize:
                storage.delete(build_file_name(photo_id, size))
        db.session.execute(delete(Photo).where(Photo.id.in_(photo_ids)))
        db.session.commit()


def build_file_name(photo_id: UUID, size: PhotoSize) -> str:
    return f"{photo_id}-{size}.jpg"
