from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentIdentity
from pipkin.core.dependencies import DatabaseSession
from pipkin.profiles.deletion import service

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204)
async def delete_account(
    identity: CurrentIdentity, session: DatabaseSession, delete_posts: bool = False
) -> None:
    """Posts stay without their author, unless `delete_posts` is true."""
    await service.delete_account(session, user_id=identity.user_id, delete_posts=delete_posts)
