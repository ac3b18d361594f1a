"""The profit goal stored on a profile."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.accounts.rules import calculate_goal_progress, is_goal_expired
from pipkin.accounts.schemas import GoalRequest, GoalResponse, GoalStatus
from pipkin.accounts.service import lock_profile
from pipkin.core.clock import get_jst_date
from pipkin.core.errors import InvalidFieldError


async def set_goal(
    session: AsyncSession, *, user_id: UUID, goal: GoalRequest, now: datetime
) -> None:
    today = get_jst_date(now)
    if goal.target_date <= today:
        raise InvalidFieldError("target_date", f"must be after {today}")
    profile = await lock_profile(session, user_id=user_id)
    profile.goal_amount = goal.amount_jpy
    profile.goal_date = goal.target_date
    profile.goal_reached_at = now if profile.cash_jpy >= goal.amount_jpy else None


async def remove_goal(session: AsyncSession, *, user_id: UUID) -> None:
    profile = await lock_profile(session, user_id=user_id)
    profile.goal_amount = None
    profile.goal_date = None
    profile.goal_reached_at = None


def describe_goal(profile: Profile, *, total_assets_jpy: int, now: datetime) -> GoalResponse | None:
    if profile.goal_amount is None or profile.goal_date is None:
        return None
    status: GoalStatus = "active"
    if profile.goal_reached_at is not None:
        status = "reached"
    elif is_goal_expired(profile.goal_date, now):
        status = "expired"
    return GoalResponse(
        amount_jpy=profile.goal_amount,
        target_date=profile.goal_date,
        progress_percent=calculate_goal_progress(
            amount_jpy=profile.goal_amount, total_assets_jpy=total_assets_jpy
        ),
        status=status,
        reached_at=profile.goal_reached_at,
    )
