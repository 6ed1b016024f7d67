from flask import current_app

from lastloaf.database import db


def list_audit_findings() -> list[str]:
    """Run `flask audit-orders` with no grace period, and return its lines above the total."""
    db.session.commit()
    db.session.expire_all()
    arguments = ["audit-orders", "--grace-minutes=0"]
    result = current_app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
    *findings, total_line = result.output.splitlines()
    assert total_line == f"Findings: {len(findings)}"
    return findings
