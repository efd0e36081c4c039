import pytest

from tests.support.processes import LOOPBACK, find_free_port

START_API = ["uvicorn", "mitreline.main:app", "--port=0"]
START_WORKER = ["celery", "--app=mitreline.worker", "worker"]


@pytest.mark.parametrize(
    ("command", "secret"), [(START_API, ""), (START_API, "too short"), (START_WORKER, "")]
)
def test_process_refuses_to_start_without_strong_jwt_secret(deployment, command, secret):
    result = deployment.override_settings(JWT_SECRET=secret).run_module(*command, check=False)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("Invalid settings. JWT_SECRET:")


@pytest.mark.parametrize("command", [START_API, ["alembic", "upgrade", "head"]])
def test_unreachable_database_gives_one_line_that_names_variable(deployment, command):
    url = f"postgresql://{LOOPBACK}:{find_free_port()}/mitreline"

    result = deployment.override_settings(DATABASE_URL=url).run_module(*command, check=False)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("Cannot connect to PostgreSQL at DATABASE_URL:")
