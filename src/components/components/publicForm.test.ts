import { applyGeneratedForm } from './publicForm';

const generatedForm = { html: '<form>US$&amp;</form>\n', css: 'form {}\n' };

it('appends the form and its CSS to a component without one', () => {
  const sources = { html: '<h2>Book</h2>', css: 'h2 {}' };

  expect(applyGeneratedForm(sources, generatedForm)).toEqual({
    html: '<h2>Book</h2>\n\n<form>US$&amp;</form>\n',
    css: 'h2 {}\n\nform {}\n',
  });
});

it('replaces an existing form, and keeps what surrounds it and the CSS', () => {
  const sources = {
    html: '<h2></h2><form class="old">\n</form><hr>',
    css: 'form { gap: 0 }',
  };

  expect(applyGeneratedForm(sources, generatedForm)).toEqual({
    html: '<h2></h2><form>US$&amp;</form><hr>',
    css: 'form { gap: 0 }',
  });
});
