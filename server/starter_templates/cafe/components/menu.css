.dishes {
  display: grid;
  gap: 1.25rem 2rem;
}
h3 {
  grid-column: 1 / -1;
  margin: 1.5rem 0 0;
  padding-bottom: 0.5rem;
  border-bottom: 1px solid #8885;
  font-size: 1.4rem;
  font-style: italic;
}
article {
  display: flex;
  align-items: start;
  gap: 1rem;
}
img {
  width: 5.5rem;
  aspect-ratio: 1;
  border-radius: 0.5rem;
  object-fit: cover;
}
.text {
  flex: 1;
  width: 100%;
}
h4 {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
  margin: 0;
  font-size: 1.05rem;
}
h4 span {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
p {
  margin: 0.15rem 0 0.3rem;
  opacity: 0.8;
}
small {
  padding: 0.15rem 0.6rem;
  border-radius: 1rem;
  background: #8882;
  white-space: nowrap;
}
@media (min-width: 48rem) {
  .dishes {
    grid-template-columns: repeat(3, 1fr);
  }
  article {
    flex-direction: column;
  }
  img {
    width: 100%;
    aspect-ratio: 8 / 7;
  }
}
