{% extends "page.html" %}
{% block title %}Delete your account{% endblock %}
{% block body_class %}narrow{% endblock %}

{% block content %}
{% set form_url = settings.public_url ~ "/delete-account" %}
{% set error_attributes %}
{% if error %}aria-invalid="true" aria-describedby="error"{% endif %}
{% endset %}
{% set error_text %}
{% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
{% endset %}

{% if step == "email" %}
<h1>Delete your account</h1>
<p>This erases your email address, devices, webhook address, notification choices and subscription record at once. It can't be undone. The app keeps working without an account.</p>
<form class="card" method="post" action="{{ form_url }}">
  <label for="email">Email address</label>
  <input id="email" name="email" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" required value="{{ email }}" {{ error_attributes }}>
  {{ error_text }}
  <button>Send code</button>
</form>
{% elif step in ("code", "code_resent") %}
<h1>Confirm the deletion</h1>
{% if step == "code" %}
<p>Enter the six-digit code that we sent to <strong>{{ email }}</strong>.</p>
{% else %}
<p role="status">We sent a new code to <strong>{{ email }}</strong>. The earlier one no longer works.</p>
{% endif %}
<form class="card" method="post" action="{{ form_url }}/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus {{ error_attributes }}>
  {{ error_text }}
  <button class="destructive">Delete my account</button>
  <button class="plain" formaction="{{ form_url }}/resend" formnovalidate>Send a new code</button>
</form>
<p>Wrong address? <a href="{{ form_url }}">Enter another one</a>.</p>
{% elif step == "deleted" %}
<h1>Your account is deleted</h1>
<p>Everything linked to <strong>{{ email }}</strong> is erased, and your devices are signed out.</p>
{% else %}
<h1>There is no such account</h1>
<p>No account uses <strong>{{ email }}</strong>. If you signed in with another address, <a href="{{ form_url }}">try that one</a>.</p>
{% endif %}

<h2>If you subscribe to Pro</h2>
<p>Deleting the account does not cancel the subscription. Cancel it in the <a href="https://apps.apple.com/account/subscriptions">App&nbsp;Store</a> or on <a href="https://play.google.com/store/account/subscriptions">Google&nbsp;Play</a>.</p>
{% endblock %}
