{% extends "admin/base_site.html" %}
{% load admin_urls static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'moderation/decision_page.css' %}">
{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Home</a>
    &rsaquo; <a href="{% url opts|admin_urlname:'changelist' %}">{{ opts.verbose_name_plural|capfirst }}</a>
    &rsaquo; {{ title }}
  </div>
{% endblock %}

{% block content %}
  <div class="decision-page">
    <div>
      {% block record %}{% endblock %}
      <section>
        <h2>The {{ record.target_type }} now</h2>
        {% if target %}
          <p><span class="tag">{{ target.is_hidden|yesno:"Hidden,Not hidden" }}</span></p>
          {% if target.text == record.evidence_text %}
            <p class="muted">Its text has not changed since the report.</p>
          {% else %}
            <blockquote dir="auto">{{ target.text }}</blockquote>
          {% endif %}
        {% else %}
          <p><span class="tag">Deleted</span></p>
        {% endif %}
      </section>
    </div>
    <div>
      <section>
        <h2>Decision</h2>
        {{ form.non_field_errors }}
        {% if available_actions %}
          <form method="post">
            {% csrf_token %}
            {{ form.reason.as_field_group }}
            <div class="buttons">
              {% for action in available_actions %}
                <button name="action" value="{{ action.value }}">{{ action.label }}</button>
              {% endfor %}
            </div>
          </form>
        {% else %}
          <p class="muted">There is nothing left to decide.</p>
        {% endif %}
      </section>
      <section>
        <h2>Author</h2>
        {% if record.author %}
          <p>
            <bdi>{{ record.author.display_name }}</bdi>
            {% if record.author.is_suspended %}<span class="tag">Suspended</span>{% endif %}
          </p>
          <p class="muted">Joined {{ record.author.created_at|date }} · {{ record.author.id }}</p>
          {% for entry in history %}
            <p>
              <a href="{% url 'admin:moderation_auditentry_change' entry.id %}">{{ entry }}</a>
              <span class="muted">{{ entry.created_at|date }}, by <bdi>{{ entry.moderator|default:"a deleted account" }}</bdi></span>
            </p>
          {% empty %}
            <p class="muted">No earlier decisions.</p>
          {% endfor %}
        {% else %}
          <p class="muted">The account is deleted.</p>
        {% endif %}
      </section>
    </div>
  </div>
{% endblock %}
