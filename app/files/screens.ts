import type { Screens } from '@/src/navigation';
import DocumentsScreen from './documents-screen';

declare module '@/src/navigation' {
  interface ScreenParams {
    Documents: undefined;
  }
}

export const filesScreens: Screens = {
  Documents: {
    path: 'supplies/documents',
    title: 'files.owners.location',
    component: DocumentsScreen,
    access: 'documents.view',
    parent: 'More',
    menu: { icon: 'folder', detail: 'files.no_documents_message', order: 140 },
  },
};
