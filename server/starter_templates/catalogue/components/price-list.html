{{! Deploy this component and paste its snippet into any website. It takes on that site's font and colours. }}
<table>
  <thead>
    <tr><th>Product</th><th>Code</th><th class="price">Price</th></tr>
  </thead>
  <tbody>
    {{#rows}}
    <tr>
      <td>
        <strong>{{name}}</strong>
        <small>{{category}}{{#is_sold_out}} · Sold out{{/is_sold_out}}</small>
      </td>
      <td>{{sku}}</td>
      <td class="price">{{symbol}}{{price}}</td>
    </tr>
    {{/rows}}
  </tbody>
</table>
