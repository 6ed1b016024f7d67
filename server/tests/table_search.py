from sqlalchemy import Table, Text, cast, func, literal_column, select

from lastloaf.database import db


def list_tables_containing(text: str) -> list[str]:
    """Return the tables in which any column of any row contains `text`, ignoring case."""

    def contains_text(table: Table) -> bool:
        row_text = cast(literal_column(f'"{table.name}".*'), Text)
        statement = select(func.count()).select_from(table)
        return db.session.scalar(statement.where(row_text.icontains(text, autoescape=True))) > 0

    return [table.name for table in db.metadata.sorted_tables if contains_text(table)]
