{% extends "page.html" %}
{% block title %}Privacy policy{% endblock %}

{% macro data_section(id, heading, data) %}
{% if data %}
<section id="{{ id }}">
  <h2>{{ heading }}</h2>
  <p>{{ caller() }}</p>
  <dl class="card">
    {% for entry in data %}
    <div>
      <dt>{{ entry.label }}</dt>
      <dd>{{ entry.purpose }}</dd>
      <dd class="retention">Kept: {{ entry.retention }}</dd>
    </div>
    {% endfor %}
  </dl>
</section>
{% endif %}
{% endmacro %}

{% block content %}
{% set server_data = inventory | selectattr("storage", "eq", "server") | list %}
<h1>Privacy policy</h1>
<p>Cuestack controls media software that you run yourself. It supplies no media, shows no ads and does not track you. The app talks to your servers directly and never sends us their addresses, keys or passwords.</p>
<p>{{ settings.operator_name }} operates the optional account and is responsible for the data that it stores. We never sell that data.</p>

{% call data_section("device", "Stays on your device", inventory | selectattr("storage", "eq", "device") | list) %}
We cannot see any of this.
{% endcall %}

{% call data_section("linked", "Linked to you", server_data | selectattr("linked") | list) %}
Our server stores this to provide the account and Pro. You can use the app without either.
{% endcall %}

{% call data_section("unlinked", "Not linked to you", server_data | rejectattr("linked") | list) %}
Diagnostics are off until you turn them on, and you can read a report before it is sent. It carries no account, device identifier, address, title or path, and we store it with its date only.
{% endcall %}

{% call data_section("third_party", "Seen by others", inventory | selectattr("storage", "eq", "third_party") | list) %}
Another company receives this only while you use the feature, under that company's privacy policy.
{% endcall %}

<h2>Your choices</h2>
<ul>
  <li><strong>Export.</strong> In the app, open Privacy and choose Export my data.</li>
  <li><strong>Delete.</strong> Delete your account in the app or <a href="{{ settings.public_url }}/delete-account">on the web</a>. Everything linked to it is erased at once.</li>
  <li><strong>Ask.</strong> For any question or request about your data, write to <a href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a>.</li>
</ul>
{% endblock %}
