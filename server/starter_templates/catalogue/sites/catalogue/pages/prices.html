{{> header}}
<main>
  <h1>Price list</h1>
  {{> price-list}}
</main>
{{> footer}}
