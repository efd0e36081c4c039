"""Records in their JSON form. Each sets every field, so that a round trip can be compared."""

from uuid import UUID, uuid4, uuid5

EARLIER = "2026-03-02T09:00:00.000Z"
CREATED = "2026-03-02T10:00:00.000Z"
LATER = "2026-03-02T11:00:00.000Z"
JPEG = b"\xff\xd8\xff\xe0 photo"


def create_id():
    return str(uuid4())


def build_record(record_type, data, record_id=None):
    return {
        "type": record_type,
        "id": record_id or create_id(),
        "updated_at": CREATED,
        "deleted_at": None,
        "data": data,
    }


def edit_record(record, updated_at=LATER, **changes):
    return {**record, "updated_at": updated_at, "data": {**record["data"], **changes}}


def delete_record(record):
    return {**record, "updated_at": LATER, "deleted_at": LATER}


def build_company(company_id):
    data = {"name": "Renamed", "triangle_points_to": "hinge", "default_view_side": "external"}
    return {**build_record("company", data, company_id), "updated_at": "2100-01-01T00:00:00.000Z"}


def build_client(name="Harbour Hotel"):
    return build_record("client", {"name": name, "phone": "+34 600 000 000", "notes": "Gate B"})


def build_project(client):
    data = {"client_id": client["id"], "name": "Ground floor", "site_address": "12 Quay Street"}
    return build_record("project", data)


def build_variant(project):
    data = {"project_id": project["id"], "name": "Standard", "color": "white", "finish": "matt"}
    return build_record("variant", data)


def build_profile(code="F1"):
    return {
        "id": create_id(),
        "code": code,
        "name": "Frame",
        "role": "frame",
        "scope": "opening",
        "leaf_count": None,
        "qty_formula": "2",
        "formula": "W - WELD",
        "angle_deg": 45,
        "end_angle_deg": 90,
        "stock_length_mm": 6000,
        "side": "both",
    }


def build_series():
    pane_rule = {"scope": "fixed", "leaf_count": 1, "qty_formula": "1"}
    data = {
        "name": "Workshop 50",
        "material": "PVC",
        "source": "custom",
        "version": 2,
        "manufacturer": None,
        "source_citation": "",
        "notes": "",
        "opening_types": ["window", "composite"],
        "hinge_types": ["side_hung"],
        "constants": {"WELD": 3.5, "A": 12},
        "profiles": [build_profile("F2"), build_profile("F1")],
        "pane_rules": [{**pane_rule, "width_formula": "Si - 90", "height_formula": "Hi - 90"}],
    }
    return build_record("series", data)


def build_section(width_mm=600):
    return {
        "id": create_id(),
        "kind": "hinged",
        "width_mm": width_mm,
        "leaf_count": 1,
        "hinge": "left",
        "hinge_type": "tilt_turn",
        "swing_direction": "inward",
        "top_light_height_mm": 400,
    }


def build_cut_piece(length_mm=1200):
    return {
        "id": create_id(),
        "profile_id": create_id(),
        "code": "F1",
        "name": "Frame",
        "role": "frame",
        "side": "both",
        "length_mm": length_mm,
        "qty": 2,
        "angle_deg": 45,
        "end_angle_deg": 45,
        "stock_length_mm": 6000,
    }


def build_opening(variant, series, cut_piece_count=2):
    data = {
        "project_id": variant["data"]["project_id"],
        "variant_id": variant["id"],
        "series_id": series["id"],
        "created_at": CREATED,
        "type": "composite",
        "ref": "W1",
        "room": "Baño",
        "width_mm": 1200,
        "height_mm": 1400,
        "additional_width_readings_mm": [1203, 1201],
        "additional_height_readings_mm": [],
        "qty": 1,
        "diag1_mm": 1844,
        "diag2_mm": None,
        "tolerance_mm": 5,
        "gap_left_mm": 10,
        "gap_right_mm": -10,
        "gap_top_mm": 5,
        "gap_bottom_mm": 0,
        "mount_side": "internal",
        "view_side": "external",
        "hinge": "left",
        "glazing": "4/16/4",
        "notes": "",
        "sections": [build_section(700), build_section(500)],
        "calculation_id": create_id(),
        "series_version": 2,
        "series_name": "Workshop 50",
        "series_manufacturer": None,
        "cut_pieces": [build_cut_piece(1200 - index) for index in range(cut_piece_count)],
        "panes": [{"pane_number": 1, "width_mm": 610, "height_mm": 1310, "qty": 1}],
        "calculation_errors": [],
    }
    return build_record("opening", data)


def build_media(opening):
    data = {"kind": "photo", "created_at": CREATED, "duration_s": None, "object_key": None}
    return build_record("media", {"opening_id": opening["id"], **data})


def build_signature(project):
    data = {
        "signer_name": "Eva",
        "signed_at": CREATED,
        "svg_path": "M0 0L5 5",
        "openings_hash": "a",
    }
    return build_record("survey_signature", {"project_id": project["id"], **data})


def build_piece_check(opening, unit_index=0):
    cut_piece_id = opening["data"]["cut_pieces"][0]["id"]
    data = {"opening_id": opening["id"], "cut_piece_id": cut_piece_id, "unit_index": unit_index}
    record_id = str(uuid5(UUID(cut_piece_id), str(unit_index)))
    return build_record("piece_check", {**data, "checked": True}, record_id)


def build_stage(opening):
    data = {"opening_id": opening["id"], "stage": "assembling"}
    return build_record("opening_stage", data, opening["data"]["calculation_id"])


def build_plan_group(series_id):
    group = {"code": "F1", "stock_length_mm": 6000, "color": "white", "finish": ""}
    return {"manufacturer": None, "series_id": series_id, **group}


def build_bar_plan(opening):
    piece_id = opening["data"]["cut_pieces"][0]["id"]
    part = {"name": "Frame", "length_mm": 1200, "angle_deg": 45, "end_angle_deg": 45}
    pieces = [{"cut_piece_id": piece_id, "unit_index": index} for index in range(2)]
    data = {
        "project_id": opening["data"]["project_id"],
        "created_at": CREATED,
        "group": build_plan_group(opening["data"]["series_id"]),
        "stock_length_mm": 6000,
        "kerf_mm": 4,
        "end_trim_mm": 0,
        "parts": [{"cut_piece_id": piece_id, "opening_id": opening["id"], **part}],
        "bars": [{"stock_mm": 6000, "offcut_id": None, "pieces": pieces, "offcut_mm": 3592}],
        "oversize_piece_ids": [create_id()],
        "waste_pct": 59.866666666666674,
        "is_optimal": True,
        "ffd_bar_count": 1,
    }
    return build_record("bar_plan", data)


def build_offcut(series):
    data = {"profile_name": "Frame", "length_mm": 2500, "reserved_by_bar_plan_id": None}
    return build_record("offcut", {"group": build_plan_group(series["id"]), **data})


def build_record_set():
    """Return one record of each type that a surveyor writes, by type, parents first."""
    client, series = build_client(), build_series()
    project = build_project(client)
    variant = build_variant(project)
    opening = build_opening(variant, series)
    records = [client, series, project, variant, opening, build_media(opening)]
    records += [build_signature(project), build_piece_check(opening), build_stage(opening)]
    records += [build_bar_plan(opening), build_offcut(series)]
    return {record["type"]: record for record in records}


RECORD_TYPES = list(build_record_set())
