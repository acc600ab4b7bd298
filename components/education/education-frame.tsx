import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '@/components/ui/chips';
import { ListScreen } from '@/components/ui/screen';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';

const SECTIONS = ['modules', 'progress', 'credits', 'access'] as const;

interface Props {
  section: (typeof SECTIONS)[number];
  subtitle: string;
  actions?: ReactNode;
  /** Under the tabs. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The heading and tabs that Education's sections share. */
export function EducationFrame({ section, toolbar, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seesTraining = useCan('training.view');
  const approvesAccess = useCan('access_requests.approve');
  const sections = SECTIONS.filter((value) => (value === 'access' ? approvesAccess : seesTraining));
  return (
    <ListScreen
      {...screen}
      title={t('education.title')}
      toolbar={
        <>
          <ChipTabs
            options={sections.map((value) => ({ value, label: t(`education.sections.${value}`) }))}
            value={section}
            onChange={(chosen) => navigation.navigate('Education', { section: chosen })}
          />
          {toolbar}
        </>
      }
    />
  );
}
