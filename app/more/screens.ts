import type { Screens } from '@/src/navigation';
import AdminScreen from './admin-screen';
import MoreScreen from './more-screen';

export const moreScreens: Screens = {
  More: {
    path: 'more',
    title: 'shell.more',
    component: MoreScreen,
    access: 'signed-in',
    tab: { icon: 'ellipsis-horizontal', order: 5 },
  },
  Admin: {
    path: 'admin',
    title: 'shell.admin',
    component: AdminScreen,
    access: 'staff',
    isMenu: true,
    parent: 'More',
    menu: { icon: 'shield-checkmark', detail: 'shell.admin_detail', order: 210 },
  },
};
