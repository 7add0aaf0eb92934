/**
 * @file Geometry of the zodiac wheel: points on its circles, and spacing between planet markers.
 */

import {normalizeDegrees, toRadians} from '../../almanac-layer/sky/angles';

/** Returns the point at `radius` and `degrees`, counted anticlockwise from the left. */
export const getWheelPoint = (radius, degrees) => ({
    x: -radius * Math.cos(toRadians(degrees)),
    y: radius * Math.sin(toRadians(degrees)),
});

/** Returns `[{index, degrees}]` ascending, cut at the widest gap so that no cluster wraps. */
const unrollCircle = angles => {
    const sorted = angles
        .map((degrees, index) => ({index, degrees}))
        .sort((first, second) => first.degrees - second.degrees);
    const gaps = sorted.map(
        ({degrees}, rank) =>
            degrees - (rank === 0 ? sorted.at(-1).degrees - 360 : sorted[rank - 1].degrees),
    );
    const startRank = gaps.indexOf(Math.max(...gaps));

    return [
        ...sorted.slice(startRank),
        ...sorted.slice(0, startRank).map(marker => ({...marker, degrees: marker.degrees + 360})),
    ];
};

/** Returns `angles` moved apart to at least `minGapDegrees`, each cluster centred on its mean. */
export const spreadAngles = (angles, minGapDegrees) => {
    const getStart = cluster => {
        const meanDegrees = cluster.reduce((sum, {degrees}) => sum + degrees, 0) / cluster.length;

        return meanDegrees - (minGapDegrees * (cluster.length - 1)) / 2;
    };
    const isOverlapping = (previous, cluster) =>
        getStart(cluster) < getStart(previous) + minGapDegrees * previous.length;
    const clusters = [];

    for (const marker of unrollCircle(angles)) {
        let cluster = [marker];

        while (clusters.length > 0 && isOverlapping(clusters.at(-1), cluster)) {
            cluster = [...clusters.pop(), ...cluster];
        }
        clusters.push(cluster);
    }
    return clusters
        .flatMap(cluster =>
            cluster.map(({index}, rank) => ({
                index,
                degrees: getStart(cluster) + rank * minGapDegrees,
            })),
        )
        .sort((first, second) => first.index - second.index)
        .map(({degrees}) => normalizeDegrees(degrees));
};
