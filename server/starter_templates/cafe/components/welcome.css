:root {
  background: var(--green, #1c3b2e);
  color: var(--cream, #fbf6ec);
}
section {
  display: grid;
  align-items: center;
  gap: 2.5rem;
  padding-block: 2rem 3rem;
}
p {
  max-width: 30rem;
  margin-block: 1.25rem 2rem;
  font-size: 1.15rem;
}
img {
  justify-self: center;
  width: min(100%, 14rem);
  height: auto;
}
@media (min-width: 48rem) {
  section {
    grid-template-columns: 3fr 2fr;
    padding-block: 3.5rem 5rem;
  }
  img {
    width: 100%;
  }
}
