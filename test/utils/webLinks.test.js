import { findWebLinks } from '../../src/utils/webLinks';

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(http://example.com)', 'http://example.com'],
  ['Visit www.example.com today', 'https://www.example.com'],
  ['Track it at example.com/t/42', 'https://example.com/t/42'],
])('finds the link in "%s"', (body, href) => {
  expect(findWebLinks(body)).toMatchObject([{ href }]);
});

test.each([
  'javascript:alert(1)//',
  'ftp://example.com/file',
  'file:///etc/hosts',
  'thanks.love you 24/7',
  '<b>bold</b>',
])('leaves "%s" as text', body => {
  expect(findWebLinks(body)).toEqual([]);
});
