import { expect, test } from 'vitest';
import { checkAccountEmail, checkEmail } from './credentials';

test.each(['a.b.c@example.com', "o'neil+forms@mail.example.com", '王.明@example.com'])('%s is an address', (email) => {
  expect(checkEmail(email)).toBeUndefined();
});

test.each(['a..b@example.com', '.a@example.com', 'a.@example.com', 'a@example..com'])(
  '%s is refused, but an account that has it can still sign in',
  (email) => {
    expect(checkEmail(email)).toMatch(/^Enter an e-mail address/);
    expect(checkAccountEmail(email)).toBeUndefined();
  },
);

test.each(['', 'ann', 'ann@example', 'a b@example.com'])('“%s” is the address of no account', (typed) => {
  expect(checkAccountEmail(typed)).toMatch(/^Enter an e-mail address/);
});
