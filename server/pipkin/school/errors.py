from uuid import UUID

from pipkin.core.errors import ApiError


class LessonNotFoundError(ApiError):
    status_code = 404
    code = "lesson_not_found"

    def __init__(self, lesson_id: UUID) -> None:
        super().__init__(f"No lesson has id {lesson_id}.")
