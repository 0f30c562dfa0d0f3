:root {
  background: var(--green, #1c3b2e);
  color: var(--cream, #fbf6ec);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding-block: 0.75rem;
}
nav {
  display: flex;
  gap: 1.5rem;
}
a {
  padding-block: 0.6rem;
  text-decoration: none;
}
nav a:hover {
  text-decoration: underline;
}
.name {
  font: 600 1.35rem var(--serif, serif);
}
