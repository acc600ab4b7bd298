import { reachLinks } from '@/src/utils/reach-links';

const wording = {
  smsText: 'Hi {first_name}, {my_name} at {studio} {here}',
  emailSubject: '{first_name}?',
  emailText: 'One\nTwo',
};
const sender = { name: 'Sam Ortiz', studio: 'Barre & Co' };

test.each(['Priya Raman', 'Raman, Priya Devi', 'Priya'])('a text to "%s" has their first name', (name) => {
  const { text } = reachLinks({ name, phone: '(202) 555-0101 ext. 4', email: null }, wording, sender);
  expect(text).toBe(`sms:2025550101&body=${encodeURIComponent('Hi Priya, Sam at Barre & Co {here}')}`);
});

test("a member's name and address stay text in a mail link", () => {
  const { email, call } = reachLinks(
    { name: '$&&bcc=x', phone: null, email: 'a?cc=b@example.com' },
    wording,
    sender,
  );
  expect(email).toBe('mailto:a%3Fcc%3Db@example.com?subject=%24%26%26bcc%3Dx%3F&body=One%0D%0ATwo');
  expect(call).toBeFalsy();
});
