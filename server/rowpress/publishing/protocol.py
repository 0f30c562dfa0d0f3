"""The JSON that releases store. Keys are camelCase, as in engine/protocol/rendering.ts."""

from typing import Any, TypedDict


class FormDeclaration(TypedDict):
    tableId: str
    columnIds: list[str]
    successMessage: str
    notifyOwner: bool


class ComponentSource(TypedDict):
    id: str
    name: str
    html: str
    css: str
    js: str
    sql: str | None
    hasForm: bool


class PageSource(TypedDict):
    path: str
    title: str
    html: str
    css: str
    headHtml: str


class RenderProblem(TypedDict):
    message: str
    source: str
    componentId: str | None
    componentName: str | None
    line: int | None


class ColumnKey(TypedDict):
    tableId: str
    columnId: str


class RenderAnalysis(TypedDict):
    componentIds: list[str]
    tableIdsByComponentId: dict[str, list[str]]
    columns: list[ColumnKey]
    filePaths: list[str]
    errors: list[RenderProblem]
    warnings: list[RenderProblem]


class ReleasedComponent(TypedDict):
    source: ComponentSource
    form: FormDeclaration | None
    # The tables that the bound query reads.
    tableIds: list[str]


class ReleasedPage(TypedDict):
    title: str
    html: str
    componentIds: list[str]


class ReleasedSite(TypedDict):
    css: str
    headHtml: str
    # By path.
    pages: dict[str, ReleasedPage]


class ReleasedTable(TypedDict):
    name: str
    # Pairs of id and name, in column order.
    columns: list[tuple[str, str]]


class ReleaseContent(TypedDict):
    site: ReleasedSite | None
    # By component id.
    components: dict[str, ReleasedComponent]
    functions: list[dict[str, Any]]
    # By table id. The released sources keep using these names after a rename.
    tables: dict[str, ReleasedTable]
    # File ids by the paths that the released sources name. The entry of a missing (None) or
    # deleted file is the only part of a release that changes: the next file at its path fills it.
    fileIds: dict[str, str | None]
