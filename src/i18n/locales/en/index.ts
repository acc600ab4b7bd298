export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as files } from './files.json';
export { default as locations } from './locations.json';
export { default as notifications } from './notifications.json';
export { default as shell } from './shell.json';
export { default as sources } from './sources.json';
