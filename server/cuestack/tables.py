"""Imports every model, so that `metadata` describes the whole schema."""

from cuestack.accounts import models as accounts
from cuestack.auth import models as auth
from cuestack.billing import models as billing
from cuestack.database import Base
from cuestack.diagnostics import models as diagnostics
from cuestack.push import models as push
from cuestack.rate_limits import models as rate_limits
from cuestack.relay import models as relay

__all__ = ["accounts", "auth", "billing", "diagnostics", "metadata", "push", "rate_limits", "relay"]

metadata = Base.metadata
