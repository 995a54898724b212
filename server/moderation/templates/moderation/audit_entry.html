{% extends "moderation/decision_page.html" %}

{% block record %}
  <section>
    <h2>Audit entry</h2>
    {% if record.reason %}<blockquote dir="auto">{{ record.reason }}</blockquote>{% endif %}
    <p class="muted">By <bdi>{{ record.moderator|default:"a deleted account" }}</bdi>, {{ record.created_at }} UTC</p>
    {% if record.report_id %}
      <p><a href="{% url 'admin:moderation_report_change' record.report_id %}">Open the report</a></p>
    {% endif %}
  </section>
{% endblock %}
