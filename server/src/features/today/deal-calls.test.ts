import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dealCalls, type Table } from './deal-calls';

const workerId = fc.constantFrom('sam', 'jo', 'dee', 'ari');
const workers = fc.uniqueArray(
  fc.record({ id: workerId, callingHours: fc.nat(24).map((halves) => halves / 2) }),
  {
    selector: ({ id }) => id,
  },
);
const due = fc
  .array(fc.option(workerId, { freq: 2 }), { maxLength: 40, size: 'max' })
  .map((promises) => promises.map((promisedBy, nth) => ({ memberId: `member ${nth}`, promisedBy })));
const callsEach = fc.nat(12);
const freshTable = { held: new Map(), contacted: new Set<string>() };

function afterContact(table: Table, nth: number): Table {
  const call = table.due.at(nth % table.due.length);
  if (!call) return table;
  return {
    ...table,
    due: table.due.filter((other) => other !== call),
    contacted: new Set([...table.contacted, call.memberId]),
  };
}

const handOf = (holders: Map<string, string>, id: string) =>
  [...holders.keys()].filter((memberId) => holders.get(memberId) === id);

test('whatever the shifts and contacts, nobody gets more than their number, and no call waits while a caller has room', () => {
  const changes = fc.array(fc.oneof(fc.nat(), fc.nat(), fc.record({ workers }), fc.record({ callsEach })));
  const property = fc.property(fc.record({ due, workers, callsEach }), changes, (start, steps) => {
    let table: Table = { ...start, ...freshTable };
    for (const step of [{}, ...steps]) {
      table = typeof step === 'number' ? afterContact(table, step) : { ...table, ...step };
      const holders = dealCalls(table);
      const isPoolEmpty = table.due.every(({ memberId }) => holders.has(memberId));
      expect(table.workers.flatMap(({ id }) => handOf(holders, id))).toHaveLength(holders.size);
      for (const { id, callingHours } of table.workers) {
        expect(handOf(holders, id).length).toBeLessThanOrEqual(table.callsEach);
        if (callingHours > 0 && !isPoolEmpty) expect(handOf(holders, id)).toHaveLength(table.callsEach);
      }
      table = { ...table, held: holders };
      expect(dealCalls(table), 'dealt again').toEqual(holders);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test('making a call moves no other, and brings no new one', () => {
  const unpromised = due.map((calls) =>
    calls.map((call, nth) => (nth < 3 ? call : { ...call, promisedBy: null })),
  );
  const start = fc.record({ due: unpromised, workers, callsEach: fc.integer({ min: 3, max: 12 }) });
  const property = fc.property(start, fc.array(fc.nat()), (given, picks) => {
    const held = dealCalls({ ...given, ...freshTable });
    const contacted = new Set(picks.flatMap((pick) => [...held.keys()].at(pick % held.size) ?? []));
    const left = given.due.filter(({ memberId }) => !contacted.has(memberId));
    expect(dealCalls({ ...given, due: left, held, contacted })).toEqual(held);
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});
