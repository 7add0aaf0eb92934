/**
 * @file Design tokens: every colour, font and shared size in the app.
 */

export const COLORS = {
    groundTop: '#1E1652',
    ink: '#0E0B2B',
    card: '#241C5C',
    cardPressed: '#332979',
    line: '#463A94',
    outline: '#8478CE',
    backdrop: 'rgba(5, 3, 20, 0.78)',
    transparent: 'transparent',
    text: '#F7F3FF',
    soft: '#C3BAEA',
    gold: '#FFC94A',
    goldDark: '#C98F14',
    rose: '#FF8FB1',
    roseDark: '#C25A7C',
    sky: '#7CC8FF',
    skyDark: '#3F8BC4',
    mint: '#6FE0B0',
    mintDark: '#36A377',
    ember: '#FFA06B',
    emberDark: '#BF6633',
    red: '#F0525A',
    brown: '#A5693F',
    cream: '#FFE9C7',
};

/** The face and bottom-edge colours of a raised disc. */
export const DISC_COLORS = {
    gold: {face: COLORS.gold, edge: COLORS.goldDark},
    rose: {face: COLORS.rose, edge: COLORS.roseDark},
    sky: {face: COLORS.sky, edge: COLORS.skyDark},
    mint: {face: COLORS.mint, edge: COLORS.mintDark},
    ember: {face: COLORS.ember, edge: COLORS.emberDark},
    soft: {face: COLORS.soft, edge: COLORS.outline},
};

export const ELEMENT_COLORS = {
    fire: DISC_COLORS.ember,
    earth: DISC_COLORS.mint,
    air: DISC_COLORS.soft,
    water: DISC_COLORS.sky,
};

export const PLANET_COLORS = {
    sun: COLORS.gold,
    moon: COLORS.cream,
    mercury: COLORS.sky,
    venus: COLORS.rose,
    mars: COLORS.ember,
    jupiter: COLORS.mint,
    saturn: COLORS.soft,
};

export const SWATCH_COLORS = {
    black: '#111111',
    blue: '#3F7BF2',
    brown: COLORS.brown,
    gold: '#D9A521',
    gray: '#8C8C94',
    'grayish white': '#E2E2DE',
    green: '#35B15F',
    orange: '#FF8A2B',
    pink: '#FF9EC4',
    purple: '#9B4FE0',
    red: '#E5383B',
    silver: '#BFC5CE',
    white: '#FFFFFF',
    yellow: '#FFE433',
};

export const FONTS = {
    heading: 'Baloo2_700Bold',
    body: 'Poppins_400Regular',
    ethiopicHeading: 'NotoSansEthiopic_700Bold',
    ethiopicBody: 'NotoSansEthiopic_400Regular',
};

export const SIZES = {
    gapSmall: 8,
    gap: 12,
    padding: 16,
    buttonRadius: 10,
    cardRadius: 12,
    dialogRadius: 20,
    buttonEdge: 4,
    touchTarget: 44,
    fieldHeight: 48,
    columnWidth: 600,
    dialogWidth: 440,
};
