<section class="container">
  <div>
    <h1>{{headline}}</h1>
    <p>{{introduction}}</p>
    <a class="button" href="/book">Book a table</a>
  </div>
  <img src="{{#fileUrl}}/img/cup.svg{{/fileUrl}}" alt="" width="400" height="400">
</section>
