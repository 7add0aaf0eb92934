/**
 * @file The fixed spellings of sign, calendar, sky and Chinese zodiac names.
 */

import {ANIMALS} from '../../almanac-layer/chinese/chineseSign';
import {PRINCIPAL_PHASES} from '../../almanac-layer/sky/moonPhase';
import {PLANET_IDS} from '../../almanac-layer/sky/planets';
import {listIntegers} from '../almanac-layer/referenceDates';
import {listTexts, RESOURCES} from './localeTexts';

const {en, am} = RESOURCES;

/** Returns the texts of `ids` under `group`, separated by commas. */
const joinTexts = (language, group, ids) => {
    const textsById = new Map(listTexts(language, group).map(({id, text}) => [id, text]));

    return ids.map(id => textsById.get(`${group}.${id}`)).join(', ');
};

// A traditional star is named with its element, because ቀውስ alone also means "crisis".
test.each([
    ['aries', 'Aries', 'ኤሪስ', 'Hamel', 'ሐመል እሳት'],
    ['taurus', 'Taurus', 'ታውረስ', 'Sewur', 'ሠውር መሬት'],
    ['gemini', 'Gemini', 'ጄሚኒ', 'Gewz', 'ገውዝ ነፋስ'],
    ['cancer', 'Cancer', 'ካንሰር', 'Shertan', 'ሸርጣን ውኃ'],
    ['leo', 'Leo', 'ሊዮ', 'Ased', 'አሰድ እሳት'],
    ['virgo', 'Virgo', 'ቪርጎ', 'Senbula', 'ሰንቡላ መሬት'],
    ['libra', 'Libra', 'ሊብራ', 'Mizan', 'ሚዛን ነፋስ'],
    ['scorpio', 'Scorpio', 'ስኮርፒዮ', 'Akrab', 'ዐቅራብ ውኃ'],
    ['sagittarius', 'Sagittarius', 'ሳጂታሪየስ', 'Kews', 'ቀውስ እሳት'],
    ['capricorn', 'Capricorn', 'ካፕሪኮርን', 'Jedi', 'ጀዲ መሬት'],
    ['aquarius', 'Aquarius', 'አኳሪየስ', 'Delewi', 'ደለዊ ነፋስ'],
    ['pisces', 'Pisces', 'ፓይሲስ', 'Hut', 'ሑት ውኃ'],
])('%s is named %s, %s, %s and %s', (sign, ...expected) => {
    expect([
        en.signs[sign],
        am.signs[sign],
        en.traditionalStars[sign],
        am.traditionalStars[sign],
    ]).toEqual(expected);
});

test('the Ethiopian months have their standard Latin spellings', () => {
    expect(joinTexts('en', 'months.ethiopian', listIntegers(1, 13))).toBe(
        'Meskerem, Tikimt, Hidar, Tahsas, Tir, Yekatit, Megabit, Miazia, Ginbot, Sene, Hamle, Nehase, Pagume',
    );
});

test.each([
    [
        'months.ethiopian',
        listIntegers(1, 13),
        'መስከረም, ጥቅምት, ኅዳር, ታኅሣሥ, ጥር, የካቲት, መጋቢት, ሚያዝያ, ግንቦት, ሰኔ, ሐምሌ, ነሐሴ, ጳጉሜን',
    ],
    [
        'months.gregorian',
        listIntegers(1, 12),
        'ጃንዋሪ, ፌብሩዋሪ, ማርች, ኤፕሪል, ሜይ, ጁን, ጁላይ, ኦገስት, ሴፕቴምበር, ኦክቶበር, ኖቬምበር, ዲሴምበር',
    ],
    ['weekdays', listIntegers(0, 6), 'ሰኞ, ማክሰኞ, ረቡዕ, ሐሙስ, ዓርብ, ቅዳሜ, እሑድ'],
    ['evangelists', ['matthew', 'mark', 'luke', 'john'], 'ዘመነ ማቴዎስ, ዘመነ ማርቆስ, ዘመነ ሉቃስ, ዘመነ ዮሐንስ'],
    ['planets', PLANET_IDS, 'ፀሐይ, ጨረቃ, ሜርኩሪ, ቬነስ, ማርስ, ጁፒተር, ሳተርን'],
    ['phases', PRINCIPAL_PHASES, 'አዲስ ጨረቃ, የመጀመሪያ ሩብ ጨረቃ, ሙሉ ጨረቃ, የመጨረሻ ሩብ ጨረቃ'],
    ['animals', ANIMALS, 'አይጥ, በሬ, ነብር, ጥንቸል, ድራጎን, እባብ, ፈረስ, ፍየል, ጦጣ, አውራ ዶሮ, ውሻ, ዓሣማ'],
    [
        'elements',
        ['wood', 'fire', 'earth', 'metal', 'water', 'air'],
        'እንጨት, እሳት, መሬት, ብረት, ውኃ, ነፋስ',
    ],
    [
        'directions',
        ['north', 'east', 'south', 'west', 'northeast'],
        'ሰሜን, ምሥራቅ, ደቡብ, ምዕራብ, ሰሜን ምሥራቅ',
    ],
])('%s has its standard Amharic spellings', (group, ids, expected) => {
    expect(joinTexts('am', group, ids)).toBe(expected);
});
