import { emailFormSchema, extractCode } from './signInRules';

test.each([
  ['a typed digit', '481', '48', '481'],
  ['a deleted digit', '48', '481', '48'],
  ['a code with a space', '123 456', '', '123456'],
  ['a code within a sentence', 'Valid for 10 minutes: 123456', '', '123456'],
  ['a code pasted after typed digits', '48123456', '48', '123456'],
  ['a seventh digit', '1234567', '123456', '123456'],
])('extractCode handles %s', (_, text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});

test.each([
  [' Anna+tours@Example.com ', true],
  ['anna@münchen.example', true],
  ['anna@example', false],
  ['', false],
])('emailFormSchema judges "%s" as %s', (email, isValid) => {
  expect(emailFormSchema.isValidSync({ email })).toBe(isValid);
});
