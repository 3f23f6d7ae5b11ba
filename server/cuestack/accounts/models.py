from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.database import Base

# Deleting an account deletes every row that has a column of this type.
AccountUid = Annotated[UUID, mapped_column(ForeignKey("accounts.uid", ondelete="CASCADE"))]


class Account(Base):
    __tablename__ = "accounts"

    uid: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Derived from the account's subscriptions by billing.service.update_entitlement.
    is_pro: Mapped[bool] = mapped_column(default=False)
    pro_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
