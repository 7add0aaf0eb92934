/**
 * @file Simulates a system font scale, and finds cut text and small touch targets in the top
 * layer.
 */

/** Multiplies text sizes as a phone does, up to each text's maxFontSizeMultiplier. */
export const scaleText = (page, fontScale) =>
    page.evaluate(scale => {
        // react-native-web drops that prop from the DOM, so it is read from the React element.
        const getMaxScale = element => {
            const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
            let owner = element[fiberKey].return;

            while (!owner.stateNode && !owner.memoizedProps?.maxFontSizeMultiplier) {
                owner = owner.return;
            }
            return owner.memoizedProps?.maxFontSizeMultiplier ?? scale;
        };
        const measurements = [...document.querySelectorAll('[dir="auto"]')].map(element => {
            const {fontSize, lineHeight} = getComputedStyle(element);

            return {element, fontSize, lineHeight, factor: Math.min(scale, getMaxScale(element))};
        });

        for (const {element, fontSize, lineHeight, factor} of measurements) {
            element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
            element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
        }
        // The app multiplies these widths by the window's fontScale, which is always 1 in a browser.
        for (const field of document.querySelectorAll('[data-testid="number-field"]')) {
            field.style.width = `${parseFloat(field.style.width) * scale}px`;
        }
    }, fontScale);

/** Returns each word that is split across lines or extends past its parent or the window. */
export const findCutWords = page =>
    page.evaluate(() => {
        const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
        const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
        const cutWords = [];

        while (walker.nextNode()) {
            const node = walker.currentNode;
            const bounds = node.parentElement.parentElement.getBoundingClientRect();

            for (const {0: word, index} of node.data.matchAll(/[\p{L}\d]+/gu)) {
                const range = document.createRange();

                range.setStart(node, index);
                range.setEnd(node, index + word.length);
                const rects = [...range.getClientRects()];
                const isOutside = ({left, right}) =>
                    left < Math.max(bounds.left, 0) - 1 ||
                    right > Math.min(bounds.right, window.innerWidth) + 1;

                if (rects.length > 1 || rects.some(isOutside)) {
                    cutWords.push(word);
                }
            }
        }
        const cutNumbers = [...root.querySelectorAll('input[inputmode="numeric"]')].filter(
            input => input.scrollWidth > input.clientWidth,
        );

        return [...cutWords, ...cutNumbers.map(input => input.value)];
    });

/**
 * Returns controls under 44 px. Seven tabs or days in a row may be narrower on a small phone, and
 * a switch has the platform's size, with its label as the rest of its target.
 */
export const findSmallTargets = page =>
    page.evaluate(() => {
        const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;

        const isSmall = control => {
            const {width, height} = control.getBoundingClientRect();
            const isInRowOfSeven = control.matches('[role="tab"], [role="radio"][aria-label]');

            // Paper's icon buttons have 6 px of hitSlop on each side, which only phones apply.
            const minSize = control.matches('[data-testid$="-month"]') ? 44 - 12 : 44;

            return width > 0 && (height < minSize || (width < minSize && !isInRowOfSeven));
        };

        return [
            ...root.querySelectorAll(
                '[role="button"], [role="radio"], [role="tab"], input:not([role="switch"])',
            ),
        ]
            .filter(isSmall)
            .map(control => control.ariaLabel ?? control.textContent);
    });
