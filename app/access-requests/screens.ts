import { WaitingRequestsBadge } from '@/components/access-requests/access-request-list';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    RequestAccess: undefined;
    AccessRequests: undefined;
  }
}

export const accessRequestsScreens: Screens = {
  RequestAccess: {
    path: 'request-access',
    title: 'access_requests.request',
    load: () => import('./request-access-screen'),
    access: 'newcomer',
    tab: { icon: 'key', order: 0 },
  },
  AccessRequests: {
    path: 'admin/access-requests',
    title: 'access_requests.title',
    load: () => import('./access-requests-screen'),
    access: 'access_requests.approve',
    spansLocations: true,
    parent: 'Admin',
    menu: {
      icon: 'person-add',
      detail: 'access_requests.menu_detail',
      order: 130,
      Badge: WaitingRequestsBadge,
    },
  },
};
