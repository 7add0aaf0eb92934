/**
 * @file Prints, as JSON, the code points that have a glyph in the font file given as the argument.
 */

import {openSync} from 'fontkit';

const font = openSync(process.argv[2]);
const codePoints = font.characterSet.filter(codePoint => font.hasGlyphForCodePoint(codePoint));

console.log(JSON.stringify(codePoints));
