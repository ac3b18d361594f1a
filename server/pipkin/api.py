"""The routes and their OpenAPI document. `python -m pipkin.api` prints the document."""

import json
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema
from starlette.types import Lifespan

from pipkin.analysis.router import router as analysis_router
from pipkin.auth.router import router as auth_router
from pipkin.community.router import router as community_router
from pipkin.core.body_limit import BodyLimitMiddleware
from pipkin.core.error_handlers import register_error_handlers
from pipkin.core.errors import ErrorResponse
from pipkin.core.health import router as health_router
from pipkin.market.router import router as market_router
from pipkin.news.router import router as news_router
from pipkin.notifications.router import router as notifications_router
from pipkin.profiles.account.router import router as account_router
from pipkin.profiles.config.router import router as config_router
from pipkin.profiles.deletion.router import router as deletion_router
from pipkin.profiles.inbox.router import router as inbox_router
from pipkin.profiles.public.router import router as public_profile_router
from pipkin.rankings.router import router as rankings_router
from pipkin.realtime.router import router as realtime_router
from pipkin.realtime.schemas import ClientMessage, ServerEvent
from pipkin.school.router import router as school_router
from pipkin.trading.router import router as trading_router

ROUTERS = (
    account_router,
    analysis_router,
    auth_router,
    community_router,
    config_router,
    deletion_router,
    health_router,
    inbox_router,
    market_router,
    news_router,
    notifications_router,
    public_profile_router,
    rankings_router,
    realtime_router,
    school_router,
    trading_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Pipkin",
        version=version("pipkin"),
        lifespan=lifespan,
        openapi_url=None,
        # Otherwise each request looks for OpenTelemetry providers.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes, and add the WebSocket messages to the component schemas."""
    document = create_api().openapi()
    _, message_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = message_schemas["$defs"] | components["schemas"]
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
