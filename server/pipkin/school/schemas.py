from typing import Literal
from uuid import UUID

from pipkin.core.schemas import Schema
from pipkin.school.models import LessonPractice


class LessonLine(Schema):
    speaker: Literal["teacher", "student"]
    text: str


class LessonQuestion(Schema):
    prompt: str
    choices: list[str]
    correct_index: int
    """The zero-based index of the correct entry of `choices`."""
    explanation: str


class LessonResponse(Schema):
    id: UUID
    order: int
    """The lesson's number in the course: 1, 2, 3 and so on, without gaps."""
    title: str
    summary: str | None
    lines: list[LessonLine]
    """At least one line. The line count can differ between languages."""
    questions: list[LessonQuestion]
    """Empty if the lesson has no check."""
    practice: LessonPractice
    is_read: bool


class LessonReadResponse(Schema):
    title_codes: list[str]
    """The titles that this request granted."""
