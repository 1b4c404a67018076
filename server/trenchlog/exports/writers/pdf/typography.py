"""Fonts, colours and line breaking. All lengths are in points."""

import unicodedata
from functools import lru_cache
from typing import NamedTuple

import fontpkg  # type: ignore[import-untyped]  # The package has no py.typed marker.
from reportlab.lib.colors import Color, HexColor, white
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

BRAND = HexColor("#0B6BB3")
HIGHLIGHT = HexColor("#FFC53D")
SURFACE = HexColor("#EAF3FA")
SEPARATOR = HexColor("#D9E2E9")
TEXT = HexColor("#10212E")
SECONDARY = HexColor("#526472")
OK = HexColor("#14753C")
FAILED = HexColor("#C22424")
FAILED_BACKGROUND = HexColor("#FCE9E9")
WARNING = HexColor("#8A5A00")
WARNING_BACKGROUND = HexColor("#FFF3D6")
INVALID_BACKGROUND = HexColor("#EDF0F2")
WHITE = white

RESULT_COLORS = {"ok": OK, "failed": FAILED, "aborted": WARNING}

# Lato covers Latin, Greek and Cyrillic, and its default digits have equal widths.
REGULAR = TTFont("Lato", fontpkg.path("Lato", weight=400))
BOLD = TTFont("Lato-Bold", fontpkg.path("Lato", weight=700))
pdfmetrics.registerFont(REGULAR)
pdfmetrics.registerFont(BOLD)


class Style(NamedTuple):
    font: TTFont
    size: float
    color: Color = TEXT

    @property
    def line_height(self) -> float:
        return self.size * 1.3


TITLE = Style(BOLD, 19)
HEADING = Style(BOLD, 11.5)
LABEL = Style(BOLD, 7, BRAND)
BODY = Style(REGULAR, 9)
CAPTION = Style(REGULAR, 7, SECONDARY)


def measure_text(text: str, style: Style) -> float:
    return style.font.stringWidth(text, style.size)


@lru_cache(maxsize=4096)
def wrap_text(text: str, font: TTFont, size: float, width: float) -> tuple[str, ...]:
    """Break `text` into printable lines of at most `width`, inside a word if necessary."""
    if text.isascii() and text.isprintable() and font.stringWidth(text, size) <= width:
        return (text,)

    lines = []
    for paragraph in unicodedata.normalize("NFC", text).split("\n"):
        line = ""
        for word in _replace_missing_glyphs(paragraph, font).split():
            extended_line = f"{line} {word}" if line else word
            if font.stringWidth(extended_line, size) <= width:
                line = extended_line
                continue
            if line:
                lines.append(line)
            *full_lines, line = _split_word(word, font, size, width)
            lines.extend(full_lines)
        lines.append(line)
    return tuple(lines)


def _split_word(word: str, font: TTFont, size: float, width: float) -> list[str]:
    parts = [""]
    for character in word:
        if font.stringWidth(parts[-1] + character, size) > width:
            # A double-barrelled name breaks after its hyphen.
            head, hyphen, tail = parts[-1].rpartition("-")
            parts[-1:] = [head + hyphen, tail] if head else [parts[-1], ""]
        parts[-1] += character
    return parts


def _replace_missing_glyphs(text: str, font: TTFont) -> str:
    """Spell out the code point of a character that would print as a box or not at all."""
    return "".join(
        character if _is_printable(character, font) else f"[U+{ord(character):04X}]"
        for character in text
    )


def _is_printable(character: str, font: TTFont) -> bool:
    if unicodedata.category(character) == "Cc":
        return character in "\t\r"
    return character.isspace() or ord(character) in font.face.charToGlyph
