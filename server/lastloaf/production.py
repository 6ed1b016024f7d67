"""The production implementation of each gateway."""

from lastloaf.config import Config
from lastloaf.gateways import Gateways
from lastloaf.gateways.email import SmtpEmailGateway
from lastloaf.gateways.payment_stripe import StripePaymentGateway
from lastloaf.gateways.photo_storage import FilePhotoStorage
from lastloaf.notifications.socket_push import SocketPushGateway


def create_gateways(config: Config) -> Gateways:
    return Gateways(
        email=SmtpEmailGateway(
            host=config.smtp_host,
            port=config.smtp_port,
            security=config.smtp_security,
            username=config.smtp_username,
            password=config.smtp_password,
        ),
        payment=StripePaymentGateway(
            api_url=config.payment_api_url,
            secret_key=config.payment_secret_key,
            webhook_secrets=[config.payment_webhook_secret, config.payment_account_webhook_secret],
            platform_countries=config.payment_platform_countries,
        ),
        photo_storage=FilePhotoStorage(config.photo_directory),
        push=SocketPushGateway(),
    )
