import assert from "node:assert/strict";
import { test } from "node:test";
import {
  MINUTE,
  findPort,
  laneIdOf,
  toIso,
  viewLane,
} from "@border-wait/rules";
import fc from "fast-check";
import { parseFeed } from "../../server/cbp/feed.ts";
import { GROUP_FIELDS, LANE_FIELDS } from "../../server/cbp/portRecord.ts";
import { History } from "../../server/history/history.ts";
import { ingest } from "../../server/ingest/ingest.ts";
import { editionWithoutAdvice } from "../../server/publish/edition.ts";
import { portRecords, xmlDocument } from "../../server/stand-in/cbpDocument.ts";
import { SAN_YSIDRO, readingOf } from "./support.ts";

const MORNING = "2025-06-04T15:10:00Z"; // 8:10 in San Ysidro
const blank = (operational_status) => ({
  operational_status,
  update_time: "",
  delay_minutes: "",
  lanes_open: "",
});
const PENDING = blank("Update Pending");
const posted = (
  minutes,
  update_time = "At 8:00 am PDT",
  operational_status = "delay",
) => ({
  operational_status,
  update_time,
  delay_minutes: String(minutes),
  lanes_open: "3",
});

function port(key, laneRecord, fields) {
  const { portId, mode, lane } = laneIdOf(key);
  return {
    port_number: portId,
    port_status: "Open",
    [GROUP_FIELDS[mode]]: { [LANE_FIELDS[lane]]: laneRecord },
    ...fields,
  };
}

/** Feeds documents one after another through the parser and the rules, watching one lane. */
function watch(key = SAN_YSIDRO) {
  const lane = {
    state: null,
    rows: [],
    read(body, at) {
      const fetchedAt = Date.parse(at);
      const { state, readings } = ingest(lane.state, {
        feed: parseFeed(body, fetchedAt),
        fetchedAt,
        endpoint: "test",
      });
      lane.state = state;
      lane.rows.push(...readings.filter((row) => row.lane === key));
      const { snapshot } = editionWithoutAdvice(state, false);
      const id = laneIdOf(key);
      return {
        ...readingOf(snapshot, key),
        view: viewLane(snapshot, findPort(id.portId), id, fetchedAt),
        snapshot,
      };
    },
    ports: (at, ports) => lane.read(xmlDocument(Date.parse(at), ports), at),
    post: (at, record, fields) => lane.ports(at, [port(key, record, fields)]),
  };
  return lane;
}

test("Update Pending is no data, never 0 or green", () => {
  const { delayMin, view } = watch().post(MORNING, PENDING);
  assert.deepEqual(
    [delayMin, view.state, view.tone],
    [null, "no_data", "grey"],
  );
});

test("'no delay' keeps its number, and a real 0 stays 0", () => {
  for (const minutes of [7, 0])
    assert.equal(
      watch().post(MORNING, posted(minutes, undefined, "no delay")).delayMin,
      minutes,
    );
});

test("a closed port's leftover number is neither shown nor counted", () => {
  const lane = watch();
  const { status, delayMin } = lane.post(MORNING, posted(5), {
    port_status: "Closed",
  });
  assert.deepEqual([status, delayMin, lane.rows], ["closed", null, []]);
});

test("a stamp of 10 pm at 9:05 pm was observed when first seen", () => {
  const { observedAt, view } = watch().post(
    "2025-04-02T04:05:00Z",
    posted(60, "At 10:00 pm PDT"),
  );
  assert.deepEqual(
    [observedAt, view.outdated],
    ["2025-04-02T04:05:00Z", false],
  );
});

test("a stamp 5 hours ahead ages from its first sight, even once the clock passes it", () => {
  const lane = watch("231001:vehicle:standard");
  const seen = ["07:04", "08:04", "09:30", "12:30"].map((time) =>
    lane.post(`2025-04-11T${time}:00Z`, posted(10, "At 7:00 am CDT")),
  );
  for (const { observedAt } of seen)
    assert.equal(observedAt, "2025-04-11T07:04:00Z");
  assert.deepEqual(
    seen.map(({ view }) => view.outdated),
    [false, false, true, true],
  );
  assert.equal(lane.rows.length, 1);
});

test("a stamp more than 12 hours ahead is yesterday's", () => {
  assert.equal(
    watch().post("2025-06-04T07:20:00Z", posted(30, "At 11:00 pm PDT"))
      .observedAt,
    "2025-06-04T06:00:00Z",
  );
});

