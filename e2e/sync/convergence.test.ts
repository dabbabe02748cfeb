import { MAX_ROTATION_SIZE } from '@hemlore/contract';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { ROTATION_RECORD_ID } from '../../mobile/src/sync/mutations';
import { selectSyncFailures, selectSyncProgress } from '../../mobile/src/sync/syncStatus';
import { generatePhoto } from '../../server/test/support/photos.ts';
import { createClosetModel } from './support/closetModel.ts';
import { startDevice } from './support/device.ts';
import { CLOCK_SKEWS_MS, OPERATIONS } from './support/operations.ts';
import { listServerOutfits, listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 6);
const STEP_COUNT = 30;
const STEP_DURATION_MS = 30_000;

const { server, insertPieces, expireAccessTokens } = setUpSyncServer();
afterEach(() => void vi.useRealTimers());

const createChance = (denominator: number) => fc.nat(denominator - 1).map((value) => value === 0);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  operationName: fc.constantFrom(...Object.keys(OPERATIONS), 'createPiece', 'toggleRotation', 'togglePieceVisibility'),
  choices: fc.array(fc.nat(), { minLength: 3, maxLength: 3 }),
  faults: fc.array(fc.constantFrom(undefined, undefined, undefined, 'dropResponse', 'dropRequest', 503)),
  shouldToggleNetwork: createChance(4),
  shouldRestart: createChance(5),
  /** The number of storage writes that succeed before the restart. */
  writeCount: fc.nat(30),
});

async function createSimulation(seed: number) {
  const member = await server.createMember();
  const model = createClosetModel();
  const photos = [];
  for (const colour of ['#c02020', '#20c020', '#2020c0']) {
    const content = await generatePhoto({ colour });
    const { photoKey, thumbhash } = await member.uploadPhoto(content);
    photos.push({ content, photoKey, thumbhash });
    model.pieceIds.add((await member.createPiece({ photoKey, brand: 'Tern' })).id);
  }
  model.outfitIds.add((await member.createOutfit([...model.pieceIds])).id);
  await insertPieces(member, Array(MAX_ROTATION_SIZE - 1).fill(photos[0].photoKey), MAX_ROTATION_SIZE - 1);
  const devices = [await startDevice(server, member.id), await startDevice(server, member.id)];
  devices[0].conditions.clockSkewMs = CLOCK_SKEWS_MS[seed % CLOCK_SKEWS_MS.length];
  return { member, model, photos, devices, uncalibratedDevices: new Set([devices[0]]), expireAccessTokens };
}

async function runStep(simulation, step, stepIndex: number) {
  const { deviceIndex, choices, faults } = step;
  const device = simulation.devices[deviceIndex];
  if (step.operationName !== 'changeClock') vi.setSystemTime(Date.now() + STEP_DURATION_MS);
  if (step.shouldToggleNetwork) device.network.isOffline = !device.network.isOffline;
  if (step.shouldRestart) device.conditions.remainingWriteCount = step.writeCount;
  device.network.getFault = () => faults.shift();

  const chooseItem = (items) => items[choices.shift() % items.length];
  const context = { ...simulation, device, deviceIndex, label: `Step ${stepIndex}`, chooseItem };
  await OPERATIONS[step.operationName](context).catch((error) => {
    if (!['rotation_full', 'device_storage_failed'].includes(error.code)) throw error;
  });
  await device.waitUntilIdle();

  if (step.shouldRestart) {
    await device.restart();
    await device.waitUntilIdle();
  }
  if (selectSyncProgress(device.state).remainingCount === 0) simulation.model.markDelivered(device);
  const isCalibrated = device.state.clock.offsetMs + device.conditions.clockSkewMs === 0;
  if (isCalibrated && device.state.queue.length === 0) simulation.uncalibratedDevices.delete(device);
}

