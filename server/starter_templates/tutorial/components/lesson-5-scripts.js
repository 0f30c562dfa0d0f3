// root is this component's element.
const cards = root.querySelectorAll('p');
let index = 0;
cards[index].hidden = false;

root.querySelector('button').addEventListener('click', () => {
  cards[index].hidden = true;
  index = (index + 1) % cards.length;
  cards[index].hidden = false;
  // Preview shows console output.
  console.log('Showing planet', index + 1);
});