test("typos are neither shown nor counted, but a holiday line that grows past 360 is", () => {
  const lane = watch();
  assert.equal(lane.post(MORNING, posted(2555)).delayMin, null);
  lane.post("2025-06-04T15:20:00Z", posted(120));
  assert.equal(
    lane.post("2025-06-04T16:10:00Z", posted(1120, "At 9:00 am PDT")).delayMin,
    120,
  );
  lane.post("2025-06-04T17:10:00Z", posted(300, "At 10:00 am PDT"));
  lane.post("2025-06-04T18:10:00Z", posted(400, "At 11:00 am PDT"));
  assert.deepEqual(
    lane.rows.map((row) => row.delayMin),
    [120, 300, 400],
  );
});

test("a number stamped N/A is shown, observed when first seen", () => {
  const lane = watch("240201:pedestrian:standard");
  lane.post(MORNING, posted(12, "N/A"));
  const { delayMin, observedAt } = lane.post(
    "2025-06-04T15:40:00Z",
    posted(12, "N/A"),
  );
  assert.deepEqual([delayMin, observedAt], [12, MORNING]);
});

test("the 11 pm report outlives the midnight reset until it is 2 hours old", () => {
  const lane = watch("250302:vehicle:standard");
  lane.post("2025-07-15T06:06:00Z", posted(45, "At 11:00 pm PDT"));
  const held = lane.post("2025-07-15T07:06:00Z", PENDING);
  assert.deepEqual(
    [held.delayMin, held.observedAt],
    [45, "2025-07-15T06:00:00Z"],
  );
  assert.equal(
    lane.post("2025-07-15T08:06:00Z", PENDING).view.state,
    "no_data",
  );
  assert.equal(lane.rows.length, 1);
});

test("Arizona is read as America/Phoenix whatever its label or its own clock says", () => {
  for (const [id, label] of [
    ["260101", "PST"],
    ["260401", "MDT"],
  ]) {
    const { observedAt } = watch(`${id}:vehicle:standard`).post(
      "2025-07-20T22:04:00Z",
      posted(20, `At 3:00 pm ${label}`),
      { date: "7/20/2025", time: "16:04:00" },
    );
    assert.equal(observedAt, "2025-07-20T22:00:00Z");
  }
});

test("when clocks go back each 1 am keeps its own time, and the hour is one sample", () => {
  const lane = watch();
  const at = (time, minutes, stamp) =>
    lane.post(`2025-11-02T${time}:00Z`, posted(minutes, stamp));
  assert.equal(
    at("08:05", 30, "At 1:00 am PDT").observedAt,
    "2025-11-02T08:00:00Z",
  );
  assert.equal(
    at("09:02", 30, "At 1:00 am PDT").observedAt,
    "2025-11-02T08:00:00Z",
  );
  assert.equal(
    at("09:10", 40, "At 1:00 am PST").observedAt,
    "2025-11-02T09:00:00Z",
  );
  const history = new History(null);
  history.add(lane.rows);
  assert.deepEqual(
    history
      .stats(SAN_YSIDRO, lane.rows[0].hour + 3)
      .map(({ weekday, hour, samples }) => [weekday, hour, samples]),
    [[0, 1, 1]],
  );
});

test("the feed's own repeated hour is told apart by the fetch time", () => {
  for (const at of ["2025-11-02T05:06:00Z", "2025-11-02T06:06:00Z"])
    assert.equal(watch().post(at, PENDING).snapshot.sourceUpdatedAt, at);
});

test("twins are one crossing: the main id wins, and a twin fills a gap", () => {
  const [main, twin] = ["240203:vehicle:standard", "240104:vehicle:standard"];
  const wait = (minutes) => posted(minutes, "At 9:00 am MDT");
  for (const [mainLane, twinLane, expected] of [
    [wait(35), PENDING, 35],
    [wait(35), wait(5), 35],
    [PENDING, wait(5), 5],
  ]) {
    const { delayMin, snapshot } = watch(main).ports(MORNING, [
      port(twin, twinLane),
      port(main, mainLane),
    ]);
    assert.equal(delayMin, expected);
    assert.equal(readingOf(snapshot, twin), undefined);
  }
  assert.equal(findPort("240104").id, "240203");
});

