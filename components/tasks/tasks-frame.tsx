import { can, type Permission } from '@bellwether/contract/permissions';
import { listStudioRequests } from '@bellwether/contract/studio-requests/routes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipTabs } from '@/components/ui/chips';
import { AddButton } from '@/components/ui/icon-button';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { Inline, Stack } from '@/components/ui/stack';
import { useCan, useCurrentLocation, useMe } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';

const SECTION_ACCESS = {
  mine: ['tasks.work'],
  given: ['tasks.work'],
  boards: ['tasks.work'],
  requests: ['studio_requests.submit', 'studio_requests.review'],
  routines: ['boards.manage'],
  all: ['tasks.work'],
} satisfies Record<string, Permission[]>;
export type TasksSection = keyof typeof SECTION_ACCESS;

export function useTasksSections(): TasksSection[] {
  const me = useMe();
  const location = useCurrentLocation();
  return (Object.keys(SECTION_ACCESS) as TasksSection[]).filter((section) => {
    const spansLocations = section === 'mine' || section === 'given';
    return SECTION_ACCESS[section].some((access) =>
      can(me, access, spansLocations ? undefined : location?.id),
    );
  });
}

function SectionTabs({ section }: { section: TasksSection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReviewer = useCan('studio_requests.review');
  const waiting = usePages(
    listStudioRequests,
    { locationId: useCurrentLocation()?.id, state: 'new' },
    { enabled: isReviewer },
  );
  const count = waiting.data?.length ? ` ${waiting.data.length}${waiting.hasNextPage ? '+' : ''}` : '';
  return (
    <ChipTabs
      options={useTasksSections().map((value) => ({
        value,
        label: t(`tasks.sections.${value}`) + (value === 'requests' ? count : ''),
      }))}
      value={section}
      onChange={(chosen) => navigation.navigate('Tasks', { section: chosen })}
    />
  );
}

interface Props {
  section: TasksSection;
  add: { label: string; onPress: () => void } | false;
  onSearch?: (search: string | undefined) => void;
  /** Stands beside the search box, and turns the list to what is over and done with. */
  past?: { label: string; isShown: boolean; onChange: (isShown: boolean) => void };
  children: ReactNode;
}

/** The heading, sections and search that every list under Tasks has. */
export function TasksFrame({ section, add, onSearch, past, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('tasks.title')}
      subtitle={t(`tasks.subtitles.${section}`)}
      actions={add && <AddButton {...add} />}
      toolbar={
        <>
          <SectionTabs section={section} />
          {onSearch && (
            <Inline>
              <Stack grow>
                <SearchBox label={t('common.search')} onSearch={onSearch} />
              </Stack>
              {past && (
                <Chip
                  role="checkbox"
                  label={past.label}
                  aria-checked={past.isShown}
                  isActive={past.isShown}
                  onPress={() => past.onChange(!past.isShown)}
                />
              )}
            </Inline>
          )}
        </>
      }
    >
      {children}
    </ListScreen>
  );
}
