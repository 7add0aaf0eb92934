/**
 * @file The size, ids, houses and tone ranges of the template tables.
 */

import {AREAS} from '../../../almanac-layer/forecast/forecast';
import {TEMPLATES} from '../../../almanac-layer/forecast/templates';
import {expectEveryRow} from '../assertions';
import {listIntegers} from '../referenceDates';

const RATINGS = [1, 2, 3, 4, 5];

describe.each([
    ['day', 6, [...AREAS, 'headline']],
    ['week', 3, AREAS],
    ['month', 1, AREAS],
    ['year', 1, AREAS],
])('%s templates', (span, pairCount, tableNames) => {
    const rowCount = 12 * 2 * pairCount;

    test(`are in the tables ${tableNames.join(', ')}`, () => {
        expect(Object.keys(TEMPLATES[span])).toEqual(tableNames);
    });

    test.each(tableNames)(`for %s number ${2 * pairCount} in each house`, tableName => {
        expect(TEMPLATES[span][tableName].map(({house}) => house)).toEqual(
            listIntegers(1, 12).flatMap(house => Array(2 * pairCount).fill(house)),
        );
    });

    test.each(tableNames)('for %s have ids that name their span, table and house', tableName => {
        expectEveryRow(TEMPLATES[span][tableName], {rowCount}, ({id, house}) =>
            id.startsWith(`${span}-${tableName}-${String(house).padStart(2, '0')}-`),
        );
    });

    test.each(AREAS)('for %s have tone ranges within 1 to 5', area => {
        expectEveryRow(
            TEMPLATES[span][area],
            {rowCount},
            ({toneMin, toneMax}) =>
                RATINGS.includes(toneMin) && RATINGS.includes(toneMax) && toneMin <= toneMax,
        );
    });
});

test('the 1,056 texts and 144 headlines have distinct ids', () => {
    const templates = Object.values(TEMPLATES).flatMap(tables => Object.values(tables).flat());

    expect(new Set(templates.map(({id}) => id)).size).toBe(1056 + 144);
});
