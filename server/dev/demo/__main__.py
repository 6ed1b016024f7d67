"""Seed the development database. The sandbox processor must be running."""

from dataclasses import replace
from email.message import EmailMessage

from dev.demo.seed import seed_demo
from dev.settings import load_development_config
from lastloaf.app import create_app
from lastloaf.production import create_gateways


class DiscardingEmailGateway:
    """Keeps the hundreds of emails about replayed orders out of the mail inbox."""

    def send(self, message: EmailMessage) -> None:
        pass


config = replace(load_development_config(), ratelimit_enabled=False, socket_async_mode="threading")
app = create_app(config, replace(create_gateways(config), email=DiscardingEmailGateway()))
app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)

with app.app_context():
    seed_demo()
