import pytest

from tikra.main import create_app


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://127.0.0.1/tikra")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_server_refuses_to_start_without_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "k" * 31), ("DATABASE_URL", "mysql://user:secret@db/tikra")]
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        create_app()

    assert value not in str(exit_info.value)
