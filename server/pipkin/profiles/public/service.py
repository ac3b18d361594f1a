from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.goals import describe_goal
from pipkin.accounts.models import Profile
from pipkin.community.relationships import get_relationship
from pipkin.profiles.public.schemas import ProfileResponse, TradeRecordResponse
from pipkin.trading.records import get_trade_record
from pipkin.trading.service import get_balance


async def describe_profile(
    session: AsyncSession, *, profile: Profile, viewer_id: UUID, now: datetime
) -> ProfileResponse:
    balance = await get_balance(session, user_id=profile.id)
    record = await get_trade_record(session, user_id=profile.id)
    relationship = await get_relationship(session, viewer_id=viewer_id, user_id=profile.id)
    return ProfileResponse(
        id=profile.id,
        nickname=profile.nickname,
        level=profile.level,
        xp=profile.xp,
        total_assets_jpy=balance.total_assets_jpy,
        goal=describe_goal(profile, total_assets_jpy=balance.total_assets_jpy, now=now),
        record=TradeRecordResponse.model_validate(record),
        created_at=profile.created_at,
        follower_count=relationship.follower_count,
        following_count=relationship.following_count,
        is_following=relationship.is_following,
        is_blocked=relationship.is_blocked,
    )
