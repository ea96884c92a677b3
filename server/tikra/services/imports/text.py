"""Clean-up of the text that people and spreadsheets put into cells."""

import re
import unicodedata

# Longer than any valid value, so truncation never turns an invalid cell into a valid one.
_MAX_CELL_LENGTH = 256
_MAX_DISPLAY_LENGTH = 120
_ZERO_WIDTH_CHARACTERS = "\N{ZERO WIDTH SPACE}\N{ZERO WIDTH NO-BREAK SPACE}"
# ="00123" and '00123 are the two ways to make a spreadsheet keep a number as text.
_TEXT_MARKER = re.compile(r'="([^"]+)"|\'([0-9]+)')
_REMARK = re.compile(r"\(.*\)")


def clean_cell(text: str) -> str:
    text = text.strip()[:_MAX_CELL_LENGTH].strip(_ZERO_WIDTH_CHARACTERS)
    if match := _TEXT_MARKER.fullmatch(text):
        text = match[1] or match[2]
    return unicodedata.normalize("NFC", text)


def normalize_keyword(text: str) -> str:
    """Keep the letters and digits, without case, diacritics or a remark in parentheses."""
    text = _REMARK.sub("", text[:_MAX_CELL_LENGTH]).casefold()
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text)))


def format_for_display(text: str) -> str:
    """Shorten text and make control characters visible. PostgreSQL cannot store NUL."""
    if len(text) > _MAX_DISPLAY_LENGTH:
        text = f"{text[: _MAX_DISPLAY_LENGTH - 1]}…"
    if text.isprintable():
        return text
    return "".join(
        "\N{REPLACEMENT CHARACTER}" if unicodedata.category(char).startswith("C") else char
        for char in text
    )
