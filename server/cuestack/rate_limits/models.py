from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from cuestack.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limits"

    key_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
