import re
from enum import StrEnum

from pipkin.core.schemas import Schema

LANGUAGE_RANGE = re.compile(r"(en|ja)(?:[-_][\w-]+)?\s*(?:;\s*q=([01](?:\.[0-9]+)?))?")


class Language(StrEnum):
    ENGLISH = "en"
    JAPANESE = "ja"


class LocalizedText(Schema):
    en: str
    ja: str


def parse_accept_language(header: str) -> Language:
    """Return the supported language with the highest weight in `header`, or English."""
    best_language, best_weight = Language.ENGLISH, 0.0
    for language_range in header.lower().split(","):
        match = LANGUAGE_RANGE.fullmatch(language_range.strip())
        if match and (weight := float(match[2] or 1)) > best_weight:
            best_language, best_weight = Language(match[1]), weight
    return best_language
