{{! A page includes a component by its name, after a > in double braces. }}
<header>
  <h1>The solar system<br>in six lessons</h1>
  <p>Each part of this page is one component. Change a row in the app, then reload.</p>
</header>
<main>
  <section>
    <h2>Print a value</h2>
    {{> lesson-1-values}}
  </section>
  <section>
    <h2>Repeat rows</h2>
    {{> lesson-2-rows}}
  </section>
  <section>
    <h2>Test a value</h2>
    {{> lesson-3-conditions}}
  </section>
  <section>
    <h2>Style it</h2>
    {{> lesson-4-styles}}
  </section>
  <section>
    <h2>Add a script</h2>
    {{> lesson-5-scripts}}
  </section>
  <section>
    <h2>Collect data</h2>
    {{> lesson-6-forms}}
  </section>
</main>
