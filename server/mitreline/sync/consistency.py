"""Rules across the fields of one pushed record, which other devices rely on."""

from collections.abc import Iterator, Sequence
from uuid import uuid5

from mitreline.catalog.schemas import Profile
from mitreline.projects.schemas import CutPiece, OpeningData, Section
from mitreline.sync.records import SyncRecord
from mitreline.workshop.schemas import MAX_PIECES_PER_PLAN, BarPlanData

_SECTION_SUM_TOLERANCE_MM = 1


def find_inconsistencies(record: SyncRecord) -> Iterator[str]:
    """Yield a message for each rule that record breaks."""
    if record.type == "company" and record.deleted_at is not None:
        yield "deleted_at must be null for a company."
    elif record.type == "series":
        yield from _find_duplicate_ids("profiles", record.data.profiles)
    elif record.type == "opening":
        yield from _find_opening_inconsistencies(record.data)
    elif record.type == "bar_plan":
        yield from _find_bar_plan_inconsistencies(record.data)
    elif record.type == "piece_check":
        expected_id = uuid5(record.data.cut_piece_id, str(record.data.unit_index))
        if record.id != expected_id:
            yield f"id must be uuid5(cut_piece_id, unit_index), which is {expected_id}."


def _find_opening_inconsistencies(opening: OpeningData) -> Iterator[str]:
    section_sum = sum(section.width_mm for section in opening.sections)
    if abs(section_sum - opening.width_mm) > _SECTION_SUM_TOLERANCE_MM:
        yield f"sections add up to {section_sum} mm, but width_mm is {opening.width_mm}."
    if opening.type != "composite" and len(opening.sections) > 1:
        yield f"An opening of type {opening.type} has 1 section, not {len(opening.sections)}."
    if opening.calculation_errors and (opening.cut_pieces or opening.panes):
        yield "cut_pieces and panes must be empty when there are calculation_errors."
    yield from _find_duplicate_ids("sections", opening.sections)
    yield from _find_duplicate_ids("cut_pieces", opening.cut_pieces)


def _find_bar_plan_inconsistencies(plan: BarPlanData) -> Iterator[str]:
    pieces = [(piece.cut_piece_id, piece.unit_index) for bar in plan.bars for piece in bar.pieces]
    if len(pieces) > MAX_PIECES_PER_PLAN:
        yield f"bars hold {len(pieces)} pieces; the limit is {MAX_PIECES_PER_PLAN}."
    if len(set(pieces)) < len(pieces):
        yield "bars hold the same cut_piece_id and unit_index twice."
    part_ids = {part.cut_piece_id for part in plan.parts}
    if missing_ids := {cut_piece_id for cut_piece_id, _ in pieces} - part_ids:
        yield f"bars hold the cut_piece_id {min(missing_ids)}, which is not in parts."


def _find_duplicate_ids(field: str, items: Sequence[Profile | Section | CutPiece]) -> Iterator[str]:
    if len({item.id for item in items}) < len(items):
        yield f"{field} has two items with the same id."
