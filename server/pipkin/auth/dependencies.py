from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pipkin.auth.errors import ProfileRequiredError, UnauthorizedError
from pipkin.auth.service import Identity, authenticate_token
from pipkin.core.dependencies import DatabaseSession, RequestTime

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_identity(
    credentials: BearerCredentials, session: DatabaseSession, now: RequestTime
) -> Identity:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(session, token=credentials.credentials, now=now)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]
"""A signed-in user, who may not have chosen a nickname yet."""


async def get_user_id(identity: CurrentIdentity) -> UUID:
    if not identity.has_profile:
        raise ProfileRequiredError
    return identity.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]
"""A signed-in user who has a profile. The profile has the same id."""
