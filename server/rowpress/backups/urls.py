from django.urls import path

from rowpress.backups.views import BackupView, DatabaseFromBackupView, DatabaseFromTemplateView

urlpatterns = [
    path("databases/<uuid:pk>/backup", BackupView.as_view()),
    path("databases/from-backup", DatabaseFromBackupView.as_view()),
    path("databases/from-template", DatabaseFromTemplateView.as_view()),
]
