import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Sources: undefined;
    Source: { id: string };
  }
}

const sources = {
  title: 'sources.title',
  load: () => import('./sources-screen'),
  access: 'sources.import',
} as const;

export const sourcesScreens: Screens = {
  Sources: {
    ...sources,
    path: 'sources',
    parent: 'More',
    menu: { icon: 'cloud-upload', detail: 'sources.menu_detail', order: 205 },
  },
  Source: { ...sources, path: 'sources/:id', parent: 'Sources', spansLocations: true },
};
