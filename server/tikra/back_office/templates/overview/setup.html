<section class="card">
  <h2>{{ _("Set up %(name)s", name=organisation.name) }}</h2>
  <p class="secondary">{{ _("Four steps to your first redemption.") }}</p>
  <ol class="setup-steps">
    {% for is_done, path, icon_name, label in [
      (setup_progress.has_site, "sites/new", "site", _("Add a site")),
      (setup_progress.has_operator, "staff/operators/new", "staff", _("Add an operator")),
      (setup_progress.has_preset, "services/new", "services", _("Add a service")),
      (setup_progress.has_customer, "customers/new", "customers", _("Add a customer")),
    ] %}
    <li>
      <a href="/back-office/{{ path }}">
        {{ ui.icon_tile("success-bold", "success") if is_done else ui.icon_tile(icon_name) }}
        <span>
          <span class="cell-note">{{ _("Done") if is_done else _("Step %(number)s", number=loop.index) }}</span>
          {{ label }}
        </span>
      </a>
    </li>
    {% endfor %}
  </ol>
</section>
