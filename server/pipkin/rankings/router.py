from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.core.dependencies import DatabaseSession, RequestTime
from pipkin.core.pagination import Page
from pipkin.rankings import queries
from pipkin.rankings.models import RankingKind
from pipkin.rankings.schemas import RankingEntryResponse, RankingResponse

router = APIRouter(tags=["rankings"])


@router.get("/follow-suggestions")
async def list_follow_suggestions(
    user_id: CurrentUserId, session: DatabaseSession
) -> Page[RankingEntryResponse]:
    """Up to 10 of this week's leaders whom the user can follow and does not follow yet."""
    return Page(items=await queries.list_follow_suggestions(session, viewer_id=user_id))


@router.get("/rankings/{kind}")
async def get_ranking(
    kind: RankingKind, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> RankingResponse:
    return await queries.get_ranking(session, kind=kind, viewer_id=user_id, now=now)
