from datetime import datetime
from typing import Literal
from uuid import UUID

from pipkin.core.schemas import Schema
from pipkin.news.rules import Country


class ArticleResponse(Schema):
    id: UUID
    title: str
    summary: str | None
    body: str
    """Blocks separated by blank lines: paragraphs, `## ` headings and `- ` lists, with
    `[label](url)` links."""
    source: str
    pair_codes: list[str]
    published_at: datetime


class EconomicEventResponse(Schema):
    id: UUID
    at: datetime
    country: Country
    currency: str
    """The currency whose price steps the event multiplies, such as JPY."""
    name: str
    importance: Literal[1, 2, 3]
    forecast: str | None
    previous: str | None
    actual: str | None
