import logging
from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from cuestack.engine import DATABASE_ERRORS, is_database_outage
from cuestack.schemas import CamelModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_EMAIL = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    UNAUTHORIZED = auto()
    SUBSCRIPTION_REQUIRED = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_OWNED_BY_OTHER_ACCOUNT = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    PUSH_UNAVAILABLE = auto()
    STORE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.TOO_MANY_ATTEMPTS: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.SUBSCRIPTION_REQUIRED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.RECEIPT_OWNED_BY_OTHER_ACCOUNT: 409,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.PUSH_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
}


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """An expected failure of a request, which is rendered as an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers
        self.status = STATUS_BY_CODE[code]


def create_validation_error(errors: Sequence[Mapping[str, Any]]) -> ApiError:
    """Name the first invalid field of Pydantic's `errors` without repeating its value."""
    location = ".".join(str(part) for part in errors[0]["loc"]) or "body"
    return ApiError(ErrorCode.INVALID_REQUEST, f"{location}: {errors[0]['msg']}")


def render_error(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return render_error(create_validation_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        codes = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}
        code = codes.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return render_error(ApiError(ErrorCode.INVALID_REQUEST, "The request body is incomplete."))

    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        if not is_database_outage(error):
            raise error
        logger.error("The database is unavailable: %s", type(error).__name__)
        return render_error(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")
        )

    # The mail, push and store clients convert their own network errors, so an OSError that
    # reaches this handler comes from the database driver.
    for error_type in DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
