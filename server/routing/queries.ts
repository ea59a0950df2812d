import polyline from '@mapbox/polyline';
import type { Actor } from '@valhallajs/valhallajs';

import type { TourLeg } from '@/core/api/tours';
import { metresBetween, type Position } from '@/core/geo/distance';
import { encodePath } from '@/core/geo/path';
import { NO_WAY } from '@/core/tours/optimise';
import type { TourMode } from '@/core/tours/rules';
import { isSimplifiedWay } from '@/server/routing/simplified';

export type RoadLeg = Pick<TourLeg, 'distanceM' | 'durationS' | 'geometry' | 'turns'>;
export type Matrix = { seconds: number[][]; metres: number[][] };
export type NearestRoad = { at: Position; kind: 'full' | 'simplified' };
/** A traveller, unlike a cellar door, may be on a motorway and facing one way. */
export type Waypoint = Position & { traveller?: { headingDeg?: number } };
export type Queries = ReturnType<typeof queriesOn>;

type Maneuver = {
  type: number;
  instruction: string;
  verbal_transition_alert_instruction?: string;
  begin_shape_index: number;
};
type RouteAnswer = {
  trip: {
    legs: [{ shape: string; maneuvers: Maneuver[]; summary: { length: number; time: number } }];
  };
};
type MatrixAnswer = { sources_to_targets: Record<'durations' | 'distances', (number | null)[][]> };
type LocateAnswer = {
  edges: { way_id: number; correlated_lat: number; correlated_lon: number }[] | null;
}[];

const COSTING = {
  drive: { costing: 'auto' },
  bike: {
    costing: 'bicycle',
    costing_options: {
      bicycle: {
        bicycle_type: 'hybrid',
        cycling_speed: 17,
        use_roads: 0.2,
        exclude_highways: true,
      },
    },
  },
};

/** Valhalla's error codes for: too far apart, no road near, and no path. */
const NO_ROUTE_CODES = [154, 170, 171, 441, 442, 443];
/** Setting off, arriving, a change of name and leaving a roundabout: none is a turn to announce. */
const SILENT_MANEUVERS = [1, 2, 3, 4, 5, 6, 7, 27];

/** The start of every request, for anything that must ask exactly as the server does. */
export function requestFor(mode: TourMode, waypoints: Waypoint[]) {
  const locations = waypoints.map(({ lat, lng, traveller }) => ({
    lat,
    lon: lng,
    heading: traveller?.headingDeg === undefined ? undefined : Math.round(traveller.headingDeg),
    search_filter: traveller && mode === 'drive' ? undefined : { max_road_class: 'trunk' },
  }));
  return { ...COSTING[mode], locations };
}

/** What the server asks of Valhalla, in the server's own terms. These run in the router process. */
export function queriesOn(actor: Actor) {
  return {
    /** Null when there is no way. */
    async leg(mode: TourMode, from: Waypoint, to: Waypoint): Promise<RoadLeg | null> {
      const answer = await actor.route(requestFor(mode, [from, to])).catch(nullIfNoRoute);
      return answer && toLeg(answer as RouteAnswer);
    },

    async matrix(mode: TourMode, from: Position[], to: Position[]): Promise<Matrix> {
      const { locations: sources, ...costing } = requestFor(mode, from);
      const targets = requestFor(mode, to).locations;
      const answer = (await actor
        .matrix({ ...costing, sources, targets, verbose: false })
        .catch(nullIfNoRoute)) as MatrixAnswer | null;
      const grid = (name: 'durations' | 'distances', scale: number) =>
        from.map((_, row) =>
          to.map((_, column) => {
            const value = answer?.sources_to_targets[name][row]?.[column] ?? null;
            return value === null ? NO_WAY : Math.round(value * scale);
          }),
        );
      return { seconds: grid('durations', 1), metres: grid('distances', 1000) };
    },

    async nearestRoads(mode: TourMode, places: Waypoint[]): Promise<(NearestRoad | null)[]> {
      const answer = (await actor.locate(requestFor(mode, places))) as LocateAnswer;
      return answer.map(({ edges }) => {
        const edge = edges?.[0];
        if (!edge) return null;
        const at = { lat: edge.correlated_lat, lng: edge.correlated_lon };
        return { at, kind: isSimplifiedWay(edge.way_id) ? 'simplified' : 'full' };
      });
    },

    tile: (z: number, x: number, y: number) =>
      actor.tile({
        tile: { z, x, y },
        tile_options: { exclude_layers: ['nodes', 'shortcuts', 'access_restrictions'] },
        filters: { action: 'include', attributes: ['edge.use'] },
      }),
  };
}

function nullIfNoRoute(error: { code?: number }): null {
  if (NO_ROUTE_CODES.includes(error.code ?? 0)) return null;
  throw error;
}

function toLeg({
  trip: {
    legs: [{ shape, maneuvers, summary }],
  },
}: RouteAnswer): RoadLeg {
  const path = polyline.decode(shape, 6).map(([lat, lng]) => ({ lat, lng }));
  let travelledM = 0;
  const alongM = path.map(
    (point, at) => (travelledM += metresBetween(path[at - 1] ?? point, point)),
  );
  return {
    distanceM: Math.round(summary.length * 1000),
    durationS: Math.round(summary.time),
    geometry: encodePath(path),
    turns: maneuvers
      .filter(({ type }) => !SILENT_MANEUVERS.includes(type))
      .map((maneuver) => ({
        atM: Math.round(alongM[maneuver.begin_shape_index] ?? 0),
        instruction: maneuver.verbal_transition_alert_instruction ?? maneuver.instruction,
      })),
  };
}
