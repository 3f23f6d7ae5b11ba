from typing import Annotated

from pydantic import AfterValidator, Field

from cuestack.accounts.schemas import AccountResponse
from cuestack.schemas import CamelModel, Platform
from cuestack.text import clean_text

MAX_DEVICE_NAME_LENGTH = 60


class CodeRequest(CamelModel):
    email: str = Field(max_length=320, examples=["sam@example.com"])


class CodeResponse(CamelModel):
    expires_in_seconds: int


class VerifyRequest(CodeRequest):
    code: str = Field(max_length=40, examples=["123456"])
    device_name: Annotated[
        str, AfterValidator(lambda name: clean_text(name, MAX_DEVICE_NAME_LENGTH))
    ] = ""
    platform: Platform = "web"


class VerifyResponse(CamelModel):
    token: str
    account: AccountResponse
