import click

from lastloaf.accounts.models import Role, User
from lastloaf.accounts.users import find_user_by_email
from lastloaf.api.openapi import Blueprint
from lastloaf.database import db

blueprint = Blueprint("account_commands", __name__, cli_group=None)


@blueprint.cli.command("grant-support-role")
@click.argument("email")
def grant_support_role(email: str) -> None:
    """Give the account with EMAIL access to the support inbox and to refunds."""
    user = get_user_by_email(email)
    user.grant_role(Role.SUPPORT)
    db.session.commit()
    click.echo(f"{user.email} has the support role")
    if user.email_verified_at is None:
        click.echo("Warning: no email link has proved that its holder owns this address", err=True)


@blueprint.cli.command("revoke-support-role")
@click.argument("email")
def revoke_support_role(email: str) -> None:
    """Remove the support role from the account with EMAIL."""
    user = get_user_by_email(email)
    user.roles = [role for role in user.roles if role != Role.SUPPORT]
    db.session.commit()
    click.echo(f"{user.email} does not have the support role")


def get_user_by_email(email: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"no account has the email {email!r}")
    return user
