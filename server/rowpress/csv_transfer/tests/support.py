from datetime import UTC

from rowpress.csv_transfer.options import ImportOptions
from rowpress.csv_transfer.planning import plan_import


def plan_csv(content, **options):
    """Plan the import of `content`, text or bytes, into a new table."""
    encoded_content = content.encode() if isinstance(content, str) else content
    return plan_import(encoded_content, ImportOptions(**options), UTC)


def plan_column(texts, header="value", **options):
    return plan_csv("".join(f"{text};x\n" for text in [header, *texts]), **options)


def get_column_values(plan, name="value"):
    return [row[name] for row in plan.rows]
