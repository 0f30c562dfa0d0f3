input {
  box-sizing: border-box;
  width: min(100%, 22rem);
  margin-bottom: 1.5rem;
  padding: 0.7rem 0.9rem;
  border: 1px solid #85858d;
  border-radius: 0;
  font: inherit;
}
.products {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 2rem 1rem;
}
.photo {
  position: relative;
  aspect-ratio: 1;
  margin-bottom: 0.6rem;
  background: #8882;
}
img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
mark {
  position: absolute;
  top: 0;
  left: 0;
  padding: 0.2rem 0.6rem;
  background: #1b1b1f;
  color: #fff;
  font-size: 0.8rem;
}
small {
  color: var(--accent, inherit);
  font-weight: 600;
}
h2 {
  margin: 0;
  font-size: 1.1rem;
}
p {
  margin: 0 0 0.3rem;
  opacity: 0.75;
}
@media (min-width: 48rem) {
  .products {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 3rem 1.5rem;
  }
}
