"""Test cards and test accounts."""

from dataclasses import dataclass

SUCCESSFUL_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
INSUFFICIENT_FUNDS_CARD = "4000000000009995"
EXPIRED_CARD = "4000000000000069"
INCORRECT_CVC_CARD = "4000000000000127"
THREE_D_SECURE_CARD = "4000000000003220"
THREE_D_SECURE_DECLINED_CARD = "4000008400001629"
PENDING_REFUND_CARD = "4000000000007726"
FAILING_REFUND_CARD = "4000000000005126"

# Every account id with this prefix exists and has finished onboarding.
READY_ACCOUNT_ID = "acct_ready"


@dataclass(frozen=True)
class CardBehavior:
    error_code: str | None = None
    decline_code: str | None = None
    requires_authentication: bool = False
    initial_refund_status: str = "succeeded"
    final_refund_status: str = "succeeded"


CARD_BEHAVIORS = {
    SUCCESSFUL_CARD: CardBehavior(),
    DECLINED_CARD: CardBehavior("card_declined", "generic_decline"),
    INSUFFICIENT_FUNDS_CARD: CardBehavior("card_declined", "insufficient_funds"),
    EXPIRED_CARD: CardBehavior("expired_card"),
    INCORRECT_CVC_CARD: CardBehavior("incorrect_cvc"),
    THREE_D_SECURE_CARD: CardBehavior(requires_authentication=True),
    THREE_D_SECURE_DECLINED_CARD: CardBehavior(
        "card_declined", "generic_decline", requires_authentication=True
    ),
    PENDING_REFUND_CARD: CardBehavior(initial_refund_status="pending"),
    FAILING_REFUND_CARD: CardBehavior(final_refund_status="failed"),
}
UNKNOWN_CARD_BEHAVIOR = CardBehavior("card_declined", "test_mode_live_card")
