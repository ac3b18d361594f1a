"""Sliding-window rate limits, stored in PostgreSQL so that all processes share them."""

import hashlib
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, Identity, Index, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.core.database import Base
from pipkin.core.errors import ApiError

# No `RateLimit.window` may exceed this.
HIT_RETENTION = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


class RateLimitHit(Base):
    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "key_hash", "at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Hashed, so that the table holds no e-mail address, IP address or user id.
    key_hash: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many requests. Retry after {retry_after_seconds} seconds.",
            retry_after_seconds=retry_after_seconds,
        )


async def enforce_rate_limits(
    session: AsyncSession, *, key: str, limits: Sequence[RateLimit], now: datetime
) -> None:
    """Count one request for `key`, or raise `RateLimitedError` if it exceeds any of `limits`."""
    key_hash = _hash_key(key)
    await session.execute(select(func.pg_advisory_xact_lock(key_hash)))
    hit_times = list(
        await session.scalars(
            select(RateLimitHit.at)
            .where(RateLimitHit.key_hash == key_hash)
            .order_by(RateLimitHit.at.desc())
            .limit(max(limit.max_count for limit in limits))
        )
    )
    allowed_at = now
    for limit in limits:
        if len(hit_times) >= limit.max_count:
            allowed_at = max(allowed_at, hit_times[limit.max_count - 1] + limit.window)
    if allowed_at > now:
        raise RateLimitedError(math.ceil((allowed_at - now).total_seconds()))
    await session.execute(insert(RateLimitHit).values(key_hash=key_hash, at=now))


async def delete_hit(session: AsyncSession, *, key: str, at: datetime) -> None:
    """Stop counting the request that was made for `key` at the time `at`."""
    await session.execute(delete(RateLimitHit).filter_by(key_hash=_hash_key(key), at=at))


async def delete_expired_hits(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(RateLimitHit).where(RateLimitHit.at < now - HIT_RETENTION))


def _hash_key(key: str) -> int:
    return int.from_bytes(hashlib.sha256(key.encode()).digest()[:8], signed=True)
