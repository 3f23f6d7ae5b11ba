import time
from datetime import UTC, datetime
from enum import IntEnum
from uuid import UUID

import httpx
import jwt
from cryptography import x509
from pydantic import AwareDatetime, Field

from cuestack.billing.apple_signatures import SignedData, verify_signed_data
from cuestack.billing.purchases import (
    InvalidReceiptError,
    Purchase,
    StoreUnavailableError,
    convert_network_errors,
)
from cuestack.config import AppStoreSettings
from cuestack.schemas import CamelModel

API_TOKEN_LIFETIME_SECONDS = 300
TRANSACTION_NOT_FOUND = 4040010
# App Review and TestFlight buy in the sandbox. Xcode's local environments are refused.
ENVIRONMENTS = ("Production", "Sandbox")


class Status(IntEnum):
    ACTIVE = 1
    GRACE_PERIOD = 4


class Transaction(SignedData):
    original_transaction_id: str = Field(pattern=r"^[0-9]{1,32}$")
    bundle_id: str
    environment: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class RenewalInfo(SignedData):
    auto_renew_status: bool = False
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(CamelModel):
    bundle_id: str
    environment: str
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class ServerNotification(SignedData):
    data: NotificationData | None = None


class LastTransaction(CamelModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(CamelModel):
    last_transactions: list[LastTransaction]


class StatusResponse(CamelModel):
    data: list[SubscriptionGroup]


class ErrorBody(CamelModel):
    error_code: int


class AppStore:
    def __init__(self, http: httpx.AsyncClient, settings: AppStoreSettings) -> None:
        self._http = http
        self._settings = settings
        self._key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._root = x509.load_pem_x509_certificate(
            settings.root_certificate.get_secret_value().encode()
        )

    def read_purchase_id(self, receipt: str) -> str:
        """Use only the id of `receipt`, because a receipt signed before a refund still verifies."""
        return self._verify_transaction(receipt).original_transaction_id

    def read_notified_purchase_id(self, signed_payload: str) -> str | None:
        """Return None for a valid notification that concerns no transaction."""
        data = verify_signed_data(signed_payload, self._root, ServerNotification).data
        if data is None:
            return None
        self._verify_app(data.bundle_id, data.environment)
        if data.environment == "Production" and data.app_apple_id != self._settings.app_apple_id:
            raise InvalidReceiptError("appAppleId is that of another app.")
        if data.signed_transaction_info is None:
            return None
        return self.read_purchase_id(data.signed_transaction_info)

    async def fetch_purchase(self, purchase_id: str) -> Purchase:
        with convert_network_errors("apple"):
            response = await self._fetch_statuses(purchase_id)
        for group in response.data:
            for last in group.last_transactions:
                if last.original_transaction_id == purchase_id:
                    return self._read_purchase(last)
        raise InvalidReceiptError("The transaction is not a subscription.")

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: the app finishes an App Store transaction on the device."""

    async def _fetch_statuses(self, purchase_id: str) -> StatusResponse:
        path = f"/inApps/v1/subscriptions/{purchase_id}"
        headers = {"Authorization": f"Bearer {self._sign_api_token()}"}
        production = await self._http.get(self._settings.production_url + path, headers=headers)
        # Before an app's first release, the production host answers 401 to every request.
        is_unauthorized = production.status_code == httpx.codes.UNAUTHORIZED
        if not (is_unauthorized or is_transaction_absent(production)):
            return StatusResponse.model_validate_json(production.raise_for_status().content)

        sandbox = await self._http.get(self._settings.sandbox_url + path, headers=headers)
        if is_transaction_absent(production) and is_transaction_absent(sandbox):
            raise InvalidReceiptError("The App Store does not know the transaction.")
        return StatusResponse.model_validate_json(sandbox.raise_for_status().content)

    def _read_purchase(self, last: LastTransaction) -> Purchase:
        try:
            transaction = self._verify_transaction(last.signed_transaction_info)
            renewal = verify_signed_data(last.signed_renewal_info, self._root, RenewalInfo)
        except InvalidReceiptError as error:
            # This indicates a wrong root certificate or bundle id, not an invalid subscription.
            raise StoreUnavailableError("apple", "its response failed verification") from error

        grace_end = (
            renewal.grace_period_expires_date if last.status == Status.GRACE_PERIOD else None
        )
        expires_at = transaction.revocation_date or grace_end or transaction.expires_date
        return Purchase(
            store="apple",
            id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            is_entitled=last.status in (Status.ACTIVE, Status.GRACE_PERIOD)
            and transaction.revocation_date is None
            and expires_at > datetime.now(UTC),
            will_renew=renewal.auto_renew_status,
            expires_at=expires_at,
            buyer_uid=transaction.app_account_token,
        )

    def _verify_transaction(self, jws: str) -> Transaction:
        transaction = verify_signed_data(jws, self._root, Transaction)
        self._verify_app(transaction.bundle_id, transaction.environment)
        return transaction

    def _verify_app(self, bundle_id: str, environment: str) -> None:
        if bundle_id != self._settings.bundle_id:
            raise InvalidReceiptError("bundleId is that of another app.")
        if environment not in ENVIRONMENTS:
            raise InvalidReceiptError(f"environment must be one of {ENVIRONMENTS}.")

    def _sign_api_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._key, headers={"kid": self._settings.key_id})


def is_transaction_absent(response: httpx.Response) -> bool:
    return (
        response.status_code == httpx.codes.NOT_FOUND
        and ErrorBody.model_validate_json(response.content).error_code == TRANSACTION_NOT_FOUND
    )
