import { EducationBadge } from '@/components/education/education-badge';
import type { ProgressView } from '@/components/education/progress-pane';
import type { Screens } from '@/src/navigation';

declare module '@/src/navigation' {
  interface ScreenParams {
    Education: { section?: 'modules' | ProgressView | 'credits' | 'access'; id?: string } | undefined;
    TrainingModule: { id: string };
    Credits: { id: string };
  }
}

const education = { title: 'education.title', load: () => import('./education-screen') } as const;
const detail = { ...education, access: 'training.view', parent: 'Education' } as const;

export const educationScreens: Screens = {
  Education: {
    ...education,
    path: 'education',
    access: ['training.view', 'access_requests.approve'],
    parent: 'More',
    menu: { icon: 'school', detail: 'education.menu_detail', order: 120, Badge: EducationBadge },
  },
  TrainingModule: { ...detail, path: 'education/modules/:id' },
  Credits: { ...detail, path: 'education/credits/:id' },
};
