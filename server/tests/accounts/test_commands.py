from flask import Flask

from lastloaf.database import db
from tests.accounts.factories import create_agent, create_user


def test_grant_support_role_adds_the_role(app: Flask) -> None:
    user = create_user(email="ada@example.com")

    app.test_cli_runner().invoke(args=["grant-support-role", "Ada@example.com"])

    db.session.expire_all()
    assert user.roles == ["buyer", "support"]


def test_revoke_support_role_removes_the_role(app: Flask) -> None:
    agent = create_agent()

    app.test_cli_runner().invoke(args=["revoke-support-role", agent.email])

    db.session.expire_all()
    assert agent.roles == ["buyer"]


def test_grant_support_role_names_an_unknown_email(app: Flask) -> None:
    result = app.test_cli_runner().invoke(args=["grant-support-role", "ada@example.com"])

    assert result.output == "Error: no account has the email 'ada@example.com'\n"
