:root {
  --accent: #c83d0e;
  --muted: #56565e;
}
body {
  max-width: 68rem;
  margin: 0 auto;
  padding-inline: 1.25rem;
  background: #fff;
  color: #1b1b1f;
  font:
    1rem/1.5 'Helvetica Neue',
    Roboto,
    Arial,
    sans-serif;
}
h1 {
  max-width: 14ch;
  margin: clamp(2.5rem, 7vw, 5rem) 0 1.25rem;
  font-size: clamp(2.5rem, 7.5vw, 5.25rem);
  font-weight: 800;
  letter-spacing: -0.04em;
  line-height: 1;
}
a {
  color: inherit;
  text-underline-offset: 0.25em;
}
a:hover {
  color: var(--accent);
}
