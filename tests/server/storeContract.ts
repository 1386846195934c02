import assert from "node:assert/strict";
import { it } from "node:test";
import { openStore } from "../../server/store/connect.ts";
import { allReadings } from "./support.ts";

const NOW = Date.parse("2025-06-04T15:10:00Z");
const reading = (hour, fields) => ({
  hour,
  lane: "070801:vehicle:standard",
  seenAt: NOW,
  observedAt: NOW,
  delayMin: 0,
  lanesOpen: null,
  ...fields,
});

/** What every engine must do. `newDatabase` gives the URL of an empty one. */
export function storeContract(newDatabase) {
  async function open(t, url) {
    const store = await openStore(url ?? (await newDatabase(t)));
    t.after(() => store.close());
    return store;
  }

  it("gives a poll back unchanged to another connection", async (t) => {
    const url = await newDatabase(t);
    assert.equal(
      await (await open(t, url)).commit(0, { fetchedAt: NOW }, [reading(5)]),
      true,
    );
    const other = await open(t, url);
    assert.deepEqual(await other.load(), {
      revision: 1,
      historyRevision: 0,
      state: { fetchedAt: NOW },
    });
    assert.deepEqual(await allReadings(other), [reading(5)]);
  });

  it("lets only one of two racing writers in", async (t) => {
    const store = await open(t);
    const won = await Promise.all(
      [1, 2].map((hour) =>
        store.commit(0, { fetchedAt: hour }, [reading(hour)]),
      ),
    );
    assert.deepEqual(won.toSorted(), [false, true]);
    assert.deepEqual(await allReadings(store), [
      reading(won.indexOf(true) + 1),
    ]);
  });

  it("stores nothing of a poll that fails half way", async (t) => {
    const store = await open(t);
    await assert.rejects(
      store.commit(0, { fetchedAt: NOW }, [
        reading(1),
        reading(2, { delayMin: null }),
      ]),
    );
    assert.deepEqual(
      [(await store.load()).state, await allReadings(store)],
      [null, []],
    );
  });

  it("adds history once, and pages it back in order", async (t) => {
    const store = await open(t);
    const rows = Array.from({ length: 2500 }, (_, index) =>
      reading(Math.floor(index / 50), { seenAt: NOW + index }),
    );
    assert.deepEqual(
      [await store.addHistory(rows.toReversed()), await store.addHistory(rows)],
      [2500, 0],
    );
    assert.deepEqual(await allReadings(store), rows);
  });

  it("keeps a live state over an older imported one", async (t) => {
    const store = await open(t);
    await store.commit(0, { fetchedAt: NOW }, []);
    await store.announceHistory({ fetchedAt: NOW - 1 });
    assert.deepEqual(await store.load(), {
      revision: 2,
      historyRevision: 1,
      state: { fetchedAt: NOW },
    });
  });

  it("prunes a backlog a page at a time, and nothing newer", async (t) => {
    const store = await open(t);
    await store.addHistory([1, 50, 99, 100].map((hour) => reading(hour)));
    await store.prune(100);
    assert.equal((await allReadings(store)).length, 3);
    for (let poll = 0; poll < 5; poll++) await store.prune(100);
    assert.deepEqual(await allReadings(store), [reading(100)]);
  });
}
