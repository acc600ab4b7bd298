import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Documents: undefined;
  }
}

export const filesScreens: Screens = {
  Documents: {
    path: 'supplies/documents',
    title: 'files.owners.location',
    load: () => import('./documents-screen'),
    access: 'documents.view',
    parent: 'More',
    menu: { icon: 'folder', detail: 'files.no_documents_message', order: 140 },
  },
};
