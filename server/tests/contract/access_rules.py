"""Who may call each operation on the marketplace's resources. A new route needs an entry."""

from dataclasses import dataclass
from http import HTTPStatus

from tests.contract.marketplace import Actor

ALLOWED = "allowed"
SIGNED_OUT_ACTORS = (Actor.ANONYMOUS, Actor.DELETED_USER)
SIGNED_IN_ACTORS = tuple(actor for actor in Actor if actor not in SIGNED_OUT_ACTORS)


@dataclass(frozen=True)
class Rule:
    allowed_actors: tuple[Actor, ...]
    refusal_status: HTTPStatus = HTTPStatus.NOT_FOUND
    signed_out_status: HTTPStatus = HTTPStatus.UNAUTHORIZED

    def get_outcome(self, actor: Actor) -> str | HTTPStatus:
        if actor in self.allowed_actors:
            return ALLOWED
        return self.signed_out_status if actor in SIGNED_OUT_ACTORS else self.refusal_status


OPERATORS = (Actor.OPERATOR, Actor.OTHER_OPERATOR)

RULES_WITH_OPERATION_IDS = [
    (
        Rule(tuple(Actor)),
        """
        checkHealth checkReadiness geocodeQuery reverseGeocodePoint listCountries getTileMetadata
        getTile getPhoto registerUser requestEmailLink listSocialLinks showSignInPage
        showAppLinkPage showPayoutReturnPage showPayoutRefreshPage
        """,
    ),
    # These take a password, a code or a signature, for which no session can substitute.
    (
        Rule((), HTTPStatus.UNAUTHORIZED),
        "logIn redeemEmailLink receivePaymentEvent receivePayoutAccountEvent",
    ),
    (
        Rule((), signed_out_status=HTTPStatus.NOT_FOUND),
        "showUnsubscribePage unsubscribeFromAlerts downloadSalesExport downloadUserData",
    ),
    # These read public data, or act only on the caller's own.
    (
        Rule(SIGNED_IN_ACTORS),
        """
        refreshSession getProfile updateProfile deleteAccount changePassword exportUserData
        createExportLink getImpact registerDevice unregisterDevice
        createStore getStore getListing listNearbyListings listStoreOffers listMapStores
        getFollow followStore unfollowStore listFollowedStores listFollowedListings
        createOrder listOrders listThreads startThread
        """,
    ),
    (
        Rule((Actor.BUYER,)),
        "getOrder syncPayment cancelOrder getRating rateOrder acknowledgeNotification",
    ),
    (Rule(OPERATORS), "getOwnStore"),
    (Rule(OPERATORS, HTTPStatus.FORBIDDEN), "uploadPhoto"),
    (
        Rule((Actor.OPERATOR,)),
        """
        updateStore startPayoutOnboarding syncPayouts listStoreListings createListing
        updateListing deleteListing getRelistSuggestions relistListings listSchedules
        createSchedule updateSchedule deleteSchedule listStoreOrders getStoreOrder getOrderCounts
        confirmOrder markOrderReady rejectOrder confirmOrders markOrdersReady verifyPickup
        getSales exportSales createSalesExportLink
        """,
    ),
    (Rule((Actor.OPERATOR, Actor.SUPPORT)), "reportMissingItems"),
    (Rule((Actor.BUYER, Actor.SUPPORT)), "getThread listMessages sendMessage"),
    (
        Rule((Actor.SUPPORT,), HTTPStatus.FORBIDDEN),
        "refundOrder resendRefund closeThread listInboxThreads searchOrders getSupportOrder",
    ),
]
RULES = {
    operation_id: rule
    for rule, operation_ids in RULES_WITH_OPERATION_IDS
    for operation_id in operation_ids.split()
}


def choose_actor(operation_id: str) -> Actor:
    """Return an actor whose request reaches the operation's own logic."""
    if operation_id == "createStore":
        return Actor.OTHER_BUYER
    allowed_actors = RULES[operation_id].allowed_actors or (Actor.BUYER,)
    return Actor.BUYER if Actor.BUYER in allowed_actors else allowed_actors[0]
