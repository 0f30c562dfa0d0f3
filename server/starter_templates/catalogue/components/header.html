<header>
  <a class="name" href="/">{{name}}</a>
  <a href="/prices">Price list</a>
</header>
