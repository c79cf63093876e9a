import * as v from 'valibot';
import { createRangeSchema } from '../createRangeSchema';
import { TransferError } from '../fileTransfer';
import { privacySchema } from '../privacyStorage';
import { RIDE_ID_PATTERN } from '../rides/rideRecord';
import { SEGMENT_NAME_SCHEMA } from '../segmentNameStorage';
import { TRIM_RANGE_M } from '../settingsStorage';

export const MANIFEST_FILE_NAME = 'tornante-backup.json';
const FORMAT_NAME = 'tornante-backup';
const FORMAT_VERSION = 1;

/** `<name>.<number>.<extension>`; a `.tmp` file is what an interrupted write left behind. */
export const RIDE_FILE_NAME_PATTERN = /^[a-z]+\.\d+\.(?:bin|json|json\.tmp)$/;

const MAX_EPOCH_MS = 8.64e15;
const epochMsSchema = createRangeSchema(0, MAX_EPOCH_MS);
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const measureSchema = v.nullable(v.number());
const positionSchema = v.nullable(v.object({ lat: v.number(), lon: v.number() }));

const rideSchema = v.looseObject({
  id: v.pipe(v.string(), v.regex(RIDE_ID_PATTERN), v.notValue('sample')),
  name: v.pipe(v.string(), v.maxLength(1000)),
  startedAt: epochMsSchema,
  endedAt: v.nullable(epochMsSchema),
  state: v.picklist(['processing', 'ready', 'failed']),
  firmMount: v.boolean(),
  isSample: v.literal(false),
  crop: v.nullable(v.object({ startT: v.number(), endT: v.number() })),
  excludedApexTs: v.array(v.number()),
  shareIds: v.array(v.string()),
  endReason: v.nullable(v.string()),
  isDamaged: v.boolean(),
  analysisVersion: v.nullable(countSchema),
  analysisRevision: v.nullable(countSchema),
  failureReason: v.nullable(v.string()),
  distanceM: measureSchema,
  durationS: measureSchema,
  movingTimeS: measureSchema,
  maxSpeedMps: measureSchema,
  maxLeanLeftDeg: measureSchema,
  maxLeanRightDeg: measureSchema,
  maxLeanLeftAt: positionSchema,
  maxLeanRightAt: positionSchema,
  accuracyScore: measureSchema,
  cornerCount: measureSchema,
  brakingZoneCount: measureSchema,
  wheelieCount: measureSchema,
});

const fileSchema = v.object({
  name: v.pipe(v.string(), v.regex(RIDE_FILE_NAME_PATTERN)),
  sizeBytes: countSchema,
});

const hasNoDuplicates = values => new Set(values).size === values.length;

const rideEntrySchema = v.object({
  ride: rideSchema,
  files: v.pipe(
    v.array(fileSchema),
    v.check(files => hasNoDuplicates(files.map(file => file.name)), 'file names must be unique'),
  ),
});

// Unknown keys are dropped, which makes `settings` an allow-list in both directions.
const manifestSchema = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: epochMsSchema,
  settings: v.object({
    units: v.nullable(v.picklist(['metric', 'imperial'])),
    trimM: createRangeSchema(TRIM_RANGE_M.min, TRIM_RANGE_M.max),
    firmMountDefault: v.boolean(),
  }),
  privacy: privacySchema,
  segmentNames: v.array(SEGMENT_NAME_SCHEMA),
  rides: v.pipe(
    v.array(rideEntrySchema),
    // Ids name directories, and the iOS simulator's file system ignores case.
    v.check(
      entries => hasNoDuplicates(entries.map(({ ride }) => ride.id.toLowerCase())),
      'ride ids must be unique',
    ),
  ),
});

/** @param {{createdAt: number, settings: object, privacy: object, segmentNames: object[], rides: object[]}} content */
export function serializeManifest(content) {
  const json = JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...content });
  return JSON.stringify(parseManifest(json));
}

function parseJson(json) {
  try {
    // Windows editors add a byte order mark when they save a file.
    return JSON.parse(json.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new TransferError('damaged', `${MANIFEST_FILE_NAME} is not JSON: ${error.message}`);
  }
}

/** Returns the validated manifest, or throws a TransferError. */
export function parseManifest(json) {
  const document = parseJson(json);
  if (document?.format !== FORMAT_NAME) {
    throw new TransferError('foreign', `${MANIFEST_FILE_NAME} has another format`);
  }
  if (document.formatVersion > FORMAT_VERSION) {
    throw new TransferError('newer', `formatVersion ${document.formatVersion} is not supported`);
  }
  const result = v.safeParse(manifestSchema, document, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new TransferError('damaged', `Manifest field ${v.getDotPath(issue)}: ${issue.message}`);
  }
  return result.output;
}
