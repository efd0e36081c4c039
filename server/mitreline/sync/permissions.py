from mitreline.team.schemas import Role

_WORKSHOP_TYPES = {"piece_check", "opening_stage", "bar_plan", "offcut"}
_SURVEY_TYPES = {"client", "project", "variant", "series", "opening", "media", "survey_signature"}

# No role writes member records: they change through the team endpoints.
_WRITABLE_TYPES_BY_ROLE: dict[Role, set[str]] = {
    "workshop": _WORKSHOP_TYPES,
    "surveyor": _WORKSHOP_TYPES | _SURVEY_TYPES,
    "admin": _WORKSHOP_TYPES | _SURVEY_TYPES | {"company"},
}


def can_write(role: Role, record_type: str) -> bool:
    return record_type in _WRITABLE_TYPES_BY_ROLE[role]
