"""CSV and DSV. Other programs read them, so their language is always English."""

import csv
import io
import re
from collections.abc import Iterable
from datetime import datetime
from functools import lru_cache
from typing import BinaryIO

from trenchlog.exports.columns import WELD_COLUMNS, create_cell_reader
from trenchlog.exports.report import Report, WeldRow
from trenchlog.translation import Language

# A spreadsheet splits a file at its locale's separator, so a cell can also start inside a value.
FORMULA_START = re.compile(r"(?:^|(?<=[,;\t\r\n]))(?= *[=+\-@])")


def write_delimited(
    output: BinaryIO, report: Report, welds: Iterable[WeldRow], delimiter: str
) -> None:
    readers = [
        create_cell_reader(
            column,
            Language.EN,
            report.time_zone,
            format_text=_escape_formula,
            format_number=f"{{:.{column.decimal_count}f}}".format,
            format_time=_format_time,
        )
        for column in WELD_COLUMNS
    ]
    stream = io.TextIOWrapper(output, encoding="utf-8-sig", newline="")
    writer = csv.writer(stream, delimiter=delimiter)
    writer.writerow(column.get_header(Language.EN) for column in WELD_COLUMNS)
    writer.writerows([read_cell(weld) for read_cell in readers] for weld in welds)
    # Flushes the stream and leaves `output` open for the caller.
    stream.detach()


@lru_cache(maxsize=4096)
def _escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return FORMULA_START.sub("'", text)


def _format_time(time: datetime) -> str:
    return time.isoformat(timespec="seconds")
