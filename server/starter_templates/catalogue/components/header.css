header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  padding-block: 0.75rem;
  border-bottom: 2px solid;
}
a {
  padding-block: 0.6rem;
}
.name {
  font-size: 1.2rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  text-decoration: none;
}
.name::before {
  content: '';
  display: inline-block;
  width: 0.72em;
  height: 0.72em;
  margin-right: 0.45em;
  background: var(--accent);
}
