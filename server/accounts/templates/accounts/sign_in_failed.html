{% extends "accounts/base.html" %}
{% block title %}Not signed in{% endblock %}
{% block content %}
  <h1>You're not signed in</h1>
  <p>
    {% if error == "no_account" %}That Google account has no Hereabouts account.
    {% elif error == "access_denied" %}You cancelled the sign-in.
    {% elif error == "sign_in_expired" %}That sign-in took too long.
    {% elif error == "email_not_verified" %}Verify this account's email address with Google first.
    {% elif error == "google_unavailable" %}Google isn't answering right now.
    {% else %}We couldn't sign you in with Google.
    {% endif %}
  </p>
  {% if next %}
    <a class="button" href="{% url 'web-sign-in' %}?next={{ next|urlencode }}">Try again</a>
  {% else %}
    <p>Close this page and start again.</p>
  {% endif %}
{% endblock %}
