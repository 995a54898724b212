from typing import Any, TypeVar

from django import forms
from django.contrib import admin, messages
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse

from accounts.authentication import get_member
from accounts.models import User
from common.errors import ApiError, ValidationFailedError
from moderation.models import MAX_REASON_CODE_POINTS, AuditEntry, ModerationAction, Report
from moderation.selectors.targets import find_target
from moderation.services.decisions import list_available_actions

RecordT = TypeVar("RecordT", Report, AuditEntry)

HISTORY_ENTRY_COUNT = 10


class DecisionForm(forms.Form):
    action = forms.ChoiceField(choices=ModerationAction.choices)
    reason = forms.CharField(
        label="Reason for the author",
        help_text="Sent by mail and to their inbox. Required to hide or suspend.",
        max_length=MAX_REASON_CODE_POINTS,
        required=False,
        widget=forms.Textarea({"rows": 3}),
    )


class DecisionAdmin(admin.ModelAdmin[RecordT]):
    """Read-only records whose page shows their target and offers the available actions."""

    actions = None
    list_per_page = 50
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    page_template: str

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: RecordT | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: RecordT | None = None) -> bool:
        return False

    def apply_decision(self, moderator: User, record: RecordT, action: str, reason: str) -> None:
        raise NotImplementedError

    def change_view(
        self,
        request: HttpRequest,
        object_id: str,
        form_url: str = "",
        extra_context: dict[str, Any] | None = None,
    ) -> HttpResponse:
        record = self.get_object(request, object_id)
        if record is None:
            raise Http404
        form = DecisionForm(request.POST or None)
        if form.is_valid():
            try:
                self.apply_decision(get_member(request), record, **form.cleaned_data)
            except ValidationFailedError:
                form.add_error("reason", "Tell the author why.")
            except ApiError:
                form.add_error(None, "That no longer applies. Another moderator may have acted.")
            else:
                label = ModerationAction(form.cleaned_data["action"]).label
                messages.success(request, f"Done: {label}.")
                return redirect(request.path)
        return TemplateResponse(
            request, self.page_template, self.build_context(request, record, form)
        )

    def build_context(
        self, request: HttpRequest, record: RecordT, form: DecisionForm
    ) -> dict[str, Any]:
        target = find_target(record.target_type, record.target_id)
        report = record if isinstance(record, Report) else None
        history = AuditEntry.objects.filter(author=record.author).select_related("moderator")
        return {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "title": str(record),
            "record": record,
            "target": target,
            "form": form,
            "available_actions": list_available_actions(
                moderator=get_member(request), target=target, author=record.author, report=report
            ),
            "history": history.order_by("-created_at")[:HISTORY_ENTRY_COUNT]
            if record.author
            else [],
        }
