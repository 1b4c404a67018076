import {parseEmail} from './email';

test.each([
  ' Jonas@Example.com\n',
  'Jonas Weber <jonas@example.com>',
  'mailto:jonas@example.com',
])('reads %j as the plain address', text => {
  expect(parseEmail(text)).toBe('jonas@example.com');
});

test.each([
  '',
  'jonas',
  'jonas@example',
  'jonas weber@example.com',
  'a@example.com, b@example.com',
])('refuses %j', text => {
  expect(parseEmail(text)).toBeNull();
});
