{% extends "accounts/base.html" %}
{% load static %}
{% block title %}Choose a test account{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'dev/account_chooser.css' %}" />{% endblock %}
{% block content %}
  <h1>Choose a test account</h1>
  <p>This page stands in for Google during development. These people are sample data.</p>
  <form method="post">
    <ul class="card">
      {% for login in logins %}
        <li>
          <button class="account" name="name" value="{{ login.name }}">
            <span class="initial {% cycle 'teal' 'violet' 'orange' 'rose' 'green' %}" aria-hidden="true">{{ login.name.0 }}</span>
            <span class="identity"><strong>{{ login.name }}</strong> {{ login.identity.email }}</span>
            {% if login.role == "moderator" %}<span class="role">Moderator</span>{% endif %}
          </button>
        </li>
      {% endfor %}
    </ul>
  </form>
  <form method="post" class="other-account">
    <label for="name">Or any other name</label>
    <input id="name" name="name" maxlength="50" autocomplete="off" required />
    <button class="button">Continue</button>
  </form>
  <form method="post"><button class="button ghost">Cancel</button></form>
{% endblock %}
