from django.contrib import admin

from moderation.admin.audit_log import AuditEntryAdmin
from moderation.admin.reports import ReportAdmin
from moderation.models import AuditEntry, Report

admin.site.site_header = admin.site.site_title = "Hereabouts moderation"
admin.site.index_title = "Overview"
admin.site.site_url = None

admin.site.register(Report, ReportAdmin)
admin.site.register(AuditEntry, AuditEntryAdmin)