async function expectInvariants({ member, model, devices }) {
  const { rows } = await server.pool.query(
    `SELECT id, visibility, rotation_order FROM pieces WHERE owner_id = $1
     UNION ALL SELECT id, visibility, NULL FROM outfits WHERE owner_id = $1`,
    [member.id],
  );
  expect(rows.filter((row) => row.visibility === 'public' && !model.mayBePublic(row.id))).toEqual([]);
  expect(rows.filter((row) => row.rotation_order !== null).length).toBeLessThanOrEqual(MAX_ROTATION_SIZE);
  for (const { closet, state } of devices) {
    expect(closet.rotation.length).toBeLessThanOrEqual(MAX_ROTATION_SIZE);
    expect(state.session.status).toBe('signedIn');
  }
}

/** Restores the network and discards the refusals that the rules allow. */
async function settleDevices(devices) {
  for (const device of [...devices, devices[0]]) {
    device.network.getFault = () => undefined;
    await device.goOnline().then(device.synchronize);
    for (const { type, failure } of device.state.queue) {
      expect(['rotation_full', 'piece_deleted', 'outfit_deleted'], type).toContain(failure?.code);
    }
    for (const { recordId } of selectSyncFailures(device.state)) await device.actions.discardChanges(recordId);
  }
}

async function expectConvergence({ member, model, devices }) {
  const sortById = (records) => records.toSorted((first, second) => first.id.localeCompare(second.id));
  const pieces = sortById(await listServerPieces(member));
  const outfits = sortById(await listServerOutfits(member));
  for (const { closet, state, listFiles } of devices) {
    expect(state.queue).toEqual([]);
    expect(listFiles('photos')).toEqual([]);
    expect(sortById(closet.pieces.items)).toMatchObject(pieces);
    expect(sortById(closet.outfits.items)).toMatchObject(outfits);
  }

  const removeDeletedIds = (ids) => [...ids].filter((id) => !model.deletedIds.has(id));
  expect(pieces).toHaveLength(MAX_ROTATION_SIZE - 1 + removeDeletedIds(model.pieceIds).length);
  expect(outfits).toHaveLength(removeDeletedIds(model.outfitIds).length);

  // No operation moves the filler pieces in or out of the rotation, so they keep the latest requested order.
  const selectFillerIds = (ids) => ids.filter((id) => !model.pieceIds.has(id));
  const rotationIds = devices[0].closet.rotation.map(({ id }) => id);
  const { pieceIds: expectedRotationIds = rotationIds } = model.getFields(ROTATION_RECORD_ID);
  expect(selectFillerIds(rotationIds)).toEqual(selectFillerIds(expectedRotationIds));

  const entries = await server.pool.query('SELECT FROM archive_entries WHERE contributor_id = $1', [member.id]);
  const contributedIds = [...model.pieceIds].filter((id) => model.getFields(id).archiveEntryId);
  expect(entries.rowCount).toBeLessThanOrEqual(contributedIds.length);

  const refusals = devices.flatMap(({ network }) => network.exchanges).filter(({ status }) => status === 409);
  for (const id of removeDeletedIds(model.pieceIds)) {
    const piece = pieces.find((candidate) => candidate.id === id);
    const wasJoinRefused = refusals.some(({ requestLine }) => requestLine.includes(id));
    for (const [field, expectedValue] of Object.entries(model.getFields(id))) {
      if (field === 'inRotation' && wasJoinRefused) continue;
      expect(field in piece ? piece[field] : piece.wearDates.includes(field), field).toEqual(expectedValue);
    }
  }
  for (const outfit of outfits) {
    const { pieceIds = outfit.pieceIds, ...fields } = model.getFields(outfit.id);
    expect(outfit).toMatchObject({ ...fields, pieceIds: removeDeletedIds(pieceIds) });
  }
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.each(seeds)('two devices converge without losing or exposing anything (seed %i)', async (seed) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  await server.pool.query('DELETE FROM rate_limits');
  const simulation = await createSimulation(seed);
  try {
    for (const [stepIndex, step] of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true }).entries()) {
      await runStep(simulation, step, stepIndex);
      await expectInvariants(simulation);
    }
    await settleDevices(simulation.devices);
    await expectInvariants(simulation);
    await expectConvergence(simulation);
  } finally {
    await Promise.all(simulation.devices.map((device) => device.stop()));
  }
});
