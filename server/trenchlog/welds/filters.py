"""SQL conditions that weld lists, components, statistics and exports share."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal_column, or_

from trenchlog.welds.models import Outcome, OutcomeFilter, Weld

OUTCOMES_BY_FILTER = {
    OutcomeFilter.OK: [Outcome.OK],
    OutcomeFilter.FAILED: [Outcome.FAILED, Outcome.ABORTED],
    OutcomeFilter.INVALID: [Outcome.INVALID],
}


def match_outcome(outcome_filter: OutcomeFilter) -> ColumnElement[bool]:
    # With literals, a prepared statement can use the partial index on outcome.
    outcomes = OUTCOMES_BY_FILTER[outcome_filter]
    return or_(*(Weld.outcome == literal_column(f"'{outcome}'") for outcome in outcomes))


def count_outcome(outcome_filter: OutcomeFilter) -> ColumnElement[int]:
    return func.count().filter(match_outcome(outcome_filter))


def match_code(column: SQLColumnExpression[str | None], search: str) -> ColumnElement[bool]:
    """Match a substring in any case, as typed or without the spaces and dashes that group it."""
    # Codes are ASCII, and folding only ASCII letters is several times faster than ILIKE.
    folded_column = func.upper(column.collate("C"))
    folded_search = search.encode().upper().decode()
    variants = {folded_search, re.sub(r"[\s-]", "", folded_search) or folded_search}
    return or_(*(func.strpos(folded_column, variant) > 0 for variant in sorted(variants)))
