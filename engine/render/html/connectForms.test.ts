import {
  buildComponent,
  renderComponents,
  renderPage,
} from '../../../test/support/renderRequests';

function renderSubmittedForm(html, state) {
  const formState = {
    componentId: 'booking',
    formIndex: 0,
    isAccepted: false,
    message: 'Check the form.',
    values: {},
    fieldErrors: {},
    ...state,
  };
  return renderPage(
    { html: '{{> booking}}' },
    [buildComponent('booking', { html, hasForm: true })],
    {
      output: { type: 'page', basePath: '', formState },
    },
  ).html;
}

describe('form markup', () => {
  const booking = buildComponent('booking', {
    html: '<form></form>',
    hasForm: true,
  });

  it("posts to the page's own address on a site", () => {
    expect(
      renderPage({ path: '/book', html: '{{> booking}}' }, [booking]).html,
    ).toContain(
      '<form method="post" action="/s/cafe/book#rowpress-message"><input type="hidden" name="rowpress-form" value="booking.0">',
    );
  });

  it("posts to the embed's address in an embed", () => {
    expect(renderComponents([booking]).html).toContain(
      '<form method="post" action="https://example.com/embed/key">',
    );
  });

  it.each([
    [
      'has its own action',
      {
        html: '<form action="https://example.com/search"></form>',
        hasForm: true,
      },
    ],
    ['is in a component with no form declaration', { html: '<form></form>' }],
  ])('leaves a form that %s', (_name, fields) => {
    expect(renderComponents([buildComponent('search', fields)]).html).toContain(
      fields.html,
    );
  });
});

describe('a refused submission', () => {
  it.each([
    ['<input name="a">', ['"<b>'], '<input name="a" value="&quot;&lt;b&gt;">'],
    [
      '<textarea name="a">old</textarea>',
      ['</textarea>'],
      '<textarea name="a">\n&lt;/textarea&gt;</textarea>',
    ],
    [
      '<input type="checkbox" name="a" checked>',
      [],
      '<input type="checkbox" name="a">',
    ],
    [
      '<input type="radio" name="a" value="R&amp;B">',
      ['R&B'],
      'value="R&amp;B" checked>',
    ],
    [
      '<select name="a"><option selected>x<option>y</select>',
      ['y'],
      '<option>x</option><option selected>y</option>',
    ],
  ])('restores what the visitor entered in %s', (control, values, expected) => {
    expect(
      renderSubmittedForm(`<form>${control}</form>`, { values: { a: values } }),
    ).toContain(expected);
  });

  it("shows a field's error after the field", () => {
    const html = renderSubmittedForm(
      '<form><input name="a"><input name="b"></form>',
      { fieldErrors: { a: ['<Bad>'] } },
    );

    expect(html).toContain(
      '<input name="a" aria-invalid="true" aria-errormessage="rowpress-error-0">' +
        '<span id="rowpress-error-0" class="rowpress-error">&lt;Bad&gt;</span><input name="b">',
    );
  });

  it('changes only the submitted one of several forms', () => {
    const html = renderSubmittedForm(
      '<form><input name="a"></form>'.repeat(2),
      { formIndex: 1, values: { a: ['x'] } },
    );

    expect(html.match(/<input name="a".*?>/g)).toEqual([
      '<input name="a">',
      '<input name="a" value="x">',
    ]);
  });
});

it('shows the success message although the template no longer prints the form', () => {
  expect(
    renderSubmittedForm('Fully booked', {
      isAccepted: true,
      message: 'Thank you.',
    }),
  ).toContain(
    'class="rowpress-success" role="status" tabindex="-1">Thank you.</p>Fully booked',
  );
});
