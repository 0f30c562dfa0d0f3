{{> header}}
<main>
  <section class="container section columns">
    <div>
      <h1>Book a table</h1>
      <p>Tell us when you are coming. For more than twelve guests, give us a call.</p>
    </div>
    {{> booking-form}}
  </section>
</main>
{{> footer}}
