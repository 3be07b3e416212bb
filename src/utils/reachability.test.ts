import { buildUser } from '../../test/builders';
import { isOwnerReachable } from './reachability';

const FULL_SERVICE = { hasPush: true, hasMail: true };

test.each([
  ['push permission', {}, 'granted'],
  ['a confirmed alert email', { alertEmail: 'ana@example.com' }, 'denied'],
  ['a shared phone number', { phone: '+33639981234', sharePhone: true }, 'denied'],
  ['a shared email address', { email: 'ana@example.com', shareEmail: true }, 'denied'],
])('an owner with only %s is reachable', (_, fields, permission) => {
  expect(isOwnerReachable(buildUser(fields), permission, FULL_SERVICE)).toBe(true);
});

test.each([
  ['notifications turned off', { notificationsEnabled: false }, 'granted'],
  ['a phone number that is not shared', { phone: '+33639981234' }, 'denied'],
  ['a share toggle on an empty field', { sharePhone: true }, 'denied'],
])('an owner with %s is unreachable', (_, fields, permission) => {
  expect(isOwnerReachable(buildUser(fields), permission, FULL_SERVICE)).toBe(false);
});

test('push permission does not count on a server without a push gateway', () => {
  expect(isOwnerReachable(buildUser(), 'granted', { hasPush: false, hasMail: true })).toBe(false);
});
