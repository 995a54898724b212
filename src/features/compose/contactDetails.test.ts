import { containsContactDetails } from './contactDetails';

it.each([
  'Write to mara@example.org',
  'Call 0151 2345 6789',
  'Ring +33 (0)6 12.34.56.78 after six',
  'WhatsApp 0812-3456-7890',
])('finds contact details in %j', (text) => {
  expect(containsContactDetails(text)).toBe(true);
});

it.each([
  'Meet @ the fountain at 19:30',
  'Closed from 12.03.2027 to 2027-04-01',
  'Open 10.00-18.00',
  'Bus 42 is diverted for 300 m',
])('finds no contact details in %j', (text) => {
  expect(containsContactDetails(text)).toBe(false);
});
