import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namedSessionId } from '@pumpfoil/core/import/session-id';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';
import * as fc from 'fast-check';
import { readArrival } from './queued-file.ts';
import { afterSignIn } from './riders.ts';
import { faultyServer, sessionFile } from './testing/faulty-server.ts';
import { manualClock, settle } from './testing/manual-clock.ts';
import { memoryFiles, memoryInbox, memoryIndex } from './testing/memory-storage.ts';
import { launchPhone } from './testing/node-phone.ts';

const RIDERS = ['first', 'second'];
const HOUR = 3_600_000;

/** A phone and a server, and beside them the model: the sessions that each rider must end up with. */
class World {
  clock = manualClock('2026-06-01T09:00:00Z');
  server = faultyServer();
  inbox = memoryInbox();
  disks = Object.fromEntries(RIDERS.map((rider) => [rider, { files: new Map(), index: new Map() }]));
  riders = [];
  online = true;
  full = false;
  /** Every ride so far, as `{id, startedAt, rider}`. */
  rides = [];
  /** Per rider and ride: the fewest and most seconds that the server may hold, where 0 is no session. */
  expected = Object.fromEntries(RIDERS.map((rider) => [rider, new Map()]));

  /** Each launch has a fuse. Once it has burnt down, that launch can change nothing more: the app was killed. */
  launch(rider) {
    if (this.fuse) this.fuse.changes = 0;
    void this.phone?.queue.stop();
    const fuse = { changes: Number.POSITIVE_INFINITY };
    const step = () => assert.ok(fuse.changes-- > 0, 'killed');
    const guard = (change) => {
      step();
      assert.ok(change === 'remove' || !this.full, 'full');
    };
    const files = memoryFiles(this.disks[rider].files, guard);
    const remove = async (name) => {
      step();
      await this.inbox.remove(name);
    };
    Object.assign(this, { fuse, rider, riders: afterSignIn(this.riders, rider, this.clock.now()) });
    this.phone = launchPhone({
      ...this.server.access(rider, files, () => assert.ok(this.online && fuse.changes > 0)),
      accountId: rider,
      files,
      index: memoryIndex(this.disks[rider].index, guard),
      inbox: { ...this.inbox, remove },
      riders: this.riders,
      clock: this.clock,
      isOnline: () => this.online,
    });
  }

  expectation(rider, ride) {
    const { [rider]: rides } = this.expected;
    if (!rides.has(ride)) rides.set(ride, { least: 0, most: 0, deleted: false });
    return rides.get(ride);
  }

  /** The watch forgets a file once it is in the inbox, so from then on it must arrive. */
  deliver(ride, seconds) {
    this.inbox.deliver(sessionFile(ride.id, ride.startedAt, seconds));
    const expected = this.expectation(ride.rider, ride);
    if (!expected.deleted) expected.least = Math.max(expected.least, seconds);
    expected.most = Math.max(expected.most, seconds);
  }

  async import(ride, seconds) {
    const expected = this.expectation(this.rider, ride);
    expected.most = Math.max(expected.most, seconds);
    expected.gone = false;
    const arrival = readArrival(sessionFile(ride.id, ride.startedAt, seconds), this.clock.now());
    await this.phone.queue.add(arrival, { restore: true });
    expected.least = Math.max(expected.least, seconds);
  }

  async delete({ facts }) {
    const ride = this.rides.find(({ startedAt }) => startedAt === Date.parse(facts.startedAt));
    const expected = Object.assign(this.expectation(this.rider, ride), { least: 0, deleted: true });
    await this.phone.queue.discard(facts.id);
    // A ride that both riders hold may be in one queue under two ids, of which only one was deleted.
    expected.gone = RIDERS.filter((rider) => this.expected[rider].has(ride)).length === 1;
  }

  /** The faults end, and each rider comes back, presses Retry and waits. */
  async recover() {
    Object.assign(this, { online: true, full: false });
    this.server.faults.length = 0;
    this.clock.jump(HOUR);
    for (const rider of RIDERS) {
      this.launch(rider);
      await this.phone.catchUp();
      await this.phone.queue.retry(this.phone.queue.getState().files.map((file) => file.facts.id));
      await this.clock.advance(HOUR);
      for (const { name } of this.phone.queue.getState().files) await this.phone.queue.release(name);
      assert.deepEqual(this.phone.queue.getState().files, []);
      assert.deepEqual(this.phone.queue.getState().deleting, []);
    }
    assert.equal(this.inbox.files.size, 0);
  }

