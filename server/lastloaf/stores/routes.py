from typing import Any
from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.api.openapi import Blueprint
from lastloaf.errors import NotFoundError
from lastloaf.stores import editing, queries
from lastloaf.stores.models import Store
from lastloaf.stores.schemas import (
    CreateStoreSchema,
    OwnStoreSchema,
    StoreSchema,
    UpdateStoreSchema,
)

blueprint = Blueprint("stores", __name__)


@blueprint.post("/stores")
@login_required
@blueprint.arguments(CreateStoreSchema, as_kwargs=True)
@blueprint.response(201, OwnStoreSchema)
def create_store(**fields: Any) -> Store:
    """Create the user's store as a draft and grant the operator role."""
    return editing.create_store(get_current_user(), **fields)


@blueprint.get("/me/store")
@login_required
@blueprint.response(200, OwnStoreSchema)
def get_own_store() -> Store:
    """Get the user's store."""
    user = get_current_user()
    store = queries.find_store_by_owner(user)
    if store is None:
        raise NotFoundError(f"user {user.id} has no store")
    return store


@blueprint.get("/stores/<uuid:store_id>")
@login_required
@blueprint.response(200, StoreSchema)
def get_store(store_id: UUID) -> Store:
    """Get a store's public details."""
    return queries.get_store(store_id)


@blueprint.patch("/stores/<uuid:store_id>")
@login_required
@blueprint.arguments(UpdateStoreSchema, as_kwargs=True)
@blueprint.response(200, OwnStoreSchema)
def update_store(store_id: UUID, **changes: Any) -> Store:
    """Edit the user's store. A changed address needs `point` too."""
    return editing.update_store(queries.get_owned_store(store_id, get_current_user()), **changes)
