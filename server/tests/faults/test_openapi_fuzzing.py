"""Schemathesis sends valid and invalid requests for every operation of both OpenAPI documents."""

import sys

import anyio
import pytest

from dev.server_process import run_server_process

CHECKS = "not_a_server_error,status_code_conformance,response_schema_conformance"


@pytest.fixture
def server(settings, tmp_path):
    with run_server_process(settings, log_path=tmp_path / "server.log") as server:
        yield server


async def run_schemathesis(base_url, client, working_directory):
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", f"{base_url}/openapi.json"),
        f"--url={base_url}",
        f"--header=Authorization: {client.headers['Authorization']}",
        f"--checks={CHECKS}",
        "--max-examples=20",
        "--seed=1",
        "--suppress-health-check=all",
    ]
    return await anyio.run_process(command, cwd=working_directory, check=False)


async def test_staff_api_gives_only_declared_responses(server, client, factory, tmp_path):
    await factory.create_redemption()

    result = await run_schemathesis(server.base_url, client, tmp_path)

    assert result.returncode == 0, result.stdout.decode()


async def test_integration_api_gives_only_declared_responses(
    server, integration_client, factory, tmp_path
):
    await factory.create_redemption()

    result = await run_schemathesis(
        f"{server.base_url}/integration/v1", integration_client, tmp_path
    )

    assert result.returncode == 0, result.stdout.decode()
