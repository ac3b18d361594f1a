from uuid import UUID

from pipkin.core.errors import ApiError


class ArticleNotFoundError(ApiError):
    status_code = 404
    code = "article_not_found"

    def __init__(self, article_id: UUID) -> None:
        super().__init__(f"No published article has id {article_id}.")
