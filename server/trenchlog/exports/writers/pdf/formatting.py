"""Numbers, dates and cells as text in the report's language."""

from collections.abc import Callable
from datetime import date, datetime

from babel.numbers import format_decimal, get_decimal_symbol

from trenchlog.exports.columns import Column, Row, create_cell_reader
from trenchlog.exports.report import Report
from trenchlog.exports.texts import CATALOGUE
from trenchlog.translation import Language

EMPTY_VALUE = "–"


def format_date(value: date, language: Language) -> str:
    return value.strftime(CATALOGUE.get_text(language, "date_format"))


def format_time(value: datetime, language: Language) -> str:
    return f"{format_date(value, language)} {value:%H:%M}"


def format_count(count: int, language: Language) -> str:
    return format_decimal(count, locale=language)


def create_text_reader(column: Column, report: Report) -> Callable[[Row], str | None]:
    decimal_symbol = get_decimal_symbol(report.language)
    return create_cell_reader(
        column,
        report.language,
        report.time_zone,
        format_text=str,
        format_number=lambda number: f"{number:.{column.decimal_count}f}".replace(
            ".", decimal_symbol
        ),
        format_time=lambda time: format_time(time, report.language),
    )
