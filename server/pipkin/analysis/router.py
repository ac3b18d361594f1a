from fastapi import APIRouter

from pipkin.analysis import service
from pipkin.analysis.schemas import AnalysisResponse
from pipkin.community.dependencies import VisibleProfile
from pipkin.core.dependencies import DatabaseSession

router = APIRouter(tags=["analysis"])


@router.get("/profiles/{profile_id}/analysis")
async def get_analysis(profile: VisibleProfile, session: DatabaseSession) -> AnalysisResponse:
    return await service.get_analysis(session, profile=profile)
