from typing import Literal

from fastapi import APIRouter

from pipkin.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    """Reports that the process is serving. Phones poll it, so it does not query the database."""
    return HealthResponse()
