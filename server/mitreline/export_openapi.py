"""Print the OpenAPI document: `python -m mitreline.export_openapi`."""

import json

from mitreline.api import create_app

print(json.dumps(create_app().openapi(), indent=2))
