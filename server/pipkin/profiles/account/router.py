from fastapi import APIRouter

from pipkin.accounts import goals
from pipkin.accounts.schemas import AccountRequest, GoalRequest
from pipkin.auth.dependencies import CurrentIdentity, CurrentUserId
from pipkin.core.dependencies import DatabaseSession, RequestTime
from pipkin.profiles.account import service
from pipkin.profiles.account.schemas import AccountResponse
from pipkin.trading import resets

router = APIRouter(prefix="/account", tags=["account"])


@router.post("")
async def create_account(
    body: AccountRequest, identity: CurrentIdentity, session: DatabaseSession, now: RequestTime
) -> AccountResponse:
    await service.create_account(session, user_id=identity.user_id, nickname=body.nickname, now=now)
    return await service.get_account(session, user_id=identity.user_id, now=now)


@router.get("")
async def get_account(
    user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> AccountResponse:
    return await service.get_account(session, user_id=user_id, now=now)


@router.post("/reset")
async def reset_balance(
    user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> AccountResponse:
    await resets.reset_balance(session, user_id=user_id, now=now)
    return await service.get_account(session, user_id=user_id, now=now)


@router.put("/goal")
async def set_goal(
    body: GoalRequest, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> AccountResponse:
    await goals.set_goal(session, user_id=user_id, goal=body, now=now)
    return await service.get_account(session, user_id=user_id, now=now)


@router.delete("/goal")
async def remove_goal(
    user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> AccountResponse:
    await goals.remove_goal(session, user_id=user_id)
    return await service.get_account(session, user_id=user_id, now=now)
