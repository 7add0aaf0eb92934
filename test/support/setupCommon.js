/**
 * @file Setup for every Jest project: UUIDs from Node, and UTC as the default time zone.
 */

jest.mock('expo-crypto', () => ({randomUUID: require('node:crypto').randomUUID}));

beforeEach(() => setTimeZone('UTC'));
