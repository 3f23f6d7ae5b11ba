import hmac
import json

from cuestack.config import Settings


def compute_hmac(settings: Settings, purpose: str, *values: str) -> bytes:
    """Return a keyed digest of `values`. Digests for different `purpose` strings are unrelated."""
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.digest(key, json.dumps([purpose, *values]).encode(), "sha256")