  check() {
    for (const { rider, bytes } of this.server.uploads.filter((upload) => upload.bytes.length > 0)) {
      const startedAt = Date.parse(decodeSessionFile(bytes).startedAt);
      assert.ok(
        [...this.expected[rider].keys()].some((ride) => ride.startedAt === startedAt),
        'sent to the wrong rider',
      );
    }
    for (const rider of RIDERS) {
      for (const [ride, { least, most, gone }] of this.expected[rider]) {
        const held = [...this.server.sessions.values()].filter(
          ({ owner, deleted, recording }) =>
            owner === rider && !deleted && Date.parse(recording.startedAt) === ride.startedAt,
        );
        const seconds = held[0]?.recording.points.length ?? 0;
        assert.ok(held.length <= 1, 'doubled');
        assert.ok(seconds >= least && seconds <= most, 'lost, or shorter than the longest recording');
        assert.ok(!gone || held.length === 0, 'back after its deletion');
      }
    }
  }
}

const pick = (list, n) => list[n % list.length];
const seconds = fc.integer({ min: 2, max: 6 });
const fault = fc.constantFrom('lost_request', 'lost_reply', 'captive_portal', 401, 429, 500);

/** Each step's arguments, and what it does. */
const STEPS = {
  ride: [
    [fc.option(seconds)],
    (world, delivered) => {
      const ride = {
        id: namedSessionId('watch', world.rides.length),
        startedAt: world.clock.now(),
        rider: world.rider,
      };
      world.rides.push(ride);
      if (delivered) world.deliver(ride, delivered);
    },
  ],
  deliver: [[fc.nat(), seconds], (world, n, s) => world.rides.length && world.deliver(pick(world.rides, n), s)],
  import: [[fc.nat(), seconds], (world, n, s) => world.rides.length && world.import(pick(world.rides, n), s)],
  delete: [
    [fc.nat()],
    (world, n, files = world.phone.queue.getState().files) => files.length && world.delete(pick(files, n)),
  ],
  release: [[fc.nat()], (world, n, { queue } = world.phone) => queue.release(pick(queue.getState().files, n)?.name)],
  faults: [[fc.array(fault, { maxLength: 12 })], (world, faults) => world.server.faults.push(...faults)],
  online: [[fc.boolean()], (world, online) => Object.assign(world, { online })],
  full: [[fc.boolean()], (world, full) => Object.assign(world, { full })],
  killAfterChanges: [
    [fc.nat(6)],
    ({ fuse }, changes) => Object.assign(fuse, { changes: Math.min(fuse.changes, changes) }),
  ],
  launch: [[fc.constantFrom(...RIDERS)], (world, rider) => world.launch(rider)],
  wait: [[fc.constantFrom(60_000, HOUR, 8 * HOUR)], (world, ms) => world.clock.advance(ms)],
};

const step = fc.record({
  action: fc.oneof(...Object.entries(STEPS).map(([name, [args]]) => fc.tuple(fc.constant(name), ...args))),
  // Few turns leave the queue in the middle of its work when the next step comes.
  turns: fc.option(fc.nat(40), { freq: 3 }),
});

test('under restarts, lost replies, faults, full storage and changes of account, no file is lost, doubled or misdirected', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 50, size: 'max' }), async (steps) => {
      const world = new World();
      world.launch(RIDERS[0]);
      for (const { action, turns } of steps) {
        const [name, ...args] = action;
        world.clock.jump(10_000);
        try {
          await STEPS[name][1](world, ...args);
        } catch (error) {
          assert.match(error.message, /^(killed|full)$/);
        }
        if (world.fuse.changes <= 0) world.launch(world.rider);
        void world.phone.catchUp();
        if (turns === null) await settle();
        for (let turn = 0; turn < turns; turn++) await null;
      }
      await world.recover();
      world.check();
    }),
    { seed: 8, numRuns: 300 },
  ));
