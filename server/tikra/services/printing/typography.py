"""The fonts, colours and text styles of printed sheets."""

import unicodedata
from typing import Literal, NamedTuple

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from tikra.fonts import FONT_DIRECTORY
from tikra.services.printing.geometry import Box

_FONT_SIZE_STEP_RATIO = 0.94
_MIN_UNBROKEN_SIZE = 6.5
_LINE_HEIGHT_RATIO = 1.18
_ALIGNMENT_RATIOS = {"left": 0, "center": 0.5, "right": 1}

TEXT_COLOR = HexColor("#1C1917")
SECONDARY_TEXT_COLOR = HexColor("#6B645F")
ACCENT_TEXT_COLOR = HexColor("#AD4A00")


def _load_font(name: str) -> TTFont:
    font = TTFont(name, FONT_DIRECTORY / f"{name}.ttf")
    registerFont(font)
    return font


MEDIUM_FONT = _load_font("Inter-Medium")
BOLD_FONT = _load_font("Inter-Bold")


class TextStyle(NamedTuple):
    font: TTFont
    max_size: float
    color: Color
    alignment: Literal["left", "center", "right"] = "left"


def draw_text(canvas: Canvas, text: str, box: Box, style: TextStyle) -> Box:
    """Draw text from the top of box, at the largest size that fits. Return the space below it."""
    font_size, lines = _fit_text(_remove_unsupported_symbols(text, style.font), box, style)
    line_height = font_size * _LINE_HEIGHT_RATIO
    canvas.setFont(style.font.fontName, font_size)
    canvas.setFillColor(style.color)
    for index, line in enumerate(lines):
        free_width = box.width - style.font.stringWidth(line, font_size)
        x = box.x + free_width * _ALIGNMENT_RATIOS[style.alignment]
        canvas.drawString(x, box.top - font_size - index * line_height, line)
    _, remaining_box = box.split_rows(len(lines) * line_height)
    return remaining_box


def _fit_text(text: str, box: Box, style: TextStyle) -> tuple[float, list[str]]:
    """Return the font size and the lines. A word is split only if it is otherwise illegible."""
    font_size = style.max_size
    while True:
        lines = simpleSplit(text, style.font.fontName, font_size, box.width)
        if font_size < _MIN_UNBROKEN_SIZE:
            lines = [
                part
                for line in lines
                for part in _split_line(line, style.font, box.width / font_size)
            ]
        fits_width = all(style.font.stringWidth(line, font_size) <= box.width for line in lines)
        if fits_width and len(lines) * font_size * _LINE_HEIGHT_RATIO <= box.height:
            return font_size, lines
        font_size *= _FONT_SIZE_STEP_RATIO


def _split_line(line: str, font: TTFont, max_width_em: float) -> list[str]:
    parts = [""]
    for char in line:
        if font.stringWidth(parts[-1] + char, 1) > max_width_em:
            parts.append("")
        parts[-1] += char
    return parts


def _remove_unsupported_symbols(text: str, font: TTFont) -> str:
    """Drop symbols, such as emoji, that font would print as empty boxes."""
    characters = unicodedata.normalize("NFC", text)
    return "".join(
        char for char in characters if char.isalnum() or ord(char) in font.face.charToGlyph
    )
