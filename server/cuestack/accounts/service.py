from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.models import Account
from cuestack.accounts.schemas import AccountResponse, SubscriptionSummary
from cuestack.auth.codes import delete_code
from cuestack.auth.sessions import create_unauthorized_error
from cuestack.billing.service import find_current_subscription
from cuestack.config import Settings
from cuestack.live.events import publish_account_change
from cuestack.rate_limits.service import delete_rate_limits
from cuestack.relay.models import CloudEndpoint


async def find_account(db: AsyncSession, email: str) -> Account | None:
    return await db.scalar(select(Account).where(Account.email == email))


async def get_account(db: AsyncSession, account_uid: UUID) -> Account:
    """Raise 401 if another device deleted the account after this request was authenticated."""
    account = await db.get(Account, account_uid, populate_existing=True)
    if account is None:
        raise create_unauthorized_error()
    return account


async def get_or_create_account(db: AsyncSession, email: str) -> Account:
    """The caller holds the lock on the code of `email`, which excludes a concurrent creation."""
    account = await find_account(db, email)
    if account is None:
        account = Account(email=email)
        db.add(account)
        await db.flush()
        db.add(CloudEndpoint(account_uid=account.uid))
    return account


async def build_account_response(db: AsyncSession, account_uid: UUID) -> AccountResponse:
    account = await get_account(db, account_uid)
    subscription = await find_current_subscription(db, account_uid)
    return AccountResponse(
        uid=account.uid,
        email=account.email,
        is_pro=account.is_pro,
        pro_expires_at=account.pro_expires_at,
        created_at=account.created_at,
        subscription=SubscriptionSummary.model_validate(subscription) if subscription else None,
    )


async def erase_account(db: AsyncSession, settings: Settings, account: Account) -> None:
    """Delete the account, its cascading rows, and the rows that an HMAC links to it."""
    await delete_code(db, settings, account.email)
    # A webhook locks the account before its rate limit. The same order here prevents a deadlock.
    await db.execute(delete(Account).where(Account.uid == account.uid))
    await delete_rate_limits(db, settings, account.email, str(account.uid))
    await publish_account_change(db, account.uid)
