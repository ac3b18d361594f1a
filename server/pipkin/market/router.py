from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentIdentity
from pipkin.core.dependencies import DatabaseSession
from pipkin.core.pagination import Page
from pipkin.market import service
from pipkin.market.schemas import PairResponse

router = APIRouter(tags=["market"])


@router.get("/pairs")
async def list_pairs(_: CurrentIdentity, session: DatabaseSession) -> Page[PairResponse]:
    return Page(items=await service.list_active_pairs(session))
