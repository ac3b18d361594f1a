from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.auth.models import User
from pipkin.profiles.account.service import create_account


async def load_demo_data(session: AsyncSession, *, now: datetime) -> None:
    """Create the test login, unless it exists."""
    user_id = await session.scalar(
        insert(User).values(email="demo@example.com").on_conflict_do_nothing().returning(User.id)
    )
    if user_id is not None:
        await create_account(session, user_id=user_id, nickname="demo_player", now=now)
