import { createFileName } from './fileName';

test.each([
  ['Alps 2024', 'wendlog-alps-2024.json'],
  ['Über die Alpen: 京都', 'wendlog-über-die-alpen-京都.json'],
  ['../../etc/passwd', 'wendlog-etc-passwd.json'],
  ['a%2F"b"\n\u202Eexe.', 'wendlog-a-2f-b-exe.json'],
  ['🚲', 'wendlog-tour.json'],
])('the title %j gives %s', (title, expected) => {
  expect(createFileName(title, 'json')).toBe(expected);
});

test('the longest title stays within the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(120), 'json'))).toBeLessThanOrEqual(255);
});
