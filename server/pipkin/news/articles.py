from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.errors import InvalidFieldError
from pipkin.core.language import Language
from pipkin.core.pagination import PAGE_QUERY_LIMIT, Page, build_page
from pipkin.core.shipped_content import claim_content_files
from pipkin.core.translations import select_translation
from pipkin.news.errors import ArticleNotFoundError
from pipkin.news.models import Article
from pipkin.news.schemas import ArticleResponse

CONTENT_DIRECTORY = Path(__file__).parent / "content"
CURSOR_TIME_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"


async def load_shipped_articles(session: AsyncSession, *, now: datetime) -> None:
    new_articles = await claim_content_files(session, model=Article, directory=CONTENT_DIRECTORY)
    for index, values in enumerate(new_articles):
        # The list is newest first, so descending times keep the order of the files.
        session.add(Article(**values, published_at=now - timedelta(seconds=index)))


async def list_articles(
    session: AsyncSession, *, cursor: str | None, language: Language, now: datetime
) -> Page[ArticleResponse]:
    query = _select_published_articles(language, now)
    if cursor is not None:
        query = query.where(tuple_(Article.published_at, Article.id) < _parse_cursor(cursor))
    rows = await session.execute(
        query.order_by(Article.published_at.desc(), Article.id.desc()).limit(PAGE_QUERY_LIMIT)
    )
    return build_page([ArticleResponse.model_validate(row) for row in rows], _format_cursor)


async def get_article(
    session: AsyncSession, *, article_id: UUID, language: Language, now: datetime
) -> ArticleResponse:
    query = _select_published_articles(language, now).where(Article.id == article_id)
    row = (await session.execute(query)).first()
    if row is None:
        raise ArticleNotFoundError(article_id)
    return ArticleResponse.model_validate(row)


def _select_published_articles(language: Language, now: datetime) -> Select[*tuple[Any, ...]]:
    return select(
        Article.id,
        select_translation(Article, "title", language),
        select_translation(Article, "summary", language),
        select_translation(Article, "body", language),
        Article.source,
        Article.pair_codes,
        Article.published_at,
    ).where(Article.published_at <= now)


def _format_cursor(article: ArticleResponse) -> str:
    return f"{article.published_at.strftime(CURSOR_TIME_FORMAT)}_{article.id}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, article_id = cursor.split("_")
        published_at = datetime.strptime(timestamp, CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
        return published_at, UUID(article_id)
    except ValueError as error:
        raise InvalidFieldError("cursor", "must be the next_cursor of a previous page") from error
