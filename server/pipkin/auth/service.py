"""Users and their sessions."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from passlib.hash import hex_sha256
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.auth.errors import AccountSuspendedError, UnauthorizedError
from pipkin.auth.models import LoginCode, User, UserSession
from pipkin.auth.rules import SESSION_IDLE_TIMEOUT, SESSION_RENEWAL_INTERVAL
from pipkin.auth.schemas import SessionResponse
from pipkin.core.database import execute_column_query
from pipkin.core.events import Envelope, publish_events

TOKEN_BYTE_COUNT = 32

# Built once, because every request runs it.
IDENTITY_QUERY = (
    select(UserSession.id, UserSession.user_id, UserSession.last_used_at)
    .add_columns(User.has_profile, User.suspended)
    .join(User)
    .where(UserSession.token_hash == bindparam("token_hash"))
)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID
    has_profile: bool


async def create_user_session(
    session: AsyncSession, *, email: str, now: datetime
) -> SessionResponse:
    """Start a session for the verified `email`. The first sign-in creates the user."""
    await session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    user = (await session.scalars(select(User).where(User.email == email))).one()
    if user.suspended:
        raise AccountSuspendedError
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    session.add(UserSession(user_id=user.id, token_hash=hex_sha256.hash(token), last_used_at=now))
    return SessionResponse(token=token, user_id=user.id, has_profile=user.has_profile)


async def authenticate_token(session: AsyncSession, *, token: str, now: datetime) -> Identity:
    # passlib raises on a long or unencodable secret, which no issued token is.
    if not token.isascii() or len(token) > 2 * TOKEN_BYTE_COUNT:
        raise UnauthorizedError
    token_hash = hex_sha256.hash(token)
    row = (await execute_column_query(session, IDENTITY_QUERY, {"token_hash": token_hash})).first()
    if row is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError
    if row.suspended:
        raise AccountSuspendedError
    if now - row.last_used_at >= SESSION_RENEWAL_INTERVAL:
        await _renew_user_session(session, session_id=row.id, now=now)
    return Identity(user_id=row.user_id, session_id=row.id, has_profile=row.has_profile)


async def _renew_user_session(session: AsyncSession, *, session_id: UUID, now: datetime) -> None:
    # SKIP LOCKED keeps the session's parallel requests from waiting for the one that renews it.
    unlocked_id = (
        select(UserSession.id).where(UserSession.id == session_id).with_for_update(skip_locked=True)
    )
    await session.execute(
        update(UserSession).where(UserSession.id.in_(unlocked_id)).values(last_used_at=now)
    )


async def end_user_session(session: AsyncSession, *, identity: Identity) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == identity.session_id))
    closure = Envelope(event_json=None, user_id=identity.user_id, session_id=identity.session_id)
    await publish_events(session, [closure])


async def delete_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the user and close their sockets. Foreign keys delete the rows that they own."""
    email = await session.scalar(delete(User).where(User.id == user_id).returning(User.email))
    await session.execute(delete(LoginCode).where(LoginCode.email == email))
    await publish_events(session, [Envelope(event_json=None, user_id=user_id)])


async def delete_expired_user_sessions(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
    )
