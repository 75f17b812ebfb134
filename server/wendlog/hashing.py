import hmac
import json


def compute_keyed_hash(secret_key: str, *parts: str) -> bytes:
    """HMAC parts, so that a copy of the database is not enough to guess them offline."""
    return hmac.digest(secret_key.encode(), json.dumps(parts).encode(), "sha256")
