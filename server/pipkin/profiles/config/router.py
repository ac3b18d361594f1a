from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentIdentity
from pipkin.core.dependencies import ApplicationSettings
from pipkin.profiles.config.schemas import ConfigResponse, GameRules
from pipkin.progression.titles import TITLES

router = APIRouter(tags=["config"])


@router.get("/config")
async def get_config(_: CurrentIdentity, settings: ApplicationSettings) -> ConfigResponse:
    return ConfigResponse(
        rules=GameRules(),
        titles=list(TITLES),
        partner_broker_url=str(settings.partner_broker_url),
        contact_email=settings.contact_email,
    )
