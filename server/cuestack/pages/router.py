"""The privacy policy and the account deletion page, which work without the app or JavaScript."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse

from cuestack.accounts.service import erase_account, find_account
from cuestack.auth.codes import consume_code, normalize_email, send_code
from cuestack.config import Settings, SettingsDep
from cuestack.database import DatabaseDep
from cuestack.errors import ApiError, ErrorCode
from cuestack.pages.inventory import INVENTORY
from cuestack.rate_limits.service import ClientNetwork
from cuestack.templating import render_template

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}
ERROR_TEXTS = {
    ErrorCode.INVALID_EMAIL: "Enter a valid email address, like name@example.com.",
    ErrorCode.INVALID_CODE: "That code isn't right. Check the latest mail and try again.",
    ErrorCode.CODE_EXPIRED: "That code has expired. Send a new one.",
    ErrorCode.TOO_MANY_ATTEMPTS: "Too many wrong attempts. Send a new code.",
    ErrorCode.RATE_LIMITED: "Too many requests. Try again later.",
    ErrorCode.MAIL_UNAVAILABLE: "We can't send mail right now. Try again in a few minutes.",
}

router = APIRouter(include_in_schema=False)

FormText = Annotated[str, Form()]
DeletionStep = Literal["email", "code", "code_resent", "deleted", "absent"]


def render_page(
    settings: Settings, name: str, status: int = 200, **context: object
) -> HTMLResponse:
    return HTMLResponse(render_template(name, settings=settings, **context), status, PAGE_HEADERS)


def render_deletion_step(
    settings: Settings, step: DeletionStep, email: str, error: ApiError | None = None
) -> HTMLResponse:
    status, text = (error.status, ERROR_TEXTS[error.code]) if error else (200, None)
    return render_page(settings, "delete-account.html", status, step=step, email=email, error=text)


@router.get("/privacy")
async def show_privacy_policy(settings: SettingsDep) -> HTMLResponse:
    return render_page(settings, "privacy.html", inventory=INVENTORY)


@router.get("/delete-account")
async def show_deletion_form(settings: SettingsDep) -> HTMLResponse:
    return render_deletion_step(settings, "email", "")


# A browser sends GET when it restores a tab that showed the result of a form.
@router.get("/delete-account/resend")
@router.get("/delete-account/confirm")
async def redirect_to_deletion_form(settings: SettingsDep) -> RedirectResponse:
    return RedirectResponse(f"{settings.public_url}/delete-account")


@router.post("/delete-account")
@router.post("/delete-account/resend")
async def send_deletion_code(
    request: Request,
    database: DatabaseDep,
    settings: SettingsDep,
    client_network: ClientNetwork,
    email: FormText = "",
) -> HTMLResponse:
    is_resend = request.url.path.endswith("/resend")
    try:
        email = normalize_email(email)
        await send_code(database, settings, email, client_network)
    except ApiError as error:
        # A failed resend keeps the code form, because the previous code stays valid.
        return render_deletion_step(settings, "code" if is_resend else "email", email, error)
    return render_deletion_step(settings, "code_resent" if is_resend else "code", email)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    database: DatabaseDep,
    settings: SettingsDep,
    client_network: ClientNetwork,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        email = normalize_email(email)
        async with database.begin() as db:
            if refusal := await consume_code(db, settings, email, code, client_network):
                return render_deletion_step(settings, "code", email, refusal)
            account = await find_account(db, email)
            if account is not None:
                await erase_account(db, settings, account)
    except ApiError as error:
        return render_deletion_step(settings, "code", email, error)
    # The code proves that the visitor owns the address, so the result may reveal the account.
    return render_deletion_step(settings, "deleted" if account else "absent", email)
