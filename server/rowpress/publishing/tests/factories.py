from rowpress.publishing.components import create_component
from rowpress.publishing.releases import deploy_component, publish_site
from rowpress.publishing.sites import create_site
from rowpress.queries.models import SavedQuery
from rowpress.tables.tests.factories import create_table, insert_rows

MENU = {"html": "{{#rows}}<p>{{name}} {{price}}</p>{{/rows}}", "sql": "SELECT * FROM dishes"}


def create_dishes(database):
    table = create_table(
        database, "dishes", name="varchar", price="currency", supplier="varchar", photo="fsimage"
    )
    insert_rows(table, [{"name": "Tea", "price": 250, "supplier": "Supplier A"}])
    return table


def create_bookings(database):
    return create_table(
        database,
        "bookings",
        name={"type": "varchar", "required": True},
        guests="int",
        confirmed={"type": "bool", "required": True, "defaultValue": False},
    )


def create_test_component(database, name="menu", *, sql=None, **fields):
    """Create a draft that is bound to a new saved query if `sql` is given."""
    query = SavedQuery.objects.create(database=database, name=name, sql=sql) if sql else None
    return create_component(database, name=name, query=query, **fields)


def deploy_test_component(database, name="menu", **fields):
    component = create_test_component(database, name, **fields)
    deploy_component(component)
    return component


def create_test_site(database, html="", *, slug="my-cafe", other_pages=(), **fields):
    """Create a draft whose home page has `html`."""
    pages = [{"path": "/", "title": "Home", "html": html}, *other_pages]
    return create_site(database, slug=slug, pages=pages, **fields)


def publish_test_site(database, html="", **fields):
    site = create_test_site(database, html, **fields)
    publish_site(site)
    return site


def declare_form(table, *column_names, **fields):
    return {
        "tableId": str(table.id),
        "columnIds": [table.find_column(name).id for name in column_names],
        "successMessage": "See you soon.",
        "notifyOwner": False,
        **fields,
    }
