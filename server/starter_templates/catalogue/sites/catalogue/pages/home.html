{{> header}}
<main>
  {{> introduction}}
  {{> product-grid}}
</main>
{{> footer}}
