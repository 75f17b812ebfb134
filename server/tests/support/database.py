from sqlalchemy import func, select, update


def count_rows(engine, table):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(table))


def shift_time(engine, column, offset):
    """Add offset to column in every row of its table."""
    with engine.begin() as connection:
        connection.execute(update(column.table).values({column: column + offset}))
