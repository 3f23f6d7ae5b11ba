from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.accounts.models import AccountUid
from cuestack.database import Base
from cuestack.schemas import Platform


class SignInCode(Base):
    """The one valid code of an email address."""

    __tablename__ = "sign_in_codes"

    email_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    code_hmac: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_uid: Mapped[AccountUid] = mapped_column(index=True)
    device_name: Mapped[str]
    platform: Mapped[Platform] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
