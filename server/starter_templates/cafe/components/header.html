<header class="container">
  <a class="name" href="/">{{name}}</a>
  <nav>
    <a href="/#menu">Menu</a>
    <a href="/book">Book</a>
  </nav>
</header>
