"""Signals for the packages that build on listings.

The sender is the Listing. Each signal is sent inside the transaction while the listing's row is
locked, so a receiver must not commit, call another service, or lock a store or an order.
"""

from enum import StrEnum

from blinker import Namespace


class AnnouncementReason(StrEnum):
    NEW_OFFER = "newOffer"
    RESTOCK = "restock"
    PRICE_DROP = "priceDrop"


namespace = Namespace()

# Keyword argument `reason`: an AnnouncementReason. Sent only for a listing that is on sale.
offer_announced = namespace.signal("offer-announced")

# Keyword argument `allergens`: those newly declared, or raised from "may contain" to "contains".
allergens_added = namespace.signal("allergens-added")

listing_deleted = namespace.signal("listing-deleted")
