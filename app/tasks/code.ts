// A browser fetches these as one. Apart, all that they share would come ahead of the app's first screen.
export * as board from './board-screen';
export * as tasks from './tasks-screen';
