/**
 * @file The shape of each stored record. A record that does not match counts as damaged.
 */

import {
    array,
    boolean,
    enums,
    nonempty,
    nullable,
    pattern,
    refine,
    string,
    type,
} from 'superstruct';
import {isSupportedDate, splitDate} from '../../almanac-layer/calendar/civilDate';
import {catchInputError} from '../../almanac-layer/InputError';
import {PRINCIPAL_PHASES} from '../../almanac-layer/sky/moonPhase';
import {SIGN_IDS} from '../../almanac-layer/zodiac/signs';

export const LANGUAGES = ['en', 'am'];

export const KIND_BY_PAYLOAD_TYPE = {
    forecast: 'horoscope',
    conversion: 'ethiopian',
    traditionalStar: 'ethiopian',
    pairing: 'ethiopian',
    numerology: 'numerology',
    match: 'match',
    chinese: 'chinese',
};

const CivilDate = refine(
    string(),
    'CivilDate',
    date => isSupportedDate(date) && !catchInputError(() => splitDate(date)).error,
);
const Instant = refine(string(), 'Instant', instant => !Number.isNaN(Date.parse(instant)));
const Time = pattern(string(), /^([01]\d|2[0-3]):[0-5]\d$/);

export const SettingsSchema = type({
    lang: nullable(enums(LANGUAGES)),
    hasOnboarded: boolean(),
    activeProfileId: nullable(string()),
    pickedSign: nullable(enums(SIGN_IDS)),
    reminderOn: boolean(),
    reminderTime: Time,
    notifPermission: enums(['unknown', 'granted', 'denied']),
});

export const ProfileSchema = type({
    id: string(),
    displayName: nonempty(string()),
    nameLatin: nullable(string()),
    nameGeez: nullable(string()),
    birthDate: CivilDate,
    birthTime: nullable(Time),
    sunSign: enums(SIGN_IDS),
    createdAt: Instant,
    updatedAt: Instant,
});

export const ReadingSchema = type({
    id: string(),
    kind: enums(Object.values(KIND_BY_PAYLOAD_TYPE)),
    label: string(),
    profileId: nullable(string()),
    lang: enums(LANGUAGES),
    payload: type({type: enums(Object.keys(KIND_BY_PAYLOAD_TYPE))}),
    createdAt: Instant,
});

export const SkySnapshotSchema = type({
    date: CivilDate,
    moonPhase: enums(PRINCIPAL_PHASES),
    nextPhaseAt: Instant,
    upcomingPhases: nonempty(array(type({phase: enums(PRINCIPAL_PHASES), at: Instant}))),
    fetchedAt: Instant,
});

export const ReminderScheduleSchema = array(type({date: string(), fireAt: Instant}));
