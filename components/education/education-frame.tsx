import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '@/components/ui/chips';
import { ListScreen } from '@/components/ui/screen';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';

const TABS = ['modules', 'progress', 'credits', 'access'] as const;
type Tab = (typeof TABS)[number];

export function EducationTabs({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seesTraining = useCan('training.view');
  const approvesAccess = useCan('access_requests.approve');
  const allowed = TABS.filter((value) => (value === 'access' ? approvesAccess : seesTraining));
  return (
    <ChipTabs
      options={allowed.map((value) => ({ value, label: t(`education.sections.${value}`) }))}
      value={tab}
      onChange={(section) => navigation.navigate('Education', { section })}
    />
  );
}

interface Props {
  tab: Tab;
  subtitle: string;
  actions?: ReactNode;
  /** Under the tabs. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The heading and tabs that Education's sections share. */
export function EducationFrame({ tab, toolbar, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      {...screen}
      title={t('education.title')}
      toolbar={
        <>
          <EducationTabs tab={tab} />
          {toolbar}
        </>
      }
    />
  );
}
