import pytest
from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.follows.models import Follow
from lastloaf.notifications.socket_push import SocketPushGateway
from lastloaf.orders.models import OrderStatus
from lastloaf.ratings.models import Rating
from tests.accounts.factories import create_agent, create_user
from tests.accounts.helpers import request_email_link
from tests.listings.factories import create_listing_with_photo
from tests.orders.factories import create_order_in_status
from tests.schedules.factories import create_schedule
from tests.stores.factories import create_store
from tests.support.helpers import send_message, start_thread


@pytest.fixture
def active_user(client: FlaskClient) -> User:
    """A user who has bought, rated, followed, sold, scheduled and written to support."""
    user = create_user(email="wilhelmina@example.com", display_name="Wilhelmina Quartermain")
    request_email_link(client, user.email)
    SocketPushGateway().register(user.id, "phone")

    order = create_order_in_status(OrderStatus.COMPLETED, buyer=user)
    db.session.add(Rating(order_id=order.id, stars=5))
    db.session.add(Follow(user_id=user.id, store_id=order.store_id))

    listing = create_listing_with_photo(create_store(owner=user))
    create_order_in_status(OrderStatus.COMPLETED, listing)
    create_schedule(listing)

    thread_path = start_thread(client, user, body=f"I am {user.email}", orderId=order.id)
    send_message(client, create_agent(), thread_path, f"Hello {user.display_name}")
    return user
