import {
  getDistanceMeters,
  type Coordinates,
  type MapRegion,
} from './coordinates';

/** The number of grid cells across a viewport, to within a factor of √2. */
const COLUMN_COUNT = 5;
/** Clusters nearer than this fraction of the viewport's width would overlap on a phone. */
const MIN_SEPARATION_FRACTION = 1 / 8;
/** Zooming in cannot separate points within this distance of their centre. */
const SAME_LOCATION_METERS = 30;

export interface Cluster<Point> extends Coordinates {
  points: Point[];
}

/** Groups the points in and just around `region` by grid cell. */
function groupByCell<Point extends Coordinates>(
  points: readonly Point[],
  region: MapRegion,
): Point[][] {
  // A power-of-two cell size keeps the grid, and so the clusters, fixed while panning.
  const cellDegrees =
    2 ** Math.round(Math.log2(region.lngDelta / COLUMN_COUNT));
  const firstRow =
    Math.floor((region.lat - region.latDelta / 2) / cellDegrees) - 1;
  const firstColumn =
    Math.floor((region.lng - region.lngDelta / 2) / cellDegrees) - 1;
  const rowCount = Math.ceil(region.latDelta / cellDegrees) + 3;
  const columnCount = Math.ceil(region.lngDelta / cellDegrees) + 3;

  const cells: Record<number, Point[]> = {};
  points.forEach(point => {
    const row = Math.floor(point.lat / cellDegrees) - firstRow;
    const column = Math.floor(point.lng / cellDegrees) - firstColumn;
    if (row >= 0 && row < rowCount && column >= 0 && column < columnCount) {
      (cells[row * columnCount + column] ??= []).push(point);
    }
  });
  return Object.values(cells);
}

function createCluster<Point extends Coordinates>(
  points: Point[],
): Cluster<Point> {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
    points,
  };
}

/** Returns the markers for `region`. Their number depends on its shape, not on `points`. */
export function clusterPoints<Point extends Coordinates>(
  points: readonly Point[],
  region: MapRegion,
): Cluster<Point>[] {
  const minSeparation = region.lngDelta * MIN_SEPARATION_FRACTION;
  const clusters: Cluster<Point>[] = [];
  for (const cluster of groupByCell(points, region).map(createCluster)) {
    const neighbor = clusters.find(
      other =>
        (other.lat - cluster.lat) ** 2 + (other.lng - cluster.lng) ** 2 <
        minSeparation ** 2,
    );
    if (neighbor) {
      neighbor.points = neighbor.points.concat(cluster.points);
    } else {
      clusters.push(cluster);
    }
  }
  return clusters;
}

/** Returns whether the cluster's points share one location, such as a building. */
export function isSingleLocation(cluster: Cluster<Coordinates>): boolean {
  return cluster.points.every(
    point => getDistanceMeters(cluster, point) <= SAME_LOCATION_METERS,
  );
}
