import { z } from 'zod';
import type { KeyValueStorage } from '../../types/adapters';
import type { SliceName } from '../types';

export const SLICE_NAMES = [
  'classes',
  'students',
  'sessions',
  'drafts',
  'settings',
] as const satisfies SliceName[];

const SLOTS = ['a', 'b'] as const;
const MANIFEST_KEY = 'manifest';
const STORAGE_VERSION = 1;

const manifestSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  /** A slice that has never been written has no entry. */
  activeSlots: z.partialRecord(z.enum(SLICE_NAMES), z.enum(SLOTS)),
});

type Slot = (typeof SLOTS)[number];
type ActiveSlots = Partial<Record<SliceName, Slot>>;
export type JsonBySliceName = Map<SliceName, string>;

function getSlotKey(sliceName: SliceName, slot: Slot): string {
  return `${sliceName}.${slot}`;
}

function readRequiredString(storage: KeyValueStorage, key: string): string {
  const value = storage.getString(key);
  if (value === undefined) {
    throw new Error(`Storage has no value for key=${key}`);
  }
  return value;
}

function isStorageEmpty(storage: KeyValueStorage): boolean {
  const slotKeys = SLICE_NAMES.flatMap(sliceName =>
    SLOTS.map(slot => getSlotKey(sliceName, slot)),
  );
  return [MANIFEST_KEY, ...slotKeys].every(
    key => storage.getString(key) === undefined,
  );
}

function parseManifest(json: string): ActiveSlots {
  return manifestSchema.parse(JSON.parse(json)).activeSlots;
}

function writeManifest(
  storage: KeyValueStorage,
  activeSlots: ActiveSlots,
): void {
  const manifest = { version: STORAGE_VERSION, activeSlots };
  storage.setString(MANIFEST_KEY, JSON.stringify(manifest));
}

/**
 * Only a write of every slice may replace a corrupt manifest. A partial write
 * would clear the slots of the other slices.
 */
function readSlotsBeforeWrite(
  storage: KeyValueStorage,
  slices: JsonBySliceName,
): ActiveSlots {
  const manifestJson = storage.getString(MANIFEST_KEY) ?? '';
  try {
    return parseManifest(manifestJson);
  } catch (error) {
    if (slices.size < SLICE_NAMES.length) {
      throw error;
    }
    return {};
  }
}

/** Deleted records must not remain in the inactive slots. */
function clearInactiveSlots(
  storage: KeyValueStorage,
  activeSlots: ActiveSlots,
): void {
  for (const sliceName of SLICE_NAMES) {
    for (const slot of SLOTS) {
      if (slot !== activeSlots[sliceName]) {
        storage.removeKey(getSlotKey(sliceName, slot));
      }
    }
  }
}

/** Throws when the manifest, or a slot that it names, is missing or corrupt. */
export function readSlices(storage: KeyValueStorage): JsonBySliceName {
  const slices: JsonBySliceName = new Map();
  if (isStorageEmpty(storage)) {
    return slices;
  }
  const activeSlots = parseManifest(readRequiredString(storage, MANIFEST_KEY));
  for (const sliceName of SLICE_NAMES) {
    const slot = activeSlots[sliceName];
    if (slot) {
      const key = getSlotKey(sliceName, slot);
      slices.set(sliceName, readRequiredString(storage, key));
    }
  }
  return slices;
}

/**
 * Writes each slice to its inactive slot, then the manifest. The manifest write
 * is the commit: after any failure, readSlices returns the previous slices.
 */
export function writeSlices(
  storage: KeyValueStorage,
  slices: JsonBySliceName,
): void {
  // With this, slots without a manifest always mean corruption, and never an
  // interrupted first write.
  if (isStorageEmpty(storage)) {
    writeManifest(storage, {});
  }

  const activeSlots = readSlotsBeforeWrite(storage, slices);
  for (const [sliceName, json] of slices) {
    const inactiveSlot = activeSlots[sliceName] === 'a' ? 'b' : 'a';
    storage.setString(getSlotKey(sliceName, inactiveSlot), json);
    activeSlots[sliceName] = inactiveSlot;
  }
  writeManifest(storage, activeSlots);

  try {
    clearInactiveSlots(storage, activeSlots);
  } catch {
    // The write is committed, and the next one clears these slots.
  }
}
