import { join } from 'node:path';

import { MEGABYTE } from '@/core/bytes';
import { MAX_ROAD_GAP_M } from '@/core/tours/rules';

const MAX_LEG_M = 1_500_000;
const MAX_MATRIX_SPAN_M = 400_000;
const MAX_MATRIX_PAIRS = 100_000;
const MAX_SEARCH_LABELS = 200_000;

/** Typical km/h from motorway down to service road; farm tracks count as service roads. */
const WAY_SPEEDS = {
  rural: [100, 85, 75, 66, 58, 48, 36, 22],
  suburban: [90, 66, 54, 48, 43, 37, 31, 18],
  urban: [75, 48, 38, 34, 31, 27, 24, 14],
};

export const SPEED_TABLE = [
  Object.fromEntries(
    Object.entries(WAY_SPEEDS).map(([density, way]) => [
      density,
      {
        way,
        link_exiting: [60, 50, 45, 40, 35],
        link_turning: [50, 40, 35, 30, 30],
        roundabout: [35, 30, 28, 26, 25, 22, 20, 15],
        driveway: 18,
        alley: 15,
        parking_aisle: 12,
        'drive-through': 10,
      },
    ]),
  ),
];

export const graphFiles = (graphDir: string) => ({
  tiles: join(graphDir, 'tiles'),
  extracts: join(graphDir, 'extracts'),
  countries: join(graphDir, 'countries.sqlite'),
  speeds: join(graphDir, 'speeds.json'),
});

const costingLimits = {
  max_distance: MAX_LEG_M,
  max_locations: 20,
  max_matrix_distance: MAX_MATRIX_SPAN_M,
  max_matrix_location_pairs: MAX_MATRIX_PAIRS,
};

const hierarchyLimits = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
};

/** For the builders and the router alike. Valhalla also insists on settings for services not used here. */
export function valhallaConfig(graphDir: string, matrixAlgorithm = 'select_optimal') {
  const files = graphFiles(graphDir);
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: files.tiles,
      admin: files.countries,
      default_speeds_config: files.speeds,
      max_cache_size: 128 * MEGABYTE,
      data_processing: { apply_country_overrides: false },
    },
    loki: {
      actions: ['locate', 'route', 'sources_to_targets', 'optimized_route', 'tile'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: MAX_ROAD_GAP_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: MAX_ROAD_GAP_M,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 9, 10, 11, 12, 13],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    thor: {
      source_to_target_algorithm: matrixAlgorithm,
      max_reserved_labels_count_astar: MAX_SEARCH_LABELS,
      max_reserved_labels_count_bidir_astar: MAX_SEARCH_LABELS,
      max_reserved_labels_count_dijkstras: MAX_SEARCH_LABELS,
      max_reserved_labels_count_bidir_dijkstras: MAX_SEARCH_LABELS,
      costmatrix: { hierarchy_limits: hierarchyLimits },
      bidirectional_astar: { hierarchy_limits: hierarchyLimits },
      unidirectional_astar: { hierarchy_limits: hierarchyLimits },
    },
    meili: {
      mode: 'auto',
      customizable: [],
      grid: { size: 500, cache_size: 1000 },
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        geometry: false,
        route: true,
        turn_penalty_factor: 0,
      },
    },
    service_limits: {
      auto: costingLimits,
      bicycle: costingLimits,
      pedestrian: {
        ...costingLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      skadi: { max_shape: 1, min_resample: 10 },
      isochrone: {
        max_contours: 1,
        max_time_contour: 1,
        max_distance: 1,
        max_locations: 1,
        max_distance_contour: 1,
      },
      trace: {
        max_distance: 1,
        max_gps_accuracy: 1,
        max_search_radius: 1,
        max_shape: 1,
        max_alternates: 1,
        max_alternates_shape: 1,
      },
      status: { allow_verbose: false },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 0,
      max_alternates: 0,
      min_linear_cost_factor: 1,
      max_linear_cost_edges: 0,
      allow_hard_exclusions: true,
    },
  };
}
