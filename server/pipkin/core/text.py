"""Validation of text that users type."""

import unicodedata
from typing import Annotated

import regex
from pydantic import AfterValidator

UNSTORABLE_CHARACTER = regex.compile(r"[\x00\p{Surrogate}]")
# Normalization takes quadratic time on combining marks. No valid field is nearly this long.
MAX_TYPED_TEXT_LENGTH = 1_000


def reject_unstorable_characters(text: str) -> str:
    """Reject the characters that a JSON string allows and PostgreSQL does not."""
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("must not contain NUL or a lone surrogate")
    return text


def normalize_typed_text(text: str) -> str:
    """Fold full-width and other compatibility forms, and trim whitespace."""
    if len(text) > MAX_TYPED_TEXT_LENGTH:
        raise ValueError(f"is too long: {len(text)} characters")
    return unicodedata.normalize("NFKC", text).strip()


# Every string in a request has one of these two types.
StorableText = Annotated[str, AfterValidator(reject_unstorable_characters)]
NormalizedText = Annotated[StorableText, AfterValidator(normalize_typed_text)]
