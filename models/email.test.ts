import {parseEmail} from './email';

test.each([
  ' Jonas@Example.com\n',
  'Jonas Weber <jonas@example.com>',
  'mailto:jonas@example.com',
  'Weber, Jonas <jonas@example.com>; ',
  '"jonas@example.com" <jonas@example.com>',
  'jonas@example.com.',
  '\u202ajonas@example.com\u202c',
])('reads %j as the plain address', text => {
  expect(parseEmail(text)).toBe('jonas@example.com');
});

test.each([
  '',
  'jonas',
  'jonas@example',
  'jonas weber@example.com',
  'a@example.com, b@example.com',
  'a@example.com; Jonas <b@example.com>',
])('refuses %j', text => {
  expect(parseEmail(text)).toBeNull();
});
