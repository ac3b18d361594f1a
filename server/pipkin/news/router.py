from uuid import UUID

from fastapi import APIRouter

from pipkin.auth.dependencies import CurrentIdentity
from pipkin.core.dependencies import DatabaseSession, RequestLanguage, RequestTime
from pipkin.core.pagination import Page
from pipkin.news import articles, economic_events
from pipkin.news.schemas import ArticleResponse, EconomicEventResponse

router = APIRouter(tags=["news"])

# Written inline in the last signature, this type crashes pydantic's docstring extraction.
EconomicEventPage = Page[EconomicEventResponse]


@router.get("/articles")
async def list_articles(
    _: CurrentIdentity,
    session: DatabaseSession,
    language: RequestLanguage,
    now: RequestTime,
    cursor: str | None = None,
) -> Page[ArticleResponse]:
    """Return published articles, newest first, with their bodies for offline reading."""
    return await articles.list_articles(session, cursor=cursor, language=language, now=now)


@router.get("/articles/{article_id}")
async def get_article(
    article_id: UUID,
    _: CurrentIdentity,
    session: DatabaseSession,
    language: RequestLanguage,
    now: RequestTime,
) -> ArticleResponse:
    return await articles.get_article(session, article_id=article_id, language=language, now=now)


@router.get("/economic-events")
async def list_economic_events(
    _: CurrentIdentity, session: DatabaseSession, language: RequestLanguage, now: RequestTime
) -> EconomicEventPage:
    """Return the events from two days ago to seven days ahead, oldest first, on one page."""
    events = await economic_events.list_economic_events(session, language=language, now=now)
    return Page(items=events)
