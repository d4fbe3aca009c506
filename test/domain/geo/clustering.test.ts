import {
  clusterPoints,
  isSingleLocation,
} from '../../../src/domain/geo/clustering';

const centre = { lat: 23.25, lng: 90.75 };
const region = { ...centre, latDelta: 0.2, lngDelta: 0.2 };

function offsetPoint(latOffset: number, lngOffset = 0) {
  return { lat: centre.lat + latOffset, lng: centre.lng + lngOffset };
}

const gridPoints = Array.from({ length: 2500 }, (_, index) =>
  offsetPoint((index % 50) * 0.004 - 0.1, Math.floor(index / 50) * 0.004 - 0.1),
);

describe('clusterPoints', () => {
  it('puts every point of the viewport in exactly one cluster', () => {
    const clusteredPoints = clusterPoints(gridPoints, region).flatMap(
      ({ points }) => points,
    );

    expect(clusteredPoints).toHaveLength(gridPoints.length);
    expect(new Set(clusteredPoints).size).toBe(gridPoints.length);
  });

  it('returns at most 64 clusters for a full square viewport', () => {
    expect(clusterPoints(gridPoints, region).length).toBeLessThanOrEqual(64);
  });

  it('omits a point far outside the viewport', () => {
    expect(clusterPoints([offsetPoint(1)], region)).toEqual([]);
  });

  it('merges adjacent points on either side of a cell boundary', () => {
    expect(
      clusterPoints([offsetPoint(-0.001), offsetPoint(0.001)], region),
    ).toHaveLength(1);
  });

  it('separates those points after zooming in', () => {
    const zoomedRegion = { ...centre, latDelta: 0.005, lngDelta: 0.005 };

    expect(
      clusterPoints([offsetPoint(-0.001), offsetPoint(0.001)], zoomedRegion),
    ).toHaveLength(2);
  });
});

describe('isSingleLocation', () => {
  it.each([
    [0.0001, true],
    [0.001, false],
  ])('for a point %s degrees from the centre is %s', (latOffset, expected) => {
    expect(
      isSingleLocation({ ...centre, points: [centre, offsetPoint(latOffset)] }),
    ).toBe(expected);
  });
});
