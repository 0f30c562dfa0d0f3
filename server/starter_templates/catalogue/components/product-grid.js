const searchField = root.querySelector('input');
const products = [...root.querySelectorAll('article')];

searchField.hidden = false;
searchField.addEventListener('input', () => {
  const searchText = searchField.value.trim().toLowerCase();
  for (const product of products) {
    product.hidden = !product.textContent.toLowerCase().includes(searchText);
  }
  root.querySelector('.no-results').hidden = products.some(
    product => !product.hidden,
  );
});
