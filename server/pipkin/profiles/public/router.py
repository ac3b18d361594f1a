from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.community.dependencies import VisibleProfile
from pipkin.core.dependencies import DatabaseSession, RequestTime
from pipkin.core.pagination import IntegerCursor, Page
from pipkin.profiles.public import asset_history, real_costs, service, titles
from pipkin.profiles.public.schemas import (
    AssetPoint,
    ProfileResponse,
    RealCostEstimate,
    TitleProgress,
)
from pipkin.trading import records
from pipkin.trading.schemas import RecordEntry

router = APIRouter(tags=["profiles"])


@router.get("/profiles/{profile_id}")
async def get_profile(
    profile: VisibleProfile, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> ProfileResponse:
    return await service.describe_profile(session, profile=profile, viewer_id=user_id, now=now)


@router.get("/profiles/{profile_id}/trades")
async def list_record_entries(
    profile: VisibleProfile, session: DatabaseSession, cursor: IntegerCursor = None
) -> Page[RecordEntry]:
    """Settled and void predictions and resets, newest first."""
    return await records.list_record_entries(session, user_id=profile.id, cursor=cursor)


@router.get("/profiles/{profile_id}/asset-history")
async def list_asset_points(profile: VisibleProfile, session: DatabaseSession) -> Page[AssetPoint]:
    """The starting cash, then the cash after evenly sampled record entries: at most 60 points."""
    return Page(items=await asset_history.list_asset_points(session, profile=profile))


@router.get("/profiles/{profile_id}/titles")
async def list_title_progress(
    profile: VisibleProfile, session: DatabaseSession
) -> Page[TitleProgress]:
    """Every title, in the order of `GET /config`."""
    return Page(items=await titles.list_title_progress(session, profile=profile))


@router.get("/account/real-cost-estimate")
async def get_real_cost_estimate(
    user_id: CurrentUserId, session: DatabaseSession
) -> RealCostEstimate:
    return real_costs.estimate_real_costs(await records.get_trade_record(session, user_id=user_id))
