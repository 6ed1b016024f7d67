from celery import shared_task

from lastloaf.listings import expiry, photos


@shared_task
def expire_listings() -> None:
    expiry.expire_listings()


@shared_task
def delete_expired_photos() -> None:
    photos.delete_expired_photos()
