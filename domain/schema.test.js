import { checkFields } from './fields';
import { memberFieldsSchema } from './schema';

const check = (name) => checkFields(memberFieldsSchema, { name, colour: '#E7152D' });

test('a name of only spaces is missing', () => {
  expect(check('   ').problems).toEqual({ name: 'nameRequired' });
});

test.each([
  ['an emoji', `${'a'.repeat(29)}🎻`],
  ['a letter with a separate accent', `${'a'.repeat(29)}e\u0301`],
  ['spaces around them', ` ${'a'.repeat(30)} `],
])('30 characters with %s are accepted', (_, name) => {
  expect(check(name).fields.name).toBe(name.trim());
});

test('31 characters are too many', () => {
  expect(check('a'.repeat(31)).problems).toEqual({ name: 'memberNameTooLong' });
});
