import { createRequire } from 'node:module';
import path from 'node:path';

export const NO_VALHALLA =
  'Valhalla, which finds the routes, is not installed or does not run on this server. ' +
  'It needs Linux (x64 or arm64, with glibc) or a Mac with Apple silicon, and npm’s optional dependencies.';

export const roadsFolder = (mapFolder) => path.join(mapFolder, 'roads');

/** The path of one of Valhalla's programs. Throws if the optional package is missing. */
export function valhallaProgram(name) {
  const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return path.join(path.dirname(entry), process.platform, process.arch, name);
}

const LIMITS = {
  max_distance: 2_000_000,
  max_locations: 20,
  max_matrix_distance: 400_000,
  max_matrix_location_pairs: 10_000_000,
};

/** Valhalla has no defaults for its limits, not even for services that are never called. */
export const routingConfig = (mapFolder, { refusesUnconnected = true } = {}) => ({
  // Its log would hold positions.
  logging: { type: '' },
  mjolnir: { tile_dir: roadsFolder(mapFolder), max_cache_size: 200_000_000, use_lru_mem_cache: true },
  loki: {
    actions: ['route', 'trace_attributes', 'locate', 'sources_to_targets', 'status'],
    use_connectivity: refusesUnconnected,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 1000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  // Its default takes ten times as long, and more with more places.
  thor: { source_to_target_algorithm: 'timedistancematrix' },
  meili: {
    mode: 'auto',
    customizable: [],
    default: {
      sigma_z: 8,
      gps_accuracy: 8,
      // Valhalla's own values suit a fix a second. Between ours a road can wind far from the straight line.
      beta: 100,
      max_route_distance_factor: 15,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 5000,
      interpolation_distance: 10,
      search_radius: 35,
      geometry: false,
      route: true,
      turn_penalty_factor: 20,
    },
    grid: { size: 500, cache_size: 1000 },
  },
  service_limits: {
    auto: LIMITS,
    pedestrian: { ...LIMITS, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
    skadi: { max_shape: 1, min_resample: 10 },
    isochrone: { ...LIMITS, max_contours: 1, max_time_contour: 1, max_distance_contour: 1 },
    trace: {
      max_distance: 500_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 1000,
      max_alternates: 3,
      max_alternates_shape: 100,
    },
    status: { allow_verbose: false },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_exclude_polygons_vertices: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 500_000,
    max_alternates: 0,
  },
});
