{{! A component is HTML plus a query. A name in double braces prints that column of the first row. Open Preview, then try printing kind. }}
<p>
  <strong>{{name}}</strong> is nearest to the Sun.
  It is {{diameter}} km across.
</p>
