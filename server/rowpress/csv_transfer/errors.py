from dataclasses import asdict, dataclass

from rowpress.core.errors import InvalidRequestError

MAX_REPORTED_PROBLEM_COUNT = 20


@dataclass(frozen=True, order=True)
class LineProblem:
    line: int
    message: str

    def __str__(self) -> str:
        return f"Line {self.line}: {self.message}"


class InvalidCsvError(InvalidRequestError):
    code = "invalid_csv"
    message = 'This is not a readable CSV file. In your spreadsheet, save it as "CSV UTF-8".'


class InvalidMappingError(InvalidRequestError):
    code = "invalid_mapping"


class FailingLinesError(InvalidRequestError):
    code = "failing_lines"

    def __init__(self, errors: list[LineProblem]) -> None:
        super().__init__(
            f"Nothing was imported. {errors[0]}",
            details={
                "lineErrors": [asdict(error) for error in errors[:MAX_REPORTED_PROBLEM_COUNT]]
            },
        )
