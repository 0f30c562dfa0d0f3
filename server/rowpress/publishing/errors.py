from collections.abc import Mapping
from typing import Self

from rowpress.core.errors import InvalidRequestError
from rowpress.publishing.protocol import RenderProblem

SOURCE_LABELS = {
    "html": "HTML",
    "css": "CSS",
    "js": "JS",
    "query": "query",
    "headHtml": "head HTML",
}


class ReleaseRefusedError(InvalidRequestError):
    code = "release_refused"

    @classmethod
    def from_problems(cls, problems_by_page_path: Mapping[str | None, list[RenderProblem]]) -> Self:
        """List each problem once, with the first page that has it, and describe the first one."""
        page_paths: list[str | None] = []
        problems: list[RenderProblem] = []
        for page_path, page_problems in problems_by_page_path.items():
            for problem in page_problems:
                if problem not in problems:
                    page_paths.append(page_path)
                    problems.append(problem)
        errors = [
            {**problem, "pagePath": page_path}
            for problem, page_path in zip(problems, page_paths, strict=True)
        ]
        return cls(_describe_problem(problems[0], page_paths[0]), details={"errors": errors})


def _describe_problem(problem: RenderProblem, page_path: str | None) -> str:
    if problem["componentName"] is not None:
        subject = f'component "{problem["componentName"]}"'
    else:
        subject = f"page {page_path}" if problem["source"] == "html" else "the site"
    position = f", line {problem['line']}" if problem["line"] else ""
    return f"In the {SOURCE_LABELS[problem['source']]} of {subject}{position}: {problem['message']}"
