from pathlib import Path

import pytest
from click.testing import CliRunner, Result

from dev.database import cli
from tests.databases import DATABASE_URL, REDIS_URL


def run_check(**environment: str) -> Result:
    defaults = {
        "DATABASE_URL": DATABASE_URL.render_as_string(hide_password=False),
        "REDIS_URL": REDIS_URL,
    }
    return CliRunner().invoke(cli, ["check"], env={**defaults, **environment})


def test_check_passes_when_both_services_respond() -> None:
    assert run_check().exit_code == 0


@pytest.mark.parametrize(
    ("variable", "url_template", "expected_message"),
    [
        ("DATABASE_URL", "postgresql:///lastloaf?host={}", "PostgreSQL is unreachable"),
        ("REDIS_URL", "unix://{}/redis.sock", "Redis is unreachable"),
    ],
)
def test_check_explains_unreachable_service(
    tmp_path: Path, variable: str, url_template: str, expected_message: str
) -> None:
    result = run_check(**{variable: url_template.format(tmp_path)})

    assert expected_message in result.output


def test_check_explains_refused_login() -> None:
    url = DATABASE_URL.set(username="lastloaf_absent_role")

    result = run_check(DATABASE_URL=url.render_as_string(hide_password=False))

    assert "PostgreSQL refused the login" in result.output
