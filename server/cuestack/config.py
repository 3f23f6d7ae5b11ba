import re
from email.utils import parseaddr
from ipaddress import ip_network
from typing import Annotated, Literal

from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def unescape_newlines(pem: SecretStr) -> SecretStr:
    """Convert each `\\n` in `pem`, because many hosting platforms accept only one-line values."""
    return SecretStr(pem.get_secret_value().replace("\\n", "\n"))


def require_private_key(key_type: type, algorithm: str) -> AfterValidator:
    def validate_key(pem: SecretStr) -> SecretStr:
        try:
            key = load_pem_private_key(pem.get_secret_value().encode(), password=None)
        except (TypeError, UnsupportedAlgorithm, ValueError) as error:
            raise ValueError("must be an unencrypted private key in PEM format") from error
        if not isinstance(key, key_type):
            raise ValueError(f"must be an {algorithm} key")
        return pem

    return AfterValidator(validate_key)


def validate_certificate(pem: SecretStr) -> SecretStr:
    try:
        x509.load_pem_x509_certificate(pem.get_secret_value().encode())
    except ValueError as error:
        raise ValueError("must be a certificate in PEM format") from error
    return pem


def split_list(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
Pem = Annotated[SecretStr, AfterValidator(unescape_newlines)]
EcKeyPem = Annotated[Pem, require_private_key(EllipticCurvePrivateKey, "EC")]
RsaKeyPem = Annotated[Pem, require_private_key(RSAPrivateKey, "RSA")]
CertificatePem = Annotated[Pem, AfterValidator(validate_certificate)]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_list)]


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str

    @field_validator("sender")
    @classmethod
    def require_address(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1]:
            raise ValueError("must contain one email address")
        return sender


class AppleKeySettings(BaseModel):
    key_id: str
    private_key: EcKeyPem
    bundle_id: str


class ApnsSettings(AppleKeySettings):
    team_id: str
    production_url: BaseUrl = "https://api.push.apple.com"
    sandbox_url: BaseUrl = "https://api.sandbox.push.apple.com"


class GoogleAccountSettings(BaseModel):
    client_email: str
    private_key: RsaKeyPem
    token_url: BaseUrl = "https://oauth2.googleapis.com/token"


class FcmSettings(GoogleAccountSettings):
    project_id: str
    url: BaseUrl = "https://fcm.googleapis.com"


class AppStoreSettings(AppleKeySettings):
    issuer_id: str
    app_apple_id: int
    root_certificate: CertificatePem
    production_url: BaseUrl = "https://api.storekit.apple.com"
    sandbox_url: BaseUrl = "https://api.storekit-sandbox.apple.com"


class PlayStoreSettings(GoogleAccountSettings):
    package_name: str
    url: BaseUrl = "https://androidpublisher.googleapis.com"
    # The service account with which the Pub/Sub push subscription authenticates.
    notification_email: str | None = None
    signing_keys_url: BaseUrl = "https://www.googleapis.com/oauth2/v3/certs"


class LimitSettings(BaseModel):
    codes_per_email_per_hour: int = 5
    codes_per_email_per_day: int = 15
    codes_per_ip_per_hour: int = 30
    verifications_per_ip_per_hour: int = 100
    reports_per_ip_per_hour: int = 30
    store_checks_per_account_per_hour: int = 60
    webhooks_per_account_per_hour: int = 100_000
    claims_per_account_per_hour: int = 2000


class DatabaseSettings(BaseSettings):
    """The settings of commands that use only the database."""

    model_config = SettingsConfigDict(
        env_nested_delimiter="__", env_ignore_empty=True, hide_input_in_errors=True
    )

    # Without a host and a user the driver behaves like psql: it connects as the operating
    # system's user through the local socket, then through localhost.
    database_url: SecretStr = SecretStr("postgresql:///cuestack")
    database_pool_size: int = Field(default=10, ge=2)

    @field_validator("database_url")
    @classmethod
    def require_postgresql(cls, url: SecretStr) -> SecretStr:
        try:
            backend_name = make_url(url.get_secret_value()).get_backend_name()
        except (ArgumentError, ValueError):
            backend_name = None
        if backend_name not in ("postgres", "postgresql"):
            raise ValueError("must have the form postgresql://user:password@host:port/database")
        return url


class Settings(DatabaseSettings):
    signing_secret: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    operator_name: str
    contact_email: str
    allowed_origins: CommaSeparated = []
    trusted_proxies: CommaSeparated = []
    run_jobs: bool = True
    pro_product_ids: CommaSeparated = ["cuestack.pro.monthly"]
    limits: LimitSettings = LimitSettings()
    smtp: SmtpSettings
    apns: ApnsSettings | None = None
    fcm: FcmSettings | None = None
    app_store: AppStoreSettings | None = None
    play_store: PlayStoreSettings | None = None

    @field_validator("allowed_origins")
    @classmethod
    def normalize_origins(cls, origins: list[str]) -> list[str]:
        normalized_origins = [origin.rstrip("/").lower() for origin in origins]
        for origin in normalized_origins:
            if not re.fullmatch(r"\*|https?://[^/?#]+", origin):
                raise ValueError(f"{origin} is not an origin such as https://app.example.com")
        return normalized_origins

    @field_validator("trusted_proxies")
    @classmethod
    def require_networks(cls, proxies: list[str]) -> list[str]:
        """Uvicorn ignores a value that is not an IP network, so all users would share one limit."""
        if proxies != ["*"]:
            for proxy in proxies:
                ip_network(proxy)
        return proxies


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
