from datetime import datetime
from typing import Literal

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.accounts.models import AccountUid
from cuestack.database import Base

StoreName = Literal["apple", "google"]


class Subscription(Base):
    """The state that the store last reported for one purchase."""

    __tablename__ = "subscriptions"

    store: Mapped[StoreName] = mapped_column(Text, primary_key=True)
    # Apple's original transaction id or Google's purchase token.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_uid: Mapped[AccountUid] = mapped_column(index=True)
    is_entitled: Mapped[bool]
    will_renew: Mapped[bool]
    expires_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
