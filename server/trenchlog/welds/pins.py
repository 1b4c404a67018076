from uuid import UUID

from sqlalchemy import text

from trenchlog.database import RestrictedSession
from trenchlog.projects.access import require_member

# PostgreSQL builds the document, because a Python object per pin would dominate the response
# time. Seven decimals are about 1 cm; further digits are noise that does not compress.
SELECT_PINS_JSON = text("""
    WITH indexed_components AS MATERIALIZED (
        SELECT id, barcode, row_number() OVER (ORDER BY barcode) - 1 AS barcode_index
        FROM components WHERE project_id = :project_id
    ), pins AS (
        SELECT
            coalesce(array_agg(welds.id) FILTER (WHERE lat IS NOT NULL), '{}') AS ids,
            coalesce(array_agg(round(lat * 1e7) / 1e7) FILTER (WHERE lat IS NOT NULL), '{}')
                AS lats,
            coalesce(array_agg(round(lng * 1e7) / 1e7) FILTER (WHERE lat IS NOT NULL), '{}')
                AS lngs,
            coalesce(array_agg(gps_accuracy_m) FILTER (WHERE lat IS NOT NULL), '{}')
                AS "accuraciesM",
            coalesce(array_agg(outcome) FILTER (WHERE lat IS NOT NULL), '{}') AS outcomes,
            coalesce(array_agg(barcode_index) FILTER (WHERE lat IS NOT NULL), '{}')
                AS "barcodeIndexes",
            coalesce(array_agg(welds.id) FILTER (WHERE lat IS NULL), '{}') AS "withoutPositionIds",
            ARRAY(SELECT barcode FROM indexed_components ORDER BY barcode_index) AS barcodes
        FROM welds JOIN indexed_components ON indexed_components.id = welds.component_id
        WHERE welds.project_id = :project_id
    )
    SELECT row_to_json(pins)::text FROM pins
""")


def get_pins_json(session: RestrictedSession, project_id: UUID) -> str:
    """Return the `Pins` schema as serialized JSON."""
    require_member(session, project_id)
    document: str = session.execute(SELECT_PINS_JSON, {"project_id": project_id}).scalar_one()
    return document
