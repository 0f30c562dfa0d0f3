<input type="search" placeholder="Search products" aria-label="Search products" hidden>
<div class="products">
  {{#rows}}
  <article>
    <div class="photo">
      {{#photo}}<img src="{{photo}}" alt="" loading="lazy">{{/photo}}
      {{#is_sold_out}}<mark>Sold out</mark>{{/is_sold_out}}
    </div>
    <small>{{category}}</small>
    <h2>{{name}}</h2>
    <p>{{description}}</p>
    <strong>{{symbol}}{{price}}</strong>
  </article>
  {{/rows}}
</div>
<p class="no-results" hidden>No product matches your search.</p>
