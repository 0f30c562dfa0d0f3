from rest_framework.routers import SimpleRouter


def create_router() -> SimpleRouter:
    """Create a router whose routes use path converters and have no trailing slash."""
    return SimpleRouter(trailing_slash=False, use_regex_path=False)
