import { register } from 'tsx/esm/api';

// A thread doesn't inherit its parent's TypeScript loader.
register();
await import('@bellwether/server/reader-thread');
