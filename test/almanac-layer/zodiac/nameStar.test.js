/**
 * @file The star by name: Ge'ez letter values, the remainder modulo twelve and rejected names.
 */

import {calculateNameStar, nameStarOf, sumGeezName} from '../../../almanac-layer/zodiac/nameStar';
import {SIGN_IDS} from '../../../almanac-layer/zodiac/signs';
import {expectInputError} from '../assertions';
import {listIntegers} from '../referenceDates';

const VOWEL_ORDER_COUNT = 7;
const FIRST_ORDER_VALUES = {
    ሀ: 1,
    ለ: 2,
    ሐ: 3,
    መ: 4,
    ሠ: 5,
    ረ: 6,
    ሰ: 7,
    ሸ: 7,
    ቀ: 8,
    በ: 9,
    ቨ: 9,
    ተ: 10,
    ቸ: 10,
    ኀ: 20,
    ነ: 30,
    ኘ: 30,
    አ: 40,
    ከ: 50,
    ኸ: 50,
    ወ: 60,
    ዐ: 70,
    ዘ: 80,
    ዠ: 80,
    የ: 90,
    ደ: 100,
    ጀ: 100,
    ገ: 200,
    ጠ: 300,
    ጨ: 300,
    ጰ: 400,
    ጸ: 500,
    ፀ: 600,
    ፈ: 700,
    ፐ: 800,
};

const listLetterValues = name => sumGeezName(name).letters.map(({value}) => value);

/** Unicode encodes the vowel orders of a consonant consecutively. */
const joinVowelOrders = firstOrderLetter => {
    const codePoint = firstOrderLetter.codePointAt(0);

    return String.fromCodePoint(...listIntegers(codePoint, codePoint + VOWEL_ORDER_COUNT - 1));
};

describe('sumGeezName', () => {
    test('returns each letter with its value, and the total', () => {
        expect(sumGeezName('ሰላም')).toEqual({
            letters: [
                {letter: 'ሰ', value: 7},
                {letter: 'ላ', value: 2},
                {letter: 'ም', value: 4},
            ],
            total: 13,
        });
    });

    test.each(Object.entries(FIRST_ORDER_VALUES))(
        'values every vowel order of %s at %d',
        (letter, value) => {
            expect(listLetterValues(joinVowelOrders(letter))).toEqual(
                Array(VOWEL_ORDER_COUNT).fill(value),
            );
        },
    );

    test('gives a labialised letter the value of its row', () => {
        expect(listLetterValues('ሏሗሟሧሯሷሿቈቋቧቯቷቿኈኋኗኟኧኰኳዃዟዧዷጇጐጓጧጯጷጿፏፗ')).toEqual(
            listLetterValues('ለሐመሠረሰሸቀቀበቨተቸኀኀነኘአከከኸዘዠደጀገገጠጨጰጸፈፐ'),
        );
    });

    test('ignores spaces and punctuation', () => {
        expect(sumGeezName(' ወለተ፡ማርያም። ')).toEqual(sumGeezName('ወለተማርያም'));
    });

    test.each(['', '  ', '፡።'])('rejects %j, which has no letters', name => {
        expectInputError(() => sumGeezName(name), 'nameHasNoLetters');
    });

    test.each(['Selam', 'ሰላም Abebe', 'Élan'])('rejects the Latin letters in %j', name => {
        expectInputError(() => sumGeezName(name), 'nameNotGeez');
    });

    test.each(['7', '፯', '😀', 'ቐ'])('rejects and reports %j, which has no value', letter => {
        expectInputError(() => sumGeezName(`ሰላም${letter}`), 'letterHasNoValue', {letter});
    });

    test('rejects a name of 81 letters', () => {
        expectInputError(() => sumGeezName('ሰ'.repeat(81)), 'nameTooLong');
    });
});

describe('calculateNameStar', () => {
    test.each([
        ['ሰላም', 13, 139, 7, 'libra'],
        ['ፀሐይ', 693, 819, 3, 'gemini'],
        ['ጸሀይ', 591, 717, 9, 'sagittarius'],
    ])(
        'returns every step for %s with the mother አልማዝ',
        (name, nameTotal, total, remainder, sign) => {
            expect(calculateNameStar(name, 'አልማዝ')).toMatchObject({
                nameSum: {total: nameTotal},
                motherNameSum: {total: 126},
                total,
                remainder,
                sign,
            });
        },
    );
});

describe('nameStarOf', () => {
    test('maps remainders 1 to 11, then 0, to the signs in zodiac order', () => {
        // ሀ has the value 1, and ወ has 60, a multiple of 12.
        const signs = listIntegers(1, 12).map(count => nameStarOf('ሀ'.repeat(count), 'ወ'));

        expect(signs).toEqual(SIGN_IDS);
    });

    test.each([
        ['Selam', 'አልማዝ'],
        ['ሰላም', 'Almaz'],
    ])('rejects the Latin name in (%s, %s)', (name, motherName) => {
        expectInputError(() => nameStarOf(name, motherName), 'nameNotGeez');
    });
});
