{% extends "accounts/base.html" %}
{% block title %}Moderation{% endblock %}
{% block content %}
  <h1>Moderation</h1>
  {% if user.is_authenticated and not user.is_moderator %}
    <p>{{ user.email }} is not a moderator. To become one, give this account ID to whoever runs Hereabouts:</p>
    <p class="card identifier">{{ user.id }}</p>
  {% else %}
    <p>Sign in with the Google account that you use in the app.</p>
  {% endif %}
  <a class="button" href="{% url 'web-sign-in' %}?next={{ next|urlencode }}">Continue with Google</a>
{% endblock %}
