import * as boardRoutes from '@bellwether/contract/tasks/board-routes';
import * as routes from '@bellwether/contract/tasks/routes';
import * as routineRoutes from '@bellwether/contract/tasks/routine-routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { loadRoutineFor, loadTaskFor } from './access';
import { listBoards, loadBoardWithCards } from './board-queries';
import { addItem, deleteItem, updateItem } from './checklist';
import { addColumn, deleteColumn, updateColumn } from './columns';
import { addComment, deleteComment, listComments, updateComment } from './comments';
import { createTask } from './create-task';
import { moveTask } from './move-task';
import { listTasks } from './queries';
import { listOccurrences, listRoutines } from './routines/queries';
import { createRoutine, deleteRoutine, updateRoutine } from './routines/save-routine';
import { clearDoneCards, createBoard, updateBoard } from './save-board';
import { deleteTask, updateTask } from './update-task';

export const endpoints: Endpoint[] = [
  serve(routes.listTasks, listTasks),
  serve(routes.getTask, (reading, { id }) => loadTaskFor(reading, id)),
  serveWrite(routes.createTask, createTask),
  serveWrite(routes.updateTask, updateTask),
  serveWrite(routes.moveTask, moveTask),
  serveWrite(routes.deleteTask, deleteTask),
  serveWrite(routes.addChecklistItem, addItem),
  serveWrite(routes.updateChecklistItem, updateItem),
  serveWrite(routes.deleteChecklistItem, deleteItem),
  serve(routes.listComments, listComments),
  serveWrite(routes.addComment, addComment),
  serveWrite(routes.updateComment, updateComment),
  serveWrite(routes.deleteComment, deleteComment),

  serve(boardRoutes.listBoards, listBoards),
  serve(boardRoutes.getBoard, (reading, { id }) => loadBoardWithCards(reading, id)),
  serveWrite(boardRoutes.createBoard, createBoard),
  serveWrite(boardRoutes.updateBoard, updateBoard),
  serveWrite(boardRoutes.clearDoneCards, clearDoneCards),
  serveWrite(boardRoutes.addColumn, addColumn),
  serveWrite(boardRoutes.updateColumn, updateColumn),
  serveWrite(boardRoutes.deleteColumn, deleteColumn),

  serve(routineRoutes.listRoutines, listRoutines),
  serve(routineRoutes.getRoutine, (reading, { id }) => loadRoutineFor(reading, id)),
  serve(routineRoutes.listOccurrences, async (reading, { id, ...paging }) =>
    listOccurrences(reading, await loadRoutineFor(reading, id), paging),
  ),
  serveWrite(routineRoutes.createRoutine, createRoutine),
  serveWrite(routineRoutes.updateRoutine, updateRoutine),
  serveWrite(routineRoutes.deleteRoutine, deleteRoutine),
];
