{{> header}}
<main>
  {{> welcome}}
  <section id="menu" class="container section">
    <h2>On the menu</h2>
    {{> menu}}
  </section>
  <section class="container section columns">
    <h2>Opening hours</h2>
    {{> opening-hours}}
  </section>
</main>
{{> footer}}
