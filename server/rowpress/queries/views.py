from django.db.models.functions import Lower

from rowpress.databases.object_api import DatabaseObjectViewSet
from rowpress.queries.models import CustomFunction, SavedQuery
from rowpress.queries.serializers import CustomFunctionSerializer, SavedQuerySerializer


class SavedQueryViewSet(DatabaseObjectViewSet[SavedQuery]):
    queryset = SavedQuery.objects.order_by(Lower("name"))
    serializer_class = SavedQuerySerializer
    object_type = "query"


class CustomFunctionViewSet(DatabaseObjectViewSet[CustomFunction]):
    queryset = CustomFunction.objects.order_by(Lower("name"))
    serializer_class = CustomFunctionSerializer
    object_type = "function"
