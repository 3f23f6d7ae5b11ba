from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.support.keys import AppleSigner, get_epoch_milliseconds

BUNDLE_ID = "app.cuestack"
APP_APPLE_ID = 42
PRODUCT_ID = "cuestack.pro.monthly"
SIGNER = AppleSigner()


def get_time_from_now(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).replace(microsecond=0)


@dataclass
class StorePurchase:
    """A subscription as a store holds it."""

    store: str
    buyer_uid: str | None
    id: str = field(default_factory=lambda: str(uuid4().int)[:16])
    expires_at: datetime = field(default_factory=lambda: get_time_from_now(days=30))
    product_id: str = PRODUCT_ID
    environment: str = "Production"
    apple_status: int = 1
    grace_end: datetime | None = None
    revoked_at: datetime | None = None
    play_state: str = "ACTIVE"
    play_fields: dict = field(default_factory=dict)
    is_acknowledged: bool = False

    def expire(self):
        self.expires_at = get_time_from_now(minutes=-1)
        self.apple_status, self.play_state = 2, "EXPIRED"

    def revoke(self):
        self.revoked_at = get_time_from_now(minutes=-1)
        self.apple_status, self.play_state = 5, "EXPIRED"

    def get_receipt(self):
        return self.sign_transaction() if self.store == "apple" else self.id

    def sign_transaction(self, signer=SIGNER, **changes):
        return signer.sign_payload(
            {
                "originalTransactionId": self.id,
                "bundleId": BUNDLE_ID,
                "environment": self.environment,
                "productId": self.product_id,
                "appAccountToken": self.buyer_uid,
                "expiresDate": get_epoch_milliseconds(self.expires_at),
                "revocationDate": self.revoked_at and get_epoch_milliseconds(self.revoked_at),
                **changes,
            }
        )

    def sign_notification(self, signer=SIGNER, **changes):
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_APPLE_ID,
            "environment": self.environment,
            "signedTransactionInfo": self.sign_transaction(),
            **changes,
        }
        return signer.sign_payload({"notificationType": "DID_RENEW", "data": data})

    def build_apple_response(self):
        renewal = {
            "autoRenewStatus": 1,
            "gracePeriodExpiresDate": self.grace_end and get_epoch_milliseconds(self.grace_end),
        }
        last_transaction = {
            "originalTransactionId": self.id,
            "status": self.apple_status,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": SIGNER.sign_payload(renewal),
        }
        return {"data": [{"lastTransactions": [last_transaction]}]}

    def build_google_response(self):
        acknowledgement = "ACKNOWLEDGED" if self.is_acknowledged else "PENDING"
        item = {
            "productId": self.product_id,
            "expiryTime": self.expires_at.isoformat(),
            "autoRenewingPlan": {"autoRenewEnabled": self.play_state == "ACTIVE"},
        }
        return {
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.play_state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": self.buyer_uid},
            "lineItems": [item],
            **self.play_fields,
        }
