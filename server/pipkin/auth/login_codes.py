"""Issues and verifies one-time login codes."""

import asyncio
import secrets
from datetime import datetime

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.auth import rules
from pipkin.auth.errors import ExpiredCodeError, IncorrectCodeError
from pipkin.auth.models import LoginCode
from pipkin.core.rate_limits import delete_hit, enforce_rate_limits


async def issue_login_code(
    session: AsyncSession, *, email: str, ip_address: str, now: datetime
) -> str:
    """Store and return a new code for `email`, which replaces any earlier one."""
    await enforce_rate_limits(
        session, key=f"login-ip:{ip_address}", limits=rules.IP_ADDRESS_RATE_LIMITS, now=now
    )
    await enforce_rate_limits(
        session, key=_get_rate_limit_key(email), limits=rules.EMAIL_RATE_LIMITS, now=now
    )
    code = str(secrets.randbelow(10**rules.CODE_LENGTH)).zfill(rules.CODE_LENGTH)
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "expires_at": now + rules.CODE_LIFETIME,
        "failed_attempt_count": 0,
    }
    await session.execute(
        insert(LoginCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[LoginCode.email], set_=values)
    )
    return code


async def revoke_login_code(session: AsyncSession, *, email: str, issued_at: datetime) -> None:
    """Delete an undelivered code, and stop counting it toward the rate limits of `email`.

    A code with a failed attempt still counts, or an SMTP outage would allow unlimited guesses.
    """
    revoked_email = await session.scalar(
        delete(LoginCode)
        .filter_by(email=email, expires_at=issued_at + rules.CODE_LIFETIME, failed_attempt_count=0)
        .returning(LoginCode.email)
    )
    if revoked_email is not None:
        await delete_hit(session, key=_get_rate_limit_key(email), at=issued_at)


async def consume_login_code(
    session: AsyncSession, *, email: str, code: str, now: datetime
) -> None:
    """Delete the stored code if it equals `code`.

    The caller must commit after `IncorrectCodeError`, so that the failed attempt is counted.
    """
    login_code = await session.get(LoginCode, email, with_for_update=True)
    if (
        login_code is None
        or login_code.expires_at <= now
        or login_code.failed_attempt_count >= rules.MAX_CODE_ATTEMPTS
    ):
        raise ExpiredCodeError
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, login_code.code_hash):
        login_code.failed_attempt_count += 1
        raise IncorrectCodeError(rules.MAX_CODE_ATTEMPTS - login_code.failed_attempt_count)
    await session.delete(login_code)


async def delete_expired_login_codes(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(LoginCode).where(LoginCode.expires_at <= now))


def _get_rate_limit_key(email: str) -> str:
    return f"login-email:{email}"
