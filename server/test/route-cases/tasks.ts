import * as boardRoutes from '@bellwether/contract/tasks/board-routes';
import * as routes from '@bellwether/contract/tasks/routes';
import * as routineRoutes from '@bellwether/contract/tasks/routine-routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';
import { addBoard, addRoutine, addTask, DAILY } from '../support/tasks';

const atHarbor = ({ harbor }: Company) => ({ locationId: harbor.id });
const aTask = async (company: Company) => ({ id: (await addTask(company)).id });
const aBoard = async (company: Company) => ({ id: (await addBoard(company)).id });
const aColumn = async (company: Company) => ({ id: (await addBoard(company)).todo });
const aRoutine = async (company: Company) => ({ id: (await addRoutine(company)).id });

async function anItem(company: Company) {
  const { id, checklist } = await addTask(company, { checklist: [{ text: 'Count them' }] });
  return { id, itemId: checklist[0].id };
}

async function aComment(company: Company) {
  const { id } = await aTask(company);
  return { id, commentId: (await company.desk.call(routes.addComment, { id, body: 'White?' })).id };
}

export default [
  routeCase(routes.listTasks, atHarbor),
  routeCase(routes.getTask, aTask),
  routeCase(routes.createTask, async (company) => ({
    title: 'Print',
    columnId: (await aColumn(company)).id,
  })),
  routeCase(routes.updateTask, async (company) => ({ ...(await aTask(company)), title: 'Order mats' })),
  routeCase(routes.moveTask, async (company) => {
    const { cards, doing } = await addBoard(company, 'a');
    return { id: cards.a.id, columnId: doing, position: 0 };
  }),
  routeCase(routes.deleteTask, aTask),
  routeCase(routes.addChecklistItem, async (company) => ({ ...(await aTask(company)), text: 'Pay' })),
  routeCase(routes.updateChecklistItem, async (company) => ({ ...(await anItem(company)), done: true })),
  routeCase(routes.deleteChecklistItem, anItem),
  routeCase(routes.listComments, aTask),
  routeCase(routes.addComment, async (company) => ({ ...(await aTask(company)), body: 'White?' })),
  routeCase(routes.updateComment, async (company) => ({ ...(await aComment(company)), body: 'Grey?' })),
  routeCase(routes.deleteComment, aComment),

  routeCase(boardRoutes.listBoards, atHarbor),
  routeCase(boardRoutes.getBoard, aBoard),
  routeCase(boardRoutes.createBoard, (company) => ({ ...atHarbor(company), name: 'Repairs' })),
  routeCase(boardRoutes.updateBoard, async (company) => ({ ...(await aBoard(company)), isArchived: true })),
  routeCase(boardRoutes.clearDoneCards, aBoard),
  routeCase(boardRoutes.addColumn, async (company) => ({ ...(await aBoard(company)), name: 'Ideas' })),
  routeCase(boardRoutes.updateColumn, async (company) => ({ ...(await aColumn(company)), position: 1 })),
  routeCase(boardRoutes.deleteColumn, aColumn),

  routeCase(routineRoutes.listRoutines, atHarbor),
  routeCase(routineRoutes.getRoutine, aRoutine),
  routeCase(routineRoutes.listOccurrences, aRoutine),
  routeCase(routineRoutes.createRoutine, (company) => ({ ...atHarbor(company), ...DAILY })),
  routeCase(routineRoutes.updateRoutine, async (company) => ({ ...(await aRoutine(company)), ...DAILY })),
  routeCase(routineRoutes.deleteRoutine, aRoutine),
];
