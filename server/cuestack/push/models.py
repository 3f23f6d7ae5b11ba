from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.accounts.models import AccountUid
from cuestack.database import Base

TransportName = Literal["apns", "fcm"]
ApnsEnvironment = Literal["production", "sandbox"]


class PushToken(Base):
    """A session has at most one token, which signing out deletes."""

    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    account_uid: Mapped[AccountUid] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    transport: Mapped[TransportName] = mapped_column(Text)
    environment: Mapped[ApnsEnvironment] = mapped_column(Text)
    muted_instance_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    registered_at: Mapped[datetime] = mapped_column(server_default=func.now())
