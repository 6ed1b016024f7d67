"""Interfaces to the systems outside the server, which the entry point passes to create_app."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from lastloaf.gateways.email import EmailGateway
from lastloaf.gateways.payment import PaymentGateway
from lastloaf.gateways.photo_storage import PhotoStorage
from lastloaf.gateways.push import PushGateway


@dataclass(frozen=True, kw_only=True)
class Gateways:
    email: EmailGateway
    payment: PaymentGateway
    photo_storage: PhotoStorage
    push: PushGateway


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
