from uuid import UUID

from fastapi import APIRouter

from pipkin.accounts.errors import ProfileNotFoundError
from pipkin.analysis import service
from pipkin.analysis.schemas import AnalysisResponse
from pipkin.auth.dependencies import CurrentUserId
from pipkin.community.visibility import build_block_condition
from pipkin.core.dependencies import DatabaseSession

router = APIRouter(tags=["analysis"])


@router.get("/profiles/{profile_id}/analysis")
async def get_analysis(
    profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> AnalysisResponse:
    blocks_viewer = build_block_condition(blocker_id=profile_id, blocked_id=user_id)
    if await session.scalar(blocks_viewer.select()):
        raise ProfileNotFoundError
    return await service.get_analysis(session, user_id=profile_id)
