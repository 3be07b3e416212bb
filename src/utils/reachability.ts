import type { ServiceInfo, User } from '@/api/types';
import type { NotificationPermission } from '@/services/push/pushDevice';

type ReachabilitySettings = Pick<
  User,
  'phone' | 'email' | 'sharePhone' | 'shareEmail' | 'notificationsEnabled' | 'alertEmail'
>;

/** False when a scan would alert nobody and the finder would see no contact. */
export function isOwnerReachable(
  account: ReachabilitySettings,
  permission: NotificationPermission,
  serviceInfo: Pick<ServiceInfo, 'hasPush' | 'hasMail'> | null,
): boolean {
  const hasPushAlerts =
    account.notificationsEnabled && permission === 'granted' && serviceInfo?.hasPush !== false;
  const hasEmailAlerts = account.alertEmail !== null && serviceInfo?.hasMail !== false;
  const hasSharedContact =
    (account.sharePhone && account.phone !== null) ||
    (account.shareEmail && account.email !== null);
  return hasPushAlerts || hasEmailAlerts || hasSharedContact;
}
