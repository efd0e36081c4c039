"""Print the OpenAPI document: `python -m mitreline.export_openapi`."""

import json

from fastapi import FastAPI

from mitreline.sync.schemas import PullResponse, PushRequest, PushResponse

app = FastAPI()


@app.post("/sync/push")
def push(body: PushRequest) -> PushResponse:
    raise NotImplementedError


@app.get("/sync/pull")
def pull() -> PullResponse:
    raise NotImplementedError


print(json.dumps(app.openapi(), indent=2))
