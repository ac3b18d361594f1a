from datetime import datetime
from uuid import UUID

from pipkin.core.schemas import Schema


class RankingEntryResponse(Schema):
    rank: int
    user_id: UUID
    nickname: str
    level: int
    amount_jpy: int


class RankingResponse(Schema):
    items: list[RankingEntryResponse]
    """The top 100. Ties share a rank."""
    current_user_entry: RankingEntryResponse | None
    """Null while the signed-in user is unranked."""
    ranked_user_count: int
    refreshed_at: datetime | None
    """Null until the first refresh of a new database."""
    week_ends_at: datetime
