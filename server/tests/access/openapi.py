import yaml
from django.conf import settings

DOCUMENT = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text(encoding="utf-8"))

OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, **operation}
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
