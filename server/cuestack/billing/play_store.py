import re
from datetime import UTC, datetime
from uuid import UUID

import httpx
from pydantic import AwareDatetime, Field

from cuestack.billing.purchases import InvalidReceiptError, Purchase, convert_network_errors
from cuestack.config import PlayStoreSettings
from cuestack.google_auth import GoogleClient
from cuestack.schemas import CamelModel, LenientModel

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A cancelled subscription lasts until the end of its paid period.
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
UNKNOWN_TOKEN_STATUSES = {httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE}


class RenewalPlan(CamelModel):
    auto_renew_enabled: bool = False


class LineItem(CamelModel):
    product_id: str
    # Absent until the first payment.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: RenewalPlan = RenewalPlan()


class AccountIdentifiers(LenientModel):
    obfuscated_external_account_id: UUID | None = None


class OutOfAppContext(CamelModel):
    """Present on a resubscription made in the Play Store."""

    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    expired_purchase_token: str | None = None


class PlaySubscription(CamelModel):
    subscription_state: str
    line_items: list[LineItem] = Field(min_length=1)
    acknowledgement_state: str = ""
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppContext = OutOfAppContext()


class PlayStore:
    def __init__(self, http: httpx.AsyncClient, settings: PlayStoreSettings) -> None:
        self._client = GoogleClient(http, settings, SCOPE)
        self._url = (
            f"{settings.url}/androidpublisher/v3/applications/{settings.package_name}/purchases"
        )

    def read_purchase_id(self, receipt: str) -> str:
        """`receipt` is the purchase token. The pattern makes it safe as a URL path segment."""
        if not re.fullmatch(r"[A-Za-z0-9_-][A-Za-z0-9._-]{0,2047}", receipt):
            raise InvalidReceiptError("receipt is not a purchase token.")
        return receipt

    async def fetch_purchase(self, purchase_id: str) -> Purchase:
        with convert_network_errors("google"):
            url = f"{self._url}/subscriptionsv2/tokens/{purchase_id}"
            response = await self._client.send_request("GET", url)
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidReceiptError("Google Play does not know the purchase token.")
            subscription = PlaySubscription.model_validate_json(response.raise_for_status().content)
        return read_purchase(purchase_id, subscription)

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Play refunds a purchase that is not acknowledged within three days."""
        url = f"{self._url}/subscriptions/{purchase.product_id}/tokens/{purchase.id}:acknowledge"
        with convert_network_errors("google"):
            (await self._client.send_request("POST", url, {})).raise_for_status()


def read_purchase(purchase_token: str, subscription: PlaySubscription) -> Purchase:
    now = datetime.now(UTC)
    item = max(subscription.line_items, key=lambda item: item.expiry_time or now)
    expires_at = item.expiry_time or now
    is_entitled = subscription.subscription_state in ENTITLED_STATES and expires_at > now
    context = subscription.out_of_app_purchase_context
    return Purchase(
        store="google",
        id=purchase_token,
        product_id=item.product_id,
        is_entitled=is_entitled,
        will_renew=item.auto_renewing_plan.auto_renew_enabled,
        expires_at=expires_at,
        buyer_uid=subscription.external_account_identifiers.obfuscated_external_account_id
        or context.expired_external_account_identifiers.obfuscated_external_account_id,
        replaced_id=subscription.linked_purchase_token or context.expired_purchase_token,
        needs_acknowledgement=is_entitled
        and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )
