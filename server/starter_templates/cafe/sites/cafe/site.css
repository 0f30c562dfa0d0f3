:root {
  --green: #1c3b2e;
  --cream: #fbf6ec;
  --gold: #efb859;
  --serif: 'Iowan Old Style', Georgia, 'Noto Serif', serif;
}
body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100vh;
  margin: 0;
  background: var(--cream);
  color: #1d2a23;
  font:
    1rem/1.55 system-ui,
    sans-serif;
}
h1,
h2,
h3 {
  margin: 0;
  font-family: var(--serif);
  font-weight: 500;
  line-height: 1.08;
}
h1 {
  font-size: clamp(2.5rem, 6.5vw, 4.5rem);
  letter-spacing: -0.02em;
}
h2 {
  font-size: clamp(2rem, 4vw, 2.75rem);
}
a {
  color: inherit;
}
.container {
  box-sizing: border-box;
  max-width: 68rem;
  margin-inline: auto;
  padding-inline: 1.25rem;
}
.section {
  margin-block: clamp(3rem, 7vw, 5rem);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 1rem 4rem;
}
.button {
  display: inline-block;
  padding: 0.8rem 1.75rem;
  border: 0;
  border-radius: 2rem;
  background: var(--gold);
  color: var(--green);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.06);
}
