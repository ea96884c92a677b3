"""Password hashing, in a worker thread so that it does not block the event loop."""

import os

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# Plain bcrypt ignores everything after 72 bytes; bcrypt_sha256 hashes the whole password.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])

# At most half of the cores hash at once, so that a burst of sign-ins leaves CPU for lookups.
_HASH_LIMITER = CapacityLimiter(max(1, (os.cpu_count() or 1) // 2))


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(PASSWORD_CONTEXT.hash, password, limiter=_HASH_LIMITER)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash None, passlib verifies a dummy hash, so the duration is the same."""
    return await to_thread.run_sync(
        PASSWORD_CONTEXT.verify, password, password_hash, limiter=_HASH_LIMITER
    )