test("Spanish gives the same snapshot as English", () => {
  const snapshotOf = (record, port_status) =>
    watch().post("2025-06-04T19:10:00Z", record, { port_status }).snapshot;
  for (const [english, spanish] of [
    [posted(40, "At Noon PDT"), posted(40, "En Mediodía PDT", "demora")],
    [posted(40, "At Midnight PDT"), posted(40, "En Medianoche PDT", "demora")],
    [
      posted(5, "At 11:00 am PDT", "no delay"),
      posted(5, "En 11:00 am PDT", "Sin demora"),
    ],
    [blank("Lanes Closed"), blank("Carriles cerrados")],
    [PENDING, blank("Actualización Pendiente")],
  ]) {
    assert.deepEqual(
      snapshotOf(spanish, "Abierto"),
      snapshotOf(english, "Open"),
    );
    assert.deepEqual(
      snapshotOf(spanish, "Cerrado"),
      snapshotOf(english, "Closed"),
    );
  }
});

test("one hourly report polled 12 times is stored once", () => {
  const lane = watch();
  for (let poll = 0; poll < 12; poll++)
    lane.post(toIso(Date.parse(MORNING) + poll * 4 * MINUTE), posted(50));
  assert.equal(lane.rows.length, 1);
});

test("a lane that the port never opens is N/A until it carries a number", () => {
  const lane = watch("231001:vehicle:sentri");
  assert.equal(lane.post(MORNING, blank("Lanes Closed")).view.state, "na");
  lane.post("2025-06-04T15:20:00Z", posted(10, "At 10:00 am CDT"));
  assert.equal(
    lane.post("2025-06-04T15:30:00Z", blank("Lanes Closed")).view.state,
    "closed",
  );
});

test("a bad record and an unknown id cost only themselves", () => {
  const lane = watch();
  const ports = [
    { port_status: "Open" },
    port("999999:vehicle:standard", posted(5)),
    port("250601:vehicle:standard", posted("-4")),
    port(SAN_YSIDRO, posted(25)),
  ];
  assert.equal(lane.ports(MORNING, ports).delayMin, 25);
  assert.deepEqual(lane.state.unknownIds, ["999999"]);
  assert.equal(
    parseFeed(xmlDocument(Date.parse(MORNING), ports), Date.parse(MORNING))
      .dropped.length,
    2,
  );
});

test("property: both formats give back the wait and the time that were posted, in every zone", () => {
  const lanes = ["250401", "260101", "240201", "230501", "070801"].map(
    (id) => `${id}:vehicle:standard`,
  );
  const start = Date.parse("2025-03-08T00:00:00Z");
  const autumn = (Date.parse("2025-11-02T04:00:00Z") - start) / MINUTE;
  const minutes = fc.oneof(
    fc.nat(500_000),
    fc.nat(3000),
    fc.nat(480).map((minute) => autumn + minute),
  );
  fc.assert(
    fc.property(
      minutes,
      fc.nat(119),
      fc.nat(360),
      fc.constantFrom(...lanes),
      (minute, age, delayMin, key) => {
        const now = start + minute * MINUTE;
        const postedAt = now - age * MINUTE;
        const ports = portRecords(now, (lane) =>
          lane === key ? { delayMin, postedAt } : undefined,
        ).filter(({ port_number }) => key.startsWith(port_number));
        // Arizona's own clock is never trusted, so the JSON needs a port from elsewhere.
        ports.push(
          portRecords(now, () => undefined).find(
            ({ port_number }) => port_number === "L01901",
          ),
        );
        for (const body of [xmlDocument(now, ports), JSON.stringify(ports)]) {
          const reading = watch(key).read(body, toIso(now));
          assert.deepEqual(
            [reading.delayMin, reading.observedAt],
            [delayMin, toIso(postedAt)],
          );
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test("property: a damaged body is refused by name, or gives only sane readings", () => {
  const whole = xmlDocument(Date.parse(MORNING), [
    port(SAN_YSIDRO, posted(25)),
  ]);
  fc.assert(
    fc.property(
      fc.nat(whole.length),
      fc.nat(6),
      fc.string({ maxLength: 4 }),
      (at, cut, inserted) => {
        let snapshot;
        try {
          ({ snapshot } = watch().read(
            whole.slice(0, at) + inserted + whole.slice(at + cut),
            MORNING,
          ));
        } catch (error) {
          return assert.match(error.message, /^not CBP's feed: /);
        }
        for (const { observedAt, delayMin } of snapshot.readings)
          assert.ok(
            Date.parse(observedAt) <= Date.parse(MORNING) &&
              delayMin >= 0 &&
              delayMin <= 360,
          );
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});
