:root {
  background: var(--green, #1c3b2e);
  color: var(--cream, #fbf6ec);
}
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0.75rem 2rem;
  padding-block: 2.5rem;
}
strong {
  flex: 1 0 16rem;
  font: 600 1.35rem var(--serif, serif);
}
