p {
  max-width: 32rem;
  margin: 0 0 2.5rem;
  color: var(--muted);
  font-size: 1.15rem;
}
