import { getInitials } from './initials';

test.each([
  ['Camille Martin', 'CM'],
  [' jean de la fontaine ', 'JF'],
  ['e\u0301lodie', 'É'],
  ['🧳 Ana', '🧳A'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => expect(getInitials(name)).toBe(expected));
