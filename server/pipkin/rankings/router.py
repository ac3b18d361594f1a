from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentUserId
from pipkin.core.dependencies import DatabaseSession, RequestTime
from pipkin.rankings import queries
from pipkin.rankings.models import RankingKind
from pipkin.rankings.schemas import RankingResponse

router = APIRouter(tags=["rankings"])


@router.get("/rankings/{kind}")
async def get_ranking(
    kind: RankingKind, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> RankingResponse:
    return await queries.get_ranking(session, kind=kind, viewer_id=user_id, now=now)
