import type { NarrationClip, TourLeg, TourPlan, Turn } from '@/core/api/tours';
import type { Position } from '@/core/geo/distance';
import type { TourStatus } from '@/core/tours/rules';

/** Times throughout the engine are milliseconds since the epoch. */
export type Fix = Position & { at: number; accuracyM: number | null; speedMps: number | null };

/** The fix that came nearest to a stop while resting there: enough to check in with afterwards. */
export type Stay = Position & { wineryId: string; at: string; accuracyM: number };

export type Clip = Pick<
  NarrationClip,
  'id' | 'kind' | 'wineryId' | 'durationS' | 'triggerLat' | 'triggerLng' | 'triggerRadiusM'
>;

export type Stop = Position & { id: string; name: string };

/** Where two legs were joined without the router, only the direction of the turn is known. */
export type Bend = { atM: number; bend: 'left' | 'right' | 'back' };

/** A leg with empty `geometry` has not been routed yet, and its distance is an estimate. */
export type Leg = Omit<TourLeg, 'index' | 'turns'> & { turns: (Turn | Bend)[] };

/** What stays the same for a whole tour. A `TourPlan` is one; so are clips with no route. */
export type Course = Pick<TourPlan, 'mode' | 'roads'> & {
  stops: readonly Stop[];
  legs: readonly Leg[];
  clips: readonly Clip[];
};

export type Prompt =
  | { kind: 'turn'; turn: Turn | Bend; inM: number }
  | { kind: 'nextStop'; name: string; distanceM: number }
  | { kind: 'arrival'; name: string; isLast: boolean }
  | { kind: 'offRoute' }
  | { kind: 'notice'; text: string };

export type Track = {
  fix: Fix;
  /** Null until two fixes, or the device, tell. */
  speedMps: number | null;
  /** The accepted fixes of the last few seconds, oldest first. */
  recent: Fix[];
  /** Where the traveller has been lingering, and since when. */
  rest: Fix;
  /** The fix was delivered too long after it was taken to start a story on. */
  isLate: boolean;
  /** A run of ignored fixes that agree with each other. */
  doubt: { first: Fix; last: Fix; count: number } | null;
};

export type Progress = {
  alongM: number;
  /** Good fixes in a row that were away from the leg. */
  strayFixes: number;
  turnsSpokenToM: number;
  hasPassedGate: boolean;
  hasWarnedOffRoute: boolean;
  rerouteAskedAt: number | null;
};

export type Story = {
  clipId: string;
  /** `held` resumes by itself after a turn or a pause; `interrupted` waits for the traveller. */
  status: 'starting' | 'playing' | 'held' | 'interrupted';
  /** The position in the audio at the time `since`. */
  positionS: number;
  since: number;
  failures: number;
  /** Asked for by the traveller, so it plays wherever they are. */
  isRequested: boolean;
  interruptedAt: Position | null;
};

/** Plain JSON, so that it can be saved after every event. */
export type TourState = {
  status: Exclude<TourStatus, 'draft'>;
  startedAt: number;
  endedAt: number | null;
  now: number;
  isPreview: boolean;
  speaksDirections: boolean;
  isPaused: boolean;

  /** The route as it now stands, after skips, swaps and reroutes. The first is the approach. */
  legs: Leg[];
  legIndex: number;
  progress: Progress;
  track: Track | null;
  /** Set from reaching a stop until leaving it. */
  visit: { stopId: string; since: number; nearestM: number } | null;
  skippedStopIds: string[];
  stays: Stay[];

  queue: string[];
  story: Story | null;
  lastStoryAt: number | null;
  plays: { clipId: string; at: number }[];
  missed: string[];
  prompts: { prompt: Prompt; at: number }[];
  speech: { prompt: Prompt; since: number } | null;
};

export type Happening =
  | { type: 'fixes'; fixes: readonly Fix[] }
  | { type: 'tick' }
  /** The audio's position has begun to advance. */
  | { type: 'storyStarted' | 'storyFinished' | 'storyFailed'; clipId: string }
  | { type: 'storyInterrupted'; clipId: string; positionS: number }
  | { type: 'playStory' | 'skipStory'; clipId: string }
  | { type: 'speechFinished' }
  | { type: 'announce'; text: string }
  | { type: 'pause' | 'resume' | 'end' }
  /** The state was read back after the process died. */
  | { type: 'restored' }
  | { type: 'arrived' | 'skipStop' | 'visitNext'; stopId: string }
  | { type: 'rerouted'; leg: Leg }
  | { type: 'directions'; isOn: boolean };

export type TourEvent = Happening & { at: number };

export type Command =
  | { type: 'playStory'; clipId: string; fromS: number }
  | { type: 'stopStory' }
  | { type: 'speak'; prompt: Prompt }
  | { type: 'stopSpeech' }
  /** Answer with `rerouted`, keeping `fromId`. No answer is needed when there is no signal. */
  | { type: 'reroute'; fromId: string; toId: string; from: Position; headingDeg?: number };

/**
 * One event being worked through. `state` is a fresh shallow copy: rules replace its fields and
 * never change what those hold, so the caller's state is untouched.
 */
export type Step = { course: Course; state: TourState; commands: Command[] };
