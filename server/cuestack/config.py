import re
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
# Many hosting platforms accept single-line values only, so a PEM value may spell newlines as \n.
Pem = Annotated[
    SecretStr, AfterValidator(lambda pem: SecretStr(pem.get_secret_value().replace("\\n", "\n")))
]


def split_list(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_list)]


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class ApnsSettings(BaseModel):
    team_id: str
    key_id: str
    private_key: Pem
    bundle_id: str
    production_url: BaseUrl = "https://api.push.apple.com"
    sandbox_url: BaseUrl = "https://api.sandbox.push.apple.com"


class GoogleAccountSettings(BaseModel):
    client_email: str
    private_key: Pem
    token_url: BaseUrl = "https://oauth2.googleapis.com/token"


class FcmSettings(GoogleAccountSettings):
    project_id: str
    url: BaseUrl = "https://fcm.googleapis.com"


class AppStoreSettings(BaseModel):
    issuer_id: str
    key_id: str
    private_key: Pem
    bundle_id: str
    app_apple_id: int
    root_certificate: Pem
    production_url: BaseUrl = "https://api.storekit.apple.com"
    sandbox_url: BaseUrl = "https://api.storekit-sandbox.apple.com"


class PlayStoreSettings(GoogleAccountSettings):
    package_name: str
    url: BaseUrl = "https://androidpublisher.googleapis.com"


class LimitSettings(BaseModel):
    codes_per_email_per_hour: int = 5
    codes_per_email_per_day: int = 15
    codes_per_ip_per_hour: int = 30
    verifications_per_ip_per_hour: int = 100
    reports_per_ip_per_hour: int = 30
    store_checks_per_account_per_hour: int = 60
    webhooks_per_account_per_hour: int = 100_000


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
        if not re.match(r"postgres(ql)?(\+\w+)?://", url.get_secret_value()):
            raise ValueError("must begin with postgresql://")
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
        return [origin.rstrip("/").lower() for origin in origins]


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
