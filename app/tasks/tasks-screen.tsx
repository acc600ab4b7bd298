import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestDetail } from '@/components/studio-requests/request-detail';
import { RequestList } from '@/components/studio-requests/request-list';
import { BoardList } from '@/components/tasks/board-list';
import { TaskDetail } from '@/components/tasks/detail/task-detail';
import { RoutineDetail } from '@/components/tasks/routines/routine-detail';
import { RoutineList } from '@/components/tasks/routines/routine-list';
import { TaskList } from '@/components/tasks/task-list';
import { useTasksSections, type TasksSection } from '@/components/tasks/tasks-frame';
import { SplitView } from '@/components/ui/split-view';
import { useNavigation, useParams } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

/** The list that stands beside each kind of record. */
const SECTION_OF_SCREEN: Record<string, TasksSection> = {
  Task: 'mine',
  StudioRequest: 'requests',
  Routine: 'routines',
};

export default function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useTasksSections();
  const { section: asked, id } = useParams<'Tasks'>();
  const section =
    SECTION_OF_SCREEN[useRoute().name] ?? sections.find((each) => each === asked) ?? sections[0] ?? 'mine';
  useOnLocationSwitch(() => navigation.navigate('Tasks', { section }));

  switch (section) {
    case 'boards':
      return <BoardList />;
    case 'requests':
      return (
        <SplitView
          list={<RequestList />}
          detail={id ? <RequestDetail key={id} id={id} /> : null}
          placeholder={{
            icon: 'file-tray-outline',
            title: t('studio_requests.choose'),
            message: t('studio_requests.choose_message'),
          }}
        />
      );
    case 'routines':
      return (
        <SplitView
          list={<RoutineList />}
          detail={id ? <RoutineDetail key={id} id={id} /> : null}
          placeholder={{
            icon: 'repeat',
            title: t('tasks.routines.choose'),
            message: t('tasks.routines.choose_message'),
          }}
        />
      );
    default:
      return (
        <SplitView
          list={<TaskList key={section} section={section} />}
          detail={id ? <TaskDetail key={id} id={id} /> : null}
          placeholder={{
            icon: 'checkmark-done',
            title: t('tasks.choose'),
            message: t('tasks.choose_message'),
          }}
        />
      );
  }
}
