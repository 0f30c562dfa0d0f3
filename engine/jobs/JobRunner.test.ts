import { JobRunner } from './JobRunner';

const DOUBLE = { name: 'double', params: ['x'], body: 'return x * 2' };

function runJob(type, request) {
  return JSON.parse(new JobRunner(() => {}).runJob({ type, request }));
}

function runTestFunction(body: string, argumentSources: string[]) {
  const functions = [{ ...DOUBLE, body }];
  const catalog = { tables: [], functions, timeZone: 'UTC', locale: 'en-US' };
  return runJob('testFunction', {
    catalog,
    functionName: 'double',
    argumentSources,
  });
}

describe('checkFunction', () => {
  it.each([{}, { name: 'größe' }, { name: 'total' }, { params: [] }])(
    'accepts %j',
    overrides => {
      expect(runJob('checkFunction', { ...DOUBLE, ...overrides })).toEqual({
        result: null,
      });
    },
  );

  it.each([
    { name: '' },
    { name: '2x' },
    { name: 'class' },
    { name: 'sum' },
    { name: 'order' },
    { name: 'Math' },
    { params: ['x', 'x'] },
    { params: ['x = 1'] },
    { body: ' ' },
    { body: 'return x *' },
  ])('names the invalid field in %j', overrides => {
    const { result } = runJob('checkFunction', { ...DOUBLE, ...overrides });

    expect([result.field]).toEqual(Object.keys(overrides));
  });
});

describe('testFunction', () => {
  it('evaluates arguments as JavaScript', () => {
    expect(runTestFunction('return x.tags', ["{ tags: ['hot'] }"])).toEqual({
      result: ['hot'],
    });
  });

  it('names an argument that is not a value', () => {
    expect(runTestFunction('return x', ['1', 'tea']).error.message).toMatch(
      /^Argument 2 .* tea is not defined/,
    );
  });

  it('reports an exception of the function', () => {
    expect(runTestFunction("throw new Error('Sold out')", []).error).toEqual({
      code: 'function_error',
      message: 'double() failed: Sold out',
    });
  });
});

it('refuses a result above 32 MB', () => {
  const { error } = runTestFunction("return 'x'.repeat(x)", [
    '32 * 1024 * 1024',
  ]);

  expect(error.message).toBe('The result exceeds the limit of 32 MB.');
});
