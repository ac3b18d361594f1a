from dataclasses import dataclass
from uuid import UUID

from pipkin.core.language import Language


@dataclass(frozen=True)
class DemoUser:
    id: UUID
    nickname: str
    language: Language
