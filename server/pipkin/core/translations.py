"""Content that has one column per language, such as `title_en` and `title_ja`."""

from typing import Any

from sqlalchemy import CheckConstraint, Label, func

from pipkin.core.database import Base
from pipkin.core.language import Language


def select_translation(model: type[Base], field: str, language: Language) -> Label[Any]:
    """Return a column labelled `field`: its value in `language`, or else in another language."""
    languages = [language, *(other for other in Language if other is not language)]
    return func.coalesce(*(getattr(model, f"{field}_{code}") for code in languages)).label(field)


def require_translation(field: str) -> CheckConstraint:
    """Require `field` in at least one language."""
    return CheckConstraint(f"num_nonnulls({field}_en, {field}_ja) > 0", name=f"{field}_required")


def forbid_blank_translation(field: str) -> CheckConstraint:
    """Refuse a blank text, which `select_translation` would prefer to the other language."""
    return CheckConstraint(rf"{field}_en ~ '\S' AND {field}_ja ~ '\S'", name=f"{field}_not_blank")
