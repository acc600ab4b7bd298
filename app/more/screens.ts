import type { Screens } from '@/src/navigation';

export const moreScreens: Screens = {
  More: {
    path: 'more',
    title: 'shell.more',
    load: () => import('./more-screen'),
    access: 'signed-in',
    tab: { icon: 'ellipsis-horizontal', order: 5 },
  },
  Admin: {
    path: 'admin',
    title: 'shell.admin',
    load: () => import('./admin-screen'),
    access: 'staff',
    isMenu: true,
    parent: 'More',
    menu: { icon: 'shield-checkmark', detail: 'shell.admin_detail', order: 210 },
  },
};
