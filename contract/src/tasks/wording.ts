import { inBothLanguages } from '../language';

export const tasksWording = inBothLanguages(
  {
    errors: {
      assignee_without_access: "That person can't see tasks here. Choose someone else.",
      board_archived: 'This board is archived. Restore it to make changes.',
      board_full: 'A board holds at most {{limit, number}} cards. Clear the finished ones first.',
      too_many_columns: 'A board has at most {{limit}} columns.',
      checklist_full: 'A checklist has at most {{limit}} items.',
      column_elsewhere: 'That board and this task belong to different locations.',
      column_not_empty: 'Choose another column of this board for its cards.',
      no_column_for_state: 'This board has no column for that state. A manager can add one.',
      routine_starts_in_past: 'Choose today or a later day.',
    },
    audit: {
      task: {
        created: 'added a task',
        updated: 'changed a task',
        moved: 'moved a card',
        checklist_changed: "changed a task's checklist",
        deleted: 'deleted a task',
      },
      task_comment: {
        created: 'commented on a task',
        updated: 'corrected a comment on a task',
        deleted: 'deleted a comment on a task',
      },
      board: {
        created: 'added a board',
        updated: 'changed a board',
        cleared: 'cleared the finished cards off a board',
      },
      column: { created: 'added a column', updated: 'changed a column', deleted: 'removed a column' },
      routine: { created: 'added a routine', updated: 'changed a routine', deleted: 'stopped a routine' },
    },
    notifications: {
      task_assigned: { title: '{{name}} gave you a task', body: '{{title}}' },
      task_due: { title: 'Task due {{day, day}}', body: '{{title}}' },
      task_commented: { title: '{{name}} commented on a task', body: '{{title}}' },
    },
  },
  {
    errors: {
      assignee_without_access: 'Esa persona no puede ver las tareas de aquí. Elige a otra.',
      board_archived: 'Este tablero está archivado. Restáuralo para hacer cambios.',
      board_full: 'Un tablero admite como máximo {{limit, number}} tarjetas. Retira antes las terminadas.',
      too_many_columns: 'Un tablero tiene como máximo {{limit}} columnas.',
      checklist_full: 'Una lista tiene como máximo {{limit}} pasos.',
      column_elsewhere: 'Ese tablero y esta tarea son de centros distintos.',
      column_not_empty: 'Elige otra columna de este tablero para sus tarjetas.',
      no_column_for_state: 'Este tablero no tiene columna para ese estado. Un gerente puede añadirla.',
      routine_starts_in_past: 'Elige hoy o un día posterior.',
    },
    audit: {
      task: {
        created: 'añadió una tarea',
        updated: 'cambió una tarea',
        moved: 'movió una tarjeta',
        checklist_changed: 'cambió la lista de una tarea',
        deleted: 'eliminó una tarea',
      },
      task_comment: {
        created: 'comentó una tarea',
        updated: 'corrigió un comentario de una tarea',
        deleted: 'eliminó un comentario de una tarea',
      },
      board: {
        created: 'añadió un tablero',
        updated: 'cambió un tablero',
        cleared: 'retiró las tarjetas terminadas de un tablero',
      },
      column: { created: 'añadió una columna', updated: 'cambió una columna', deleted: 'quitó una columna' },
      routine: { created: 'añadió una rutina', updated: 'cambió una rutina', deleted: 'detuvo una rutina' },
    },
    notifications: {
      task_assigned: { title: '{{name}} te asignó una tarea', body: '{{title}}' },
      task_due: { title: 'Tarea para el {{day, day}}', body: '{{title}}' },
      task_commented: { title: '{{name}} comentó una tarea', body: '{{title}}' },
    },
  },
);
