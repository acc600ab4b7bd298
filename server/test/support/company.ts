import { startTestServer } from './test-server';

export type Company = Awaited<ReturnType<typeof startCompany>>;

/** A server with two locations and one of each kind of person. All of them are sample data. */
export async function startCompany(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const harbor = await server.addLocation();
  const northside = await server.addLocation({ name: 'Northside Pilates' });
  return {
    server,
    harbor,
    northside,
    admin: await server.addPerson('admin', [], 'Avery Stone'),
    manager: await server.addPerson('manager', [harbor], 'Dee Walsh'),
    desk: await server.addPerson('front_desk', [harbor], 'Sam Ortiz'),
    colleague: await server.addPerson('front_desk', [harbor], 'Jo Park'),
    /** Manages Northside, and has nothing at Harbor. */
    outsider: await server.addPerson('manager', [northside], 'Kim Varga'),
    /** Has no membership. */
    newcomer: await server.addPerson('front_desk', [], 'Lee Marsh'),
  };
}
