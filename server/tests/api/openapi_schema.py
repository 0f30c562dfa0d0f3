import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application

SCHEMA = schemathesis.openapi.from_path(settings.SERVER_DIRECTORY / "openapi.yaml")
SCHEMA.app = get_wsgi_application()
SCHEMA.config.generation.update(with_security_parameters=False)

# Operations by route name, such as `GET /tables/{id}`.
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
